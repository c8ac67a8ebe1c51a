import type { Billing } from '../../apps/mobile/src/services/billing';

export function createFakeBilling(): Billing {
  return {};
}
