import { createPilot } from '../support/api';
import { expect, fillField, findButton, findText, setOffline, signIn, test } from '../support/preview';

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await setOffline(page, true);
  await page.goto('/tools/abbreviations');
});

test('a misspelled phrase finds its term offline, and a star survives a restart', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('auxillary power unit');
  await findButton(page, 'APU, Auxiliary power unit').click();
  await findButton(page, 'Star').click();
  await expect(findButton(page, 'Starred')).toBeVisible();

  await page.reload();
  await findButton(page, 'Clear recent terms').click();
  await expect(findButton(page, 'Clear recent terms')).toBeHidden();
  await findButton(page, 'APU').click();
  await expect(findText(page, 'Auxiliary power unit')).toBeVisible();
});

test('the index jumps to a letter, and a search then starts at its best match', async ({ page }) => {
  const index = page.getByRole('slider', { name: 'Jump to letter' });
  const letterBox = await index.getByText('W').boundingBox();
  await page.mouse.click((letterBox?.x ?? 0) + 2, (letterBox?.y ?? 0) + 7);
  await expect(findButton(page, /^W&B,/)).toBeInViewport();

  await fillField(page, 'Search abbreviations', 'ta');
  await expect(findButton(page, /^TA,/)).toBeInViewport();
});

test('a Q code is decoded', async ({ page }) => {
  await fillField(page, 'Search abbreviations', 'qmrlc');
  await findButton(page, 'QMRLC, Runway: closed').click();
  await expect(findText(page, /MR is the subject/)).toBeVisible();
});
