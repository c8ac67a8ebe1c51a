import {
  calculateNightDetails,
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
import type { LogEntryRecord, RosterSector } from './hooks';

export const MAX_LANDING_COUNT = 99;
export const MAX_REMARKS_LENGTH = 2000;
/** A longer block time is usually an on-blocks time that was typed earlier than off blocks. */
const LONGEST_USUAL_BLOCK_MIN = 20 * 60;

/** A browser's date input turns the year 26 into 0026. */
const EARLIEST_DATE = '1900-01-01';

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
  date: z.iso
    .date('Choose the date of the flight.')
    .refine((date) => date >= EARLIEST_DATE, 'Enter the year with four digits.'),
  dep: airportCode,
  arr: airportCode,
  offTime: clockTime,
  onTime: clockTime,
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

export type FlightValues = Pick<LogEntryValues, 'date' | 'dep' | 'arr' | 'offTime' | 'onTime'>;

/** Returns null until the date and both times are complete. */
export function previewFlight({ date, dep, arr, offTime, onTime }: FlightValues): FlightPreview | null {
  const offMinute = parseClockTime(offTime);
  const onMinute = parseClockTime(onTime);
  if (offMinute === null || onMinute === null || date < EARLIEST_DATE || Number.isNaN(Date.parse(date)))
    return null;
  const times = resolveBlockTimes(date, offMinute, onMinute);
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
  const nightMin = values.isNightOverridden ? parseClockTime(values.nightTime) : flight.night.nightMin;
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

/** "01:30", as a time field holds it. */
export function formatNightTime(nightMin: number): string {
  return formatDuration(nightMin).padStart(5, '0');
}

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
    date: getUtcCalendarDate(sector ? new Date(sector.std) : now),
    dep: sector?.dep ?? lastEntry?.arr ?? '',
    arr: sector?.arr ?? '',
    offTime: sector ? formatUtcClock(new Date(sector.std)) : '',
    onTime: sector ? formatUtcClock(new Date(sector.sta)) : '',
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
  if (entry.blockMin > LONGEST_USUAL_BLOCK_MIN) {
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
