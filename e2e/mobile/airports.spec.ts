import { createArrivalDuty, createPilotWithFavorites, loadReport } from '../support/airports';
import { createPilot } from '../support/api';
import { expect, findButton, findText, openTab, setOffline, signIn, test } from '../support/preview';

const REFERENCE_TIME = '2030-03-20T12:00:00';

test('acceptance check 3: runway 27 with wind 300/20 has 17 kt headwind and 10 kt crosswind', async ({
  page,
}) => {
  await page.clock.setFixedTime(`${REFERENCE_TIME}Z`);
  await loadReport('metar', 'LEZL 201150Z 30020KT CAVOK 10/04 Q1013', REFERENCE_TIME);
  await signIn(page, (await createPilot()).email);
  await page.goto('/airports/LEZL');
  await openTab(page, 'Runways');
  await expect(findText(page, '270° true')).toBeVisible();
  await expect(page.getByLabel('Runway 27, Now: headwind 17 kt, crosswind 10 kt from the right')).toHaveText(
    '17 kt10 kt R',
  );
});

test('acceptance check 4: the TAF group that covers a 14:30Z arrival is highlighted', async ({ page }) => {
  const pilot = await createPilot();
  await createArrivalDuty(pilot, 'ENVA', new Date('2030-03-20T14:30:00Z'));
  await page.clock.setFixedTime(`${REFERENCE_TIME}Z`);
  await loadReport(
    'taf',
    'TAF ENVA 201100Z 2012/2118 24008KT CAVOK FM201400 30020KT 9999 BKN020 FM201800 27010KT CAVOK',
    REFERENCE_TIME,
  );
  await signIn(page, pilot.email);
  await findButton(page, /^On arrival/).click();
  await expect(page.getByTestId('arrival-period')).toHaveText([/Your arrival 14:30Z.*14:00 – 18:00Z/]);
});

test('acceptance check 10: a favorite that was never opened shows its data offline, with the Saved offline badge', async ({
  page,
}) => {
  const pilot = await createPilotWithFavorites(['KJFK']);
  await signIn(page, pilot.email);
  await page.waitForFunction(() =>
    ['weather/v1/KJFK', '"KJFK","notams"', '"KJFK","info"'].every((part) =>
      Object.keys(localStorage).some((key) => key.includes(part)),
    ),
  );
  await setOffline(page, true);
  await page.goto('/airports/KJFK');
  await expect(findText(page, /^Saved offline/)).toBeVisible();
  await expect(findText(page, /KJFK \d{6}Z/)).toBeVisible();
  await openTab(page, 'NOTAMs');
  await expect(findButton(page, 'Decode').first()).toBeVisible();
  await openTab(page, 'Info');
  await expect(page.getByLabel(/^Information [A-Z]$/)).toBeVisible();
});

test('acceptance check 11: a sixth favorite opens Subscription', async ({ page }) => {
  const pilot = await createPilotWithFavorites(['EGLL', 'EDDF', 'EHAM', 'LSZH', 'KJFK']);
  await signIn(page, pilot.email);
  await page.goto('/airports/ESSA');
  await findButton(page, 'Add to favorites').click();
  await expect(page).toHaveURL(/subscription/);
  await findButton(page, 'Back').last().click();
  await expect(findButton(page, 'Add to favorites')).toBeVisible();
});
