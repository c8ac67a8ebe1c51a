import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAccountData } from '../session/hooks';

const getStorageKey = (draftKey: string): string => `drafts/${draftKey}`;

/** Returns undefined while the draft is read, and then null if there is none. */
export function useStoredDraft<Values>(draftKey: string): Values | null | undefined {
  const { storage } = useAccountData();
  const { data, isError } = useQuery({
    queryKey: ['draft', draftKey],
    queryFn: () => storage.read<Values>(getStorageKey(draftKey)),
    gcTime: 0,
  });
  return isError ? null : data;
}

/**
 * Stores each change to `form`, unless `draftKey` is null. Returns the function that empties the form and
 * deletes the draft, which also works after the editor has closed.
 */
export function useDraftSaving<Values extends FieldValues, Output>(
  { subscribe, reset }: UseFormReturn<Values, unknown, Output>,
  draftKey: string | null,
  emptyValues: Values,
): () => void {
  const { storage, reportStorageError } = useAccountData();
  useEffect(() => {
    if (draftKey === null) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void storage.write(getStorageKey(draftKey), values).catch(reportStorageError),
    });
  }, [subscribe, draftKey, storage, reportStorageError]);
  return () => {
    reset(emptyValues);
    if (draftKey !== null) storage.remove(getStorageKey(draftKey)).catch(reportStorageError);
  };
}
