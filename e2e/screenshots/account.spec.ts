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
