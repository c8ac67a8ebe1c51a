import { createArrivalDuty, createPilotWithFavorites, loadReport } from '../support/airports';
import { createPilot } from '../support/api';
import { expect, fillField, findButton, findLink, findText, setOffline, signIn, test } from '../support/web';

test('the keyboard opens an airport, whose runways show the wind components', async ({ page }) => {
  await loadReport('metar', 'LIPQ 101150Z 30020KT CAVOK 10/04 Q1013 RMK <b>BIRDS</b>', '2026-01-10T12:00:00');
  await signIn(page, (await createPilot()).email);
  await page.goto('/airports');
  await fillField(page, 'Search airports', 'trieste');
  await page.keyboard.press('Enter');
  await expect(findText(page, 'RMK <b>BIRDS</b>')).toBeVisible();
  await findLink(page, 'Runways').click();
  await expect(page.getByTestId('runway-27')).toContainText('Wind17 kt10 kt R');
});

test('the arrival period is highlighted, also offline after a reload', async ({ page }) => {
  const pilot = await createPilot();
  await createArrivalDuty(pilot, 'EDDF', new Date(Date.now() + 4 * 3_600_000));
  await signIn(page, pilot.email);
  await page.goto('/airports/EDDF');
  await expect(page.getByTestId('arrival-period').first()).toBeVisible();
  await setOffline(page, true);
  await page.reload();
  await expect(findText(page, /^Saved offline/)).toBeVisible();
  await expect(page.getByTestId('arrival-period').first()).toBeVisible();
});

test('a sixth favorite shows the subscription', async ({ page }) => {
  await signIn(page, (await createPilotWithFavorites(['EGLL', 'EDDF', 'EHAM', 'LSZH', 'KJFK'])).email);
  await page.goto('/airports/ESSA');
  await findButton(page, 'Add to favorites').click();
  await expect(page.getByRole('dialog')).toContainText('Downroute Pro');
});
