import { callApi, createPilot } from '../support/api';
import { expect, findButton, findText, signIn, test } from '../support/preview';
import { setPurchaseOutcome } from '../support/subscription';

test('a refused purchase stays on Free, and a granted one lifts the favorites limit', async ({ page }) => {
  const pilot = await createPilot();
  for (const icao of ['EGLL', 'EDDF', 'EHAM', 'LSZH', 'KJFK']) {
    await callApi('PUT', `/me/favorites/${icao}`, undefined, pilot);
  }
  await signIn(page, pilot.email);
  await page.goto('/airports/ESSA');
  await findButton(page, 'Add to favorites').click();

  await setPurchaseOutcome(page, 'refused');
  await findButton(page, /^Subscribe for/).click();
  await expect(findText(page, 'The store refused the purchase')).toBeVisible();
  expect(await callApi('GET', '/me', undefined, pilot)).toMatchObject({ proUntil: null });

  await setPurchaseOutcome(page, 'purchased');
  await findButton(page, /^Subscribe for/).click();
  await expect(findText(page, /^Yearly plan · renews/)).toBeVisible();
  await findButton(page, 'Back').last().click();
  await findButton(page, 'Add to favorites').click();
  await expect
    .poll(async () => (await callApi<{ items: unknown[] }>('GET', '/me/favorites', undefined, pilot)).items)
    .toHaveLength(6);
});
