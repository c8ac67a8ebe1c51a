import type { Plan, Receipt } from '@downroute/client';

import { StoreBilling } from '../../../modules/store-billing';
import type { Billing } from '../billing';

const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'downroute.pro.yearly',
  monthly: 'downroute.pro.monthly',
};

const LEGAL_LINKS = [
  { label: 'Terms of use', url: process.env.EXPO_PUBLIC_TERMS_URL as string | undefined },
  { label: 'Privacy policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL as string | undefined },
];

function createReceipt(proof: string): Receipt {
  return { store: StoreBilling.store, proof };
}

export const deviceBilling: Billing = {
  legalLinks: LEGAL_LINKS.flatMap(({ label, url }) => (url ? { label, url } : [])),

  async listOffers() {
    const products = await StoreBilling.listProducts(Object.values(PRODUCT_IDS));
    return (Object.keys(PRODUCT_IDS) as Plan[]).flatMap((plan) => {
      const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
      return product ? { plan, displayPrice: product.displayPrice, price: product.price } : [];
    });
  },

  async purchasePlan(plan, accountId) {
    const result = await StoreBilling.purchaseProduct(PRODUCT_IDS[plan], accountId);
    return result.status === 'purchased'
      ? { status: 'purchased', receipt: createReceipt(result.proof) }
      : result;
  },

  restorePurchases: async () => (await StoreBilling.restoreProofs()).map(createReceipt),

  getStatus: async () => (await StoreBilling.listProofs()).map(createReceipt),

  addPurchaseListener(listener) {
    const subscription = StoreBilling.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  },
};
