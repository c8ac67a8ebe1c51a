import { defineConfig } from '@playwright/test';

import mobileConfig from './playwright.config';
import { WEB_URL } from './support/environment';
import { API_SERVER, PREVIEW_SERVER, WEB_SERVER } from './support/servers';

const LAPTOP = { width: 1440, height: 900 };

export default defineConfig({
  ...mobileConfig,
  // The service worker downloads the whole client, so only the offline tests allow it.
  use: { ...mobileConfig.use, baseURL: WEB_URL, serviceWorkers: 'block' },
  projects: [
    { name: 'web', testDir: 'web', use: { viewport: LAPTOP } },
    {
      name: 'web-narrow',
      testDir: 'web',
      testMatch: '*.pages.spec.ts',
      use: { viewport: { width: 420, height: 860 } },
    },
  ],
  webServer: [API_SERVER, PREVIEW_SERVER, WEB_SERVER],
});
