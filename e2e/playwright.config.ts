import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  EXPO_PORT,
  findChromium,
  getTestDatabaseUrl,
  PREVIEW_URL,
} from './support/environment';

const PHONE = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = {
  phone: PHONE,
  'small-phone': { width: 360, height: 740 },
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
};

const SERVER_OPTIONS = { cwd: '..', timeout: 600_000, reuseExistingServer: !process.env.CI };

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'mobile', testDir: 'mobile', use: { viewport: PHONE } },
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'screenshots',
      use: { viewport },
    })),
  ],
  webServer: [
    {
      ...SERVER_OPTIONS,
      command: 'poetry -C server run python -m dev --reset-database',
      url: `${API_URL}/health`,
      env: { API_PORT, DATABASE_URL: getTestDatabaseUrl() },
    },
    {
      ...SERVER_OPTIONS,
      command: `npx expo start dev --no-dev --max-workers 2 --port ${EXPO_PORT}`,
      // Waiting for the bundle keeps its first build out of the first test's timeout.
      url: `${PREVIEW_URL}/dev/index.ts.bundle?platform=web&dev=false&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
});
