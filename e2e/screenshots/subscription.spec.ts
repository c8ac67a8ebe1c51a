import { createPilot } from '../support/api';
import { captureScreenshot, findButton, findText, openTab, signIn, test } from '../support/preview';
import { setPurchaseOutcome } from '../support/subscription';

test('Subscription screen', async ({ page }) => {
  await signIn(page, (await createPilot()).email);
  await setPurchaseOutcome(page, 'unreachable');
  await openTab(page, 'More');
  await captureScreenshot(page, 'subscription/card-free');
  await findButton(page, /^Subscription: Free/).click();
  await findText(page, 'Prices are not available').waitFor();
  await captureScreenshot(page, 'subscription/unreachable');

  await setPurchaseOutcome(page, 'refused');
  await findButton(page, 'Retry').click();
  await captureScreenshot(page, 'subscription/offer');
  for (const outcome of ['refused', 'pending', 'purchased'] as const) {
    await setPurchaseOutcome(page, outcome);
    await findButton(page, /^Subscribe for/).click();
    if (outcome === 'purchased') await findText(page, 'You are on Pro').waitFor();
    await captureScreenshot(page, `subscription/${outcome}`);
  }
  await findButton(page, 'Back').last().click();
  await captureScreenshot(page, 'subscription/card-pro');
});
