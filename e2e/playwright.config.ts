import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_URL } from './support/environment';
import { API_SERVER, PREVIEW_SERVER } from './support/servers';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = {
  phone: PHONE_VIEWPORT,
  'small-phone': { width: 360, height: 740 },
  'large-text': { width: 360, height: 740 },
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
};

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'mobile', testDir: 'mobile', use: { viewport: PHONE_VIEWPORT } },
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'screenshots',
      use: { viewport },
    })),
  ],
  webServer: [API_SERVER, PREVIEW_SERVER],
});
