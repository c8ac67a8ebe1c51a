import { createPilot } from '../support/api';
import { captureScreenshot, fillField, findButton, findText, signIn, test } from '../support/preview';

test('abbreviation screens', async ({ page }) => {
  const searchFor = (query: string) => fillField(page, 'Search abbreviations', query);
  await signIn(page, (await createPilot()).email);
  await page.goto('/tools/abbreviations');
  await findText(page, /terms, available offline/).waitFor();
  await captureScreenshot(page, 'abbreviations/browse');

  await searchFor('tod');
  await captureScreenshot(page, 'abbreviations/prefix');
  await searchFor('takeoff distnace');
  await captureScreenshot(page, 'abbreviations/phrase');
  await findButton(page, /^TODA,/).click();
  await findButton(page, 'Star').click();
  await captureScreenshot(page, 'abbreviations/detail');

  await page.reload();
  await searchFor('ra');
  await findButton(page, /^RA,/).click();
  await captureScreenshot(page, 'abbreviations/several-meanings');

  await page.reload();
  await findText(page, 'Starred').waitFor();
  await captureScreenshot(page, 'abbreviations/saved');
  await page.getByRole('radio', { name: 'Weather' }).click();
  await page.getByRole('slider', { name: 'Jump to letter' }).click();
  await captureScreenshot(page, 'abbreviations/category');
  await page.getByRole('radio', { name: 'All' }).click();
  await searchFor('glide pizza');
  await findText(page, 'Did you mean').waitFor();
  await captureScreenshot(page, 'abbreviations/no-results');
  await searchFor('zzzzqqqq'.repeat(20));
  await findButton(page, 'Browse A–Z').waitFor();
  await captureScreenshot(page, 'abbreviations/no-suggestions');
  await searchFor('qmxlc');
  await findButton(page, /^QMXLC,/).click();
  await captureScreenshot(page, 'abbreviations/q-code');
});
