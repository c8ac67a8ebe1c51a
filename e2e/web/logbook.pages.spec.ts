import { createPilot } from '../support/api';
import { checkPage, findButton, findLink, findText, signIn, test } from '../support/web';
import { failPhotoUpload, openEntryConflict, openLogbook, setPin, typePin } from '../support/webLogbook';

test('logbook views', async ({ page }) => {
  await openLogbook(page, 'pro@example.com');
  await findText(page, /^Page \d+ of/).waitFor();
  await page.keyboard.press('ArrowLeft');
  await page.waitForURL(/page=\d+/);
  await checkPage(page, 'logbook/pages');
  for (const view of ['Flights', 'Totals']) {
    await page.getByRole('radio', { name: view }).click();
    await checkPage(page, `logbook/${view.toLowerCase()}`);
  }
});

test('logbook forms', async ({ page }) => {
  await openLogbook(page, 'pro@example.com');
  await findLink(page, 'Print').click();
  await page.getByRole('radio', { name: 'Date range' }).click();
  await checkPage(page, 'logbook/export');
  await findLink(page, 'Back').click();
  await findLink(page, /^Log from roster/).click();
  await findText(page, 'Flown sectors').waitFor();
  await checkPage(page, 'logbook/from-roster');
  await findLink(page, /Scheduled/)
    .first()
    .click();
  await findButton(page, 'Save entry').waitFor();
  await checkPage(page, 'logbook/entry');
  await page.goto('/logbook/previous-experience');
  await typePin(page);
  await findButton(page, 'Save totals').waitFor();
  await checkPage(page, 'logbook/previous-experience');
});

test('PIN pages and the empty logbook', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await findLink(page, 'Logbook').click();
  await findButton(page, 'Continue').waitFor();
  await checkPage(page, 'logbook/pin-setup');
  await setPin(page);
  await findText(page, 'No flights logged yet').waitFor();
  await checkPage(page, 'logbook/empty');
  await page.goto('/settings/pin');
  await findText(page, 'Enter your current PIN').waitFor();
  await typePin(page, '0000');
  await checkPage(page, 'logbook/pin-wrong');
  await findButton(page, 'Forgot PIN').click();
  await findText(page, 'Sign in again').waitFor();
  await checkPage(page, 'logbook/pin-reset');
});

test('conflict review page', async ({ page }) => {
  await openEntryConflict(page);
  await checkPage(page, 'logbook/conflict');
});

test('document pages', async ({ page }) => {
  await signIn(page);
  await findLink(page, 'Documents').click();
  await findText(page, 'Due within 90 days').waitFor();
  await checkPage(page, 'documents/list');
  await findLink(page, /Expires in \d+ days/)
    .first()
    .click();
  await findButton(page, 'Save document').waitFor();
  await checkPage(page, 'documents/editor');
  await failPhotoUpload(page);
  await checkPage(page, 'documents/upload-failed');
});
