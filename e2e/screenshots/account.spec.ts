import { callApi, createPilot, PASSWORD } from '../support/api';
import { registerPilot } from '../support/onboarding';
import {
  captureScreenshot,
  fillField,
  findButton,
  findText,
  openTab,
  setOffline,
  signIn,
  test,
} from '../support/preview';

test('sign-in screens', async ({ page }) => {
  await page.goto('/');
  await findButton(page, 'Sign in').waitFor();
  await captureScreenshot(page, 'account/sign-in');
  await fillField(page, 'Email', 'nobody@example.com');
  await fillField(page, 'Password', 'wrong-password');
  await findButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreenshot(page, 'account/sign-in-error');
  await findButton(page, 'Continue with Google').click();
  await findButton(page, 'Link and sign in').waitFor();
  await captureScreenshot(page, 'account/link-account');
  await findButton(page, 'Close').click();
  await findButton(page, 'Forgot password').click();
  await captureScreenshot(page, 'account/reset-request');
  await findButton(page, 'Send code').click();
  await findText(page, 'Check your email').waitFor();
  await captureScreenshot(page, 'account/reset-code');
});

test('sign-in without a connection, and after the session has expired', async ({ page }) => {
  const pilot = await createPilot();
  await page.goto('/');
  await fillField(page, 'Email', pilot.email);
  await fillField(page, 'Password', PASSWORD);
  await setOffline(page, true);
  await findButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreenshot(page, 'account/sign-in-offline');

  await setOffline(page, false);
  await signIn(page, pilot.email);
  await callApi('DELETE', '/me', { password: PASSWORD }, pilot);
  await page.reload();
  await findText(page, 'Sign in again to sync').waitFor();
  await captureScreenshot(page, 'account/sign-in-expired');
});

test('More with long names, and a refused deletion', async ({ page }) => {
  const pilot = await createPilot();
  const profile = {
    displayName: 'Maximiliane Featherstonehaugh-Papadopoulos de la Cruz',
    airline: 'Transcontinental Regional Cargo and Charter Airways',
  };
  await callApi('PATCH', '/me', profile, pilot);
  await signIn(page, pilot.email);
  await openTab(page, 'More');
  await captureScreenshot(page, 'more/long-names');
  await findButton(page, /Delete account/).click();
  await fillField(page, 'Password', 'wrong-password');
  await findButton(page, 'Delete my account').click();
  await findButton(page, 'Delete for good').click();
  await findText(page, 'That password is wrong.').waitFor();
  await captureScreenshot(page, 'more/delete-account-error');
});

test('onboarding screens', async ({ page }) => {
  await registerPilot(page, (stepName) => captureScreenshot(page, `account/${stepName}`));
  await captureScreenshot(page, 'account/onboarding-roster');
});

test('More screens', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'More');
  await captureScreenshot(page, 'more/more');
  for (const title of ['Tools', 'Settings', 'About', 'Delete account']) {
    await findButton(page, new RegExp(title)).click();
    await captureScreenshot(page, `more/${title.toLowerCase().replace(' ', '-')}`);
    await findButton(page, 'Back').click();
  }
  await findButton(page, /Sign out/).click();
  await captureScreenshot(page, 'more/sign-out');
  await findButton(page, 'Cancel').click();
  await setOffline(page, true);
  await findButton(page, /^Connection: Offline/).click();
  await captureScreenshot(page, 'more/unsent-changes-offline');
});
