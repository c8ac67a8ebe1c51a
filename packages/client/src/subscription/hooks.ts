import { MINUTE_MS } from '@downroute/aviation';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { useSavedQuery } from '../queries/hooks';
import { useNow, useSession } from '../session/hooks';
import type { Receipt, Subscription } from './plans';

const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** Reads the cached profile, so it also works offline. */
export function useIsPro(): boolean {
  const proUntil = useSession().user?.proUntil;
  const now = useNow(MINUTE_MS);
  return !!proUntil && new Date(proUntil) > now;
}

/** Returns the plan, store and renewal of a Pro pilot once they are known. */
export function useProSubscription(): Subscription | undefined {
  const { api } = useClient();
  return useSavedQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/subscription', { signal }),
    enabled: useIsPro(),
  }).data;
}

/** Has the server verify `receipt`, and updates the profile. Throws `ApiError` unless it is accepted. */
export async function submitReceipt(client: Client, receipt: Receipt): Promise<void> {
  const subscription = await client.api.post('/me/purchases', { body: receipt });
  client.queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
  const { user } = client.session.state.getState();
  if (user) await client.session.setUser({ ...user, proUntil: subscription.proUntil });
}
