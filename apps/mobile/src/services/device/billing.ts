import type { Billing } from '../billing';

export const deviceBilling: Billing = {};
