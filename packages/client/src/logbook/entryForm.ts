import {
  calculateNightDetails,
  DAY_MIN,
  findAirport,
  findOverlappingEntries,
  formatCalendarDate,
  formatDuration,
  formatEntryTime,
  formatUtcClock,
  getEntryClock,
  getUtcCalendarDate,
  HOUR_MS,
  parseClockTime,
  PILOT_ROLES,
  resolveBlockTimes,
  type BlockTimes,
  type LogEntry,
  type PilotRole,
} from '@downroute/aviation';
import { z } from 'zod';
import { isStorableDate } from '../roster/dates';
import type { LogEntryRecord } from './hooks';
import type { RosterSector } from './rosterSectors';

export const MAX_LANDING_COUNT = 99;
export const MAX_REMARKS_LENGTH = 2000;
/** A longer block time is usually an on-blocks time that was typed earlier than off blocks. */
const LONGEST_USUAL_BLOCK_MIN = 20 * 60;

const limitText = (maxLength: number): z.ZodString =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
const airportCode = z
  .string()
  .transform((code) => findAirport(code)?.icao)
  .pipe(z.string('Enter a known ICAO or IATA code.'));
const clockTime = z
  .string()
  .refine((text) => parseClockTime(text) !== null, 'Enter four digits, such as 1430.');
const landingCount = z.number().int().min(0).max(MAX_LANDING_COUNT);

const fieldsSchema = z.object({
  date: z.iso.date('Choose the date of the flight.').refine(isStorableDate, 'Check the year.'),
  dep: airportCode,
  arr: airportCode,
  offTime: clockTime,
  onTime: clockTime,
  /** Equal times mean 24 hours only with this, since they are usually a typing error. */
  isFullDay: z.boolean(),
  aircraftType: limitText(30).toUpperCase(),
  registration: limitText(20).toUpperCase(),
  role: z.enum(PILOT_ROLES),
  picName: limitText(60),
  isNightOverridden: z.boolean(),
  /** Used only with `isNightOverridden`. */
  nightTime: z.string(),
  /** Credits one day or night landing from the sun at arrival, unless `hasLandingCounts`. */
  isMyLanding: z.boolean(),
  hasLandingCounts: z.boolean(),
  landingsDay: landingCount,
  landingsNight: landingCount,
  remarks: limitText(MAX_REMARKS_LENGTH),
});

export type LogEntryValues = z.input<typeof fieldsSchema>;

/** What follows from the route and times. `night` is undefined until both airports are known. */
export interface FlightPreview extends BlockTimes {
  night?: { nightMin: number; isNightLanding: boolean };
}

export type FlightValues = Pick<LogEntryValues, 'date' | 'dep' | 'arr' | 'offTime' | 'onTime' | 'isFullDay'>;

/** Returns null until the date and both times are complete. */
export function previewFlight(values: FlightValues): FlightPreview | null {
  const { date, dep, arr, offTime, onTime, isFullDay } = values;
  const offMinute = parseClockTime(offTime);
  const onMinute = parseClockTime(onTime);
  if (offMinute === null || onMinute === null || !isStorableDate(date)) return null;
  const times = resolveBlockTimes(date, offMinute, onMinute, isFullDay);
  const departure = findAirport(dep);
  const arrival = findAirport(arr);
  return {
    ...times,
    night:
      departure && arrival && times.blockMin > 0
        ? calculateNightDetails(departure, arrival, times)
        : undefined,
  };
}

export function countLandings(
  values: LogEntryValues,
  flight: FlightPreview | null,
): Pick<LogEntry, 'landingsDay' | 'landingsNight'> {
  if (!values.isMyLanding) return { landingsDay: 0, landingsNight: 0 };
  if (values.hasLandingCounts)
    return { landingsDay: values.landingsDay, landingsNight: values.landingsNight };
  return flight?.night?.isNightLanding
    ? { landingsDay: 0, landingsNight: 1 }
    : { landingsDay: 1, landingsNight: 0 };
}

/** "01:30", as a time field holds it. */
export function formatNightTime(nightMin: number): string {
  return formatDuration(nightMin).padStart(5, '0');
}

function parseNightTime(text: string): number | null {
  return text === formatNightTime(DAY_MIN) ? DAY_MIN : parseClockTime(text);
}

export type LogEntryFields = Omit<LogEntry, 'id' | 'sectorId'>;

export const logEntrySchema = fieldsSchema.transform((values, context): LogEntryFields => {
  const reject = (field: keyof LogEntryValues, message: string): never => {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  };
  const flight = previewFlight(values);
  if (!flight?.night) return reject('onTime', 'Block time must be over 0:00.');
  if (flight.onBlock.getTime() > Date.now() + HOUR_MS)
    return reject('date', 'This flight ends in the future. Check the UTC date.');
  const nightMin = values.isNightOverridden ? parseNightTime(values.nightTime) : flight.night.nightMin;
  if (nightMin === null) return reject('nightTime', 'Enter four digits, such as 0130.');
  if (nightMin > flight.blockMin) return reject('nightTime', "Night time can't be longer than block time.");

  const { date, dep, arr, aircraftType, registration, role, picName, isNightOverridden, remarks } = values;
  return {
    date,
    dep,
    arr,
    aircraftType,
    registration,
    role,
    picName,
    isNightOverridden,
    remarks,
    offBlock: formatEntryTime(flight.offBlock),
    onBlock: formatEntryTime(flight.onBlock),
    blockMin: flight.blockMin,
    nightMin,
    ...countLandings(values, flight),
  };
});

export function createEditValues(entry: LogEntry): LogEntryValues {
  const { date, dep, arr, aircraftType, registration, role, picName, landingsDay, landingsNight, remarks } =
    entry;
  const values = {
    date,
    dep,
    arr,
    aircraftType,
    registration,
    role,
    picName,
    landingsDay,
    landingsNight,
    remarks,
    offTime: getEntryClock(entry.offBlock),
    onTime: getEntryClock(entry.onBlock),
    isFullDay: entry.blockMin === DAY_MIN,
    nightTime: formatNightTime(entry.nightMin),
    isNightOverridden: false,
    isMyLanding: landingsDay + landingsNight > 0,
    hasLandingCounts: false,
  };
  // A stored figure that differs from the calculation becomes an override, so that saving cannot change it.
  const flight = previewFlight(values);
  const calculated = countLandings(values, flight);
  return {
    ...values,
    isNightOverridden: entry.isNightOverridden || entry.nightMin !== flight?.night?.nightMin,
    hasLandingCounts: calculated.landingsDay !== landingsDay || calculated.landingsNight !== landingsNight,
  };
}

interface NewEntryContext {
  /** Oldest first. */
  entries: readonly LogEntry[];
  sector?: RosterSector;
  defaultRole: PilotRole;
  now: Date;
}

/** The type and role follow the last entry. The registration and the PIC follow only an entry of the same duty. */
export function createNewValues({ entries, sector, defaultRole, now }: NewEntryContext): LogEntryValues {
  const sameDutyEntry = entries
    .filter(({ sectorId }) => sectorId !== null && sector?.dutySectorIds.includes(sectorId))
    .pop();
  const lastEntry = sameDutyEntry ?? entries[entries.length - 1];
  return {
    date: getUtcCalendarDate(sector?.std ?? now),
    dep: sector?.dep ?? lastEntry?.arr ?? '',
    arr: sector?.arr ?? '',
    offTime: sector ? formatUtcClock(sector.std) : '',
    onTime: sector ? formatUtcClock(sector.sta) : '',
    isFullDay: false,
    aircraftType: lastEntry?.aircraftType ?? '',
    registration: sameDutyEntry?.registration ?? '',
    role: lastEntry?.role ?? defaultRole,
    picName: sameDutyEntry?.picName ?? '',
    isNightOverridden: false,
    nightTime: '',
    isMyLanding: false,
    hasLandingCounts: false,
    landingsDay: 0,
    landingsNight: 0,
    remarks: sector?.flightNo ?? '',
  };
}

/** "EGLL – LEMG, 2 Mar 2026 09:00–11:45Z" */
export function describeFlight({ dep, arr, date, offBlock, onBlock }: LogEntry): string {
  return `${dep} – ${arr}, ${formatCalendarDate(date)} ${getEntryClock(offBlock)}–${getEntryClock(onBlock)}Z`;
}

export interface EntryWarning {
  title: string;
  message: string;
}

/** Returns what the pilot must confirm before `entry` is saved. */
export function listEntryWarnings(entry: LogEntryRecord, entries: readonly LogEntry[]): EntryWarning[] {
  const warnings: EntryWarning[] = [];
  // The pilot has already confirmed 24 hours with `isFullDay`.
  if (entry.blockMin > LONGEST_USUAL_BLOCK_MIN && entry.blockMin < DAY_MIN) {
    warnings.push({
      title: `Is ${formatDuration(entry.blockMin)} block time right?`,
      message: 'An on-blocks time earlier than off blocks counts as the next day.',
    });
  }
  const [overlappingEntry] = findOverlappingEntries(entry, entries);
  if (overlappingEntry)
    warnings.push({
      title: 'This overlaps another entry',
      message: `You already logged ${describeFlight(overlappingEntry)}.`,
    });
  return warnings;
}
