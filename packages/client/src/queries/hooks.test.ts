import { createErrorResponse, FakeApi } from '../../tests/fakeApi';
import { renderClientHook, runAction } from '../../tests/renderClientHook';
import { startDevice, type TestDevice } from '../../tests/testDevice';
import { prefetchSavedQuery, useSavedFeed, useSavedQuery, useSettings } from '..';

let api: FakeApi;
let device: TestDevice;
beforeEach(async () => {
  api = new FakeApi();
  device = await startDevice(api);
});

const profileQuery = { queryKey: ['profile'], queryFn: () => device.client.api.get('/me') };
const renderProfile = () => renderClientHook(device.client, () => useSavedQuery(profileQuery));

async function restartOffline(): Promise<void> {
  api.isOffline = true;
  await device.restart();
}

test('a fresh response is not a saved copy', async () => {
  const hook = await renderProfile();
  expect(hook.getResult()).toMatchObject({ data: { id: 'alex' }, isSavedCopy: false });
  await hook.unmount();
});

test('a prefetched query opens offline with its original time, after any number of failed refetches', async () => {
  await prefetchSavedQuery(device.client, profileQuery);
  const savedAt = new Date(device.client.queryClient.getQueryState(['profile'])?.dataUpdatedAt ?? 0);
  for (let count = 0; count < 2; count++) {
    await restartOffline();
    const hook = await renderProfile();
    expect(hook.getResult()).toMatchObject({ data: { id: 'alex' }, isSavedCopy: true, savedAt });
    await hook.unmount();
  }
});

test('a query without a saved copy fails offline, and loads when the connection returns', async () => {
  await restartOffline();
  const hook = await renderProfile();
  expect(hook.getResult()).toMatchObject({ data: undefined, isLoading: false, error: { kind: 'offline' } });
  api.isOffline = false;
  await runAction(() => device.client.session.account.synchronizer.sync());
  expect(hook.getResult()).toMatchObject({ data: { id: 'alex' }, error: null });
  await hook.unmount();
});

test('a 404 removes the saved copy', async () => {
  const hook = await renderProfile();
  api.intercept = () => createErrorResponse(404, 'not_found');
  await runAction(hook.getResult().refetch);
  expect(hook.getResult().data).toBeUndefined();
  expect([...device.values.keys()].filter((key) => key.includes('profile'))).toEqual([]);
  await hook.unmount();
});

test("a mounted query shows nothing of the previous account's data", async () => {
  const hook = await renderProfile();
  await runAction(() => device.client.auth.signOut());
  await runAction(() => undefined);
  expect(hook.getResult().data).toBeUndefined();
  await runAction(() => device.signIn('sam'));
  await runAction(() => undefined);
  expect(hook.getResult().data?.id).toBe('sam');
  await hook.unmount();
});

test('a feed saves its first page', async () => {
  const renderFeed = () =>
    renderClientHook(device.client, () =>
      useSavedFeed({
        queryKey: ['feed'],
        queryFn: ({ cursor }) => device.client.api.get('/me').then(() => ({ name: cursor ?? 'first' })),
        getNextCursor: () => 'second',
      }),
    );
  const onlineFeed = await renderFeed();
  await runAction(onlineFeed.getResult().fetchNextPage);
  expect(onlineFeed.getResult().data).toEqual([{ name: 'first' }, { name: 'second' }]);
  await onlineFeed.unmount();

  await restartOffline();
  const offlineFeed = await renderFeed();
  expect(offlineFeed.getResult().data).toEqual([{ name: 'first' }]);
  await offlineFeed.unmount();
});

test('a setting changed offline shows at once and reaches the server later', async () => {
  const hook = await renderClientHook(device.client, useSettings);
  api.isOffline = true;
  await runAction(() => hook.getResult().updateSettings({ reportLeadMin: 45 }));
  expect(hook.getResult().settings.reportLeadMin).toBe(45);

  api.isOffline = false;
  await runAction(() => device.flush());
  expect([api.settings.reportLeadMin, hook.getResult().settings.reportLeadMin]).toEqual([45, 45]);
  await hook.unmount();
});
