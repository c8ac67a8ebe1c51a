import { randomUUID } from 'node:crypto';

import { createDocument } from '../../packages/client/tests/records';
import { createPilot } from '../support/api';
import { API_URL } from '../support/environment';
import { storeRecord } from '../support/logbook';
import {
  captureScreenshot,
  fillDeviceStorage,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';
import { getTimeInHours, storeDuty } from '../support/roster';

const LONG_TITLE = 'Airbus A320 family type rating with low visibility operations';

test('unsent changes', async ({ page }) => {
  const pilot = await createPilot();
  const store = (number: string, title: string) =>
    storeRecord(pilot, '/documents', createDocument(randomUUID(), { number, title }));
  const conflicting = await store('MED-1', 'Class 1 medical');
  const rejected = await store('RAT-1', LONG_TITLE);
  await signIn(page, pilot.email);
  await page.goto('/documents');
  await findButton(page, /MED-1/).waitFor();
  await setOffline(page, true);
  for (const number of ['MED-1', 'RAT-1']) {
    await findButton(page, new RegExp(number)).click();
    await fillField(page, 'Number', `${number}-2027`);
    await findButton(page, 'Save document').click();
  }
  await findButton(page, 'Back').last().click();
  await page.reload();
  await findButton(page, /^Connection: /).waitFor();
  await captureScreenshot(page, 'sync/home-offline');
  await openTab(page, 'Community');
  await captureScreenshot(page, 'sync/community-offline');
  await findButton(page, /^Connection: /).click();
  await captureScreenshot(page, 'sync/waiting');

  await storeRecord(pilot, '/documents', { ...conflicting, number: 'MED-1/B', expiryDate: '2028-03-31' });
  const error = { code: 'validation_failed', message: 'The expiry date must be after the issue date.' };
  await page.route(`${API_URL}/documents/${rejected.id}`, (route) =>
    route.fulfill({ status: 422, json: error }),
  );
  await setOffline(page, false);
  await findText(page, 'Not accepted').waitFor();
  await captureScreenshot(page, 'sync/conflict-and-rejected');

  await store('PAS-1', 'Passport');
  await fillDeviceStorage(page);
  await findButton(page, 'Sync now').click();
  await findText(page, /could not store/).waitFor();
  await captureScreenshot(page, 'sync/storage-full');
});

test('dialog over a sheet', async ({ page }) => {
  const pilot = await createPilot();
  await storeDuty(pilot, { type: 'standby', reportAt: getTimeInHours(-2), endAt: getTimeInHours(6) });
  await signIn(page, pilot.email);
  await findButton(page, 'Called out').click();
  await fillField(page, 'Report time', '1234');
  await findButton(page, 'Close').click();
  await captureScreenshot(page, 'sync/discard');
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await captureScreenshot(page, 'sync/discard-rotated');
});
