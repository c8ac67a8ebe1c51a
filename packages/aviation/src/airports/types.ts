/** Degrees; north and east are positive. */
export interface Position {
  lat: number;
  lon: number;
}

export type AirportSize = 'large' | 'medium' | 'small';

export interface Airport extends Position {
  icao: string;
  iata?: string;
  name: string;
  city?: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  elevationFt?: number;
  /** IANA zone name. */
  timeZone: string;
  /** East is positive: true = magnetic + variation. */
  magneticVariationDeg: number;
  size: AirportSize;
  isMilitary: boolean;
  /** True for a US airport with an ATIS frequency. */
  hasAtis: boolean;
}

export interface RunwayEnd {
  /** Two digits and an optional suffix, such as "09" or "27L". */
  ident: string;
  headingTrue: number;
  /** The physical end of the runway, not a displaced threshold. */
  position?: Position;
}

export interface Runway {
  /** One end for a one-way runway, otherwise two. */
  ends: RunwayEnd[];
  lengthM?: number;
  widthM?: number;
  surface?: string;
  /** True when the headings are derived from the ident and the magnetic variation. */
  isHeadingEstimated: boolean;
}

/** In the order in which a departing crew needs them. */
export const FREQUENCY_USES = [
  'atis',
  'delivery',
  'apron',
  'ground',
  'tower',
  'departure',
  'approach',
  'centre',
  'advisory',
  'other',
] as const;

export type FrequencyUse = (typeof FREQUENCY_USES)[number];

export interface Frequency {
  use: FrequencyUse;
  mhz: number;
  description: string;
}
