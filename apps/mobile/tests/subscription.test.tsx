import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakes/billing';
import { createErrorResponse } from '../../../packages/client/tests/fakeApi';
import { pressButton, renderApp } from './renderApp';

const SUBSCRIPTION = {
  proUntil: '2199-03-02T00:00:00Z',
  plan: 'monthly',
  store: 'app_store',
  willRenew: true,
};
const ACCEPTING_ROUTES = {
  'POST /me/purchases': { data: SUBSCRIPTION },
  'GET /me/subscription': { data: SUBSCRIPTION },
};

describe('Subscription', () => {
  it('buys the selected plan and shows Pro once the server accepts the receipt', async () => {
    const { api } = await renderApp({ path: 'subscription', routes: ACCEPTING_ROUTES });
    fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
    await pressButton('Subscribe for €4.99 a month');

    expect(await screen.findByText('Monthly plan · renews 2 Mar 2199')).toBeOnTheScreen();
    expect(api.requests.find(({ url }) => url === '/me/purchases')?.body.proof).toBe('sample:monthly:pilot');
  });

  it.each([
    ['refused', 'The store refused the purchase'],
    ['cancelled', 'Purchase cancelled'],
  ] as const)('stays on Free after a %s purchase', async (outcome, title) => {
    const services = { billing: createFakeBilling(() => outcome) };
    await renderApp({ path: 'subscription', routes: ACCEPTING_ROUTES, services });
    await pressButton(/^Subscribe for/);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText('You are on Free')).toBeOnTheScreen();
  });

  it('becomes Pro when a pending purchase is approved', async () => {
    const billing = createFakeBilling(() => 'pending');
    await renderApp({ path: 'subscription', routes: ACCEPTING_ROUTES, services: { billing } });
    await pressButton(/^Subscribe for/);
    await screen.findByText('Waiting for approval');

    act(() => billing.completePendingPurchases());

    expect(await screen.findByText('You are on Pro')).toBeOnTheScreen();
  });

  it('confirms a purchase after the connection returns', async () => {
    const { api, client } = await renderApp({ path: 'subscription', routes: ACCEPTING_ROUTES });
    api.isOffline = true;
    await pressButton(/^Subscribe for/);
    await screen.findByText('Purchase not confirmed yet');

    api.isOffline = false;
    api.users.set('pilot', { ...api.users.get('pilot')!, proUntil: SUBSCRIPTION.proUntil });
    const offlineRequestCount = api.requests.length;
    await act(() => client.refresh());

    await screen.findByText('You are on Pro');
    expect(api.requests.slice(offlineRequestCount).map(({ url }) => url)).toContain('/me/purchases');
  });

  it("shows the server's reason when a restored purchase is rejected", async () => {
    const billing = createFakeBilling();
    await billing.purchasePlan('yearly', 'other-pilot');
    const routes = { 'POST /me/purchases': createErrorResponse(409, 'purchase_already_claimed', 'Taken.') };
    await renderApp({ path: 'subscription', routes, services: { billing } });
    await pressButton('Restore purchases');

    expect(await screen.findByText('Taken.')).toBeOnTheScreen();
  });

  it('offers Retry while the store is unreachable', async () => {
    const getOutcome = jest.fn<'unreachable' | 'purchased', []>(() => 'unreachable');
    await renderApp({ path: 'subscription', services: { billing: createFakeBilling(getOutcome) } });
    await screen.findByText('Prices are not available');

    getOutcome.mockReturnValue('purchased');
    await pressButton('Retry');

    expect(await screen.findByText('€39.99')).toBeOnTheScreen();
  });
});
