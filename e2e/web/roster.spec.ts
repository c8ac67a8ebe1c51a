import { formatUtcClock } from '@downroute/aviation';

import { createPilot } from '../support/api';
import { API_URL, PREVIEW_URL } from '../support/environment';
import { signIn as signInOnPhone } from '../support/preview';
import { createCalendarText, dropRosterFile, getTimeInHours, listDuties, storeDuty } from '../support/roster';
import { expect, fillField, findButton, findLink, findText, signIn, test } from '../support/web';

test('a duty made on the web appears in the phone app', async ({ page, browser }) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await findLink(page, 'Add duty').click();
  await fillField(page, 'Date', getTimeInHours(48).toISOString().slice(0, 10));
  await fillField(page, 'Sector 1 arrival', 'AMS');
  await fillField(page, 'Sector 1 STD', '2330');
  await fillField(page, 'Sector 1 STA', '0045');
  await page.keyboard.press('Enter');
  await expect(findLink(page, /^LHR–AMS/)).toBeVisible();
  await expect.poll(() => listDuties(pilot)).toHaveLength(1);

  const phone = await browser.newPage({ baseURL: PREVIEW_URL, viewport: { width: 390, height: 844 } });
  await phone.addInitScript((apiUrl) => localStorage.setItem('preview/apiUrl', apiUrl), API_URL);
  await signInOnPhone(phone, pilot.email);
  await expect(findText(phone, '23:30–00:45Z')).toBeVisible();
  await phone.close();
});

test('a dropped file is imported, and its summaries stay text', async ({ page }) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await findLink(page, 'Import roster').click();
  await dropRosterFile(
    page,
    createCalendarText([['SBY <b>home</b>', getTimeInHours(24), getTimeInHours(32)]]),
  );
  await expect(findText(page, 'SBY <b>home</b>')).toBeVisible();
  await findButton(page, 'Import 1 duty').click();
  await expect.poll(() => listDuties(pilot)).toMatchObject([{ type: 'standby', source: 'import' }]);
});

test('a call-out can be undone', async ({ page }) => {
  const pilot = await createPilot();
  await storeDuty(pilot, { type: 'standby', reportAt: getTimeInHours(-2), endAt: getTimeInHours(6) });
  await signIn(page, pilot.email);
  await findButton(page, 'Called out').click();
  await fillField(page, 'Report time', formatUtcClock(getTimeInHours(2)));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('timer')).toContainText('Report in');
  await findButton(page, 'Undo').click();
  await expect(page.getByRole('timer')).toContainText('Ends in');
});

test('a standby of exactly 24 hours is saved after confirmation', async ({ page }) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await findLink(page, 'Add duty').click();
  await findText(page, 'Standby').click();
  await fillField(page, 'Date', '2027-10-04');
  await fillField(page, 'Report time', '0600');
  await fillField(page, 'End time', '0600');
  await findButton(page, 'Save duty').click();
  await expect(findText(page, 'The duty must end after its report time.')).toBeVisible();
  await findText(page, 'The duty lasts exactly 24:00').click();
  await findButton(page, 'Save duty').click();
  await expect
    .poll(() => listDuties(pilot))
    .toMatchObject([{ reportAt: '2027-10-04T06:00:00Z', endAt: '2027-10-05T06:00:00Z' }]);
});
