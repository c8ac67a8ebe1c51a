import { MONTH_NAMES, WEEKDAY_NAMES } from '../../time/format';
import { parseNotamTime } from '../dateTime';
import type { DailyPeriod, TimeOfDay } from './types';

export type ScheduleToken =
  | { kind: 'weekday' | 'month' | 'day'; value: number }
  | { kind: 'time'; time: TimeOfDay }
  | { kind: 'period'; period: DailyPeriod }
  | { kind: 'dateTime'; dateTime: Date }
  | { kind: 'dash' | 'comma' | 'except' | 'daily' };

/** In "SR-30" the dash is a sign, but in "SR-12 1400" it leads to the day on which the period ends. */
const SUN_TIME =
  /(S[RS])\b(?: ?(PLUS|MINUS|\+|-(?=\d\d?\b(?! \d{4})|\d\d?MIN)) ?(\d{1,3})(?: ?MINS?)?(?!\d))?/;
const TOKEN = new RegExp(String.raw`\d+(?::\d\d)?|${SUN_TIME.source}|H24|[A-Z]+|[^\s.:]`, 'g');
const FILLER_WORDS = new Set(['AND', '&', 'EVERY', 'EV', 'ON', 'FM', 'FROM', 'BTN', 'UTC', 'Z']);
const SUNRISE: TimeOfDay = { minutes: 0, sunEvent: 'sunrise' };
const SUNSET: TimeOfDay = { minutes: 0, sunEvent: 'sunset' };
export const WHOLE_DAY: DailyPeriod = { start: { minutes: 0 }, end: { minutes: 24 * 60 } };

let keywords: Map<string, ScheduleToken> | undefined;

function createKeywords(): Map<string, ScheduleToken> {
  const tokens = new Map<string, ScheduleToken>();
  const define = (words: string, token: ScheduleToken): void =>
    words.split(' ').forEach((word) => tokens.set(word.toUpperCase(), token));
  WEEKDAY_NAMES.forEach((name, value) =>
    define(`${name} ${name}S ${name.slice(0, 3)}`, { kind: 'weekday', value }),
  );
  MONTH_NAMES.forEach((name, index) =>
    define(`${name} ${name.slice(0, 3)}`, { kind: 'month', value: index + 1 }),
  );
  define('- / TO TIL TILL UNTIL THRU', { kind: 'dash' });
  define(', ;', { kind: 'comma' });
  define('EXC EXCEPT EXCL', { kind: 'except' });
  define('DAILY DLY EVERYDAY', { kind: 'daily' });
  define('H24', { kind: 'period', period: WHOLE_DAY });
  define('HJ', { kind: 'period', period: { start: SUNRISE, end: SUNSET } });
  define('HN', { kind: 'period', period: { start: SUNSET, end: SUNRISE } });
  define('SUNRISE', { kind: 'time', time: SUNRISE });
  define('SUNSET', { kind: 'time', time: SUNSET });
  return tokens;
}

function readSunTime(word: string): ScheduleToken | undefined {
  const match = SUN_TIME.exec(word);
  if (match?.index !== 0) return undefined;
  const minutes = Number(match[3] ?? 0) * (match[2] === 'MINUS' || match[2] === '-' ? -1 : 1);
  return { kind: 'time', time: { minutes, sunEvent: match[1] === 'SR' ? 'sunrise' : 'sunset' } };
}

function readNumber(word: string): ScheduleToken | undefined {
  const digits = word.charAt(2) === ':' ? word.replace(':', '') : word;
  const value = Number(digits);
  if (digits.length <= 2) return value >= 1 && value <= 31 ? { kind: 'day', value } : undefined;
  if (digits.length === 4) {
    const isValid = value <= 2400 && value % 100 < 60;
    return isValid
      ? { kind: 'time', time: { minutes: Math.floor(value / 100) * 60 + (value % 100) } }
      : undefined;
  }
  const dateTime = parseNotamTime(digits);
  return dateTime && { kind: 'dateTime', dateTime };
}

/** Returns undefined when `text` has a word or a number that a schedule cannot contain. */
export function tokenizeSchedule(text: string): ScheduleToken[] | undefined {
  keywords ??= createKeywords();
  const tokens: ScheduleToken[] = [];
  for (const word of text.replace('EVERY DAY', 'DAILY').match(TOKEN) ?? []) {
    const token = /^\d/.test(word) ? readNumber(word) : (keywords.get(word) ?? readSunTime(word));
    if (token) tokens.push(token);
    else if (!FILLER_WORDS.has(word)) return undefined;
  }
  return tokens;
}
