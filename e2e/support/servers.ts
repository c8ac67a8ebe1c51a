import path from 'node:path';

import {
  API_PORT,
  API_URL,
  EXPO_PORT,
  getTestDatabaseUrl,
  PREVIEW_URL,
  WEB_PORT,
  WEB_URL,
} from './environment';

const SERVER_OPTIONS = {
  cwd: path.join(__dirname, '../..'),
  timeout: 600_000,
  reuseExistingServer: !process.env.CI,
};

export const API_SERVER = {
  ...SERVER_OPTIONS,
  command: 'poetry -C server run python -m dev --reset-database',
  url: `${API_URL}/health`,
  env: { API_PORT, DATABASE_URL: getTestDatabaseUrl() },
};

export const PREVIEW_SERVER = {
  ...SERVER_OPTIONS,
  command: `npx expo start dev --no-dev --max-workers 2 --port ${EXPO_PORT}`,
  // Waiting for the bundle keeps its first build out of the first test's timeout.
  url: `${PREVIEW_URL}/dev/index.ts.bundle?platform=web&dev=false&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

export const WEB_SERVER = {
  ...SERVER_OPTIONS,
  command: `npx vite build apps/web --logLevel error && npx vite preview apps/web --port ${WEB_PORT} --strictPort`,
  url: WEB_URL,
  env: { VITE_API_URL: API_URL },
};
