import { randomUUID } from 'node:crypto';

import type { Schemas } from '@downroute/client';
import type { Page } from '@playwright/test';

import { createDuty, createSector } from '../../packages/client/tests/records';
import { callApi, type Pilot } from './api';
import { findButton, findText } from './preview';

export const PIN = '2759';

/** The sample logbooks have 150 entries. */
export const MAX_MOUNTED_ROW_COUNT = 60;
export const LAYOUT_SETTLE_MS = 2000;

/** Sends the page to the background for `minutes`, and brings it back. */
export async function hideTab(page: Page, minutes: number): Promise<void> {
  const setHidden = (isHidden: boolean): Promise<void> =>
    page.evaluate((value) => {
      Object.defineProperties(document, {
        hidden: { value, configurable: true },
        visibilityState: { value: value ? 'hidden' : 'visible', configurable: true },
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, isHidden);
  await setHidden(true);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
  await setHidden(false);
}

export async function enterPin(page: Page, digits = PIN): Promise<void> {
  for (const digit of digits) await findButton(page, digit).click();
}

export async function choosePin(page: Page, digits = PIN): Promise<void> {
  await enterPin(page, digits);
  await findButton(page, 'Continue').click();
  await enterPin(page, digits);
  await findText(page, 'Repeat the PIN').waitFor({ state: 'hidden' });
}

/** Stores a duty with one sector, EDDF to LEMG from 09:00 to 12:00 UTC two days ago. */
export async function createPastSector(pilot: Pilot): Promise<Schemas['Duty']['sectors'][number]> {
  const date = getDateFromToday(-2);
  const sector = createSector(randomUUID(), { std: `${date}T09:00:00Z`, sta: `${date}T12:00:00Z` });
  const duty = createDuty(randomUUID(), {
    reportAt: `${date}T08:00:00Z`,
    endAt: `${date}T12:30:00Z`,
    sectors: [sector],
  });
  await storeRecord(pilot, '/duties', duty);
  return sector;
}

/** Saves a record as another device would. */
export function storeRecord<Stored extends { id: string; version: number | null }>(
  pilot: Pilot,
  path: string,
  record: Stored,
): Promise<Stored> {
  return callApi('PUT', `${path}/${record.id}`, { ...record, baseVersion: record.version }, pilot);
}

export function readRecords(pilot: Pilot): Promise<Schemas['SyncPage']> {
  return callApi('GET', '/sync', undefined, pilot);
}

/** Returns the UTC date `dayCount` days from now. */
export function getDateFromToday(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

/** Returns a PNG of a specimen certificate, 900 pixels wide. */
export async function createSpecimenPhoto(
  page: Page,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const drawing = await page.context().newPage();
  await drawing.setViewportSize({ width: 900, height: 600 });
  await drawing.setContent(
    '<body style="background:#f3efe4;font:44px serif;padding:48px"><h2>Medical certificate</h2><p>Class 1</p><p>Specimen</p>',
  );
  const buffer = await drawing.screenshot();
  await drawing.close();
  return { name: 'medical.png', mimeType: 'image/png', buffer };
}

export async function pickSpecimenPhoto(page: Page): Promise<void> {
  const photo = await createSpecimenPhoto(page);
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Library').click();
  await (await fileChooser).setFiles(photo);
  await findButton(page, 'View photo').waitFor();
}
