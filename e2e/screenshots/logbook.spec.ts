import { randomUUID } from 'node:crypto';

import { ZERO_TOTALS } from '@downroute/aviation';

import { createDocument, createLogEntry } from '../../packages/client/tests/records';
import { callApi, createPilot } from '../support/api';
import { choosePin, enterPin, pickSpecimenPhoto, storeRecord } from '../support/logbook';
import {
  captureScreenshot,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

test('logbook views', async ({ page }) => {
  await signIn(page, 'pro@example.com');
  await openTab(page, 'Logbook');
  await captureScreenshot(page, 'logbook/pin-setup');
  await choosePin(page);
  await findButton(page, 'Previous page').click();
  await captureScreenshot(page, 'logbook/pages');
  await page.mouse.wheel(0, 2000);
  await captureScreenshot(page, 'logbook/pages-right');
  await page.getByRole('radio', { name: 'Flights' }).click();
  await captureScreenshot(page, 'logbook/flights');
  await fillField(page, 'Search flights', 'Timbuktu');
  await captureScreenshot(page, 'logbook/flights-no-match');
  await page.getByRole('radio', { name: 'Totals' }).click();
  await captureScreenshot(page, 'logbook/totals');
  for (const [name, buttonName] of [
    ['previous-experience', /Previous experience/],
    ['export', /Export as PDF/],
  ] as const) {
    await findButton(page, buttonName).click();
    await captureScreenshot(page, `logbook/${name}`);
    await findButton(page, 'Back').click();
  }
  await findButton(page, /^Log from roster/).click();
  await captureScreenshot(page, 'logbook/from-roster');
  await findButton(page, /Scheduled/)
    .first()
    .click();
  await captureScreenshot(page, 'logbook/entry');
  await page.getByLabel('Remarks').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'logbook/entry-aircraft');

  await page.goto('/logbook');
  await enterPin(page, '0000');
  await captureScreenshot(page, 'logbook/pin-wrong');
  await findButton(page, 'Forgot PIN').click();
  await captureScreenshot(page, 'logbook/pin-reset');
});

test('logbook pages in landscape', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Logbook');
  await choosePin(page);
  await findButton(page, 'Previous page').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreenshot(page, 'logbook/pages-landscape');
  await page.reload();
  await findText(page, 'Enter your PIN').waitFor();
  await captureScreenshot(page, 'logbook/pin-landscape');
});

test('logbook states', async ({ page }) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await openTab(page, 'Logbook');
  await choosePin(page);
  await captureScreenshot(page, 'logbook/empty');
  await findButton(page, 'Add a flight').click();
  await findButton(page, 'Save entry').click();
  await captureScreenshot(page, 'logbook/entry-errors');
  await findButton(page, 'Back').click();

  const entry = await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID()));
  await setOffline(page, false);
  await findButton(page, /^EDDF – LEMG/)
    .first()
    .click();
  await setOffline(page, true);
  await fillField(page, 'Remarks', 'Go-around for traffic on the runway');
  await findButton(page, 'Save entry').click();
  await page.getByRole('radio', { name: 'Flights' }).click();
  await captureScreenshot(page, 'logbook/flights-offline');
  await storeRecord(pilot, '/log-entries', { ...entry, registration: 'G-WXYZ' });
  await setOffline(page, false);
  await findButton(page, /needs review/).click();
  await captureScreenshot(page, 'logbook/conflict');
});

test('long names and a long career', async ({ page }) => {
  const pilot = await createPilot({ displayName: 'Maximiliane Featherstonehaugh-Cholmondeley' });
  const experience = {
    ...ZERO_TOTALS,
    blockMin: 1_460_000,
    picMin: 780_000,
    copilotMin: 660_000,
    nightMin: 610_000,
    landingsDay: 11_200,
    landingsNight: 3400,
  };
  await callApi('PUT', '/me/previous-experience', experience, pilot);
  const entry = createLogEntry(randomUUID(), {
    aircraftType: 'DHC-8-402 Q400',
    registration: 'RA-73456ABC',
    picName: 'Capt. Bartholomew Wolfeschlegelsteinhausen',
    remarks:
      'Diverted after a passenger was taken ill; overweight landing, inspection completed on stand. '.repeat(
        2,
      ),
  });
  await storeRecord(pilot, '/log-entries', entry);
  const title = 'A350 type rating with low visibility and steep approach endorsements';
  await storeRecord(
    pilot,
    '/documents',
    createDocument(randomUUID(), { title, number: 'GBR.FCL.AT.482913F.A/2026-0001' }),
  );
  await signIn(page, pilot.email);
  await openTab(page, 'Logbook');
  await choosePin(page);
  await captureScreenshot(page, 'logbook/long-pages');
  await page.mouse.wheel(0, 2000);
  await captureScreenshot(page, 'logbook/long-pages-right');
  await page.getByRole('radio', { name: 'Flights' }).click();
  await captureScreenshot(page, 'logbook/long-flights');
  await findButton(page, /RA-73456ABC/).click();
  await fillField(page, 'On blocks', '1700');
  await page.getByRole('checkbox', { name: /24:00/ }).click();
  await captureScreenshot(page, 'logbook/entry-24-hours');
  await findButton(page, 'Save entry').click();
  await page.getByRole('radio', { name: 'Totals' }).click();
  await captureScreenshot(page, 'logbook/long-totals');
  await findButton(page, /Export as PDF/).click();
  await page.getByRole('radio', { name: 'Date range' }).click();
  await captureScreenshot(page, 'logbook/long-export');
  await page.goto('/documents');
  await findText(page, title).waitFor();
  await captureScreenshot(page, 'documents/long-name');
});

test('documents', async ({ page }) => {
  await signIn(page);
  await page.goto('/documents');
  await findText(page, 'Due within 90 days').waitFor();
  await captureScreenshot(page, 'documents/list');
  await findButton(page, /Expires in \d+ days/)
    .first()
    .click();
  await captureScreenshot(page, 'documents/editor');
  await pickSpecimenPhoto(page);
  await setOffline(page, true);
  await findButton(page, 'Save document').click();
  await findButton(page, 'Retry').waitFor();
  await findButton(page, 'Library').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'documents/upload-failed');
});

test('no documents', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await page.goto('/documents');
  await findText(page, 'No documents yet').waitFor();
  await captureScreenshot(page, 'documents/empty');
});
