import { useCallback, useMemo } from 'react';
import { createRequest, type Schemas } from '../api/api';
import { createNoConnectionError } from '../api/errors';
import { useClient } from '../ClientProvider';
import { useSavedQuery } from '../queries/hooks';
import { usePendingWrites } from '../writes/hooks';

export type Settings = Schemas['UserSettings'];

const SETTINGS_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  reportLeadMin: 90,
  fdpTable: null,
  customFdpTable: null,
  pressureUnit: 'hpa',
  temperatureUnit: 'celsius',
  visibilityUnit: 'metric',
  runwayLengthUnit: 'meters',
};

export interface SettingsResult {
  /** The defaults until `isLoaded`. */
  settings: Settings;
  isLoaded: boolean;
  /** Takes effect at once, and works offline once `isLoaded`. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function useSettings(): SettingsResult {
  const { api, enqueueWrite } = useClient();
  const { data } = useSavedQuery({
    queryKey: [SETTINGS_KEY],
    queryFn: ({ signal }) => api.get('/me/settings', { signal }),
  });
  const isLoaded = data !== undefined;
  const writes = usePendingWrites({ type: SETTINGS_KEY, status: 'pending' });
  const pendingSettings = writes[writes.length - 1]?.request.body as Settings | undefined;
  const settings = useMemo(
    () => ({ ...DEFAULT_SETTINGS, ...data, ...pendingSettings }),
    [data, pendingSettings],
  );

  const updateSettings = useCallback(
    async (changes: Partial<Settings>) => {
      // The request replaces all settings, so it must not carry the defaults.
      if (!isLoaded) throw createNoConnectionError();
      await enqueueWrite({
        type: SETTINGS_KEY,
        label: 'Settings',
        request: createRequest('put', '/me/settings', { body: { ...settings, ...changes } }),
        responseQueryKey: [SETTINGS_KEY],
      });
    },
    [enqueueWrite, isLoaded, settings],
  );

  return { settings, isLoaded, updateSettings };
}
