import { findAirport } from '../airports';

export type FdpTableId = 'easa' | 'faa' | 'custom';

export interface FdpBand {
  /** The band runs from this minute of the day to the start of the next band, past midnight for the last. */
  startMinute: number;
  /** Maximum FDP in minutes for one sector, two sectors and so on. */
  limitsMin: number[];
}

export interface FdpTable {
  id: FdpTableId;
  name: string;
  bands: FdpBand[];
  /** The last column also applies to any higher sector count. */
  isLastColumnOpen: boolean;
  /** The largest time difference from the home base at which the pilot counts as acclimatized. */
  acclimatizedRangeMin: number;
}

export const FDP_TABLE_NAMES: Record<FdpTableId, string> = {
  easa: 'EASA table 2',
  faa: 'FAA table B',
  custom: 'Your own table',
};

/** The parameters from which an EASA-style table follows. */
export interface FdpRule {
  /** Each band's first minute of the day, and its limit for one or two sectors. */
  bands: { startMinute: number; limitMin: number }[];
  /** Subtracted for each sector above two. */
  sectorReductionMin: number;
  floorMin: number;
}

const RULE_COLUMN_COUNT = 10;
const EASA_ACCLIMATIZED_RANGE_MIN = 2 * 60;
/** 14 CFR 117.3 defines a theater as 60 degrees of longitude. */
const FAA_ACCLIMATIZED_RANGE_MIN = 4 * 60;
const US_COUNTRY_CODES = ['US', 'PR', 'GU', 'VI', 'AS', 'MP'];

// ORO.FTL.205(b)(1) table 2: start hour, start minute, hours for one or two sectors.
const EASA_ROWS = [
  [5, 0, 12],
  [5, 15, 12.25],
  [5, 30, 12.5],
  [5, 45, 12.75],
  [6, 0, 13],
  [13, 30, 12.75],
  [14, 0, 12.5],
  [14, 30, 12.25],
  [15, 0, 12],
  [15, 30, 11.75],
  [16, 0, 11.5],
  [16, 30, 11.25],
  [17, 0, 11],
] as const;

// 14 CFR 117 table B: start hour, hours for one to seven or more segments.
const FAA_ROWS = [
  [0, [9, 9, 9, 9, 9, 9, 9]],
  [4, [10, 10, 10, 10, 9, 9, 9]],
  [5, [12, 12, 12, 12, 11.5, 11, 10.5]],
  [6, [13, 13, 12, 12, 11.5, 11, 10.5]],
  [7, [14, 14, 13, 13, 12.5, 12, 11.5]],
  [12, [13, 13, 13, 13, 12.5, 12, 11.5]],
  [13, [12, 12, 12, 12, 11.5, 11, 10.5]],
  [17, [12, 12, 11, 11, 10, 9, 9]],
  [22, [11, 11, 10, 10, 9, 9, 9]],
  [23, [10, 10, 10, 9, 9, 9, 9]],
] as const;

export function createFdpBands({ bands, sectorReductionMin, floorMin }: FdpRule): FdpBand[] {
  return bands.map(({ startMinute, limitMin }) => ({
    startMinute,
    limitsMin: Array.from({ length: RULE_COLUMN_COUNT }, (_, index) =>
      Math.max(floorMin, limitMin - Math.max(0, index - 1) * sectorReductionMin),
    ),
  }));
}

/** Returns table `id`. Without `customBands`, the custom table has the EASA values. */
export function getFdpTable(id: FdpTableId, customBands?: readonly FdpBand[]): FdpTable {
  const name = FDP_TABLE_NAMES[id];
  if (id === 'faa') {
    const bands = FAA_ROWS.map(([hour, limits]) => ({
      startMinute: hour * 60,
      limitsMin: limits.map((hours) => hours * 60),
    }));
    return { id, name, bands, isLastColumnOpen: true, acclimatizedRangeMin: FAA_ACCLIMATIZED_RANGE_MIN };
  }
  const bands =
    id === 'custom' && customBands?.length
      ? [...customBands].sort((left, right) => left.startMinute - right.startMinute)
      : createFdpBands({
          bands: EASA_ROWS.map(([hour, minute, hours]) => ({
            startMinute: hour * 60 + minute,
            limitMin: hours * 60,
          })),
          sectorReductionMin: 30,
          floorMin: 9 * 60,
        });
  return { id, name, bands, isLastColumnOpen: false, acclimatizedRangeMin: EASA_ACCLIMATIZED_RANGE_MIN };
}

export function getDefaultFdpTableId(homeBase: string): FdpTableId {
  return US_COUNTRY_CODES.includes(findAirport(homeBase)?.country ?? '') ? 'faa' : 'easa';
}
