import {
  ApiError,
  getErrorMessage,
  type Plan,
  type Receipt,
  submitReceipt,
  useClient,
  useSession,
} from '@downroute/client';
import { useState } from 'react';

import { playHaptic } from '../components/ui';
import { useServices } from '../services/context';

interface PurchaseNotice {
  tone: 'info' | 'warning' | 'error';
  title: string;
  message: string;
}

const NOTICES = {
  pending: {
    tone: 'info',
    title: 'Waiting for approval',
    message: 'Pro starts as soon as the store confirms the payment. You can leave this screen.',
  },
  cancelled: { tone: 'info', title: 'Purchase cancelled', message: 'You have not been charged.' },
  refused: {
    tone: 'error',
    title: 'The store refused the purchase',
    message: 'You are still on Free. Check the payment method of your store account and try again.',
  },
  unreachable: {
    tone: 'error',
    title: 'The store could not be reached',
    message: 'You are still on Free. Check your connection and try again.',
  },
  unconfirmed: {
    tone: 'warning',
    title: 'Purchase not confirmed yet',
    message: 'Your purchase is safe with the store. Pro starts as soon as Downroute can confirm it.',
  },
  nothingToRestore: {
    tone: 'info',
    title: 'No subscription found',
    message: 'Sign in to the store with the account that you subscribed with.',
  },
} satisfies Record<string, PurchaseNotice>;

type Action = 'purchase' | 'restore';

interface PurchaseFlow {
  runningAction: Action | null;
  /** Why the last action did not end in Pro. */
  notice: PurchaseNotice | null;
  purchasePlan: (plan: Plan) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

function describeSubmissionError(error: unknown): PurchaseNotice {
  if (!(error instanceof ApiError) || error.kind !== 'rejected') return NOTICES.unconfirmed;
  if (error.code === 'purchase_pending') return NOTICES.pending;
  return { tone: 'error', title: 'Pro was not activated', message: getErrorMessage(error) };
}

export function usePurchaseFlow(): PurchaseFlow {
  const client = useClient();
  const { billing } = useServices();
  const { user } = useSession();
  const [runningAction, setRunningAction] = useState<Action | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function submitUntilAccepted(receipts: Receipt[]): Promise<PurchaseNotice | null> {
    let failure: PurchaseNotice | null = NOTICES.nothingToRestore;
    for (const receipt of receipts) {
      failure = await submitReceipt(client, receipt).then(() => null, describeSubmissionError);
      if (!failure) break;
    }
    return failure;
  }

  async function runAction(action: Action, perform: () => Promise<PurchaseNotice | null>): Promise<void> {
    setRunningAction(action);
    setNotice(null);
    const failure = await perform().catch(() => NOTICES.unreachable);
    if (!failure) playHaptic('success');
    setNotice(failure);
    setRunningAction(null);
  }

  return {
    runningAction,
    notice,
    purchasePlan: (plan) =>
      runAction('purchase', async () => {
        if (!user) return null;
        const result = await billing.purchasePlan(plan, user.id);
        return result.status === 'purchased' ? submitUntilAccepted([result.receipt]) : NOTICES[result.status];
      }),
    restorePurchases: () =>
      runAction('restore', async () => submitUntilAccepted(await billing.restorePurchases())),
  };
}
