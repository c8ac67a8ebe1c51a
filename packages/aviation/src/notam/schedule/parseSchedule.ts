import { DAY_MS } from '../../time/format';
import type { NotamValidity } from '../types';
import { isDateInRange, isDaySetEmpty } from './daySet';
import { ScheduleReader } from './scheduleReader';
import { tokenizeSchedule, WHOLE_DAY } from './tokenize';
import type { DailyPeriod, DateRange, DaySet, NotamSchedule, ScheduleRule } from './types';

/** Item D holds 200 characters; some publishers exceed that, but not by this much. */
const MAX_SCHEDULE_LENGTH = 4000;
const MAX_MONTH_MS = 31 * DAY_MS;
const MAX_YEAR_MS = 366 * DAY_MS;

/** Days and times as they follow each other in the text. Either can be missing. */
interface RuleFragment extends ScheduleRule {
  isAfterComma: boolean;
}

function createEmptyDays(): DaySet {
  return { weekdays: [], dates: [] };
}

function readPeriods(reader: ScheduleReader, days: DaySet): DailyPeriod[] {
  const periods: DailyPeriod[] = [];
  for (let period = reader.readPeriod(days); period; period = reader.readPeriod(days)) periods.push(period);
  return periods;
}

function mergeDays(left: DaySet, right: DaySet): DaySet {
  if (isDaySetEmpty(right)) return left;
  return { weekdays: [...left.weekdays, ...right.weekdays], dates: [...left.dates, ...right.dates] };
}

/** Reads the days after EXC. Returns undefined when EXC has none, and an empty set when there is no EXC. */
function readExclusion(reader: ScheduleReader): DaySet | undefined {
  if (!reader.accept('except')) return createEmptyDays();
  const days = reader.readDays();
  return isDaySetEmpty(days) ? undefined : days;
}

function readFragments(reader: ScheduleReader): RuleFragment[] | undefined {
  const fragments: RuleFragment[] = [];
  while (!reader.isAtEnd()) {
    let isAfterComma = false;
    while (reader.accept('comma')) isAfterComma = true;
    const absolute = reader.readAbsolutePeriod();
    const isDaily = !absolute && reader.accept('daily');
    const days = absolute ? { weekdays: [], dates: [absolute.date] } : reader.readDays();
    const exclusionBefore = readExclusion(reader);
    const periods = absolute ? [absolute.period] : readPeriods(reader, days);
    const exclusionAfter = readExclusion(reader);
    if (!exclusionBefore || !exclusionAfter) return undefined;
    // In "H24 EXC SAT 0800-1000" the times may be excluded, or may be the hours on Saturday.
    if (!isDaySetEmpty(exclusionAfter) && reader.readPeriod(days)) return undefined;
    if (fragments.length > 0 && !isDaySetEmpty(exclusionBefore) && isDaySetEmpty(days) && periods.length > 0)
      return undefined;
    const excludedDays = mergeDays(exclusionBefore, exclusionAfter);
    const isEmpty = periods.length === 0 && isDaySetEmpty(days) && isDaySetEmpty(excludedDays);
    if (isEmpty && !isDaily && !reader.isAtEnd()) return undefined;
    if (isDaily && isDaySetEmpty(days) && periods.length > 0) days.weekdays.push(0, 1, 2, 3, 4, 5, 6);
    if (!isEmpty) fragments.push({ days, excludedDays, periods, isAfterComma });
  }
  return fragments;
}

/** Joins each fragment that lacks days or times to its neighbor. Returns undefined when one remains without times. */
function joinFragments(fragments: RuleFragment[]): ScheduleRule[] | undefined {
  const rules: ScheduleRule[] = [];
  for (const { days, excludedDays, periods, isAfterComma } of fragments) {
    const previous = rules[rules.length - 1];
    const hasDays = !isDaySetEmpty(days);
    const isListContinued = previous?.periods.length === 0; // "MON, WED 0800-1000"
    const hasOnlyTimes = previous !== undefined && !hasDays; // "MON 0800-1000, 1400-1600"
    const hasLateDays = previous && isDaySetEmpty(previous.days) && periods.length === 0 && !isAfterComma; // "0800-1000 MON"
    if (previous && (isListContinued || hasOnlyTimes || hasLateDays)) {
      previous.days = mergeDays(previous.days, days);
      previous.excludedDays = mergeDays(previous.excludedDays, excludedDays);
      previous.periods.push(...periods);
    } else {
      rules.push({ days, excludedDays, periods });
    }
  }
  // Days with no times at all, as in "SAT SUN", are whole days.
  if (rules.length === 1 && rules[0]?.periods.length === 0) rules[0].periods.push(WHOLE_DAY);
  return rules.length > 0 && rules.every((rule) => rule.periods.length > 0) ? rules : undefined;
}

/** Dates excluded only at the end, as in "MON 0800-1000, TUE 0900-1100 EXC APR 06", apply to every weekly rule. */
function distributeFinalExclusion(rules: ScheduleRule[]): void {
  if (rules.length < 2) return;
  const earlierRules = rules.slice(0, -1);
  if (!earlierRules.every((rule) => isDaySetEmpty(rule.excludedDays))) return;
  const dates = rules[rules.length - 1]?.excludedDays.dates ?? [];
  for (const rule of earlierRules) if (rule.days.dates.length === 0) rule.excludedDays.dates = dates;
}

/** In "MON 2030-0030 0200-0700" the second period may be on Monday or on Tuesday. */
function hasAmbiguousStartDay({ days, periods }: ScheduleRule): boolean {
  if (periods.length < 2 || isDaySetEmpty(days) || days.weekdays.length === 7) return false;
  const startMinutes = periods.filter(({ start }) => !start.sunEvent).map(({ start }) => start.minutes);
  return startMinutes.some((minutes, index) => minutes < (startMinutes[index - 1] ?? 0));
}

function overlapsValidity(ranges: DateRange[], validFrom: Date, validTo: Date | undefined): boolean {
  const endMs = Math.min(validTo?.getTime() ?? Infinity, validFrom.getTime() + MAX_YEAR_MS) + DAY_MS;
  for (let timeMs = validFrom.getTime() - DAY_MS; timeMs < endMs; timeMs += DAY_MS) {
    const date = new Date(timeMs);
    if (ranges.some((range) => isDateInRange(date, range))) return true;
  }
  return false;
}

/** Whether each date has one meaning within the validity, and the schedule is not wholly outside it. */
function areDatesConsistent(
  rules: ScheduleRule[],
  doubtfulRanges: DateRange[],
  validity: NotamValidity,
): boolean {
  const { validFrom, validTo } = validity;
  const hasDates = rules.some(({ days, excludedDays }) => days.dates.length + excludedDays.dates.length > 0);
  if (!validFrom || !hasDates) return true;
  const durationMs = (validTo?.getTime() ?? Infinity) - validFrom.getTime();
  const lacksMonth = ({ dates }: DaySet): boolean => dates.some(({ first }) => first.month === undefined);
  if (
    durationMs > MAX_MONTH_MS &&
    rules.some((rule) => lacksMonth(rule.days) || lacksMonth(rule.excludedDays))
  ) {
    return false;
  }
  if (!doubtfulRanges.every((range) => overlapsValidity([range], validFrom, validTo))) return false;
  return rules.some(
    ({ days }) => days.dates.length === 0 || overlapsValidity(days.dates, validFrom, validTo),
  );
}

function parseRules(text: string, validity: NotamValidity): ScheduleRule[] | undefined {
  const tokens = text.length <= MAX_SCHEDULE_LENGTH ? tokenizeSchedule(text) : undefined;
  if (!tokens) return undefined;
  const reader = new ScheduleReader(tokens, validity.validFrom?.getUTCFullYear() ?? 2001);
  const fragments = readFragments(reader);
  const rules = fragments && joinFragments(fragments);
  if (!rules || rules.some(hasAmbiguousStartDay)) return undefined;
  distributeFinalExclusion(rules);
  return areDatesConsistent(rules, reader.rangesWithDoubtfulMonth, validity) ? rules : undefined;
}

/** Parses item D. A schedule is understood completely or not at all. */
export function parseSchedule(text: string, validity: NotamValidity): NotamSchedule {
  const rawText = text.replace(/\s\s+|\n/g, ' ').trim();
  const rules = parseRules(rawText, validity);
  return { rawText, isParsed: rules !== undefined, rules: rules ?? [] };
}
