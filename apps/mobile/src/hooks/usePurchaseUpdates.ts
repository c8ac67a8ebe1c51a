import { ApiError, submitReceipt, useClient, useConnection, useSession } from '@downroute/client';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/context';

/** Sends the store's receipts to the server, so that an interrupted or pending purchase is not lost. */
export function usePurchaseUpdates(): void {
  const client = useClient();
  const { billing } = useServices();
  const { isOnline } = useConnection();
  const { status, user } = useSession();
  const userId = user?.id;
  const refreshCount = useStore(client.activity, (state) => state.refreshCount);
  const submittedKeys = useRef(new Set<string>());

  useEffect(() => {
    if (!isOnline || status !== 'signedIn') return;
    const submitNewReceipts = async (): Promise<void> => {
      // A failure is repeated on the next reconnect or return to the foreground.
      for (const receipt of await billing.getStatus().catch(() => [])) {
        const key = `${userId} ${receipt.proof}`;
        if (submittedKeys.current.has(key)) continue;
        submittedKeys.current.add(key);
        await submitReceipt(client, receipt).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.kind === 'rejected')) submittedKeys.current.delete(key);
        });
      }
    };
    void submitNewReceipts();
    return billing.addPurchaseListener(() => void submitNewReceipts());
  }, [billing, client, isOnline, refreshCount, status, userId]);
}
