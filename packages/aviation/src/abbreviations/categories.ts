/** Display names, in the order of the category chips. Each category has a data file of the same name. */
export const ABBREVIATION_CATEGORY_LABELS = {
  weather: 'Weather',
  notam: 'NOTAM and AIP',
  aerodromes: 'Aerodromes',
  navigation: 'Navigation',
  atc: 'ATC',
  operations: 'Operations',
  performance: 'Performance',
  systems: 'Systems',
  airbus: 'Airbus',
  boeing: 'Boeing',
  communication: 'Communication',
  rosters: 'Rosters',
  licensing: 'Licensing',
  ground: 'Ground handling',
  regulations: 'Regulations',
  units: 'Units and time',
  military: 'Military',
  general: 'General',
} as const;

export type AbbreviationCategory = keyof typeof ABBREVIATION_CATEGORY_LABELS;

export const ABBREVIATION_CATEGORIES = Object.keys(ABBREVIATION_CATEGORY_LABELS) as AbbreviationCategory[];
