import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import axios, { type AxiosAdapter } from 'axios';

import { createMemoryStorage } from '../../dev/fakes/storage';
import { createClient } from '../../packages/client/src/client';
import { createDocument } from '../../packages/client/tests/records';
import { callApi, createPilot, PASSWORD } from '../support/api';
import { createApiProcess, startDatabaseProxy } from '../support/faults';

const WRITE_COUNT = 200;
const DROPPED_RESPONSE_INTERVAL = 9;

test('200 queued writes arrive exactly once despite API, database, network and app failures', async () => {
  test.slow();
  const pilot = await createPilot();
  const database = await startDatabaseProxy();
  const api = await createApiProcess(database.databaseUrl);
  let isOffline = false;
  let responseCount = 0;

  // Each fault starts once, during the write that follows this many responses. Counting responses keeps
  // the database outage from starting while the API is still down.
  const faults = new Map<number, () => unknown>([
    [50, () => setTimeout(() => api.kill() && void api.start(), 5)],
    [110, () => setTimeout(() => database.setAvailable(false), 5)],
    [114, () => database.setAvailable(true)],
  ]);
  const adapter: AxiosAdapter = async (config) => {
    if (isOffline) throw new Error('The device is offline.');
    faults.get(responseCount)?.();
    faults.delete(responseCount);
    const response = await axios.getAdapter('http')(config);
    if (config.method === 'put' && ++responseCount % DROPPED_RESPONSE_INTERVAL === 0)
      throw new Error('The response was lost.');
    return response;
  };
  const options = {
    apiUrl: api.url,
    adapter,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    createId: randomUUID,
  };
  let client = createClient(options);

  try {
    await api.start();
    await client.start();
    await client.auth.signIn({ email: pilot.email, password: PASSWORD });
    isOffline = true;
    const numbers = Array.from({ length: WRITE_COUNT }, (_, index) => `N-${index}`);
    for (const number of numbers)
      await client.saveRecord('document', createDocument(randomUUID(), { number }), number);
    isOffline = false;

    // Every attempt restarts the app, which then sends until the next fault.
    await expect(async () => {
      await client.stop();
      client = createClient(options);
      await client.start();
      await client.refresh();
      expect(client.session.account.queue.writes).toHaveLength(0);
    }).toPass({ intervals: [300] });

    const { documents, cursor } = await callApi<{ documents: { number: string }[]; cursor: number }>(
      'GET',
      '/sync?cursor=0',
      undefined,
      pilot,
    );
    expect(documents.map(({ number }) => number)).toEqual(numbers);
    // Each applied write advances the cursor by one.
    expect(cursor).toBe(WRITE_COUNT);
    expect(responseCount).toBeGreaterThan(WRITE_COUNT);
  } finally {
    await client.stop();
    api.kill();
    database.close();
  }
});
