import type { Page } from '@playwright/test';

import { createArrivalDuty, createPilotWithFavorites } from '../support/airports';
import { createPilot } from '../support/api';
import { API_URL } from '../support/environment';
import {
  captureScreenshot,
  chooseDate,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

const HOUR_MS = 3_600_000;

async function scrollToTop(page: Page, text: string | RegExp): Promise<void> {
  await findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string): Promise<void> {
  await findText(page, text).waitFor();
  await captureScreenshot(page, name);
}

test('airport lists and search', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5, longitude: -0.3 });
  await signIn(page);
  await openTab(page, 'Airports');
  await captureWhenVisible(page, /\d kt$/, 'airports');
  await scrollToTop(page, /^Nearby$/);
  await captureScreenshot(page, 'airports-nearby');
  await fillField(page, 'Search airports', 'sao');
  await captureWhenVisible(page, 'SBGR', 'airports-search');
  await fillField(page, 'Search airports', 'qzx');
  await captureWhenVisible(page, 'No airport found', 'airports-no-result');
});

test('airport with an arrival', async ({ page }) => {
  const pilot = await createPilotWithFavorites(['EDDF']);
  await createArrivalDuty(pilot, 'EDDF', new Date(Date.now() + 4 * HOUR_MS));
  await signIn(page, pilot.email);
  await scrollToTop(page, /^On arrival$/);
  await captureScreenshot(page, 'arrival-briefing');
  await findButton(page, /^On arrival/).click();
  await captureWhenVisible(page, 'METAR in plain language', 'airport-weather');
  await scrollToTop(page, /^TAF \d\d:\d\dZ$/);
  await captureScreenshot(page, 'airport-taf');
  await openTab(page, 'Runways');
  await captureWhenVisible(page, 'Most into wind', 'airport-runways');
  await scrollToTop(page, /^07C\/25C$/);
  await captureScreenshot(page, 'airport-runway-components');
  await findButton(page, /Closed/)
    .first()
    .click();
  await captureScreenshot(page, 'airport-runway-notam');
  await page.goto('/airports/EDDF?tab=notams');
  await captureWhenVisible(page, /^Decode$/, 'airport-notams');
  await findButton(page, /^Change time/).click();
  await captureWhenVisible(page, /^At my arrival/, 'airport-notam-time');
  await setOffline(page, true);
  await page.clock.setFixedTime(Date.now() + 3.5 * HOUR_MS);
  await page.goto('/airports/EDDF');
  await captureWhenVisible(page, 'Outdated', 'airport-offline-outdated');
  await openTab(page, 'Runways');
  await captureWhenVisible(page, 'Outdated NOTAMs', 'airport-runways-outdated');
});

test('other airports and states', async ({ page }) => {
  test.slow();
  await signIn(page, (await createPilot()).email);
  await openTab(page, 'Airports');
  await captureWhenVisible(page, 'No favorites yet', 'airports-empty');
  for (const [path, text, name] of [
    ['KSFO', 'RVR', 'airport-low-visibility'],
    ['KORD?tab=runways', 'True north', 'airport-many-runways'],
    ['LSZH?tab=runways', 'True north', 'airport-variable-wind'],
    ['KATL?tab=info', 'Arrival ATIS', 'airport-info'],
    ['EGLC', 'No weather data', 'airport-no-weather'],
    ['LGAV?tab=notams', 'No NOTAM data', 'airport-no-notam-data'],
    ['EGKK?tab=notams', 'No NOTAMs', 'airport-no-notams'],
  ] as const) {
    await page.goto(`/airports/${path}`);
    await captureWhenVisible(page, text, name);
  }
  await page.goto('/airports/LSZH?tab=runways');
  await scrollToTop(page, /^16\/34$/);
  await captureScreenshot(page, 'airport-variable-components');
  await page.route(`${API_URL}/airports/LIRF/**`, () => undefined);
  await page.goto('/airports/LIRF');
  await captureWhenVisible(page, 'LIRF', 'airport-loading');
  await setOffline(page, true);
  await page.goto('/airports/LOWW');
  await captureWhenVisible(page, 'Weather not loaded', 'airport-error');
  await openTab(page, 'Runways');
  await captureWhenVisible(page, 'Runway closures are not known', 'airport-runways-error');
  await openTab(page, 'NOTAMs');
  await captureWhenVisible(page, 'NOTAMs not loaded', 'airport-notams-error');
});

test('crosswind and night time', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/crosswind');
  await captureWhenVisible(page, 'Variable wind', 'crosswind-empty');
  await fillField(page, 'Runway °M', '27');
  await fillField(page, 'Wind from °M', '310');
  await fillField(page, 'Speed, kt', '22');
  await fillField(page, 'Gust, kt', '34');
  await captureScreenshot(page, 'crosswind');
  await fillField(page, 'Fill from an airport', 'KJFK');
  await scrollToTop(page, /^METAR \d/);
  await captureScreenshot(page, 'crosswind-airport');

  await page.goto('/tools/night-time');
  await captureWhenVisible(page, 'Enter the route', 'night-time-empty');
  await fillField(page, 'From', 'KJFK');
  await fillField(page, 'To', 'EGLL');
  await fillField(page, 'Off blocks', '2330');
  await fillField(page, 'On blocks', '0630');
  await chooseDate(page, 'Off-blocks date, UTC', '2026-06-21');
  await captureScreenshot(page, 'night-time');
});
