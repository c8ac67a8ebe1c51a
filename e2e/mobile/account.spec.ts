import type { Page } from '@playwright/test';

import { callApi, createPilot, PASSWORD, readEmailedCode } from '../support/api';
import { registerPilot } from '../support/onboarding';
import {
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

async function enterEmailedCode(page: Page, entryButton: string): Promise<void> {
  const { email } = await createPilot();
  await page.goto('/');
  await fillField(page, 'Email', email);
  await findButton(page, entryButton).click();
  await findButton(page, 'Send code').click();
  await expect.poll(() => readEmailedCode(email)).toBeDefined();
  await fillField(page, 'Code', (await readEmailedCode(email))!);
}

test('a new pilot registers, finishes onboarding and opens Tools', async ({ page }) => {
  await registerPilot(page);
  await findButton(page, 'Skip').click();
  await openTab(page, 'More');
  await findButton(page, /Tools/).click();
  await expect(findButton(page, 'NOTAM decoder')).toBeVisible();
});

test('an emailed code signs in', async ({ page }) => {
  await enterEmailedCode(page, 'Email me a code');
  await findButton(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a password reset signs in', async ({ page }) => {
  await enterEmailedCode(page, 'Forgot password');
  await fillField(page, 'New password', 'another-password');
  await findButton(page, 'Set password and sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the cached session opens the app while the API is unreachable', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await setOffline(page, true);
  await page.reload();
  await expect(findText(page, /^Offline/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('sign-out lasts across a restart', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await openTab(page, 'More');
  await findButton(page, /Sign out/).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('an emailed code confirms the deletion of the account', async ({ page }) => {
  const pilot = await createPilot();
  await signIn(page, pilot.email);
  await page.goto('/account/delete');
  await findButton(page, 'Email me a code instead').click();
  await expect.poll(() => readEmailedCode(pilot.email)).toBeDefined();
  await fillField(page, 'Code', (await readEmailedCode(pilot.email))!);
  await findButton(page, 'Delete my account').click();
  await findButton(page, 'Delete for good').click();
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect(callApi('GET', '/me', undefined, pilot)).rejects.toThrow('401');
});

test('a new Apple identity leads to onboarding', async ({ page }) => {
  await page.goto('/');
  await findButton(page, 'Continue with Apple').click();
  await expect(findText(page, 'What should we call you?')).toBeVisible();
});

test('a Google identity links to an existing account after its password', async ({ page }) => {
  await page.goto('/');
  await findButton(page, 'Continue with Google').click();
  await findButton(page, 'Link and sign in').waitFor();
  await fillField(page, 'Password', PASSWORD);
  await findButton(page, 'Link and sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
