import {
  createAllDayPeriod,
  createCallOutTitle,
  DAY_MS,
  type Duty,
  ESTIMATED_POST_FLIGHT_MIN,
  ESTIMATED_REPORT_LEAD_MIN,
  findAirport,
  getStandbyNote,
  HOUR_MS,
  MINUTE_MS,
  parseClockTime,
  type Sector,
} from '@downroute/aviation';
import { z } from 'zod';

import { isDutyDate } from './dates';
import {
  type DutyFormValues,
  isAllDayForm,
  isBlankSector,
  type ResolvedTime,
  resolveFormTimes,
  type TimeFieldName,
} from './dutyFormValues';

/** The fields of a duty that the pilot enters. */
export type DutyEntry = Omit<Duty, 'id' | 'source' | 'importUid' | 'importKey' | 'callOut'>;

export interface DutySchemaOptions {
  homeTimeZone: string;
  /** For a call-out: the report time is required, and is its first occurrence from this instant. */
  earliestReportAt?: Date;
}

type ReportIssue = (path: string, message: string) => void;

/** A longer interval means that a time was typed too early and rolled into the next day. */
const MAX_GROUND_TIME_MS = 12 * HOUR_MS;
const MAX_BLOCK_TIME_MS = 21 * HOUR_MS;
const MAX_DAY_COUNT = 366;
/** The assumed length of a call-out whose flights are not known yet. */
const UNKNOWN_FLIGHT_DUTY_MS = 8 * HOUR_MS;
const TIME_MESSAGE = 'Enter four digits, such as 0630.';
const AIRPORT_MESSAGE = 'Enter an airport code, such as EGLL or LHR.';

function normalizeFlightNumber(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

function readSectors(
  values: DutyFormValues,
  times: Map<TimeFieldName, ResolvedTime>,
  reportIssue: ReportIssue,
): Sector[] {
  let previousAt = times.get('reportTime')?.time;
  return (values.type === 'flight' ? values.sectors : []).flatMap((sector, index) => {
    if (isBlankSector(sector)) return [];
    const path = `sectors.${index}` as const;
    const [dep, arr] = [findAirport(sector.dep)?.icao, findAirport(sector.arr)?.icao];
    const [std, sta] = [times.get(`${path}.std`)?.time, times.get(`${path}.sta`)?.time];
    if (!dep) reportIssue(`${path}.dep`, AIRPORT_MESSAGE);
    if (!arr) reportIssue(`${path}.arr`, AIRPORT_MESSAGE);
    if (!std) reportIssue(`${path}.std`, TIME_MESSAGE);
    if (!sta) reportIssue(`${path}.sta`, TIME_MESSAGE);
    if (!dep || !arr || !std || !sta) return [];

    if (previousAt && +std - +previousAt > MAX_GROUND_TIME_MS) {
      reportIssue(
        `${path}.std`,
        `STD must be within 12 hours after ${index === 0 ? 'report' : 'the last STA'}.`,
      );
    }
    if (+sta === +std || +sta - +std > MAX_BLOCK_TIME_MS)
      reportIssue(`${path}.sta`, 'STA must be after STD.');
    previousAt = sta;
    const flightNo = normalizeFlightNumber(sector.flightNo);
    return [{ id: sector.sectorId, flightNo, dep, arr, std, sta, isPositioning: sector.isPositioning }];
  });
}

function readAllDayEntry(
  { type, title, date, lastDate }: DutyFormValues,
  homeTimeZone: string,
  reportIssue: ReportIssue,
): DutyEntry {
  const period = createAllDayPeriod(date, lastDate, homeTimeZone);
  if (lastDate < date) reportIssue('lastDate', 'The last day cannot be before the first.');
  if (+period.endAt - +period.reportAt > MAX_DAY_COUNT * DAY_MS + HOUR_MS)
    reportIssue('lastDate', 'Enter at most a year at a time.');
  const flags = { isAllDay: true, isAugmented: false, isReportEstimated: false, isEndEstimated: false };
  return { type, title: title.trim(), ...period, ...flags, sectors: [] };
}

/** A flight number without a route is kept in the title, and so is the note of a called-out standby. */
function readTitle({ type, title, sectors, isCalledOut }: DutyFormValues, hasSectors: boolean): string {
  if (hasSectors) return isCalledOut ? getStandbyNote(title) : '';
  const flightNo = type === 'flight' ? normalizeFlightNumber(sectors[0]?.flightNo ?? '') : '';
  if (!flightNo) return title.trim();
  return isCalledOut ? createCallOutTitle(flightNo, title) : flightNo;
}

function readTimedEntry(
  values: DutyFormValues,
  options: DutySchemaOptions,
  reportIssue: ReportIssue,
): DutyEntry | undefined {
  const isCallOut = options.earliestReportAt !== undefined;
  const times = resolveFormTimes(values, options.homeTimeZone, options.earliestReportAt);
  const sectors = readSectors(values, times, reportIssue);
  const hasSectorRows = values.type === 'flight' && !values.sectors.every(isBlankSector);
  const isOptional = { reportTime: hasSectorRows && !isCallOut, endTime: hasSectorRows || isCallOut };
  for (const name of ['reportTime', 'endTime'] as const) {
    if (parseClockTime(values[name]) === null && !(isOptional[name] && values[name] === ''))
      reportIssue(name, TIME_MESSAGE);
  }

  const [firstStd, lastSta] = [sectors[0]?.std, sectors[sectors.length - 1]?.sta];
  const [statedReportAt, statedEndAt] = [times.get('reportTime')?.time, times.get('endTime')?.time];
  const reportAt =
    statedReportAt ?? (firstStd && new Date(+firstStd - ESTIMATED_REPORT_LEAD_MIN * MINUTE_MS));
  if (!reportAt) return undefined;
  const estimatedEndMs = lastSta
    ? +lastSta + ESTIMATED_POST_FLIGHT_MIN * MINUTE_MS
    : +reportAt + UNKNOWN_FLIGHT_DUTY_MS;
  const endAt = statedEndAt ?? new Date(estimatedEndMs);
  if (endAt <= reportAt) reportIssue('endTime', 'The duty must end after its report time.');
  if (lastSta && +endAt - +lastSta > MAX_GROUND_TIME_MS)
    reportIssue('endTime', 'The duty must end after the last STA.');

  return {
    type: values.type,
    title: readTitle(values, sectors.length > 0),
    reportAt,
    endAt,
    isAllDay: false,
    isAugmented: values.type === 'flight' && values.isAugmented,
    isReportEstimated: !statedReportAt,
    isEndEstimated: !statedEndAt,
    sectors,
  };
}

/** Validates the duty editor and the Called out sheet, and converts their values to instants and ICAO codes. */
export function createDutySchema(options: DutySchemaOptions): z.ZodType<DutyEntry, DutyFormValues> {
  return z.custom<DutyFormValues>().transform((values, context) => {
    const reportIssue: ReportIssue = (path, message) =>
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    const dateFields = isAllDayForm(values) ? (['date', 'lastDate'] as const) : (['date'] as const);
    const invalidDateFields = dateFields.filter((name) => !isDutyDate(values[name]));
    for (const name of invalidDateFields) reportIssue(name, 'Enter a date.');
    if (invalidDateFields.length > 0) return z.NEVER;
    if (isAllDayForm(values)) return readAllDayEntry(values, options.homeTimeZone, reportIssue);
    return readTimedEntry(values, options, reportIssue) ?? z.NEVER;
  });
}
