import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { PASSWORD } from './api';
import { captureScreenshot, fillField, findButton } from './preview';

export { expect, fillField, findButton, findText, setOffline, test } from './preview';

export function findLink(page: Page, name: string | RegExp): Locator {
  return page.getByRole('link', { name, exact: true });
}

/** Signs in through the form and waits for the sidebar. */
export async function signIn(page: Page, email = 'pilot@example.com'): Promise<void> {
  await page.goto('/sign-in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await findButton(page, 'Sign in').click();
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
}

/** Saves a screenshot, and asserts that the page fits the window and has no serious axe violation. */
export async function checkPage(page: Page, name: string): Promise<void> {
  await captureScreenshot(page, name);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      name,
    )
    .toEqual([]);
  const overflowWidth = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect.soft(overflowWidth, name).toBeLessThanOrEqual(0);
}
