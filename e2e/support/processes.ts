import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';
export const SERVER_DIRECTORY = path.join(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const STARTUP_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 250;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs the server's Python with `pythonArguments`, and resolves when the API at `apiUrl` answers. */
export async function startApiProcess(
  apiUrl: string,
  pythonArguments: string[],
  environment: Record<string, string> = {},
): Promise<ChildProcess> {
  const child = spawn(PYTHON_PATH, pythonArguments, {
    env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill();
      throw new Error(`The API at ${apiUrl} did not start.`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  return child;
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
  if (child.kill(signal)) await once(child, 'exit');
}
