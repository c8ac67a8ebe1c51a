import { formatUtcClock } from '@downroute/aviation';
import type { Page } from '@playwright/test';

import { callApi, createPilot } from '../support/api';
import { API_URL } from '../support/environment';
import {
  chooseDate,
  expect,
  fillField,
  findButton,
  findText,
  setOffline,
  signIn,
  test,
} from '../support/preview';
import {
  chooseRosterFile,
  createCalendarText,
  getTimeInHours,
  listDuties,
  listScheduledReminders,
  storeDuty,
} from '../support/roster';

async function addStandby(page: Page, date: string): Promise<void> {
  await findButton(page, 'New duty').click();
  await page.getByRole('radio', { name: 'Standby' }).click();
  await chooseDate(page, 'Date', date);
  await fillField(page, 'Report time', '2200');
  await fillField(page, 'End time', '0600');
  await findButton(page, 'Save duty').click();
  await expect(findText(page, 'Duty saved')).toBeVisible();
}

test('acceptance check 1: a new account has no duties yet', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await expect(findText(page, 'No duties yet')).toBeVisible();
  await expect(findButton(page, 'Import roster')).toBeVisible();
  await expect(findButton(page, 'Add duty')).toBeVisible();
});

test('acceptance check 2: importing a file twice adds its duties once', async ({ page }) => {
  const pilot = await createPilot();
  const text = createCalendarText([
    ['BA430 LHR-AMS', getTimeInHours(24), getTimeInHours(25)],
    ['BA431 AMS-LHR', getTimeInHours(48), getTimeInHours(49)],
    ['SBY', getTimeInHours(72), getTimeInHours(80)],
  ]);
  await signIn(page, pilot.email);
  await findButton(page, 'Import roster').click();
  await chooseRosterFile(page, text);
  await findButton(page, 'Import 3 duties').click();
  await expect
    .poll(async () => (await listDuties(pilot)).map(({ type }) => type).sort())
    .toEqual(['flight', 'flight', 'standby']);

  await page.goto('/roster/import');
  await chooseRosterFile(page, text);
  await expect(findButton(page, 'Nothing to import. Close')).toBeVisible();
  expect(await listDuties(pilot)).toHaveLength(3);
});

test('acceptance check 5: a call-out turns the standby into a flight and stops its countdown', async ({
  page,
}) => {
  const pilot = await createPilot();
  const id = await storeDuty(pilot, {
    type: 'standby',
    reportAt: getTimeInHours(-2),
    endAt: getTimeInHours(6),
  });
  await signIn(page, pilot.email);
  await expect(page.getByRole('timer', { name: /^Ends in/ })).toBeVisible();
  await findButton(page, 'Called out').click();
  await fillField(page, 'Report time', formatUtcClock(getTimeInHours(2)));
  await findButton(page, 'Confirm call-out').click();

  await expect(page.getByRole('timer', { name: /^Report in/ })).toBeVisible();
  await expect(page.getByRole('timer', { name: /^Ends in/ })).toHaveCount(0);
  await expect
    .poll(() => listDuties(pilot))
    .toMatchObject([{ id, type: 'flight', calledOutAt: expect.any(String) }]);
});

test('acceptance check 6: a reminder during leave is scheduled without sound', async ({ page }) => {
  const pilot = await createPilot();
  await storeDuty(pilot, { type: 'annual_leave', reportAt: getTimeInHours(-24), endAt: getTimeInHours(48) });
  const targetId = await storeDuty(pilot, {
    type: 'training',
    reportAt: getTimeInHours(5),
    endAt: getTimeInHours(9),
  });
  await signIn(page, pilot.email);
  await expect(findText(page, /reminder is silent/)).toBeVisible();
  await expect.poll(() => listScheduledReminders(page)).toMatchObject([{ targetId, isMuted: true }]);
  await expect
    .poll(() => callApi('GET', '/me/reminders', undefined, pilot))
    .toMatchObject({ reminders: [{ targetId, state: 'muted' }] });
});

test('a duty saved offline survives a restart and is stored once, although a response is lost', async ({
  page,
}) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await expect(findText(page, 'No duties yet')).toBeVisible();
  await setOffline(page, true);
  await addStandby(page, getTimeInHours(48).toISOString().slice(0, 10));
  await page.reload();
  await expect(findButton(page, /^Standby, .*Waiting$/)).toBeVisible();

  let requestCount = 0;
  await page.route(`${API_URL}/duties/*`, async (route) => {
    if (route.request().method() !== 'PUT' || ++requestCount > 1) return route.continue();
    await route.fetch();
    await route.abort('connectionreset');
  });
  await setOffline(page, false);
  await expect(findButton(page, /^Standby, .*Z$/)).toBeVisible();
  expect(requestCount).toBe(2);
  expect(await listDuties(pilot)).toHaveLength(1);
});

test("a pilot cannot open another pilot's duty", async ({ page }) => {
  const id = await storeDuty(await createPilot(), {
    type: 'training',
    reportAt: getTimeInHours(5),
    endAt: getTimeInHours(9),
  });
  await signIn(page, (await createPilot()).email);
  await page.goto(`/duties/${id}`);
  await expect(findText(page, 'This duty is not in your roster')).toBeVisible();
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    // Clocks change on 26 September in Auckland, 31 October in London and 7 November in Los Angeles.
    test('typed and imported duties keep their times across daylight-saving changes', async ({ page }) => {
      const pilot = await createPilot();
      await signIn(page, pilot.email);
      await addStandby(page, '2027-09-25');
      await page.goto('/roster/import');
      await chooseRosterFile(
        page,
        createCalendarText([
          ['SBY', ':20271030T220000', ':20271031T060000'],
          ['AL', ';VALUE=DATE:20271106', ';VALUE=DATE:20271109'],
        ]),
      );
      await findButton(page, /^Home base/).click();
      await expect(findText(page, '21:00–06:00Z')).toBeVisible();
      await expect(findText(page, '22:00–06:00L')).toBeVisible();
      await findButton(page, 'Import 2 duties').click();

      await expect
        .poll(async () => (await listDuties(pilot)).map(({ reportAt, endAt }) => [reportAt, endAt]).sort())
        .toEqual([
          ['2027-09-25T22:00:00Z', '2027-09-26T06:00:00Z'],
          ['2027-10-30T21:00:00Z', '2027-10-31T06:00:00Z'],
          ['2027-11-06T00:00:00Z', '2027-11-09T00:00:00Z'],
        ]);
    });
  });
}
