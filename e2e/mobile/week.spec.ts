import { formatUtcClock } from '@downroute/aviation';

import { choosePin, getDateFromToday } from '../support/logbook';
import { registerPilot } from '../support/onboarding';
import {
  chooseDate,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  test,
} from '../support/preview';
import { chooseRosterFile, createCalendarText, getTimeInHours } from '../support/roster';

test("a new pilot's week, from registration to the logbook PDF", async ({ page }) => {
  test.slow();
  const goBack = () => findButton(page, 'Back').last().click();

  await test.step('register and import a roster', async () => {
    await registerPilot(page);
    await findButton(page, 'Import roster').click();
    await chooseRosterFile(
      page,
      createCalendarText([
        ['BA430 AMS-LHR', getTimeInHours(-48), getTimeInHours(-47)],
        ['SBY', getTimeInHours(-2), getTimeInHours(6)],
        ['BA902 LHR-FRA', getTimeInHours(22), getTimeInHours(24)],
      ]),
    );
    await findButton(page, 'Import 3 duties').click();
  });

  await test.step('brief the arrival', async () => {
    await findButton(page, /^On arrival/).click();
    await expect(findText(page, /^METAR EDDF/)).toBeVisible();
    await goBack();
  });

  await test.step('get called out', async () => {
    await findButton(page, 'Called out').click();
    await fillField(page, 'Report time', formatUtcClock(getTimeInHours(2)));
    await findButton(page, 'Confirm call-out').click();
    await expect(page.getByRole('timer', { name: /^Report in/ })).toBeVisible();
  });

  await test.step('log a flight offline', async () => {
    await setOffline(page, true);
    await findButton(page, /1 flight to log/).click();
    await choosePin(page);
    await findButton(page, /BA430/).click();
    await fillField(page, 'Type', 'A320');
    await fillField(page, 'Registration', 'G-ABCD');
    await findButton(page, 'Save entry').click();
    await findButton(page, 'Open logbook').click();
  });

  await test.step('write a note offline, and reconnect', async () => {
    await openTab(page, 'Airports');
    await findButton(page, /EDDF/).first().click();
    await openTab(page, 'Notes');
    await findButton(page, 'Add a note').click();
    await page.getByRole('radio', { name: 'Taxi' }).last().click();
    await fillField(page, 'Note', 'Twenty minutes from the north-west runway.');
    await findButton(page, 'Post').click();
    await expect(findText(page, 'Pending')).toBeVisible();
    await setOffline(page, false);
    await expect(findText(page, 'Pending')).toBeHidden();
    await goBack();
  });

  await test.step('renew a medical', async () => {
    await openTab(page, 'More');
    await findButton(page, /Documents/).click();
    await findButton(page, 'Add a document').click();
    await fillField(page, 'Number', 'MED-42');
    await chooseDate(page, 'Expiry date', getDateFromToday(20));
    await findButton(page, 'Save document').click();
    await findButton(page, /MED-42/).click();
    await chooseDate(page, 'Expiry date', getDateFromToday(385));
    await findButton(page, 'Save document').click();
    await expect(findButton(page, /MED-42/)).toContainText('Valid');
    await goBack();
  });

  await test.step('subscribe and export', async () => {
    await openTab(page, 'Logbook');
    await page.getByRole('radio', { name: 'Totals' }).click();
    await findButton(page, /Export as PDF/).click();
    await findButton(page, 'Get Pro to export').click();
    await findButton(page, /^Subscribe for/).click();
    await findText(page, /^Yearly plan · renews/).waitFor();
    await goBack();
    const popup = page.waitForEvent('popup');
    await findButton(page, 'Create PDF').click();
    await expect((await popup).getByText('G-ABCD')).toBeVisible();
  });
});
