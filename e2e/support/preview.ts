import path from 'node:path';

import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { PASSWORD } from './api';
import { API_URL } from './environment';

export { expect };

const ANIMATION_SETTLE_MS = 450;

const LARGE_FONT_SCALE = 1.3;

/** Runs in the page. A browser has no font scale, so this scales the text rules as they are inserted. */
function scaleFonts(scale: number): void {
  // The tab bar's labels have a maxFontSizeMultiplier of 1.
  const tabLabelSheet = new CSSStyleSheet();
  tabLabelSheet.replaceSync(
    `[role="tablist"][aria-label="Main"] [dir]:not([aria-hidden]) { zoom: ${1 / scale} }`,
  );
  document.adoptedStyleSheets = [tabLabelSheet];
  for (const prototype of [CSSStyleSheet.prototype, CSSGroupingRule.prototype]) {
    // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called with its own `this` below.
    const insertRule = prototype.insertRule;
    prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_, name, size) => `${name}:${Number(size) * scale}px`,
      );
      return insertRule.call(this, scaledRule, index);
    };
  }
}

/** Drives the phone app's browser preview, and fails a test in which the page throws. */
export const test = baseTest.extend({
  page: async ({ page }, use, { project }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((apiUrl) => localStorage.setItem('preview/apiUrl', apiUrl), API_URL);
    if (project.name === 'screenshots-large-text') await page.addInitScript(scaleFonts, LARGE_FONT_SCALE);
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Finds visible text only: the screens underneath the current one stay in the document. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export async function chooseDate(page: Page, label: string, date: string): Promise<void> {
  await findButton(page, new RegExp(`^${label}: `)).click();
  await fillField(page, 'Date as YYYY-MM-DD', date);
  await findButton(page, 'Done').last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Signs in through the form and waits for the tabs. `page.goto` then opens any deep link. */
export async function signIn(page: Page, email = 'pilot@example.com'): Promise<void> {
  await page.goto('/sign-in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await findButton(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Cuts or restores the connection to the API. The page itself can still reload, like an installed app. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${API_URL}/**`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Fills localStorage, which is the preview's device storage, up to its quota. */
export async function fillDeviceStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(`filler/${length}`, 'x'.repeat(length));
      } catch {
        // A shorter value may still fit.
      }
    }
  });
}

/** Saves screenshots/<size>/<name>.png. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  const sizeName = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: path.join(__dirname, '../../screenshots', sizeName, `${name}.png`) });
}
