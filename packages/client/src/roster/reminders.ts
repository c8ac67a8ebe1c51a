import { calculateReminders, getDocumentName, type Reminder } from '@downroute/aviation';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useClient } from '../ClientProvider';
import { useRecords } from '../records/hooks';
import { useConnection, useSession } from '../session/hooks';
import { useSettings } from '../session/settings';
import { useSyncStatus } from '../writes/hooks';
import { useDuties, useHomeBase } from './hooks';

/** The server's limit for one pilot. */
const MAX_UPLOADED_REMINDER_COUNT = 5000;

/**
 * Recomputes the reminders after each change, sync and `client.refresh()`, passes them to `onChange`, and
 * stores them on the server. `onChange` must keep its identity between renders.
 */
export function useReminderUpdates(onChange: (reminders: Reminder[]) => void): void {
  const { api, activity } = useClient();
  const duties = useDuties();
  const documentRecords = useRecords('document');
  const { homeTimeZone } = useHomeBase();
  const { settings, isLoaded } = useSettings();
  const { reportLeadMin } = settings;
  const refreshCount = useStore(activity, (state) => state.refreshCount);
  const { isOnline } = useConnection();
  const { hasAllRecords } = useSyncStatus();
  const canUpload = useSession().status === 'signedIn' && isOnline && hasAllRecords && isLoaded;
  const uploadedJson = useRef<string>(undefined);

  useEffect(() => {
    const documents = documentRecords.map((record) => ({ ...record, name: getDocumentName(record) }));
    const reminders = calculateReminders({ duties, documents, reportLeadMin, homeTimeZone, now: new Date() });
    onChange(reminders);

    const rows = reminders
      .slice(0, MAX_UPLOADED_REMINDER_COUNT)
      .map(({ targetId, kind, fireAt, isMuted }) => ({
        targetId,
        kind,
        fireAt: fireAt.toISOString(),
        state: isMuted ? ('muted' as const) : ('scheduled' as const),
      }));
    const json = JSON.stringify(rows);
    if (!canUpload || json === uploadedJson.current) return;
    uploadedJson.current = json;
    // The rows are derived data, so a failed upload is not queued: the next run repeats it.
    api.put('/me/reminders', { body: { reminders: rows } }).catch(() => (uploadedJson.current = undefined));
  }, [api, canUpload, documentRecords, duties, homeTimeZone, onChange, refreshCount, reportLeadMin]);
}
