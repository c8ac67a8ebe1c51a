import { HOUR_MS, isWorkingType } from '@downroute/aviation';
import { useClient, useNow, useRecords, useSavedQuery, useSession } from '@downroute/client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../services/context';

/** Keeps the widgets equal to the server's summary with this device's duties, pending writes included. */
function useSummaryUpdates(): void {
  const { widgets } = useServices();
  const { api } = useClient();
  const { user } = useSession();
  const duties = useRecords('duty');
  const now = useNow(HOUR_MS);
  const proUntil = user?.proUntil ?? null;
  const { data: summary, refetch } = useSavedQuery({
    queryKey: ['summary'],
    queryFn: ({ signal }) => api.get('/me/summary', { signal }),
  });

  // A new duty or a purchase changes which reports the summary holds.
  useEffect(() => void refetch(), [refetch, duties, proUntil]);

  useEffect(() => {
    if (!summary || !user) return;
    const comingDuties = duties
      .filter(({ type, endAt }) => isWorkingType(type) && new Date(endAt) > now)
      .sort((left, right) => Date.parse(left.reportAt) - Date.parse(right.reportAt));
    // The system refuses a Live Activity that the pilot has turned off, which needs no message.
    widgets.showSummary({ ...summary, proUntil, duties: comingDuties }).catch(() => undefined);
  }, [widgets, summary, user, proUntil, duties, now]);
}

function useWatchAccessUpdates(): void {
  const { widgets, apiUrl } = useServices();
  const { api } = useClient();
  const userId = useSession().user?.id;
  const { data } = useQuery({
    queryKey: ['watch-token'],
    queryFn: ({ signal }) => api.get('/me/watch-token', { signal }),
  });

  useEffect(() => {
    if (data && userId) widgets.setWatchAccess({ apiUrl, userId, token: data.token });
  }, [widgets, apiUrl, userId, data]);
}

export function useWidgetUpdates(): void {
  useSummaryUpdates();
  useWatchAccessUpdates();
}

/** Shows the signed-out state on the widgets and the watch whenever no account is open. */
export function useWidgetSignOut(): void {
  const { widgets } = useServices();
  const isSignedOut = useSession().status === 'signedOut';
  useEffect(() => {
    if (!isSignedOut) return;
    widgets.setWatchAccess(null);
    widgets.showSummary(null).catch(() => undefined);
  }, [widgets, isSignedOut]);
}
