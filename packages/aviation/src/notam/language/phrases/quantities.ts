import { getLexeme, toTitleCase } from '../lexicon/lexicon';
import { UNITS } from '../lexicon/terms';
import { WordClass } from '../lexicon/wordClasses';
import { isBearingOrigin } from '../names/names';
import { isLetter } from '../tokenEnds';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { renderCodeAsCoordinate, renderNumberAsCoordinate } from './coordinates';
import { isLengthLikeDesignator } from './designators';
import { endsDistance } from './geometryPhrases';
import { replaceSpace } from './phraseRule';
import { formatDateTimeGroup, formatTimeOfDay, formatZonedClock, rewordTimeSeparator } from './times';

const SNOWBANK_SIDES: Readonly<Record<string, string>> = { L: 'left', R: 'right', LR: 'left and right' };
const SUFFIXED_NUMBER_PATTERN = /^[\d.]+(?=[A-Z]+$)/;
const DATE_PATTERN = /^(\d\d?)(JAN|FEB|MAR|APR|MAY|JU[NL]|AUG|SEP|OCT|NOV|DEC)(\d\d|\d{4})$/;
const DURATION_PATTERN = /^(\d\d?)HR?(\d\d)MIN$/;
const SIZE_PATTERN = /^([\d.]+)(M|FT)?X([\d.]+)(M|FT)$/;
const RADIAL_FIX_PATTERN = /^([A-Z]{3})([0-2]\d\d|3[0-5]\d|360)0{0,2}(\d{1,3}(?:\.\d)?)$/;
const DECIMALS_PATTERN = /^\d\d?(?:NM|KM|M|FT|DEG)$|^\d+MHZ$/;
const VHF_MEGAHERTZ_PATTERN = /^1[0-3]\d$/;
const DATE_TIME_LENGTH = 10;
const ORDINAL_SUFFIXES = ['ST', 'ND', 'RD', 'TH'];

/** Returns the unit that `unit` stands for after `value`, with its leading space. */
export function formatUnit(unit: string, value: string): string | undefined {
  const symbol = UNITS[unit];
  if (symbol) return symbol === '°' || symbol === '%' ? symbol : ' ' + symbol;
  const plural = value === '1' || value === '01' ? '' : 's';
  if (unit === 'MIN' || unit === 'MINS') return ` minute${plural}`;
  if (unit === 'HR' || unit === 'HRS') return ` hour${plural}`;
  return unit === 'SEC' ? ` second${plural}` : undefined;
}

/** `24H` in `PPR 24H` or `48H BEFORE`, as opposed to a stand or a procedure. */
function isNoticePeriod({ previous, next }: Token): boolean {
  return isOneOf(previous, 'PPR PN LEAST') || isOneOf(next, 'PPR PN PRIOR BEFORE BFR IN NOTICE');
}

/** `250K` after a word of a speed restriction. Elsewhere K may be thousands or part of a designator. */
function isSpeed({ raw, previous }: Token): boolean {
  return /^[12]\d0K$/.test(raw) && isOneOf(previous, 'AT MAINTAIN INTERCEPTING EXCEED SPEED');
}

/** Formats the FAA's navaid, radial and distance: `ABC230024.5`. */
function formatRadialFix({ raw, previous }: Token): string | undefined {
  const parts = (raw.length === 9 || raw[9] === '.') && RADIAL_FIX_PATTERN.exec(raw);
  if (!parts) return undefined;
  const isPlace =
    isOneOf(previous, 'OF AS TO FM RADIUS') ||
    (previous.raw === '(' && previous.previous.role === 'coordinate');
  return isPlace ? `${parts[1]} radial ${parts[2]}/${parts[3]} NM` : undefined;
}

function formatPrefixedCode(token: Token): string | undefined {
  const { raw, previous } = token;
  if (raw === 'H24')
    return isOneOf(previous, 'DLY DAILY') || token.next.raw === 'PRIOR' ? '24 hours' : '24 hours a day';
  const side = token.next.raw === 'FM' && token.next.next.raw === 'CL' && /^(LR|L|R)(\d+)$/.exec(raw);
  if (side && previous.raw.endsWith('BANK')) return `${side[2]} m ${SNOWBANK_SIDES[side[1] ?? '']}`;
  if (raw.length === 5 && raw.startsWith('TR') && token.next.raw === '/') return `track ${raw.slice(2)}`;
  if (raw.length < 6) return undefined;
  const radial = raw[0] === 'R' && /^R(\d{3})DEG$/.exec(raw);
  if (radial) return `${isOneOf(previous, 'RDL RADIAL -') ? '' : 'radial '}${radial[1]}°`;
  const sunOffset = isOneOf(previous, 'SR SS') && /^(PLUS|MINUS)(\d+)$/.exec(raw);
  if (sunOffset) return `${sunOffset[1]?.toLowerCase()} ${sunOffset[2]} minutes`;
  return formatRadialFix(token);
}

function formatSuffixedNumber(token: Token, value: string, suffix: string): string | undefined {
  const unit = formatUnit(suffix, value);
  if (unit) return suffix === 'M' && isLengthLikeDesignator(token) ? undefined : value + unit;
  if (suffix === 'MAY' || suffix === 'JUNE' || suffix === 'JULY') return `${value} ${toTitleCase(suffix)}`;
  if (suffix === 'MAX' && value === '737') return `${value} ${suffix}`;
  if (suffix === 'K' && isSpeed(token)) return `${value} kt`;
  if (suffix === 'GR') return `${value} g`;
  if (suffix === 'IN') return `${value} inch`;
  if (ORDINAL_SUFFIXES.includes(suffix)) return value + suffix.toLowerCase();
  if (suffix === 'H' && isNoticePeriod(token)) return value + formatUnit('HR', value);
  if (suffix === 'DEGE' || suffix === 'DEGW') return `${value}°${suffix.slice(-1)}`;
  if (suffix.length < 3) return undefined;
  const { form, text } = getLexeme(suffix);
  const isWord = form === 'contraction' || form === 'acronym' || (form === 'word' && suffix.length > 3);
  return isWord && suffix !== 'EST' && suffix !== 'AFT' ? `${value} ${text}` : undefined;
}

/** Adds the zero of `.5`. After a number, the point belongs to it: `118 .350` or `12 .2027`. */
function addLeadingZero(value: string, { previous }: Token): string {
  return value[0] === '.' && (previous.shape !== 'number' || value.length < 4) ? `0${value}` : value;
}

/** A list number without its space. In `1.250M - 400M`, a range from 1.25 m or 1,250 m is implausible. */
function opensNumberedRange({ raw, lineBreakCount, next }: Token): boolean {
  return lineBreakCount > 0 && next.raw === '-' && /^[1-9]\.\d{3}M \d{3}M$/.test(`${raw} ${next.next.raw}`);
}

function formatCode(token: Token): string | undefined {
  const { raw } = token;
  if (raw.charCodeAt(0) > 57) return formatPrefixedCode(token);
  if (opensNumberedRange(token)) return `${raw.slice(0, 2)} ${raw.slice(2, -1)} m`;
  const value = SUFFIXED_NUMBER_PATTERN.exec(raw)?.[0];
  if (value) return formatSuffixedNumber(token, addLeadingZero(value, token), raw.slice(value.length));
  const duration = DURATION_PATTERN.exec(raw);
  if (duration) return `${duration[1]}${formatUnit('HR', duration[1] ?? '')} ${duration[2]} minutes`;
  const date = DATE_PATTERN.exec(raw);
  if (date) return `${date[1]} ${toTitleCase(date[2] ?? '')} ${date[3]}`;
  const size = SIZE_PATTERN.exec(raw);
  if (!size) return undefined;
  return `${size[1]}${formatUnit(size[2] ?? '', '') ?? ''} × ${size[3]}${formatUnit(size[4] ?? '', '')}`;
}

/** `5,9NM`, `0,125NM`, `109,950MHZ` or `FREQ 118,205`. Three decimals may otherwise be thousands. */
function isDecimalPart({ raw, shape, next }: Token, whole: Token): boolean {
  const isInList = whole.previous.raw === ',' && hasDigits(whole.previous.previous);
  if (whole.shape !== 'number' || whole.role !== 'text' || isInList || whole.raw.includes('.')) return false;
  const decimals = shape === 'number' ? raw + next.raw : raw;
  if (DECIMALS_PATTERN.test(decimals) || (whole.raw === '0' && /^\d{3}[NK]?M$/.test(decimals))) return true;
  const hasFrequencyLabel = isOneOf(whole.previous, 'FREQ FREQUENCY CHANNEL') || next.raw === 'CHANNEL';
  return hasFrequencyLabel && shape === 'number' && VHF_MEGAHERTZ_PATTERN.test(whole.raw);
}

/** Rewords the punctuation mark that touches the number or the code `token`. */
function rewordSeparator(token: Token): void {
  const { raw, shape, previous } = token;
  const whole = previous.previous;
  // The tokenizer takes the point of `(.5NM` for punctuation.
  if (shape === 'code' && previous.raw === '.' && whole.raw === '(') previous.text = '0.';
  if (!previous.isAttached) return;
  // The dash of `0113344E-26M` is no minus sign.
  if (previous.raw === '-' && whole.role === 'coordinate' && endsDistance(token))
    previous.gap = token.gap = ' ';
  if (previous.raw !== ',') return;
  // The comma of `THR 16,910M` does not separate thousands.
  const followsRunway =
    hasClass(whole.previous, WordClass.RunwayLabel) && whole.raw.length === 2 && /^\d{3}M$/.test(raw);
  if (whole.role === 'time' || followsRunway || isLetter(raw.charCodeAt(0))) token.gap = ' ';
  else if (isDecimalPart(token, whole)) previous.text = '.';
}

/** `240DEG 900M`. */
function separateBearing({ raw, next }: Token): void {
  if (next.gap === ' ' && raw.endsWith('DEG') && next.raw.endsWith('M')) next.gap = ', ';
}

/** Keeps the length of `THR 18 25FT` or `NR 2 642FT` from reading as one number with the designator. */
function separateLength(token: Token): void {
  const label = token.previous.previous;
  const followsDesignator = hasClass(label, WordClass.RunwayLabel) || label.raw === 'NR';
  if (followsDesignator && endsDistance(token) && !hasDigits(token.next)) replaceSpace(token, ', ');
}

export function renderCode(token: Token): void {
  if (renderCodeAsCoordinate(token)) return;
  const time = token.raw.length > DATE_TIME_LENGTH ? formatDateTimeGroup(token) : formatZonedClock(token);
  // An airport identifier may be spelled like a quantity: `(8NM NE 3CM)`.
  const isOrigin = isBearingOrigin(token);
  token.text = time ?? (isOrigin ? undefined : formatCode(token)) ?? token.raw;
  if (time) rewordTimeSeparator(token);
  if (time) token.role = 'time';
  else token.role = token.text === token.raw ? 'identifier' : 'text';
  if (isOrigin) token.gap = ' of ';
  if (token.isAttached) rewordSeparator(token);
  if (token.previous.shape === 'number') separateLength(token);
  if (token.next.shape === 'code') separateBearing(token);
}

export function renderNumber(token: Token): void {
  if (renderNumberAsCoordinate(token)) return;
  const { raw } = token;
  let time: string | undefined;
  if (raw.length === 4) time = formatTimeOfDay(token);
  else if (raw.length === DATE_TIME_LENGTH || raw.length === DATE_TIME_LENGTH + 2)
    time = formatDateTimeGroup(token);
  if (time) rewordTimeSeparator(token);
  token.role = time ? 'time' : 'text';
  token.text = time ?? addLeadingZero(raw, token);
  if (token.isAttached) rewordSeparator(token);
}
