import { gzipSync } from 'node:zlib';

import { createPilot, readEmailedCode } from '../support/api';
import { expect, fillField, findButton, findLink, signIn, test } from '../support/web';

const MAX_FIRST_PAGE_BYTES = 250_000;

test('the first page loads under 250 KB of gzipped JavaScript', async ({ page }) => {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.body()));
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(findButton(page, 'Sign in')).toBeVisible();
  const byteCount = (await Promise.all(scripts)).reduce(
    (total, script) => total + gzipSync(script).length,
    0,
  );
  expect(byteCount).toBeLessThan(MAX_FIRST_PAGE_BYTES);
});

test('an emailed code signs in and returns to the requested page', async ({ page }) => {
  const { email } = await createPilot();
  await page.goto('/settings');
  await findLink(page, 'Email me a code').click();
  await findButton(page, 'Send code').waitFor();
  await fillField(page, 'Email', email);
  await findButton(page, 'Send code').click();
  await expect.poll(() => readEmailedCode(email)).toBeDefined();
  await fillField(page, 'Code', (await readEmailedCode(email))!);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test("sign-out clears the browser's copy", async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await findButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  const countStoredValues = () =>
    new Promise((resolve) => {
      const opening = indexedDB.open('keyval-store');
      opening.onsuccess = () => {
        const counting = opening.result.transaction('keyval').objectStore('keyval').count();
        counting.onsuccess = () => resolve(counting.result);
      };
    });
  await expect.poll(() => page.evaluate(countStoredValues)).toBe(0);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the tools open offline', async ({ page, context }) => {
    await signIn(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await page.goto('/tools');
    await expect(page.getByRole('heading', { name: 'Tools' })).toBeVisible();
  });
});
