import { createBriefing } from '../../benchmarks/notam/briefing';
import {
  chooseDate,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

const NOTAM = `B2001/27 NOTAMN
Q) EDGG/QMRLC/IV/NBO/A/000/999/5002N00834E005
A) EDDF B) 2705010000 C) 2705312359
D) MON-FRI 2100-0400
E) RWY 18 CLSD DUE WIP`;

test.beforeEach(({ page }) => signIn(page));

test('a pilot decodes a NOTAM offline and checks it at the time of arrival', async ({ page }) => {
  await setOffline(page, true);
  await openTab(page, 'More');
  await findButton(page, /Tools/).click();
  await findButton(page, 'NOTAM decoder').click();
  await fillField(page, 'NOTAM text', NOTAM);
  await findButton(page, 'Decode').click();
  await expect(findText(page, /Runway 18 closed due to work in progress/)).toBeVisible();

  await findButton(page, /^Change time/).click();
  await chooseDate(page, 'Date \\(UTC\\)', '2027-05-08');
  await fillField(page, 'Time (UTC)', '0230');
  await findButton(page, 'Show NOTAMs in force').click();
  await expect(findText(page, 'In force until 04:00Z')).toBeVisible();
});

test('Back returns to the typed text, and the paste is recent after a restart', async ({ page }) => {
  await page.goto('/tools/notam');
  await fillField(page, 'NOTAM text', NOTAM);
  await findButton(page, 'Decode').click();
  await findButton(page, 'Original').waitFor();
  await findButton(page, 'Back').click();
  await expect(page.getByLabel('NOTAM text')).toHaveValue(NOTAM);

  await page.reload();
  await findButton(page, /^EDDF/).click();
  await expect(findText(page, 'B2001/27')).toBeVisible();
});

test('a file of 300 notices renders only the cards near the screen', async ({ page }) => {
  await page.goto('/tools/notam');
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, /Open a text file/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'briefing.txt', mimeType: 'text/plain', buffer: Buffer.from(createBriefing(300)) });

  await expect(findText(page, '300 NOTAMs')).toBeVisible();
  await findButton(page, 'Original').first().waitFor();
  expect(await findButton(page, 'Original').count()).toBeLessThan(30);
});
