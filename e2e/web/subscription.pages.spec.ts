import { checkPage, expect, findLink, findText, signIn, test } from '../support/web';

test('subscription status on Free', async ({ page }) => {
  await signIn(page);
  await page.goto('/settings');
  await findText(page, 'You are on Free').scrollIntoViewIfNeeded();
  await checkPage(page, 'subscription/free');
});

test('subscription status on Pro', async ({ page }) => {
  await signIn(page, 'pro@example.com');
  await page.goto('/settings');
  await expect(findText(page, /^Yearly plan · renews/)).toBeVisible();
  await findLink(page, 'Manage in the App Store').scrollIntoViewIfNeeded();
  await checkPage(page, 'subscription/pro');
});
