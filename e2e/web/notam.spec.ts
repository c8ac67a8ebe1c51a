import type { Page } from '@playwright/test';

import { createBriefing } from '../../benchmarks/notam/briefing';
import { createPilot } from '../support/api';
import { expect, fillField, findButton, findLink, findText, signIn, test } from '../support/web';

const BRIEFING = `B2001/27 NOTAMN
Q) EDGG/QMRLC/IV/NBO/A/000/999/5002N00834E005
A) EDDF B) 2705010000 C) 2705312359
D) MON-FRI 2100-0400
E) RWY 18 CLSD DUE WIP

B2002/27 NOTAMN
A) EDDF B) 2706010000 C) 2706302359
E) TWY N CLSD <B>DUE</B> MAINT`;

async function decodeText(page: Page, text: string): Promise<void> {
  await fillField(page, 'NOTAM text', text);
  await page.keyboard.press('Control+Enter');
}

async function dropFile(page: Page, content: string): Promise<void> {
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'briefing.txt'));
    return transfer;
  }, content);
  await page.getByLabel('NOTAM text').dispatchEvent('drop', { dataTransfer });
}

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await page.goto('/tools/notam');
});

test('a briefing is filtered by the time of arrival, with the original beside the plain text', async ({
  page,
}) => {
  await decodeText(page, BRIEFING);
  await expect(findText(page, 'TWY N CLSD <B>DUE</B> MAINT')).toBeVisible();
  await findButton(page, /^Change time/).click();
  await fillField(page, 'Date (UTC)', '');
  await findButton(page, 'Show NOTAMs in force').click();
  await expect(findText(page, 'Choose a date.')).toBeVisible();
  await fillField(page, 'Date (UTC)', '2027-05-08');
  await fillField(page, 'Time (UTC)', '0230');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('article')).toContainText(['In force until 04:00Z']);
  await expect(findText(page, 'Hidden: 1 not in force')).toBeVisible();
  const plainTextBox = await findText(page, /^Runway 18 closed due to work in progress/).boundingBox();
  const originalBox = await page.getByRole('article').locator('pre').boundingBox();
  expect(originalBox?.y).toBe(plainTextBox?.y);
});

test('a pasted briefing can be copied, and is recent after a reload', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), BRIEFING);
  await findButton(page, 'Paste and decode').click();
  await findButton(page, 'Copy all shown').click();
  await findText(page, 'Copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('EDDF B2001/27: Runway 18');

  await page.reload();
  await findButton(page, /^EDDF/).click();
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a dropped text file is decoded, and a dropped PDF is refused without losing the result', async ({
  page,
}) => {
  await dropFile(page, BRIEFING);
  await expect(page.getByRole('article')).toHaveCount(2);
  await dropFile(page, '%PDF-1.7');

  await expect(page.getByRole('alert')).toContainText('not a plain text file');
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a file of 300 notices is virtualized on screen and complete in print', async ({ page }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, /^Open a text file/).click();
  const buffer = Buffer.from(createBriefing(300));
  await (await fileChooser).setFiles({ name: 'briefing.txt', mimeType: 'text/plain', buffer });
  const cards = page.locator('article');
  await cards.first().waitFor();
  await page.evaluate(() => scrollTo(0, document.body.scrollHeight / 2));
  await expect(cards.nth(7)).toBeInViewport();
  expect(await cards.count()).toBeLessThan(30);

  const printedCardCount = await page.evaluate(() => {
    dispatchEvent(new Event('beforeprint'));
    return document.querySelectorAll('article').length;
  });
  expect(printedCardCount).toBe(300);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the decoder, the glossary dialog and the abbreviation search work offline', async ({
    page,
    context,
  }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await page.reload();
    await decodeText(page, BRIEFING);
    await findLink(page, 'work in progress').click();
    await expect(page.getByRole('dialog')).toContainText('WIP');

    await page.goto('/tools/abbreviations');
    await fillField(page, 'Search abbreviations', 'tod');
    await expect(page.getByRole('complementary', { name: 'Selected term' })).toContainText('Top of descent');
  });
});
