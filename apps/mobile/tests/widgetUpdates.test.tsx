import { act, waitFor } from '@testing-library/react-native';

import { createFakeWidgets } from '../../../dev/fakes/widgets';
import { createDuty } from '../../../packages/client/tests/records';
import { renderApp } from './renderApp';
import { SUMMARY } from './widgetFixtures';

async function renderWithWidgets() {
  const widgets = createFakeWidgets();
  const routes = {
    'GET /me/summary': { data: SUMMARY },
    'GET /me/watch-token': { data: { token: 'watch-token' } },
  };
  const app = await renderApp({ path: 'about', routes, services: { widgets } });
  await waitFor(() => expect(widgets.summary && widgets.watchAccess).toBeTruthy());
  return { ...app, widgets };
}

it('widgets show a duty that was saved offline', async () => {
  const { api, client, widgets } = await renderWithWidgets();
  api.isOffline = true;
  const duty = createDuty('offline', { reportAt: '2099-01-01T06:00:00Z', endAt: '2099-01-01T12:00:00Z' });
  await act(() => client.saveRecord('duty', duty, 'Duty'));
  expect(widgets.summary?.duties.map(({ id }) => id)).toEqual(['offline']);
});

it('the watch receives its own token', async () => {
  const { widgets } = await renderWithWidgets();
  expect(widgets.watchAccess?.token).toBe('watch-token');
});

it('sign-out clears the widgets and the watch', async () => {
  const { client, widgets } = await renderWithWidgets();
  await act(() => client.auth.signOut());
  expect([widgets.summary, widgets.watchAccess]).toEqual([null, null]);
});
