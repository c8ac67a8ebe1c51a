import { createPilot } from '../support/api';
import { expect, findButton, signIn, test } from '../support/web';

test('a term is found and starred with the keyboard, and the address keeps the search', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await page.goto('/tools/abbreviations');
  const pane = page.getByRole('complementary', { name: 'Selected term' });
  await page.getByRole('combobox').pressSequentially('tod');
  await expect(pane).toContainText('Top of descent');
  await page.keyboard.press('ArrowDown');
  await expect(pane.getByRole('heading', { name: 'TODA' })).toBeVisible();
  await findButton(page, 'Star').press('Enter');
  await expect(findButton(page, 'Starred')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('combobox')).toHaveValue('tod');
  await expect(page.getByRole('option', { name: /^TOD ?A .*Starred$/ })).toBeVisible();
});
