import { addCalendarDays, getUtcCalendarDate } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePush } from '../../../dev/fakes/push';
import { createDocument } from '../../../packages/client/tests/records';
import { pressButton, renderApp, typeText } from './renderApp';

const TODAY = getUtcCalendarDate(new Date());
const MEDICAL = createDocument('medical', { issueDate: null, expiryDate: addCalendarDays(TODAY, 20) });

async function renderDocuments(path: string, document = MEDICAL) {
  const push = createFakePush();
  // Reykjavik keeps UTC all year, so the home base date is `TODAY`.
  const app = await renderApp({
    path,
    user: { homeBase: 'BIKF' },
    records: { document: [document] },
    services: { push },
  });
  return {
    ...app,
    listReminderDates: () => push.scheduledReminders.map(({ fireAt }) => getUtcCalendarDate(fireAt)),
  };
}

it('shows a document that expires in 20 days in amber, with a 7-day reminder', async () => {
  const { listReminderDates } = await renderDocuments('documents');
  expect(await screen.findByText('Expires in 20 days')).toBeOnTheScreen();
  expect(screen.getAllByText('Due').at(-1)).toHaveStyle({ color: colors.gold });
  await waitFor(() => expect(listReminderDates()).toEqual([addCalendarDays(TODAY, 13)]));
});

it('reschedules the reminders on renewal', async () => {
  const { listReminderDates } = await renderDocuments('documents/edit/medical');
  await pressButton(/^Expiry date/);
  await typeText('Date as YYYY-MM-DD', addCalendarDays(TODAY, 400));
  await pressButton('Done');
  await pressButton('Save document');
  await waitFor(() =>
    expect(listReminderDates()).toEqual([310, 370, 393].map((dayCount) => addCalendarDays(TODAY, dayCount))),
  );
});

it('mentions a due document on Home', async () => {
  await renderDocuments('');
  expect(await screen.findByRole('button', { name: /Expires in 20 days/ })).toBeOnTheScreen();
});

it('asks for the expiry date of a new document', async () => {
  await renderDocuments('documents/edit');
  await pressButton('Save document');
  expect(await screen.findByText('Choose the expiry date.')).toBeOnTheScreen();
});

it('refuses an expiry year that the server would reject', async () => {
  await renderDocuments('documents/edit/medical');
  await pressButton(/^Expiry date/);
  await typeText('Date as YYYY-MM-DD', '9999-12-31');
  await pressButton('Done');
  await pressButton('Save document');
  expect(await screen.findByText('Check the year.')).toBeOnTheScreen();
});

it('removes document photos from the device at sign-out', async () => {
  const { client, services } = await renderDocuments('documents');
  await services.photos.storePhoto('photo', new Uint8Array());
  await act(() => client.auth.signOut());
  expect(await services.photos.findPhoto('photo')).toBeNull();
});
