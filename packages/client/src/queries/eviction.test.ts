import { DAY_MS } from '@downroute/aviation';
import type { QueryKey } from '@tanstack/react-query';
import { FakeApi } from '../../tests/fakeApi';
import { renderClientHook, runAction } from '../../tests/renderClientHook';
import { startDevice, type TestDevice } from '../../tests/testDevice';
import { prefetchSavedQuery } from '..';
import { EVICTION_DELAY_MS, useSavedPageEviction } from './eviction';

const TOPIC_KEY = ['community', 'thread', 'topic-1'];

let api: FakeApi;
let device: TestDevice;
beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  api = new FakeApi();
  api.intercept = ({ url }) =>
    url === '/me/favorites' ? { data: { items: [{ icao: 'EDDF' }] } } : undefined;
  device = await startDevice(api);
});
afterEach(() => jest.useRealTimers());

function openPage(queryKey: QueryKey): Promise<unknown> {
  return prefetchSavedQuery(device.client, { queryKey, queryFn: () => device.client.api.get('/me') });
}

const isStored = (queryKey: QueryKey) =>
  [...device.values.keys()].some((key) => key.endsWith(JSON.stringify(queryKey)));

async function restartAfter(dayCount: number): Promise<void> {
  await runAction(() => undefined);
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await device.restart();
  const hook = await renderClientHook(device.client, useSavedPageEviction);
  await runAction(() => jest.advanceTimersByTimeAsync(EVICTION_DELAY_MS));
  await hook.unmount();
}

test.each([
  { name: 'keeps a topic', queryKey: TOPIC_KEY, dayCount: 59, isKept: true },
  { name: 'evicts a topic', queryKey: TOPIC_KEY, dayCount: 61, isKept: false },
  { name: 'evicts an airport', queryKey: ['airports', 'LEMD', 'notams'], dayCount: 61, isKept: false },
  { name: 'keeps a favorite airport', queryKey: ['airports', 'EDDF', 'notams'], dayCount: 400, isKept: true },
  { name: 'keeps a value of the account', queryKey: ['subscription'], dayCount: 400, isKept: true },
])('$name after $dayCount unused days', async ({ queryKey, dayCount, isKept }) => {
  await openPage(queryKey);
  await restartAfter(dayCount);
  expect(isStored(queryKey)).toBe(isKept);
});

test('reading a page offline counts as a use', async () => {
  await openPage(TOPIC_KEY);
  await restartAfter(40);
  api.isOffline = true;
  await openPage(TOPIC_KEY);
  await restartAfter(40);
  expect(isStored(TOPIC_KEY)).toBe(true);
});

test('evicts nothing while the favorites are unknown', async () => {
  await openPage(TOPIC_KEY);
  api.isOffline = true;
  await restartAfter(61);
  expect(isStored(TOPIC_KEY)).toBe(true);
});

test('a page without a recorded use counts from the first eviction run', async () => {
  await device.client.session.account.storage.write(`queries/${JSON.stringify(TOPIC_KEY)}`, {
    data: 1,
    savedAt: 0,
  });
  await restartAfter(400);
  expect(isStored(TOPIC_KEY)).toBe(true);
  await restartAfter(61);
  expect(isStored(TOPIC_KEY)).toBe(false);
});
