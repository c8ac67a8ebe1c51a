import type { UnitPreferences } from '../src';

export const METRIC_UNITS: UnitPreferences = {
  pressureUnit: 'hpa',
  temperatureUnit: 'celsius',
  visibilityUnit: 'metric',
  runwayLengthUnit: 'meters',
};
export const US_UNITS: UnitPreferences = {
  pressureUnit: 'inhg',
  temperatureUnit: 'fahrenheit',
  visibilityUnit: 'statute_miles',
  runwayLengthUnit: 'feet',
};
