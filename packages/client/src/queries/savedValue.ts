import { useCallback, useMemo } from 'react';
import type { Api, TypedRequest } from '../api/api';
import { createNoConnectionError } from '../api/errors';
import { useClient } from '../ClientProvider';
import { usePendingWrites } from '../writes/hooks';
import { useSavedQuery } from './hooks';

/** A value of the account that one request reads and another replaces as a whole. */
export interface SavedValueDefinition<Value> {
  /** The query key and the write type. */
  key: string;
  label: string;
  defaultValue: Value;
  fetchValue: (api: Api, signal: AbortSignal) => Promise<Value>;
  createSaveRequest: (value: Value) => TypedRequest<Value>;
}

export interface SavedValue<Value> {
  /** Includes pending writes. It is the default value until `isLoaded`. */
  value: Value;
  isLoaded: boolean;
  /** The error that prevented the first load, or null. */
  loadError: Error | null;
  refetch: () => Promise<unknown>;
  update: (changes: Partial<Value>) => Promise<void>;
}

export function useSavedValue<Value extends object>(
  definition: SavedValueDefinition<Value>,
): SavedValue<Value> {
  const { key, label, defaultValue, fetchValue, createSaveRequest } = definition;
  const { api, enqueueWrite } = useClient();
  const { data, error, refetch } = useSavedQuery({
    queryKey: [key],
    queryFn: ({ signal }) => fetchValue(api, signal),
  });
  const isLoaded = data !== undefined;
  const writes = usePendingWrites({ type: key, status: 'pending' });
  const pendingValue = writes[writes.length - 1]?.request.body as Value | undefined;
  const value = useMemo(
    () => ({ ...defaultValue, ...data, ...pendingValue }),
    [defaultValue, data, pendingValue],
  );

  const update = useCallback(
    async (changes: Partial<Value>) => {
      // The request replaces every field, so it must not carry the defaults.
      if (!isLoaded) throw createNoConnectionError();
      await enqueueWrite({
        type: key,
        label,
        request: createSaveRequest({ ...value, ...changes }),
        responseQueryKey: [key],
      });
    },
    [createSaveRequest, enqueueWrite, isLoaded, key, label, value],
  );

  return { value, isLoaded, loadError: isLoaded ? null : error, refetch, update };
}
