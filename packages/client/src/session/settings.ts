import { createRequest, type Schemas } from '../api/api';
import { useSavedValue, type SavedValueDefinition } from '../queries/savedValue';

export type Settings = Schemas['UserSettings'];

export const DEFAULT_SETTINGS: Settings = {
  reportLeadMin: 90,
  fdpTable: null,
  customFdpTable: null,
  pressureUnit: 'hpa',
  temperatureUnit: 'celsius',
  visibilityUnit: 'metric',
  runwayLengthUnit: 'meters',
};

const SETTINGS: SavedValueDefinition<Settings> = {
  key: 'settings',
  label: 'Settings',
  defaultValue: DEFAULT_SETTINGS,
  fetchValue: (api, signal) => api.get('/me/settings', { signal }),
  createSaveRequest: (body) => createRequest('put', '/me/settings', { body }),
};

export interface SettingsResult {
  /** The defaults until `isLoaded`. */
  settings: Settings;
  isLoaded: boolean;
  /** Takes effect at once, and works offline once `isLoaded`. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function useSettings(): SettingsResult {
  const { value, isLoaded, update } = useSavedValue(SETTINGS);
  return { settings: value, isLoaded, updateSettings: update };
}
