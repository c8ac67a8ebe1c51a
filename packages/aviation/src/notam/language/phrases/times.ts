import { formatUtcDateTime } from '../../../time/format';
import { WordClass } from '../lexicon/wordClasses';
import { MONTH_NAMES } from '../names/names';
import { endsPhrase } from '../senses/context';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { replaceSpace } from './phraseRule';

const DATE_TIME_PATTERN =
  /^(?:20)?([1-4]\d)(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])([01]\d|2[0-3])([0-5]\d)(EST)?$/;
const CLOCK_PATTERN = /^(?:(?:[01]\d|2[0-3])[0-5]\d|2400)$/;
/** Minutes that schedules use, and that heights and serial numbers seldom have. */
const SCHEDULE_MINUTES_PATTERN = /(?:[0-5][05]|[25]9|01)$/;
const ROUND_PATTERN = /[05]0$/;
const DAY_PATTERN = /^(?:0?[1-9]|[12]\d|3[01])$/;
const YEAR_PATTERN = /^20[1-3]\d$/;
const ZONED_CLOCK_PATTERN = /^(\d{4})(UTC|Z|L|LT|LMT|HRS?)$/;
const ZONE_INITIALS = 'UZLH';
const TIME_ZONES = 'UTC Z LT LMT LOCAL LCL';
const RANGE_SEPARATORS = '- / TO UNTIL TIL TILL AND';
const TIME_LABELS = `HR HRS HOURS TIME TIMES AVBL OPS OPERATION SER SERVICE DURING DRG EXC EXCEPT ACT ACTIVE HOLIDAY
  HOLIDAYS PH AT SUMMER WINTER SLOT PERIOD WEEKDAYS WEEKENDS`;
const NUMBER_LABELS =
  'TEL PHONE FAX NR NUMBER RVR VIS SQUAWK SQUAWKS CODE CODES ALT ALTITUDE HGT HEIGHT ELEV';
const LENGTH_UNITS = 'FT M KM NM KG KHZ MHZ AGL AMSL MSL FEET METERS METRES';

function formatClock(digits: string): string {
  return digits.slice(0, 2) + ':' + digits.slice(2);
}

function isCalendarWord(token: Token): boolean {
  return hasClass(token, WordClass.Weekday | WordClass.Month);
}

/** Whether `last` ends a date: `MAY 12` or `12 MAY`. */
function endsDate(last: Token): boolean {
  const month = last.shape === 'number' ? last.previous : last;
  const day = month === last ? last.previous : last;
  return (hasClass(month, WordClass.Month) || isOneOf(month, MONTH_NAMES)) && DAY_PATTERN.test(day.raw);
}

export function formatDateTimeGroup(token: Token): string | undefined {
  const { previous, next } = token;
  const isTimeContext =
    isOneOf(previous, 'AT BY UNTIL TIL TILL FM FROM TO EFFECTIVE WEF EFF') ||
    isOneOf(next, TIME_ZONES) ||
    isOneOf(next, 'UNTIL TIL TO') ||
    previous.previous.role === 'time' ||
    previous.role === 'time' ||
    DATE_TIME_PATTERN.test(next.raw) ||
    isOneOf(previous.previous, 'AS OBS OBSERVATION TIME') ||
    (isOneOf(next, '- /') && DATE_TIME_PATTERN.test(next.next.raw)) ||
    (token.raw.length === 12 && token.raw.startsWith('20'));
  const parts = isTimeContext && DATE_TIME_PATTERN.exec(token.raw);
  if (!parts) return undefined;
  const [year = 0, month = 0, day, hour, minute] = parts.slice(1).map(Number);
  const time = new Date(Date.UTC(2000 + year, month - 1, day, hour, minute));
  if (time.getUTCDate() !== day) return undefined;
  const text = formatUtcDateTime(time);
  if (previous.raw === '-' && previous.previous.role === 'time') previous.gap = token.gap = ' ';
  if (previous.role === 'time' && DATE_TIME_PATTERN.test(previous.raw)) replaceSpace(token, ' - ');
  if (parts[6]) return `${text} (estimated)`;
  return isOneOf(next, TIME_ZONES) ? text.slice(0, -1) : text;
}

/** Formats `0600Z`, `0600L`, `0600HR` or `06H00`. */
export function formatZonedClock({ raw, previous, next }: Token): string | undefined {
  if (raw[2] === 'H' && CLOCK_PATTERN.test(raw.replace('H', ''))) return raw.replace('H', ':');
  if (raw.length < 5 || !ZONE_INITIALS.includes(raw.charAt(4))) return undefined;
  const [, digits = '', zone] = ZONED_CLOCK_PATTERN.exec(raw) ?? [];
  if (!CLOCK_PATTERN.test(digits)) return undefined;
  const clock = formatClock(digits);
  if (zone === 'Z') return `${clock}Z`;
  if (zone === 'UTC' || zone === 'LMT') return `${clock} ${zone}`;
  if (zone === 'LT') return `${clock} local time`;
  // `1500L` may be litres, and `1500HR` a duration.
  const startsRange = isOneOf(next, RANGE_SEPARATORS) && ZONED_CLOCK_PATTERN.test(next.next.raw);
  const isTime = startsRange || previous.previous.role === 'time' || digits[0] === '0' || endsDate(previous);
  const precedesUtc = next.raw === '(' && /^\d{4}Z$/.test(next.next.raw);
  if (!isTime && !precedesUtc) return undefined;
  // The zone of a range is stated once, at its end.
  if (startsRange && next.next.raw.slice(4) === zone) return clock;
  return zone === 'L' ? `${clock} local time` : `${clock} hours`;
}

/** A day in a list of dates, as opposed to a group of a telephone number. */
function isDayOfMonth({ raw, role, previous }: Token): boolean {
  if (role !== 'text' || !DAY_PATTERN.test(raw)) return false;
  if (hasClass(previous, WordClass.Month) || isOneOf(previous, 'EXC EXCEPT')) return true;
  const isInList =
    previous.shape === 'number'
      ? previous.raw.length === 2 || previous.role === 'time'
      : previous.shape !== 'word';
  return isInList && previous.raw !== '+' && previous.previous.raw !== 'TEL';
}

/** In `OBS AT MAY 12 2030` and `VALID MAY 12 1230 - MAY 12 2030`, 2030 is not a year. */
function isInReportPeriod({ previous }: Token): boolean {
  return isOneOf(previous, 'AT VALID') || (previous.raw === '-' && previous.previous.role === 'time');
}

/** Whether the range from `start` to `end` is labelled or written as something other than a period. */
function isOtherRange(start: Token, end: Token, lead: Token): boolean {
  const isPartOfSerialNumber =
    (isOneOf(end.next, '- /') &&
      end.next.isAttached &&
      end.next.next.isAttached &&
      start.next.raw === end.next.raw) ||
    (start.isAttached &&
      isOneOf(start.previous, '+ - /') &&
      start.previous.isAttached &&
      !isCalendarWord(start.previous.previous));
  return isPartOfSerialNumber || isOneOf(lead, NUMBER_LABELS) || isOneOf(end.next, LENGTH_UNITS);
}

function isPeriod(start: Token, end: Token): boolean {
  const { previous, next } = start;
  const lead = isOneOf(previous, ': , ( - AND FM FROM') ? previous.previous : previous;
  if (isOtherRange(start, end, lead)) return false;
  if (end.shape !== 'number' || isOneOf(end.next, TIME_ZONES) || hasClass(end.next, WordClass.Weekday))
    return true;
  if (lead.shape === 'number' && lead.previous.raw === 'CAT') return true;
  const followsTime = (lead.raw === 'AND' ? lead.previous : lead).role === 'time';
  if (followsTime || hasClass(lead, WordClass.Weekday)) return true;
  if (YEAR_PATTERN.test(start.raw) && YEAR_PATTERN.test(end.raw)) return false;
  if (isCalendarWord(lead) || hasClass(lead, WordClass.Closed) || isOneOf(lead, TIME_LABELS)) return true;
  if (next.shape === 'symbol' && (isDayOfMonth(lead) || isOneOf(lead, 'BTN BETWEEN'))) return true;
  if (next.raw === '-' && start.raw[0] === '0' && !hasDigits(previous)) return true;
  const hasScheduleMinutes =
    SCHEDULE_MINUTES_PATTERN.test(start.raw) && SCHEDULE_MINUTES_PATTERN.test(end.raw);
  if (next.raw === '/' || !hasScheduleMinutes) return false;
  // Heights and distances ascend in round figures, without a leading zero.
  const isRoundAscent = start.raw < end.raw && ROUND_PATTERN.test(start.raw) && ROUND_PATTERN.test(end.raw);
  const followsAreaName =
    previous.shape === 'code' && previous.role === 'identifier' && end.next.shape !== 'symbol';
  return (
    start.raw[0] === '0' || end.raw[0] === '0' || (next.raw === '-' && (!isRoundAscent || followsAreaName))
  );
}

/** Returns the other end of the range that `token` opens. */
function findRangeEnd({ next }: Token): Token | undefined {
  if (!isOneOf(next, RANGE_SEPARATORS)) return undefined;
  const end = next.next;
  const digits = end.shape === 'code' ? ZONED_CLOCK_PATTERN.exec(end.raw)?.[1] : end.raw;
  return end.raw === 'SS' || CLOCK_PATTERN.test(digits ?? '') ? end : undefined;
}

function endsPeriod({ raw, previous }: Token): boolean {
  const start = previous.previous;
  if (start.raw === 'SR' || start.raw === 'SS') return isOneOf(previous, '- / TO');
  if (start.role !== 'time' || !isOneOf(previous, RANGE_SEPARATORS)) return false;
  return previous.shape === 'symbol' || SCHEDULE_MINUTES_PATTERN.test(raw);
}

/** Returns the token after `0500 (0400)`, a time in winter and in summer, if `winterTime` starts one. */
function skipSeasonalTimes(winterTime: Token): Token | undefined {
  const summerTime = winterTime.next.next;
  const isBracketed = winterTime.next.raw === '(' && summerTime.next.raw === ')';
  const isHourEarlier = isBracketed && Number(winterTime.raw) - Number(summerTime.raw) === 100;
  return isHourEarlier ? summerTime.next.next : undefined;
}

/** Heights are written likewise, so a winter time needs a leading zero or a range: `1000 (0900) - 2200 (2100)`. */
function isSeasonalTime(token: Token): boolean {
  const earlier = token.previous.previous;
  if (earlier.role === 'time' && skipSeasonalTimes(earlier)) return true;
  const following = skipSeasonalTimes(token);
  if (!following) return false;
  const startsRange = following.raw === '-' && skipSeasonalTimes(following.next) !== undefined;
  return token.raw[0] === '0' || startsRange || earlier.previous.role === 'time';
}

/** Whether `start` is the first time of `14 2350-15 1130`. */
function startsDatedPeriod({ raw, previous, next }: Token): boolean {
  if (next.raw !== '-' || !DAY_PATTERN.test(next.next.raw) || !DAY_PATTERN.test(previous.raw)) return false;
  return CLOCK_PATTERN.test(raw) && CLOCK_PATTERN.test(next.next.next.raw) && !YEAR_PATTERN.test(raw);
}

/** Spaces the dash of `MAY 14 2350-15 1130`, and repeats the month before the last day. */
function separateDatedPeriod({ previous: startDay, next: dash }: Token): void {
  const month = startDay.previous;
  const isSameMonth = hasClass(month, WordClass.Month) && Number(startDay.raw) < Number(dash.next.raw);
  dash.gap = ' ';
  dash.next.gap = isSameMonth ? ` ${month.text} ` : ' ';
}

/** Four digits are a time only with evidence: they may be a year, a height or a serial number. */
function isClock(token: Token): boolean {
  const { raw, previous, next } = token;
  if (!CLOCK_PATTERN.test(raw) || isOneOf(next, LENGTH_UNITS)) return false;
  if (endsPeriod(token) || isSeasonalTime(token) || startsDatedPeriod(token)) return true;
  if (startsDatedPeriod(previous.previous.previous)) return true;
  const isYear = YEAR_PATTERN.test(raw);
  const followsCalendarDate =
    hasClass(previous, WordClass.Month) ||
    (previous.raw === ',' && previous.previous.raw.length <= 2) ||
    (isOneOf(previous, '/ -') && hasDigits(previous.previous));
  const rangeEnd = findRangeEnd(token);
  if (followsCalendarDate && isYear && !(rangeEnd && next.isAttached)) return false;
  if (hasClass(previous, WordClass.Weekday)) return true;
  if (hasClass(next, WordClass.Weekday) && !isYear && !hasClass(previous, WordClass.Month)) return true;
  if (rangeEnd) return isPeriod(token, rangeEnd);
  const isBracketed = next.raw === '(' && next.next.next.raw === ')';
  if (isBracketed && (next.next.raw === 'Z' || ZONED_CLOCK_PATTERN.test(next.next.raw))) return true;
  if (isOneOf(next, TIME_ZONES) || (next.raw === 'TO' && !isYear && hasClass(next.next, WordClass.Weekday)))
    return true;
  if (raw[0] === '0' && isOneOf(previous, 'AT TO FM FROM TIME TIMES')) return true;
  // The end of `FM 0600 ON 02 MAY 2027 TO 2200 ON 07 MAY 2027`.
  if (previous.raw === 'TO' && next.raw === 'ON' && YEAR_PATTERN.test(previous.previous.raw)) return true;
  if (previous.raw === 'OF' && previous.previous.raw === 'TIME') return true;
  if (isOneOf(previous, 'BEFORE BFR AFTER UNTIL TIL TILL'))
    return raw[0] === '0' || (!isYear && /[03]0$/.test(raw) && endsPhrase(token));
  if (!endsDate(previous)) return false;
  // After `12 MAY`, 1950 is more likely a year.
  if (previous.shape === 'word') return !/^(?:19|20)/.test(raw);
  return !isYear || isInReportPeriod(previous.previous);
}

/** Rewords the slash or the colon that touches the formatted time `token`. */
export function rewordTimeSeparator(token: Token): void {
  const { previous, next } = token;
  // The day of `MAY 14:1800` must not read as an hour.
  if (previous.raw === ':' && token.gap === '') token.gap = ' ';
  // `0900/1700` is a period, unless it is part of a longer list.
  const followsStart = previous.raw === '/' && previous.previous.role === 'time' && next.raw !== '/';
  const isPeriodEnd = followsStart && CLOCK_PATTERN.test(previous.previous.raw);
  if (isPeriodEnd && !isOneOf(previous.previous.previous, '/ - AT')) previous.text = '-';
}

/** Formats the four digits of `token` if they are a time of day. */
export function formatTimeOfDay(token: Token): string | undefined {
  if (!isClock(token)) return undefined;
  if (startsDatedPeriod(token)) separateDatedPeriod(token);
  return formatClock(token.raw);
}
