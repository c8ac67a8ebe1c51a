import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { test as baseTest, expect } from '@playwright/test';
import axios, { type AxiosAdapter } from 'axios';

import { createMemoryStorage } from '../../dev/fakes/storage';
import { createClient } from '../../packages/client/src/client';
import { createDocument } from '../../packages/client/tests/records';
import { createEmailAddress, PASSWORD } from '../support/api';
import { createTemporaryCluster } from '../support/postgres';
import { findFreePort, LOOPBACK_HOST, startApiProcess, stopProcess } from '../support/processes';

const WRITE_COUNT = 200;
const DROPPED_RESPONSE_INTERVAL = 9;
/** Lets the write reach the server before its fault. */
const FAULT_DELAY_MS = 5;

interface Backend {
  apiUrl: string;
  killAndRestartApi: () => Promise<void>;
  crashAndRestartDatabase: () => Promise<void>;
}

/** Provides an API process and a PostgreSQL cluster that no other test uses. */
const test = baseTest.extend<{ backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, use) => {
      const cluster = await createTemporaryCluster();
      const port = await findFreePort();
      const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
      const environment = { API_PORT: String(port), DATABASE_URL: cluster.databaseUrl };
      const startApi = () => startApiProcess(apiUrl, ['-m', 'dev'], environment);
      let api: ChildProcess | undefined;
      try {
        await cluster.start();
        api = await startApi();
        await use({
          apiUrl,
          async killAndRestartApi() {
            await stopProcess(api!, 'SIGKILL');
            api = await startApi();
          },
          async crashAndRestartDatabase() {
            await cluster.crash();
            await cluster.start();
          },
        });
      } finally {
        if (api) await stopProcess(api, 'SIGKILL');
        await cluster.remove();
      }
    },
    { timeout: 180_000 },
  ],
});

test('200 queued writes arrive exactly once despite API, database, network and app failures', async ({
  backend,
}) => {
  test.slow();
  let isOffline = false;
  let writeCount = 0;
  const failures = new Set<string | number>();

  // Each fault starts once, during the write that follows this many successful ones.
  const faults = new Map([
    [50, backend.killAndRestartApi],
    [110, backend.crashAndRestartDatabase],
  ]);
  const startedFaults: Promise<void>[] = [];
  const adapter: AxiosAdapter = async (config) => {
    if (isOffline) throw new Error('The device is offline.');
    const sendRequest = () => axios.getAdapter('http')(config);
    if (config.method !== 'put') return sendRequest();

    const fault = faults.get(writeCount);
    faults.delete(writeCount);
    if (fault) startedFaults.push(setTimeout(FAULT_DELAY_MS).then(fault));
    const response = await sendRequest().catch((error: unknown) => {
      failures.add('no response');
      throw error;
    });
    if (response.status >= 300) failures.add(response.status);
    else if (++writeCount % DROPPED_RESPONSE_INTERVAL === 0) throw new Error('The response was lost.');
    return response;
  };
  const options = {
    apiUrl: backend.apiUrl,
    adapter,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    createId: randomUUID,
  };
  let client = createClient(options);

  try {
    await client.start();
    await client.auth.register({ email: createEmailAddress(), password: PASSWORD });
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
    }).toPass({ intervals: [100] });
    await Promise.all(startedFaults);

    const { documents, cursor } = await client.api.get('/sync');
    expect(documents.map(({ number }) => number)).toEqual(numbers);
    // Each applied write advances the cursor by one.
    expect(cursor).toBe(WRITE_COUNT);
    // Both outages hit the queue, and the API reported the database's as 503.
    expect(failures).toEqual(new Set(['no response', 503]));
  } finally {
    await client.stop();
    await Promise.allSettled(startedFaults);
  }
});
