import { createArrivalDuty, createPilotWithFavorites } from '../support/airports';
import { checkPage, fillField, findButton, findLink, findText, signIn, test } from '../support/web';

test('airport lists and search', async ({ page }) => {
  await signIn(page);
  await page.goto('/airports');
  await findText(page, /\d kt$/).waitFor();
  await checkPage(page, 'airports/lists');
  await fillField(page, 'Search airports', 'london');
  await checkPage(page, 'airports/search');
});

test('airport tabs', async ({ page }) => {
  const pilot = await createPilotWithFavorites(['EDDF']);
  await createArrivalDuty(pilot, 'EDDF', new Date(Date.now() + 4 * 3_600_000));
  await signIn(page, pilot.email);
  await page.goto('/airports/EDDF');
  await findText(page, 'Critical at STA').waitFor();
  await checkPage(page, 'airports/weather');
  for (const [tab, text] of [
    ['Runways', 'Most into wind'],
    ['NOTAMs', /^STA \d/],
    ['Map', /runways|OpenStreetMap|Sample/i],
  ] as const) {
    await findLink(page, tab).click();
    await findText(page, text).waitFor();
    await checkPage(page, `airports/${tab.toLowerCase()}`);
  }
  await page.goto('/airports/KATL?tab=info');
  await findText(page, 'Arrival ATIS').waitFor();
  await checkPage(page, 'airports/info');
});

test('crosswind and night time', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/crosswind');
  await fillField(page, 'Fill from an airport', 'KJFK');
  await findButton(page, '04L').click();
  await findButton(page, /^METAR/).click();
  await checkPage(page, 'airports/crosswind');

  await page.goto('/tools/night-time');
  const values = {
    From: 'KJFK',
    To: 'EGLL',
    'Off blocks': '2330',
    'On blocks': '0630',
    'Off-blocks date, UTC': '2026-06-21',
  };
  for (const [label, value] of Object.entries(values)) await fillField(page, label, value);
  await page.getByRole('img', { name: /Night 3:33/ }).waitFor();
  await checkPage(page, 'airports/night-time');
});
