import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, type Reminder } from '@downroute/aviation';
import type { Page } from '@playwright/test';

import { callApi, type Pilot } from './api';
import { findButton } from './preview';

/** Returns the whole minute that is `hourCount` hours from now. */
export function getTimeInHours(hourCount: number): Date {
  return new Date(Math.floor((Date.now() + hourCount * HOUR_MS) / MINUTE_MS) * MINUTE_MS);
}

/** Stores a duty through the API and returns its id. */
export async function storeDuty(
  pilot: Pilot,
  fields: { type: string; reportAt: Date; endAt: Date } & Record<string, unknown>,
): Promise<string> {
  const id = randomUUID();
  await callApi('PUT', `/duties/${id}`, { sectors: [], baseVersion: null, ...fields }, pilot);
  return id;
}

export async function listDuties(pilot: Pilot): Promise<Record<string, unknown>[]> {
  return (await callApi<{ duties: Record<string, unknown>[] }>('GET', '/sync?cursor=0', undefined, pilot))
    .duties;
}

/** Each event is a summary, a start and an end. A time given as text is written as it is, after the property name. */
export function createCalendarText(events: [string, Date | string, Date | string][]): string {
  const formatValue = (time: Date | string): string =>
    typeof time === 'string' ? time : `:${time.toISOString().replace(/[-:]|\.000/g, '')}`;
  const lines = events.flatMap(([summary, start, end]) => [
    'BEGIN:VEVENT',
    `UID:${randomUUID()}`,
    `SUMMARY:${summary}`,
    `DTSTART${formatValue(start)}`,
    `DTEND${formatValue(end)}`,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR'].join('\r\n');
}

/** Picks a file with `text` on the import screen. */
export async function chooseRosterFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, /^Choose (another )?file$/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'roster.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
}

/** Has times without a zone, a standby on 5 October 2027, an unknown code and a skipped event. */
export const FLOATING_ROSTER_TEXT = createCalendarText([
  ['BA430 LHR-AMS', ':20271004T073000', ':20271004T084500'],
  ['BA431 AMS-LHR', ':20271004T093500', ':20271004T105500'],
  ['SBY', ':20271005T050000', ':20271005T130000'],
  ['Q7', ':20271006T090000', ':20271006T150000'],
  ['Hotel Amsterdam', ':20271006T180000', ':20271007T060000'],
  ['AL', ':20271008', ':20271013'],
]);

/** Drops a file with `text` on the web client's import page. */
export async function dropRosterFile(page: Page, text: string): Promise<void> {
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'roster.ics'));
    return transfer;
  }, text);
  await page.getByText(/^Drop /).dispatchEvent('drop', { dataTransfer });
}

/** Returns the notifications that the preview has scheduled on its push fake. */
export function listScheduledReminders(page: Page): Promise<Reminder[]> {
  return page.evaluate<Reminder[]>('previewPush.scheduledReminders');
}
