import { isKnownTimeZone } from '../../time';
import { readCalendar } from '../calendar/readCalendar';
import type { SkippedEvent } from '../calendar/types';
import { type DutyPeriod, sortDuties } from '../duty';
import { assembleDuties } from './assembleDuties';
import { applyAirportLocalTimes, type ClassifiedEvent, classifyEvent } from './classifyEvent';
import { collectActivities } from './collectActivities';
import type { ParsedDuty, ParsedRoster, RosterOptions, UnkeyedDuty } from './types';

export const MAX_ROSTER_FILE_BYTES = 5 * 1024 * 1024;
/** A value of `floatingTimeZone`: each time is local at the airport that its event names. */
export const AIRPORT_LOCAL_TIME = 'airport';

type RosterContent = Pick<ParsedRoster, 'duties' | 'skippedEvents'>;

function getImportKey({ type, reportAt, endAt, sectors: [firstSector] }: UnkeyedDuty): string {
  const formatMinute = (time: Date): string => time.toISOString().slice(0, 16);
  return firstSector
    ? `flight/${formatMinute(firstSector.std)}/${firstSector.dep}-${firstSector.arr}`
    : `${type}/${formatMinute(reportAt)}/${formatMinute(endAt)}`;
}

function buildRoster(events: readonly ClassifiedEvent[]): RosterContent {
  const activities = collectActivities(events);
  const assembled = assembleDuties(activities);
  const skippedEvents = [...activities.skippedEvents, ...assembled.skippedEvents];
  const dutiesByKey = new Map<string, ParsedDuty>();
  for (const duty of sortDuties(assembled.duties)) {
    const importKey = getImportKey(duty);
    if (dutiesByKey.has(importKey))
      skippedEvents.push({ summary: duty.title, startAt: duty.reportAt, reason: 'duplicate' });
    else dutiesByKey.set(importKey, { ...duty, importKey });
  }
  return { duties: [...dutiesByKey.values()], skippedEvents };
}

/** Counts the flights that are faster than an airliner or that arrive before they depart. */
function countImpossibleFlights({ duties, skippedEvents }: RosterContent): number {
  return (
    duties.filter(({ warnings }) => warnings.includes('implausible_block_time')).length +
    skippedEvents.filter(({ reason }) => reason === 'invalid_times').length
  );
}

function getRange(duties: readonly ParsedDuty[], skippedEvents: readonly SkippedEvent[]): DutyPeriod | null {
  const cancelledPeriods = skippedEvents.flatMap(({ reason, startAt }) =>
    reason === 'cancelled' && startAt ? [{ reportAt: startAt, endAt: new Date(startAt.getTime() + 1) }] : [],
  );
  return [...duties, ...cancelledPeriods].reduce<DutyPeriod | null>(
    (range, { reportAt, endAt }) => ({
      reportAt: range && range.reportAt < reportAt ? range.reportAt : reportAt,
      endAt: range && range.endAt > endAt ? range.endAt : endAt,
    }),
    null,
  );
}

function sortSkippedEvents(events: SkippedEvent[]): SkippedEvent[] {
  return events.sort((left, right) => (left.startAt?.getTime() ?? 0) - (right.startAt?.getTime() ?? 0));
}

/**
 * Reads a roster from iCalendar text. Text that is not a calendar gives no duties.
 *
 * @throws RangeError if `icsText` is longer than `MAX_ROSTER_FILE_BYTES` or a zone in `options` is unknown.
 */
export function parseRoster(icsText: string, options: RosterOptions): ParsedRoster {
  if (icsText.length > MAX_ROSTER_FILE_BYTES) {
    throw new RangeError(`icsText has ${icsText.length} characters; the maximum is ${MAX_ROSTER_FILE_BYTES}`);
  }
  const isAirportLocal = options.floatingTimeZone === AIRPORT_LOCAL_TIME;
  const homeTimeZone = options.homeTimeZone ?? (isAirportLocal ? 'UTC' : options.floatingTimeZone);
  const floatingTimeZone = isAirportLocal ? homeTimeZone : options.floatingTimeZone;
  const unknownZone = [floatingTimeZone, homeTimeZone].find((zone) => !isKnownTimeZone(zone));
  if (unknownZone !== undefined) throw new RangeError(`"${unknownZone}" is not an IANA time zone`);

  const calendar = readCalendar(icsText, floatingTimeZone, homeTimeZone);
  const events = calendar.events.map((event) => {
    const classified = classifyEvent(event);
    return isAirportLocal && event.start.kind === 'floating'
      ? applyAirportLocalTimes(classified)
      : classified;
  });
  const labelledRoster = buildRoster(events);
  const isZoneSuspect =
    countImpossibleFlights(labelledRoster) > 0 &&
    calendar.events.every(({ start }) => start.kind === 'zoned' || start.kind === 'date');
  const localRoster = isZoneSuspect ? buildRoster(events.map(applyAirportLocalTimes)) : undefined;
  const hasMislabelledZone = localRoster !== undefined && countImpossibleFlights(localRoster) === 0;
  const { duties, skippedEvents } = hasMislabelledZone ? localRoster : labelledRoster;

  return {
    duties,
    skippedEvents: sortSkippedEvents([...calendar.skippedEvents, ...skippedEvents]),
    range: getRange(duties, calendar.skippedEvents),
    hasFloatingTimes: calendar.events.some(
      ({ start, end }) => start.kind === 'floating' || end.kind === 'floating',
    ),
    hasMislabelledZone,
  };
}
