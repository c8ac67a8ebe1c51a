import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createLogEntry } from '../../packages/client/tests/records';
import { createPilot, type Pilot } from './api';
import { createSpecimenPhoto, PIN, storeRecord } from './logbook';
import { fillField, findButton, findLink, findText, setOffline, signIn } from './web';

export async function typePin(page: Page, digits = PIN): Promise<void> {
  await fillField(page, 'PIN', digits);
}

export async function setPin(page: Page, digits = PIN): Promise<void> {
  await findText(page, /^Choose a .* PIN$/).waitFor();
  await typePin(page, digits);
  await page.keyboard.press('Enter');
  await findText(page, 'Repeat the PIN').waitFor();
  await typePin(page, digits);
  await findText(page, 'Repeat the PIN').waitFor({ state: 'hidden' });
}

export async function openLogbook(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await findLink(page, 'Logbook').click();
  await setPin(page);
}

/** Edits one entry in the browser and on another device, and opens the review. */
export async function openEntryConflict(page: Page): Promise<Pilot> {
  const pilot = await createPilot();
  const entry = await storeRecord(pilot, '/log-entries', createLogEntry(randomUUID()));
  await openLogbook(page, pilot.email);
  await findLink(page, /^EDDF – LEMG/)
    .first()
    .click();
  await page.getByLabel('Remarks', { exact: true }).and(page.getByRole('textbox')).fill('Go-around');
  await storeRecord(pilot, '/log-entries', { ...entry, registration: 'G-WXYZ' });
  await findButton(page, 'Save entry').click();
  await findLink(page, 'Review').click();
  await findButton(page, 'Save as one entry').waitFor();
  return pilot;
}

/** Chooses a photo for the open document, and saves without a connection. */
export async function failPhotoUpload(page: Page): Promise<void> {
  await page.locator('input[type=file]').setInputFiles(await createSpecimenPhoto(page));
  await page.getByAltText('Document photo').waitFor();
  await setOffline(page, true);
  await findButton(page, 'Save document').click();
  await findText(page, /The photo was not uploaded/).waitFor();
}
