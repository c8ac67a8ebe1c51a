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

/** Stores each change to `form`, unless `draftKey` is null. */
export function useDraftSaving<Values extends FieldValues, Output>(
  { subscribe }: UseFormReturn<Values, unknown, Output>,
  draftKey: string | null,
  isEmpty: (values: Values) => boolean,
): void {
  const { storage, reportStorageError } = useAccountData();
  useEffect(() => {
    if (draftKey === null) return undefined;
    const key = getStorageKey(draftKey);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        (isEmpty(values) ? storage.remove(key) : storage.write(key, values)).catch(reportStorageError);
      },
    });
  }, [subscribe, draftKey, isEmpty, storage, reportStorageError]);
}
