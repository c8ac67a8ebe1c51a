import { createEmailAddress, PASSWORD } from '../support/api';
import { checkPage, fillField, findButton, findLink, findText, signIn, test } from '../support/web';

test('sign-in and onboarding pages', async ({ page }) => {
  for (const path of ['sign-in', 'sign-in/code', 'reset-password', 'register']) {
    await page.goto(`/${path}`);
    await fillField(page, 'Email', createEmailAddress());
    await checkPage(page, `account/${path.replace('/', '-')}`);
  }
  await fillField(page, 'Password', PASSWORD);
  await findButton(page, 'Create account').click();
  await fillField(page, 'Display name', 'Test Pilot');
  await page.getByRole('radio', { name: 'Captain' }).check();
  await fillField(page, 'Home base', 'LHR');
  await checkPage(page, 'account/onboarding');
  await findButton(page, 'Continue').click();
  await findLink(page, 'Import roster').waitFor();
  await checkPage(page, 'account/onboarding-roster');
});

test('tools and settings pages', async ({ page }) => {
  await signIn(page);
  const pageTexts = {
    tools: 'Calculators',
    settings: 'Blocked pilots',
    'account/delete': 'Deleted for good',
    about: 'Data credits',
    'unsent-changes': 'Nothing waiting',
    missing: 'Page not found',
  };
  for (const [path, text] of Object.entries(pageTexts)) {
    await page.goto(`/${path}`);
    await findText(page, text).waitFor();
    await checkPage(page, `account/${path}`);
  }
});
