import { randomUUID } from 'node:crypto';

import { createLogEntry } from '../../packages/client/tests/records';
import { callApi, createPilot, PASSWORD } from '../support/api';
import {
  createPastSector,
  getDateFromToday,
  hideTab,
  LAYOUT_SETTLE_MS,
  MAX_MOUNTED_ROW_COUNT,
  readRecords,
  storeRecord,
} from '../support/logbook';
import { expect, fillField, findButton, findLink, findText, setOffline, signIn, test } from '../support/web';
import { failPhotoUpload, openEntryConflict, openLogbook, setPin, typePin } from '../support/webLogbook';

const MARKUP = '<img src=x onerror="alert(1)"><b>Bold</b>';

test('the PIN covers every logbook route, and its wait survives a reload until a reset', async ({ page }) => {
  await openLogbook(page, (await createPilot()).email);
  for (const path of ['', '/entry', '/roster', '/review/1', '/previous-experience', '/export']) {
    await page.goto(`/logbook${path}`);
    await expect(findText(page, 'Enter your PIN')).toBeVisible();
    await expect(page.locator('h1')).toHaveText(['Logbook']);
  }
  for (const message of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many wrong tries']) {
    await typePin(page, '0000');
    await expect(findText(page, message)).toBeVisible();
  }
  await page.reload();
  await expect(findText(page, 'Too many wrong tries')).toBeVisible();
  await expect(page.getByLabel('PIN', { exact: true })).not.toBeEditable();

  await findButton(page, 'Forgot PIN').click();
  await fillField(page, 'Password', PASSWORD);
  await findButton(page, 'Continue').click();
  await setPin(page, '481516');
  await expect(findText(page, 'Printing needs Pro')).toBeVisible();
});

test('the logbook locks after five minutes hidden and keeps the typed text', async ({ page }) => {
  await openLogbook(page, (await createPilot()).email);
  await findLink(page, 'Add flight').click();
  await fillField(page, 'Remarks', 'Line check');
  await hideTab(page, 4);
  await expect(page.getByLabel('Remarks')).toBeVisible();
  await hideTab(page, 5);
  await expect(page.getByLabel('Remarks')).toBeHidden();
  await typePin(page);
  await expect(page.getByRole('textbox', { name: 'Remarks' })).toHaveValue('Line check');
});

test('locking does not mount the whole list of flights', async ({ page }) => {
  await openLogbook(page, 'pro@example.com');
  await page.getByRole('radio', { name: 'Flights' }).click();
  const rows = page.locator('a[href^="/logbook/entry/"]');
  await expect(rows.first()).toBeVisible();
  await hideTab(page, 5);
  await expect(rows.first()).toBeHidden();
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a roster sector is logged from Home with a corrected time', async ({ page }) => {
  const pilot = await createPilot();
  const sector = await createPastSector(pilot);
  await signIn(page, pilot.email);
  await findLink(page, 'Log from roster').click();
  await setPin(page);
  await findLink(page, /Scheduled/).click();
  await fillField(page, 'On blocks', '1210');
  await expect(page.getByLabel('Block time')).toContainText('3:10');
  await page.getByLabel('My landing').check();
  await findButton(page, 'Save entry').click();

  await expect(findText(page, 'Nothing left to log')).toBeVisible();
  await expect
    .poll(async () => (await readRecords(pilot)).logEntries)
    .toMatchObject([{ sectorId: sector.id, blockMin: 190, landingsDay: 1 }]);
});

test('markup in a remark stays text on the page and in the print layout', async ({ page }) => {
  const pilot = await createPilot();
  await callApi(
    'POST',
    '/me/purchases',
    { store: 'app_store', proof: `sample:yearly:${randomUUID()}` },
    pilot,
  );
  await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID(), { remarks: MARKUP }));
  await openLogbook(page, pilot.email);
  await expect(page.getByRole('cell', { name: MARKUP })).toBeVisible();
  await expect(page.locator('main img, main b')).toHaveCount(0);

  await findLink(page, 'Print').click();
  await findButton(page, 'Print logbook').click();
  const printLayout = page.frameLocator('iframe[sandbox]');
  await expect(printLayout.locator('table')).toContainText(MARKUP);
  await expect(printLayout.locator('img, b')).toHaveCount(0);
});

test('the review of a conflict keeps the edits of both devices', async ({ page }) => {
  const pilot = await openEntryConflict(page);
  await page.getByRole('radio', { name: /G-WXYZ/ }).check();
  await page.getByRole('radio', { name: /This device\s*Go-around/ }).check();
  await findButton(page, 'Save as one entry').click();
  await expect
    .poll(async () => (await readRecords(pilot)).logEntries)
    .toMatchObject([{ registration: 'G-WXYZ', remarks: 'Go-around' }]);
});

test('a failed upload keeps the form, and the photo opens offline until sign-out', async ({ page }) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await page.goto('/documents/edit');
  await fillField(page, 'Number', 'MED-42');
  await fillField(page, 'Expiry date', getDateFromToday(200));
  await failPhotoUpload(page);
  await setOffline(page, false);
  await findButton(page, 'Retry').click();
  await expect
    .poll(async () => (await readRecords(pilot)).documents)
    .toMatchObject([{ number: 'MED-42', photoId: expect.any(String) }]);

  await setOffline(page, true);
  await page.reload();
  await findLink(page, /MED-42/).click();
  await expect(page.getByAltText('Document photo')).toHaveJSProperty('naturalWidth', 900);

  const countStoredPhotos = (): Promise<number> =>
    page.evaluate(
      () =>
        new Promise<number>((resolve) => {
          const openRequest = indexedDB.open('document-photos');
          openRequest.onsuccess = () => {
            const countRequest = openRequest.result.transaction('photos').objectStore('photos').count();
            countRequest.onsuccess = () => resolve(countRequest.result);
          };
        }),
    );
  expect(await countStoredPhotos()).toBe(1);
  await setOffline(page, false);
  await findButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await findButton(page, 'Sign in').waitFor();
  await expect.poll(countStoredPhotos).toBe(0);
});
