import type { Page } from '@playwright/test';

import type { PurchaseResult } from '../../apps/mobile/src/services/billing';

/** Chooses how the preview's fake store answers from now on. */
export async function setPurchaseOutcome(page: Page, outcome: PurchaseResult['status']): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('preview/purchaseOutcome', value), outcome);
}
