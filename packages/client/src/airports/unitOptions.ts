import type { UnitPreferences } from '@downroute/aviation';

export interface UnitSetting {
  key: keyof UnitPreferences;
  label: string;
  options: { value: UnitPreferences[keyof UnitPreferences]; label: string }[];
}

export const UNIT_SETTINGS: UnitSetting[] = [
  {
    key: 'pressureUnit',
    label: 'Pressure',
    options: [
      { value: 'hpa', label: 'hPa' },
      { value: 'inhg', label: 'inHg' },
    ],
  },
  {
    key: 'temperatureUnit',
    label: 'Temperature',
    options: [
      { value: 'celsius', label: '°C' },
      { value: 'fahrenheit', label: '°F' },
    ],
  },
  {
    key: 'visibilityUnit',
    label: 'Visibility',
    options: [
      { value: 'metric', label: 'm, km' },
      { value: 'statute_miles', label: 'SM' },
    ],
  },
  {
    key: 'runwayLengthUnit',
    label: 'Runway length',
    options: [
      { value: 'meters', label: 'm' },
      { value: 'feet', label: 'ft' },
    ],
  },
];
