import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createLogEntry } from '../../packages/client/tests/records';
import { createPilot, PASSWORD, type Pilot } from '../support/api';
import {
  choosePin,
  createPastSector,
  enterPin,
  hideTab,
  LAYOUT_SETTLE_MS,
  MAX_MOUNTED_ROW_COUNT,
  readRecords,
  storeRecord,
} from '../support/logbook';
import {
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

const readEntries = async (pilot: Pilot) => (await readRecords(pilot)).logEntries;

async function openLogbook(page: Page, pilot: Pick<Pilot, 'email'>): Promise<void> {
  await signIn(page, pilot.email);
  await openTab(page, 'Logbook');
  await choosePin(page);
}

test('acceptance check 7: Log from roster pre-fills the entry, in three taps from Home', async ({ page }) => {
  const pilot = await createPilot();
  const sector = await createPastSector(pilot);
  await signIn(page, pilot.email);

  await findButton(page, /1 flight to log/).click();
  await choosePin(page);
  await findButton(page, /XY12/).click();
  await expect(page.getByLabel('From', { exact: true })).toHaveValue('EDDF');
  await expect(page.getByLabel('On blocks')).toHaveValue('12:00');
  await findButton(page, 'Save entry').click();

  await expect(findText(page, 'Nothing left to log')).toBeVisible();
  await expect
    .poll(() => readEntries(pilot))
    .toMatchObject([{ sectorId: sector.id, dep: 'EDDF', arr: 'LEMG', blockMin: 180 }]);
});

test('acceptance check 8: five wrong PINs give a one-minute wait that survives a restart', async ({
  page,
}) => {
  await openLogbook(page, await createPilot());
  await page.reload();
  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPin(page, '0000');
    await findText(page, `Wrong PIN. ${remainingCount}`).waitFor();
  }
  await enterPin(page, '0000');
  await expect(findText(page, /Try again in (1:00|0:5\d)/)).toBeVisible();

  await page.reload();
  await expect(findButton(page, '2')).toBeDisabled();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await enterPin(page);
  await expect(findText(page, 'No flights logged yet')).toBeVisible();
});

test('locking does not mount the whole list of flights', async ({ page }) => {
  await openLogbook(page, { email: 'pro@example.com' });
  await page.getByRole('radio', { name: 'Flights' }).click();
  const rowName = /→ [A-Z]{4}/;
  await expect(findButton(page, rowName).first()).toBeVisible();
  await hideTab(page, 5);
  await expect(findText(page, 'Enter your PIN')).toBeVisible();
  await expect(findButton(page, rowName)).toHaveCount(0);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  expect(await page.getByText(rowName).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  await enterPin(page);
  await expect(findButton(page, rowName).first()).toBeVisible();
});

test('a PIN reset needs the password and keeps the entries', async ({ page }) => {
  const pilot = await createPilot();
  await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID()));
  await openLogbook(page, pilot);
  await page.reload();
  await findButton(page, 'Forgot PIN').click();
  await fillField(page, 'Password', 'not-the-password');
  await findButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await fillField(page, 'Password', PASSWORD);
  await findButton(page, 'Continue').click();
  await findText(page, 'Choose a new PIN').waitFor();
  await choosePin(page, '135790');
  await expect(findText(page, 'G-ABCD')).toBeVisible();
});

test('a sector that two devices log offline becomes one entry', async ({ page }) => {
  const pilot = await createPilot();
  const sector = await createPastSector(pilot);
  await openLogbook(page, pilot);
  await findButton(page, 'Log from roster (1)').click();
  await setOffline(page, true);
  await findButton(page, /XY12/).click();
  await fillField(page, 'Remarks', 'Go-around');
  await findButton(page, 'Save entry').click();
  await findButton(page, 'Open logbook').click();
  const times = { date: sector.std.slice(0, 10), offBlock: sector.std, onBlock: sector.sta, nightMin: 0 };
  await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID(), { ...times, sectorId: sector.id }));

  await setOffline(page, false);
  await findButton(page, /needs review/).click();
  await findText(page, 'You logged this flight on two devices').waitFor();
  for (const option of await page.getByRole('radio', { name: /^Other device/ }).all()) await option.click();
  await page.getByRole('radio', { name: /Go-around/ }).click();
  await findButton(page, 'Save as one entry').click();

  await expect
    .poll(() => readEntries(pilot))
    .toMatchObject([{ registration: 'G-ABCD', remarks: 'Go-around' }]);
});

test('two devices that edit one entry lose neither edit', async ({ page }) => {
  const pilot = await createPilot();
  const entry = await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID()));
  await openLogbook(page, pilot);
  await findButton(page, /^EDDF – LEMG/)
    .first()
    .click();
  await fillField(page, 'Remarks', 'Go-around');
  await storeRecord(pilot, '/log-entries', { ...entry, registration: 'G-WXYZ' });
  await findButton(page, 'Save entry').click();

  await findButton(page, /needs review/).click();
  await page.getByRole('radio', { name: /G-WXYZ/ }).click();
  await page.getByRole('radio', { name: /Go-around/ }).click();
  await findButton(page, 'Save as one entry').click();
  await expect
    .poll(() => readEntries(pilot))
    .toMatchObject([{ registration: 'G-WXYZ', remarks: 'Go-around' }]);
});

test('a sync after one change transfers one entry', async ({ page }) => {
  const pilot = await createPilot();
  const entry = await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID()));
  await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID()));
  await openLogbook(page, pilot);
  await findText(page, 'G-ABCD').waitFor();
  await storeRecord(pilot, '/log-entries', { ...entry, registration: 'G-WXYZ' });
  const response = page.waitForResponse(/\/sync\?cursor=/);
  await setOffline(page, false);
  expect(await (await response).json()).toMatchObject({ logEntries: [{ registration: 'G-WXYZ' }] });
});

test('pages turn by swiping and by date', async ({ page }) => {
  await openLogbook(page, { email: 'pilot@example.com' });
  await findButton(page, /Go to a date/).click();
  await fillField(page, 'Date as YYYY-MM-DD', '2001-01-01');
  await findButton(page, 'Done').click();
  await expect(findText(page, /^Page 1 of/)).toBeVisible();
  await page.mouse.move(195, 450);
  await page.mouse.wheel(390, 0);
  await expect(findText(page, /^Page 2 of/)).toBeVisible();
});

test('the PDF has one A4 landscape page for each spread', async ({ page }, testInfo) => {
  await openLogbook(page, { email: 'pro@example.com' });
  const pageCount = Number((await findText(page, /^Page \d+ of/).textContent())?.split(' ').pop());
  await page.getByRole('radio', { name: 'Totals' }).click();
  await findButton(page, /Export as PDF/).click();
  const popup = page.waitForEvent('popup');
  await findButton(page, 'Create PDF').click();
  const document = await popup;
  await document.waitForLoadState();

  const pdfText = (
    await document.pdf({ path: testInfo.outputPath('logbook.pdf'), preferCSSPageSize: true })
  ).toString('latin1');
  expect(pdfText.match(/\/MediaBox \[0 0 84[12][.\d]* 59[45][.\d]*\]/g)).toHaveLength(pageCount);
});
