import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const environment: Record<string, string | undefined> = process.env;
const API_PORT = environment.API_PORT ?? '8000';
const EXPO_PORT = environment.EXPO_PORT ?? '8081';
const WEB_PORT = environment.WEB_PORT ?? '5173';
const HEALTH_POLL_INTERVAL_MS = 300;

const FRONT_ENDS = {
  mobile: {
    arguments: ['expo', 'start', 'dev', '--port', EXPO_PORT],
    instructions: `Phone:   scan Expo's QR code, or open exp://<this computer's address>:${EXPO_PORT}\nPreview: http://localhost:${EXPO_PORT}`,
  },
  web: {
    arguments: ['vite', 'apps/web', '--port', WEB_PORT, '--strictPort'],
    instructions: `Web:     http://localhost:${WEB_PORT}`,
  },
};

const FRONT_END_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without a terminal, this keeps Expo from downloading React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  EXPO_PUBLIC_API_PORT: API_PORT,
  VITE_API_URL: `http://localhost:${API_PORT}`,
  ...process.env,
};

const childProcesses: ChildProcess[] = [];
let isStopping = false;

function stopProcesses(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  childProcesses.forEach((child) => child.kill());
}

/** Starts a process whose exit stops all the others. */
function startProcess(...parameters: Parameters<typeof spawn>): void {
  const child = spawn(...parameters);
  child.on('exit', (exitCode) => stopProcesses(exitCode ?? 0));
  childProcesses.push(child);
}

function hasServerPackages(): boolean {
  return (
    spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import downroute, uvicorn']).status === 0
  );
}

function isApiHealthy(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${API_PORT}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startServers(frontEnd: (typeof FRONT_ENDS)[keyof typeof FRONT_ENDS]): Promise<void> {
  if (!hasServerPackages()) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    return stopProcesses(1);
  }
  startProcess('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  while (!isStopping && !(await isApiHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS);
  if (isStopping) return;

  console.log(`\nAPI:     http://localhost:${API_PORT}/docs\n${frontEnd.instructions}`);
  console.log('Logins:  dev/README.md. Ctrl-C stops everything.\n');
  const [command, ...commandArguments] = frontEnd.arguments;
  startProcess(`node_modules/.bin/${command}`, commandArguments, {
    stdio: 'inherit',
    env: FRONT_END_ENVIRONMENT,
  });
}

process.on('SIGINT', () => stopProcesses(0));
process.on('SIGTERM', () => stopProcesses(0));
void startServers(process.argv[2] === 'web' ? FRONT_ENDS.web : FRONT_ENDS.mobile);
