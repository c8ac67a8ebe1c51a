import { DAY_MS, getLocalTime, getUtcOffsetMinutes, MINUTE_MS } from '../time';
import { getStandbyMinutes } from './callOut';
import { type Duty, getMinutesBetween, getOperatingSectors } from './duty';
import { DAY_MIN } from './elapsedTime';
import type { FdpTable } from './fdpTables';
import { getAirportTimeZone } from './localDays';

/** Longer standby shortens the FDP by rules that the tables do not contain. */
const MAX_UNCOUNTED_STANDBY_MIN = 4 * 60;
/** A duty that starts in a distant zone leaves the acclimatization unknown for this long. */
const ACCLIMATIZATION_MS = 3 * DAY_MS;

export interface MaxFdp {
  limitMin: number;
  bandStartMinute: number;
  /** The last minute of the day that belongs to the band. */
  bandEndMinute: number;
}

export type NoFdpLimitReason = 'augmented' | 'not_acclimatized' | 'long_standby' | 'sector_count';

export interface FdpAssessment {
  /** From report to the last on-blocks of an operating sector. */
  plannedMin: number;
  sectorCount: number;
  limit: { limitMin: number; latestOnBlocksAt: Date } | NoFdpLimitReason;
}

/** Looks up the maximum FDP for a local report time. Returns null for a sector count that the table lacks. */
export function findMaxFdp(table: FdpTable, reportMinuteOfDay: number, sectorCount: number): MaxFdp | null {
  const { bands, isLastColumnOpen } = table;
  const startedBandCount = bands.filter(({ startMinute }) => startMinute <= reportMinuteOfDay).length;
  const band = bands[(startedBandCount || bands.length) - 1];
  const nextBand = bands[startedBandCount % bands.length];
  if (!band || !nextBand) return null;
  const limitMin =
    band.limitsMin[(isLastColumnOpen ? Math.min(sectorCount, band.limitsMin.length) : sectorCount) - 1];
  if (limitMin === undefined) return null;
  return {
    limitMin,
    bandStartMinute: band.startMinute,
    bandEndMinute: (nextBand.startMinute + DAY_MIN - 1) % DAY_MIN,
  };
}

function startsInDistantZone({ sectors, reportAt }: Duty, homeTimeZone: string, table: FdpTable): boolean {
  if (!sectors[0]) return false;
  const differenceMin = Math.abs(
    getUtcOffsetMinutes(reportAt, getAirportTimeZone(sectors[0].dep)) -
      getUtcOffsetMinutes(reportAt, homeTimeZone),
  );
  return Math.min(differenceMin, Math.abs(DAY_MIN - differenceMin)) > table.acclimatizedRangeMin;
}

function isAcclimatized(duty: Duty, duties: readonly Duty[], homeTimeZone: string, table: FdpTable): boolean {
  const earliestEndMs = duty.reportAt.getTime() - ACCLIMATIZATION_MS;
  const recentDuties = duties.filter(
    ({ endAt }) => endAt.getTime() > earliestEndMs && endAt <= duty.reportAt,
  );
  return ![duty, ...recentDuties].some((other) => startsInDistantZone(other, homeTimeZone, table));
}

/**
 * Compares a duty with the table, for two pilots acclimatized to `homeTimeZone`. `duties` supplies the
 * preceding days. Returns null for a duty without an operating sector, which has no FDP.
 */
export function assessFdp(
  duty: Duty,
  duties: readonly Duty[],
  table: FdpTable,
  homeTimeZone: string,
): FdpAssessment | null {
  const sectors = getOperatingSectors(duty.sectors);
  const lastSector = sectors[sectors.length - 1];
  if (!lastSector) return null;

  const getLimit = (): FdpAssessment['limit'] => {
    if (duty.isAugmented) return 'augmented';
    if (!isAcclimatized(duty, duties, homeTimeZone, table)) return 'not_acclimatized';
    if (duty.callOut && getStandbyMinutes(duty.callOut, duty.reportAt) > MAX_UNCOUNTED_STANDBY_MIN)
      return 'long_standby';
    const maxFdp = findMaxFdp(table, getLocalTime(duty.reportAt, homeTimeZone).minuteOfDay, sectors.length);
    if (!maxFdp) return 'sector_count';
    const { limitMin } = maxFdp;
    return { limitMin, latestOnBlocksAt: new Date(duty.reportAt.getTime() + limitMin * MINUTE_MS) };
  };
  return {
    plannedMin: getMinutesBetween(duty.reportAt, lastSector.sta),
    sectorCount: sectors.length,
    limit: getLimit(),
  };
}
