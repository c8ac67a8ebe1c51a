/** The tabs of an airport, in order. `key` is the value of a link's `tab` parameter. */
export const AIRPORT_TABS = [
  { key: 'weather', label: 'Weather' },
  { key: 'runways', label: 'Runways' },
  { key: 'notams', label: 'NOTAMs' },
  { key: 'info', label: 'Info' },
  { key: 'map', label: 'Map' },
  { key: 'notes', label: 'Notes' },
  { key: 'noise', label: 'Noise' },
  { key: 'spots', label: 'Crew spots' },
] as const;

export type AirportTabKey = (typeof AIRPORT_TABS)[number]['key'];

/** A link can hold any text; an unknown `parameter` selects the first tab. */
export function parseAirportTabKey(parameter: string | null | undefined): AirportTabKey {
  return (AIRPORT_TABS.find(({ key }) => key === parameter) ?? AIRPORT_TABS[0]).key;
}
