import { createPilot, type Pilot } from '../support/api';
import { readRecords } from '../support/logbook';
import { expect, fillDeviceStorage, fillField, findButton, findText, signIn, test } from '../support/preview';

let pilot: Pilot;

test.beforeEach(async ({ page }) => {
  pilot = await createPilot();
  await signIn(page, pilot.email);
  await page.goto('/documents/edit');
  await page.getByRole('switch', { name: 'Does not expire' }).click();
  await fillField(page, 'Number', 'FCL-42');
});

test('a full device refuses a save with an error, and keeps the form for another attempt', async ({
  page,
}) => {
  await fillDeviceStorage(page);
  await findButton(page, 'Save document').click();
  await expect(findText(page, /Free up some storage space/)).toBeVisible();

  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('filler/')) localStorage.removeItem(key);
  });
  await findButton(page, 'Save document').click();
  await expect.poll(async () => (await readRecords(pilot)).documents).toMatchObject([{ number: 'FCL-42' }]);
});

test('the focused field and the save button stay in view when a keyboard takes half the screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 300 });
  await expect(page.getByLabel('Number', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(findButton(page, 'Save document')).toBeInViewport({ ratio: 1 });
});
