import { createPilot } from '../support/api';
import { checkPage, fillField, findButton, findText, signIn, test } from '../support/web';

test('abbreviation pages', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await page.goto('/tools/abbreviations');
  await findButton(page, 'Q').click();
  await checkPage(page, 'abbreviations/browse');
  await fillField(page, 'Search abbreviations', 'glide pizza');
  await findText(page, 'Did you mean').waitFor();
  await checkPage(page, 'abbreviations/no-results');
  await fillField(page, 'Search abbreviations', 'runway vis');
  await checkPage(page, 'abbreviations/results');
  await fillField(page, 'Search abbreviations', 'ra');
  await page.keyboard.press('Enter');
  await findText(page, 'Also means').waitFor();
  await checkPage(page, 'abbreviations/detail');
});
