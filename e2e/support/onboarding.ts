import type { Page } from '@playwright/test';

import { createEmailAddress, PASSWORD } from './api';
import { fillField, findButton } from './preview';

/** Registers through the screens and stops at the roster offer. `onStep` runs before leaving each step. */
export async function registerPilot(page: Page, onStep?: (stepName: string) => Promise<void>): Promise<void> {
  await page.goto('/');
  await findButton(page, 'Create an account').click();
  await fillField(page, 'Email', createEmailAddress());
  await fillField(page, 'Password', PASSWORD);
  await onStep?.('register');
  await findButton(page, 'Create account').click();
  await fillField(page, 'Display name', 'Test Pilot');
  await onStep?.('onboarding-name');
  await findButton(page, 'Continue').click();
  await onStep?.('onboarding-rank');
  await findButton(page, 'First officer').click();
  await fillField(page, 'Home base', 'EGLL');
  await onStep?.('onboarding-base');
  await findButton(page, 'Continue').click();
  await findButton(page, 'Skip').waitFor();
}
