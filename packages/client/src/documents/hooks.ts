import {
  getDocumentExpiry,
  getDocumentName,
  getLocalTime,
  MINUTE_MS,
  type CalendarDate,
  type DocumentExpiry,
} from '@downroute/aviation';
import { useMemo } from 'react';
import type { Client } from '../client';
import { useFirstDefined } from '../forms/useFirstDefined';
import { useRecord, useRecords } from '../records/hooks';
import type { SyncedRecord } from '../records/types';
import { useHomeBase } from '../roster/hooks';
import { useNow } from '../session/hooks';

export type DocumentRecord = SyncedRecord<'document'>;

export interface DocumentItem {
  document: DocumentRecord;
  name: string;
  expiry: DocumentExpiry;
}

/** The device's zone changes with every trip, and must not move an expiry. */
export function useHomeBaseDate(): CalendarDate {
  return getLocalTime(useNow(MINUTE_MS), useHomeBase().homeTimeZone).date;
}

/** Returns the documents, the earliest expiry first. */
export function useDocuments(): DocumentItem[] {
  const documents = useRecords('document');
  const today = useHomeBaseDate();
  return useMemo(() => {
    const items = documents.map((document) => ({
      document,
      name: getDocumentName(document),
      expiry: getDocumentExpiry(document.expiryDate, today),
    }));
    // Two documents without an expiry give NaN, and are then ordered by name.
    return items.sort(
      (left, right) =>
        left.expiry.remainingDays - right.expiry.remainingDays || left.name.localeCompare(right.name),
    );
  }, [documents, today]);
}

export function useOpenedDocument(id: string | undefined): DocumentRecord | undefined {
  return useFirstDefined(useRecord('document', id));
}

/** Resolves with the function that undoes the deletion. */
export function deleteDocument(client: Client, document: DocumentRecord): Promise<() => Promise<void>> {
  return client.deleteRecord('document', document, getDocumentName(document));
}
