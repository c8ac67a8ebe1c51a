import type { Receipt } from '@downroute/client';

import type { Billing, PurchaseResult } from '../../apps/mobile/src/services/billing';

type Outcome = PurchaseResult['status'];

export interface FakeBilling extends Billing {
  /** Approves the purchases that ended as `pending`. */
  completePendingPurchases: () => void;
}

/** End-to-end tests choose the outcome at run time; on a phone it comes from the environment. */
function readConfiguredOutcome(): Outcome {
  const stored = typeof localStorage === 'undefined' ? null : localStorage.getItem('preview/purchaseOutcome');
  return (stored ?? process.env.EXPO_PUBLIC_PURCHASE_OUTCOME ?? 'purchased') as Outcome;
}

/** A store that charges nothing. Only the development server accepts its receipts. */
export function createFakeBilling(getOutcome: () => Outcome = readConfiguredOutcome): FakeBilling {
  const receipts: Receipt[] = [];
  const pendingReceipts: Receipt[] = [];
  const listeners = new Set<() => void>();
  const respond = <Value>(value: Value): Promise<Value> =>
    getOutcome() === 'unreachable'
      ? Promise.reject(new Error('The store is unreachable.'))
      : Promise.resolve(value);

  return {
    legalLinks: [
      { label: 'Terms of use', url: 'https://example.com/terms' },
      { label: 'Privacy policy', url: 'https://example.com/privacy' },
    ],
    listOffers: () =>
      respond([
        { plan: 'yearly', displayPrice: '€39.99', price: 39.99 },
        { plan: 'monthly', displayPrice: '€4.99', price: 4.99 },
      ]),
    purchasePlan(plan, accountId) {
      const status = getOutcome();
      const receipt: Receipt = { store: 'app_store', proof: `sample:${plan}:${accountId}` };
      if (status === 'pending') pendingReceipts.push(receipt);
      if (status !== 'purchased') return Promise.resolve({ status });
      receipts.push(receipt);
      return Promise.resolve({ status, receipt });
    },
    restorePurchases: () => respond([...receipts]),
    getStatus: () => respond([...receipts]),
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    completePendingPurchases() {
      receipts.push(...pendingReceipts.splice(0));
      listeners.forEach((listener) => listener());
    },
  };
}
