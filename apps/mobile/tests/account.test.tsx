import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../packages/client/tests/fakeApi';
import { pressButton, renderApp, TEST_USER, typeText } from './renderApp';

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated', 'Wrong email or password.');

async function submitCredentials() {
  await typeText('Email', TEST_USER.email);
  await typeText('Password', 'a-long-password');
  await pressButton('Sign in');
}

describe('sign in', () => {
  it('opens the tabs after valid credentials', async () => {
    await renderApp({ user: null });
    await submitCredentials();
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it("shows the server's message for a wrong password", async () => {
    await renderApp({ user: null, routes: { 'POST /auth/login': UNAUTHENTICATED } });
    await submitCredentials();
    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  });

  it('validates the email address without a request', async () => {
    const { api } = await renderApp({ user: null });
    await typeText('Email', 'not-an-address');
    await pressButton('Sign in');
    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(api.requests.map(({ url }) => url)).not.toContain('/auth/login');
  });
});

describe('an expired session', () => {
  async function expireSession() {
    const { api, client } = await renderApp();
    api.userIdByToken.clear();
    await act(() => client.refresh());
  }

  it('returns to Sign in', async () => {
    await expireSession();
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('still opens saved pages on request', async () => {
    await expireSession();
    await pressButton(/Sign in again to sync/);
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('saves the profile with an IATA home base as its ICAO code', async () => {
    const { api } = await renderApp({
      user: { displayName: null, rank: null, homeBase: null },
    });
    await typeText('Display name', 'Test Pilot');
    await pressButton('Continue');
    await pressButton('Captain');
    await typeText('Home base', 'lhr');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Import roster' })).toBeOnTheScreen();
    expect(api.requests.find(({ method }) => method === 'patch')?.body).toEqual({
      displayName: 'Test Pilot',
      rank: 'captain',
      homeBase: 'EGLL',
      airline: null,
    });
  });
});
