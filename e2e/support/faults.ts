import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';

import { expect } from '@playwright/test';

import { getTestDatabaseUrl } from './environment';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A TCP proxy in front of PostgreSQL. An outage resets and refuses connections, as a restart does. */
export async function startDatabaseProxy() {
  const url = new URL(getTestDatabaseUrl());
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;
  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    databaseUrl: url.toString(),
    setAvailable(value: boolean) {
      isAvailable = value;
      sockets.forEach((socket) => socket.destroy());
    },
    close: () => server.close(),
  };
}

/** A second API process on the tests' database, which a test may kill. */
export async function createApiProcess(databaseUrl: string) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const pythonPath = execFileSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }).trim();
  let child: ChildProcess | undefined;

  return {
    url,
    async start() {
      const env = { ...process.env, API_PORT: String(port), DATABASE_URL: databaseUrl };
      child = spawn(pythonPath, ['-m', 'dev'], { cwd: SERVER_DIRECTORY, env, stdio: 'ignore' });
      await expect(() => fetch(`${url}/health`)).toPass({ timeout: 90_000 });
    },
    kill: () => child?.kill('SIGKILL'),
  };
}
