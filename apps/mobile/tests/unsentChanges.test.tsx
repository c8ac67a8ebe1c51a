import { createRequest } from '@downroute/client';
import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../packages/client/tests/fakeApi';
import { pressButton, renderApp } from './renderApp';

const PROFILE_WRITE = {
  type: 'profile',
  label: 'Airline name',
  request: createRequest('patch', '/me', { body: { airline: 'Example Air' } }),
};

async function renderRejectedWrite() {
  const routes = { 'PATCH /me': createErrorResponse(422, 'invalid', 'That name is too long.') };
  const { client } = await renderApp({ path: 'unsent-changes', routes });
  await act(() => client.enqueueWrite(PROFILE_WRITE));
}

it("shows a rejected write with the server's message", async () => {
  await renderRejectedWrite();
  expect(await screen.findByText('That name is too long.')).toBeOnTheScreen();
});

it('discards a rejected write after confirmation', async () => {
  await renderRejectedWrite();
  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  await pressButton('Discard');
  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

it('warns of unsent writes before signing out', async () => {
  const { api, client } = await renderApp({ path: 'more' });
  api.isOffline = true;
  await act(() => client.enqueueWrite(PROFILE_WRITE));
  await pressButton(/Sign out/);
  expect(await screen.findByText(/1 change has not reached your account/)).toBeOnTheScreen();
});

it('offers to discard a write that the server keeps failing on', async () => {
  const routes = {
    'PATCH /me': createErrorResponse(500, 'internal_error', 'Something went wrong on our side.'),
  };
  const { client } = await renderApp({ path: 'unsent-changes', routes });
  await act(() => client.enqueueWrite(PROFILE_WRITE));
  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
