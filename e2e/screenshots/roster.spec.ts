import { randomUUID } from 'node:crypto';

import { addCalendarDays, createAllDayPeriod, formatUtcClock, getLocalTime } from '@downroute/aviation';
import type { Page } from '@playwright/test';

import { createPilot } from '../support/api';
import { API_URL } from '../support/environment';
import {
  captureScreenshot,
  fillField,
  findButton,
  findText,
  setOffline,
  signIn,
  test,
} from '../support/preview';
import { chooseRosterFile, FLOATING_ROSTER_TEXT, getTimeInHours, storeDuty } from '../support/roster';

async function fillSector(page: Page, number: number, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields))
    await fillField(page, `Sector ${number} ${label}`, text);
}

test('home and roster', async ({ page }) => {
  await signIn(page);
  await page.getByRole('timer').waitFor();
  await captureScreenshot(page, 'roster/home');
  await findText(page, 'Next 7 days').evaluate((element) => element.scrollIntoView());
  await captureScreenshot(page, 'roster/home-chain');
  await findButton(page, 'Roster').click();
  await findButton(page, 'Next month').waitFor();
  await captureScreenshot(page, 'roster/month');
  await page.goto('/');
  await findButton(page, /^(Next duty|On duty)/).click();
  await captureScreenshot(page, 'roster/duty');
  await findButton(page, 'Edit').click();
  await captureScreenshot(page, 'roster/editor-flight');
});

test('empty roster and editor', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await findText(page, 'No duties yet').waitFor();
  await captureScreenshot(page, 'roster/home-empty');
  await findButton(page, 'Add duty').click();
  await fillSector(page, 1, { arrival: 'QQQ', STD: '0700' });
  await findButton(page, 'Save duty').click();
  await captureScreenshot(page, 'roster/editor-errors');
  await page.getByRole('radio', { name: 'Standby' }).click();
  await fillField(page, 'Report time', '0600');
  await fillField(page, 'End time', '0600');
  await captureScreenshot(page, 'roster/editor-24-hours');
  await page.getByRole('radio', { name: 'Annual leave' }).click();
  await captureScreenshot(page, 'roster/editor-leave');
});

test('standby and call-out', async ({ page }) => {
  const pilot = await createPilot();
  await storeDuty(pilot, { type: 'standby', reportAt: getTimeInHours(-2), endAt: getTimeInHours(6) });
  await storeDuty(pilot, {
    type: 'training',
    title: 'A320 OPC',
    reportAt: getTimeInHours(16),
    endAt: getTimeInHours(22),
  });
  await signIn(page, pilot.email);
  await findButton(page, 'Called out').waitFor();
  await captureScreenshot(page, 'roster/home-standby');
  await findButton(page, 'Called out').click();
  await fillField(page, 'Report time', formatUtcClock(getTimeInHours(1.5)));
  await fillSector(page, 1, {
    arrival: 'AMS',
    STD: formatUtcClock(getTimeInHours(2.5)),
    STA: formatUtcClock(getTimeInHours(3.75)),
  });
  await captureScreenshot(page, 'roster/called-out-sheet');
  await setOffline(page, true);
  await findButton(page, 'Confirm call-out').click();
  await findButton(page, 'Undo').waitFor();
  await captureScreenshot(page, 'roster/home-called-out-offline');
});

test('call-out for the next day', async ({ page }) => {
  const pilot = await createPilot();
  await storeDuty(pilot, { type: 'reserve', reportAt: getTimeInHours(-5), endAt: getTimeInHours(6) });
  await signIn(page, pilot.email);
  await findButton(page, 'Called out').click();
  await fillField(page, 'Report time', formatUtcClock(getTimeInHours(-3)));
  await captureScreenshot(page, 'roster/called-out-date');
});

test('a long duty', async ({ page }) => {
  const pilot = await createPilot();
  const route = ['EGLL', 'EDDF', 'LIMC', 'EGLL', 'EGPH', 'EGNS', 'EIDW', 'EGLL'];
  const sectors = route.slice(1).map((arr, index) => ({
    id: randomUUID(),
    flightNo: `ABC12${index}4Z`,
    dep: route[index],
    arr,
    std: getTimeInHours(27 + 2 * index),
    sta: getTimeInHours(28.25 + 2 * index),
    isPositioning: index === 0,
  }));
  await storeDuty(pilot, {
    type: 'flight',
    reportAt: getTimeInHours(26),
    endAt: getTimeInHours(41),
    sectors,
  });
  const title = 'Recurrent safety and emergency procedures with the cabin crew, hangar 4';
  const id = await storeDuty(pilot, {
    type: 'training',
    title,
    reportAt: getTimeInHours(40),
    endAt: getTimeInHours(48),
  });
  await signIn(page, pilot.email);
  await page.getByRole('timer').waitFor();
  await captureScreenshot(page, 'roster/long-home');
  await findText(page, 'Next 7 days').evaluate((element) => element.scrollIntoView());
  await captureScreenshot(page, 'roster/long-chain');
  await page.goto(`/duties/${id}`);
  await findButton(page, 'Edit duty').waitFor();
  await captureScreenshot(page, 'roster/long-title');
});

test('past duties only, and a failed download', async ({ page }) => {
  const pilot = await createPilot();
  await storeDuty(pilot, { type: 'training', reportAt: getTimeInHours(-1000), endAt: getTimeInHours(-994) });
  await page.route(`${API_URL}/sync*`, (route) => route.abort());
  await signIn(page, pilot.email);
  await findText(page, 'Your roster could not be loaded').waitFor();
  await captureScreenshot(page, 'roster/home-error');
  await page.unroute(`${API_URL}/sync*`);
  await page.reload();
  await findText(page, 'No duties ahead').waitFor();
  await captureScreenshot(page, 'roster/home-nothing-ahead');
  await findButton(page, 'Roster').click();
  await captureScreenshot(page, 'roster/month-empty');
});

test('leave', async ({ page }) => {
  const pilot = await createPilot();
  const today = getLocalTime(new Date(), 'Europe/London').date;
  const leave = createAllDayPeriod(addCalendarDays(today, -2), addCalendarDays(today, 3), 'Europe/London');
  await storeDuty(pilot, { type: 'annual_leave', isAllDay: true, ...leave });
  await storeDuty(pilot, { type: 'training', reportAt: getTimeInHours(40), endAt: getTimeInHours(46) });
  await signIn(page, pilot.email);
  await findText(page, 'On leave').waitFor();
  await captureScreenshot(page, 'roster/home-leave');
});

test('import', async ({ page }) => {
  const pilot = await createPilot();
  await storeDuty(pilot, {
    type: 'training',
    reportAt: new Date('2027-10-05T08:00Z'),
    endAt: new Date('2027-10-05T14:00Z'),
  });
  await signIn(page, pilot.email);
  await page.goto('/roster/import');
  await findButton(page, 'Choose file').waitFor();
  await captureScreenshot(page, 'roster/import-start');
  await chooseRosterFile(page, 'Not a calendar');
  await findText(page, 'No duties found in this file').waitFor();
  await captureScreenshot(page, 'roster/import-unreadable');
  await chooseRosterFile(page, FLOATING_ROSTER_TEXT);
  await findButton(page, /^UTC/).waitFor();
  await captureScreenshot(page, 'roster/import-zone');
  await findButton(page, /^UTC/).click();
  await captureScreenshot(page, 'roster/import-preview');
  await findButton(page, /^Change type from Flight: Flight/).click();
  await captureScreenshot(page, 'roster/import-type');
});

test('tools and settings', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/max-fdp');
  await fillField(page, 'Report time', '1445');
  await captureScreenshot(page, 'roster/max-fdp');
  await page.goto('/tools/block-time');
  await fillField(page, 'Off blocks', '2210');
  await fillField(page, 'On blocks', '0135');
  await captureScreenshot(page, 'roster/block-time');
  await page.goto('/settings');
  await findText(page, 'Time before report').waitFor();
  await captureScreenshot(page, 'roster/settings');
  await findButton(page, /^Your own table/).click();
  await captureScreenshot(page, 'roster/fdp-table');
});
