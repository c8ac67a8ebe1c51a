export type FlightCategory = 'VFR' | 'MVFR' | 'IFR' | 'LIFR';

/** Directions are true, as in every METAR and TAF. */
export interface Wind {
  directionDeg: number | 'VRB';
  speedKt: number;
  gustKt?: number;
  /** The clockwise range of a group such as 240V310. */
  variableRange?: { fromDeg: number; toDeg: number };
  /** The sensor gave a speed only; `directionDeg` is 'VRB', so that components show the worst case. */
  isDirectionMissing?: boolean;
  /** The speed or gust exceeds the stated value. */
  isAboveScale?: boolean;
}

export interface Visibility {
  meters: number;
  bound?: 'above' | 'below';
}

export interface CloudLayer {
  /** VV is a vertical visibility. Undefined when an automatic station could not measure the cover. */
  cover?: 'FEW' | 'SCT' | 'BKN' | 'OVC' | 'VV';
  baseFt?: number;
  type?: 'CB' | 'TCU';
}

export interface WeatherPhenomenon {
  code: string;
  description: string;
}

/** An undefined element was not reported; an empty array means none. */
export interface Conditions {
  wind?: Wind;
  visibility?: Visibility;
  weather?: WeatherPhenomenon[];
  clouds?: CloudLayer[];
  isCavok?: boolean;
}

/** A decoded group outside the main elements, such as RVR, wind shear or icing. */
export interface SupplementaryItem {
  label: string;
  text: string;
}

export interface Pressure {
  hectopascals: number;
  reportedUnit: 'hpa' | 'inhg';
}

export interface MetarTrend {
  change: 'NOSIG' | 'BECMG' | 'TEMPO' | 'INTER' | 'FM';
  /** Such as "from 14:00Z until 15:30Z"; empty when the trend names no time. */
  timing: string;
  conditions: Conditions;
}

export interface DecodedMetar extends Conditions {
  rawText: string;
  station: string;
  observedAt: Date;
  isAutomatic: boolean;
  /** By NOAA's convention, in which a report without a cloud group has no ceiling. */
  flightCategory?: FlightCategory;
  /** The category to display: as `flightCategory`, but never VFR when the cloud was not reported. */
  confirmedCategory?: FlightCategory;
  temperatureC?: number;
  dewPointC?: number;
  pressure?: Pressure;
  supplementaryItems: SupplementaryItem[];
  trends: MetarTrend[];
  remarks: string;
  undecodedGroups: string[];
}

export type TafChange = 'BASE' | 'FM' | 'BECMG' | 'TEMPO' | 'INTER' | 'PROB';

export interface TafPeriod {
  rawText: string;
  change: TafChange;
  probability?: number;
  from: Date;
  /** Exclusive. For BECMG, the end of the transition. */
  to: Date;
  /** The elements that the group itself states. */
  statedConditions: Conditions;
  supplementaryItems: SupplementaryItem[];
  undecodedGroups: string[];
}

export interface DecodedTaf {
  rawText: string;
  station: string;
  issuedAt?: Date;
  validFrom: Date;
  validTo: Date;
  isAmended: boolean;
  /** A cancelled forecast has no periods. */
  isCancelled: boolean;
  periods: TafPeriod[];
  temperatures: { extreme: 'maximum' | 'minimum'; celsius: number; at: Date }[];
  remarks: string;
  /** Change groups whose time could not be read. */
  undecodedGroups: string[];
}
