import type { Plan, PlanOffer, Receipt } from '@downroute/client';

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'cancelled' | 'refused' | 'unreachable' };

/** The app store. It proves a purchase; only the server grants Pro. Methods reject if it is unreachable. */
export interface Billing {
  /** The stores require these beside the offer. */
  legalLinks: { label: string; url: string }[];
  listOffers: () => Promise<PlanOffer[]>;
  /** The store records `accountId` in the purchase. */
  purchasePlan: (plan: Plan, accountId: string) => Promise<PurchaseResult>;
  /** Like `getStatus`, but may ask the pilot to sign in to the store. */
  restorePurchases: () => Promise<Receipt[]>;
  /** Returns the receipts of the store account's current subscriptions. */
  getStatus: () => Promise<Receipt[]>;
  /** Reports a purchase that completes later, such as a pending one. Returns the listener's removal. */
  addPurchaseListener: (listener: () => void) => () => void;
}
