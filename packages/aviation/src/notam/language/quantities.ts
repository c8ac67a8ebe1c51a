import { formatUtcDateTime, MONTH_NAMES } from '../../time/format';
import { getLexeme, toTitleCase } from './lexicon';
import { isBearingOrigin } from './names';
import { UNITS } from './terms';
import { hasClass, hasDigits, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

const SUFFIXED_COORDINATE_PATTERN =
  /^(?:(\d\d)([0-5]\d(?:\.\d+(?=[NS]))?)([0-5]\d(?:[.,]\d+)?|60(?:\.0+)?)?([NS]))?(?:([01]\d\d)([0-5]\d(?:\.\d+(?=[EW]))?)([0-5]\d(?:[.,]\d+)?|60(?:\.0+)?)?([EW]))?$/;
const PREFIXED_COORDINATE_PATTERN =
  /^(?:([NS])(\d\d)([0-5]\d)([0-5]\d(?:[.,]\d+)?))?(?:([EW])([01]\d\d)([0-5]\d)([0-5]\d(?:[.,]\d+)?))?$/;
const MIN_COORDINATE_LENGTH = 5;
const DATE_TIME_PATTERN = /^(?:20)?([1-4]\d)(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])([01]\d|2[0-3])([0-5]\d)$/;
const CLOCK_PATTERN = /^(?:(?:[01]\d|2[0-3])[0-5]\d|2400)$/;
const YEAR_PATTERN = /^20[1-3]\d$/;
const TIME_ZONES = 'UTC Z LT LMT LOCAL LCL';

let units: Map<string, string> | undefined;

function formatAngle(degrees = '', minutes = '', seconds = '', hemisphere = ''): string {
  return degrees && degrees + '°' + minutes + '′' + (seconds && seconds + '″') + hemisphere;
}

function joinAngles(latitude: string, longitude: string): string {
  return latitude && longitude ? `${latitude} ${longitude}` : latitude || longitude;
}

function isHemisphere(letter: string | undefined): boolean {
  return letter === 'N' || letter === 'S' || letter === 'E' || letter === 'W';
}

function formatCoordinate({ raw, next }: Token): string | undefined {
  if (raw.length < MIN_COORDINATE_LENGTH) return undefined;
  if (isHemisphere(raw[raw.length - 1])) {
    const parts = SUFFIXED_COORDINATE_PATTERN.exec(raw);
    // Four digits and N or S are a latitude only beside a longitude.
    if (!parts || (raw.length === MIN_COORDINATE_LENGTH && !/^\d{5}[EW]$/.test(next.raw))) return undefined;
    return joinAngles(
      formatAngle(parts[1], parts[2], parts[3], parts[4]),
      formatAngle(parts[5], parts[6], parts[7], parts[8]),
    );
  }
  const parts = isHemisphere(raw[0]) && PREFIXED_COORDINATE_PATTERN.exec(raw);
  if (!parts) return undefined;
  return joinAngles(
    formatAngle(parts[2], parts[3], parts[4], parts[1]),
    formatAngle(parts[6], parts[7], parts[8], parts[5]),
  );
}

/** Some offices leave out the leading zero of the longitude that follows a latitude: `410715N 155753E`. */
function formatShortLongitude({ raw, previous }: Token): string | undefined {
  if (previous.role !== 'coordinate' || !/^\d{6}[NS]$/.test(previous.raw)) return undefined;
  const parts = /^(\d\d)([0-5]\d)([0-5]\d)([EW])$/.exec(raw);
  return parts ? formatAngle(parts[1], parts[2], parts[3], parts[4]) : undefined;
}

/** Returns the unit that `unit` stands for after `value`, with its leading space. */
export function formatUnit(unit: string, value: string): string | undefined {
  units ??= new Map(Object.entries(UNITS));
  const symbol = units.get(unit);
  if (symbol) return symbol === '°' || symbol === '%' ? symbol : ` ${symbol}`;
  const plural = value === '1' || value === '01' ? '' : 's';
  if (unit === 'MIN' || unit === 'MINS') return ` minute${plural}`;
  if (unit === 'HR' || unit === 'HRS') return ` hour${plural}`;
  return unit === 'SEC' ? ` second${plural}` : undefined;
}

function formatClock(digits: string): string {
  return `${digits.slice(0, 2)}:${digits.slice(2)}`;
}

/** `2M` in `SID KLO 2M` or `DESIGNATION 2M, 2N`. */
function isBesideProcedureName({ previous, next }: Token): boolean {
  if (previous.role === 'identifier' || isOneOf(previous, 'DESIGNATION DESIGNATOR DESIGNATORS')) return true;
  const sibling = previous.raw === ',' ? previous.previous : next.next;
  return (previous.raw === ',' || next.raw === ',') && /^\d[A-LN-Z]$/.test(sibling.raw);
}

function formatSuffixedNumber(token: Token, value: string, suffix: string): string | undefined {
  const unit = formatUnit(suffix, value);
  const isProcedureName = value.length === 1 && suffix === 'M' && isBesideProcedureName(token);
  if (unit) return isProcedureName ? undefined : value + unit;
  if (suffix === 'IN') return `${value} inch`;
  if (/^(?:ST|ND|RD|TH)$/.test(suffix)) return value + suffix.toLowerCase();
  if (suffix === 'UTC' && CLOCK_PATTERN.test(value)) return `${formatClock(value)} UTC`;
  const compound = /^(FT|M)(AGL|AMSL|MSL)$/.exec(suffix);
  if (compound) return `${value} ${compound[1]?.toLowerCase()} ${getLexeme(compound[2] ?? '').text}`;
  const { form, text } = getLexeme(suffix);
  const isWord = form === 'contraction' || form === 'acronym' || (form === 'word' && suffix.length > 3);
  return isWord && suffix.length > 2 && suffix !== 'EST' ? `${value} ${text}` : undefined;
}

function formatCode(token: Token): string | undefined {
  const { raw } = token;
  if (raw === 'H24') return '24 hours a day';
  if (raw.charCodeAt(0) > 57 && !raw.endsWith('DEG')) return undefined;
  const suffixed = /^([\d.]+)([A-Z]+)$/.exec(raw);
  if (suffixed) {
    const [, value = '', suffix = ''] = suffixed;
    return formatSuffixedNumber(token, value.startsWith('.') ? `0${value}` : value, suffix);
  }
  const date = /^(\d\d?)([A-Z]{3})(\d\d|\d{4})$/.exec(raw);
  if (date && MONTH_NAMES.some((name) => name.slice(0, 3).toUpperCase() === date[2])) {
    return `${date[1]} ${toTitleCase(date[2] ?? '')} ${date[3]}`;
  }
  const radial = /^R(\d{3})DEG$/.exec(raw);
  if (radial) return `${isOneOf(token.previous, 'RDL RADIAL -') ? '' : 'radial '}${radial[1]}°`;
  const size = /^([\d.]+)(M|FT)?X([\d.]+)(M|FT)$/.exec(raw);
  return size
    ? `${size[1]}${size[2] ? formatUnit(size[2], '') : ''} × ${size[3]}${formatUnit(size[4] ?? '', '')}`
    : undefined;
}

export function renderCode(token: Token): void {
  const coordinate = formatCoordinate(token) ?? formatShortLongitude(token);
  token.role = coordinate ? 'coordinate' : 'text';
  token.text = coordinate ?? formatCode(token) ?? token.raw;
  if (token.text === token.raw) token.role = 'identifier';
  if (isBearingOrigin(token)) token.gap = ' of ';
  const { previous } = token;
  if (coordinate && previous.raw === '-' && previous.previous.role === 'coordinate')
    previous.gap = token.gap = ' ';
}

function formatDateTimeGroup(token: Token): string | undefined {
  const { previous, next } = token;
  const isTimeContext =
    isOneOf(previous, 'AT BY UNTIL TIL TILL FM FROM TO EFFECTIVE WEF EFF') ||
    isOneOf(next, TIME_ZONES) ||
    isOneOf(next, 'UNTIL TIL TO') ||
    previous.previous.role === 'time' ||
    (next.raw === '-' && DATE_TIME_PATTERN.test(next.next.raw)) ||
    token.raw.length === 12;
  const parts = isTimeContext && DATE_TIME_PATTERN.exec(token.raw);
  if (!parts) return undefined;
  const [year = 0, month = 0, day, hour, minute] = parts.slice(1).map(Number);
  const time = new Date(Date.UTC(2000 + year, month - 1, day, hour, minute));
  if (time.getUTCDate() !== day) return undefined;
  const text = formatUtcDateTime(time);
  return isOneOf(next, TIME_ZONES) ? text.slice(0, -1) : text;
}

/** A day in a list of dates, as opposed to a group of a telephone number. */
function isDayOfMonth({ raw, role, previous }: Token): boolean {
  if (role !== 'text' || !/^(?:0[1-9]|[12]\d|3[01])$/.test(raw)) return false;
  const isInList =
    previous.shape === 'number'
      ? previous.raw.length === 2 || previous.role === 'time'
      : previous.shape !== 'word';
  return (
    (isInList && previous.raw !== '+' && previous.previous.raw !== 'TEL') ||
    hasClass(previous, WordClass.Month)
  );
}

/** In `OBS AT MAY 12 2030` and `VALID MAY 12 1230 - MAY 12 2030`, 2030 is not a year. */
function isInReportPeriod({ previous }: Token): boolean {
  return isOneOf(previous, 'AT VALID') || (previous.raw === '-' && previous.previous.role === 'time');
}

/** Four digits are a time only beside a day, a time zone or another time: they may be a year or a height. */
function isClock(token: Token): boolean {
  const { previous, next } = token;
  if (!CLOCK_PATTERN.test(token.raw)) return false;
  if (previous.raw === '/' && previous.previous.role === 'time') return true;
  if (previous.raw === '-' && (previous.previous.role === 'time' || previous.previous.raw === 'SR'))
    return true;
  const followsCalendarDate =
    hasClass(previous, WordClass.Month) || (previous.raw === ',' && previous.previous.raw.length <= 2);
  if (followsCalendarDate && YEAR_PATTERN.test(token.raw) && next.raw !== '-') return false;
  if (hasClass(previous, WordClass.Weekday)) return true;
  if (hasClass(next, WordClass.Weekday) && !hasClass(previous, WordClass.Month)) return true;
  const isRange =
    isOneOf(next, '- / TO') &&
    (CLOCK_PATTERN.test(next.next.raw.replace(/UTC$/, '')) || next.next.raw === 'SS');
  if (!isRange) {
    const followsDate = previous.raw.length === 2 && hasClass(previous.previous, WordClass.Month);
    return (
      isOneOf(next, TIME_ZONES) ||
      (followsDate && (!YEAR_PATTERN.test(token.raw) || isInReportPeriod(previous.previous)))
    );
  }
  if (next.next.next.raw === '-' && next.next.next.isAttached) return false;
  if (token.raw[0] === '0' && next.raw === '-' && !hasDigits(previous) && !isOneOf(previous, '+ - / TEL ('))
    return !isOneOf(previous.previous, 'TEL PHONE FAX');
  const lead = isOneOf(previous, ': , AND') ? previous.previous : previous;
  return (
    lead.role === 'time' ||
    hasClass(lead, WordClass.Weekday | WordClass.Month | WordClass.Closed) ||
    isOneOf(lead, 'HR HRS HOURS TIME BTN BETWEEN AVBL') ||
    isDayOfMonth(lead) ||
    hasClass(next.next.next, WordClass.Weekday) ||
    isOneOf(next.next.next, TIME_ZONES) ||
    isOneOf(next.next.next, 'DLY DAILY') ||
    next.next.shape === 'code'
  );
}

export function renderNumber(token: Token): void {
  const { raw } = token;
  let time: string | undefined;
  if (raw.length === 4) time = isClock(token) ? formatClock(raw) : undefined;
  else if (raw.length === 10 || raw.length === 12) time = formatDateTimeGroup(token);
  token.role = time ? 'time' : 'text';
  token.text = time ?? (raw[0] === '.' ? `0${raw}` : raw);
}
