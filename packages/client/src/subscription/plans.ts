import type { Schemas } from '../api/api';

export type Plan = Schemas['Plan'];
export type Receipt = Schemas['Receipt'];
export type Subscription = Schemas['Subscription'];

/** The server enforces the same limit. */
export const FREE_FAVORITE_LIMIT = 5;

export const PLANS = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
} as const satisfies Record<Plan, object>;

export const STORES = {
  app_store: { name: 'the App Store', managementUrl: 'https://apps.apple.com/account/subscriptions' },
  play_store: { name: 'Google Play', managementUrl: 'https://play.google.com/store/account/subscriptions' },
} as const satisfies Record<Receipt['store'], object>;

export const PRO_BENEFITS = [
  {
    id: 'favorites',
    title: 'Unlimited favorites',
    description: `Keep your whole network saved for offline use. Free keeps ${FREE_FAVORITE_LIMIT}.`,
  },
  {
    id: 'weather',
    title: 'Watch and widget weather',
    description: 'The METAR in your widgets, with the TAF on Apple Watch.',
  },
  {
    id: 'export',
    title: 'Logbook PDF',
    description: 'Print or send your logbook in the paper layout.',
  },
] as const;

export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store, in the pilot's currency. */
  displayPrice: string;
  price: number;
}

/** Returns the saving of the yearly plan over twelve months, rounded down; 0 if there is none. */
export function calculateYearlySavingPercent(offers: readonly PlanOffer[]): number {
  const monthly = offers.find((offer) => offer.plan === 'monthly');
  const yearly = offers.find((offer) => offer.plan === 'yearly');
  if (!monthly?.price || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (12 * monthly.price)));
}
