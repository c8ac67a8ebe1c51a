import {
  type CalendarDate,
  createUtcTime,
  createZonedTime,
  FDP_TABLE_NAMES,
  type FdpTable,
  type FdpTableId,
  findAirport,
  findMaxFdp,
  formatDuration,
  formatUtcClock,
  formatUtcOffset,
  formatUtcTime,
  formatUtcWeekday,
  getFdpTable,
  getLocalTime,
  MINUTE_MS,
  parseClockTime,
} from '@downroute/aviation';
import { useState } from 'react';

import { useSettings } from '../session/settings';
import { isDutyDate } from './dates';
import type { TimeMode } from './dutyFormValues';
import { formatLocalTime } from './dutyText';
import { useFdpTable, useHomeBase } from './hooks';

export const MAX_FDP_SECTOR_COUNT = 10;
const MISSING_TABLE_NAME = `You have not entered your own table. This is ${FDP_TABLE_NAMES.easa}`;

export interface FdpCalculatorInput {
  table: FdpTable;
  /** The code of the airport to whose zone the crew is acclimatized. */
  airportCode: string;
  date: CalendarDate;
  reportTime: string;
  timeMode: TimeMode;
  sectorCount: number;
}

export interface FdpCalculation {
  limit: string;
  stats: { label: string; value: string; note: string }[];
  assumptions: string;
  /** The band's limits for every sector count. */
  limitsBySectorCount: { sectorCount: number; limit: string }[];
}

/** "06:30" */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatUtcClock(createUtcTime('1970-01-01', minuteOfDay));
}

/** Returns undefined while the airport or the report time is incomplete. */
export function calculateFdp(input: FdpCalculatorInput): FdpCalculation | undefined {
  const { table, date, timeMode, sectorCount } = input;
  const airport = findAirport(input.airportCode);
  const typedMinute = parseClockTime(input.reportTime);
  if (!airport || typedMinute === null || !isDutyDate(date)) return undefined;
  const { timeZone } = airport;
  const reportAt = createZonedTime(date, typedMinute, timeMode === 'utc' ? 'UTC' : timeZone);
  const { minuteOfDay } = getLocalTime(reportAt, timeZone);
  const maxFdp = findMaxFdp(table, minuteOfDay, sectorCount);
  if (!maxFdp) return undefined;

  const createTimeStat = (label: string, time: Date): FdpCalculation['stats'][number] => ({
    label,
    value: `${formatUtcWeekday(time)} ${formatUtcTime(time)}`,
    note: formatLocalTime(time, timeZone),
  });
  const band = `${formatMinuteOfDay(maxFdp.bandStartMinute)}–${formatMinuteOfDay(maxFdp.bandEndMinute)}`;
  return {
    limit: formatDuration(maxFdp.limitMin),
    stats: [
      createTimeStat('Report', reportAt),
      createTimeStat('Latest on blocks', new Date(+reportAt + maxFdp.limitMin * MINUTE_MS)),
    ],
    assumptions: `${table.name}, report ${band} local. Two pilots acclimatized to ${airport.icao} (${formatUtcOffset(reportAt, timeZone)}), no extension, standby or split duty.`,
    limitsBySectorCount: Array.from({ length: MAX_FDP_SECTOR_COUNT }, (_, index) => index + 1).flatMap(
      (count) => {
        const limitMin = findMaxFdp(table, minuteOfDay, count)?.limitMin;
        return limitMin === undefined ? [] : [{ sectorCount: count, limit: formatDuration(limitMin) }];
      },
    ),
  };
}

export interface FdpCalculator {
  input: FdpCalculatorInput;
  /** Changes the calculator only, not the pilot's settings. */
  updateInput: (changes: FdpInputChanges) => void;
  result: FdpCalculation | undefined;
}

type FdpInputChanges = Partial<Omit<FdpCalculatorInput, 'table'> & { tableId: FdpTableId }>;

/** Starts from the pilot's table and home base, today and two sectors. */
export function useFdpCalculator(): FdpCalculator {
  const { homeBase, homeTimeZone } = useHomeBase();
  const customBands = useSettings().settings.customFdpTable?.bands;
  const defaultTable = useFdpTable();
  const [today] = useState(() => getLocalTime(new Date(), homeTimeZone).date);
  const [{ tableId, ...changes }, setChanges] = useState<FdpInputChanges>({});
  const table = tableId ? getFdpTable(tableId, customBands) : defaultTable;
  const isTableMissing = table.id === 'custom' && !customBands?.length;
  const input: FdpCalculatorInput = {
    table: isTableMissing ? { ...table, name: MISSING_TABLE_NAME } : table,
    airportCode: homeBase,
    date: today,
    reportTime: '',
    timeMode: 'utc',
    sectorCount: 2,
    ...changes,
  };
  return {
    input,
    updateInput: (next) => setChanges((previous) => ({ ...previous, ...next })),
    result: calculateFdp(input),
  };
}
