import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/format';
import { parseSection } from './conditions';
import { parseTemperature, resolveDayTime, splitRemarks, splitReportGroups } from './reportText';
import type { DecodedTaf, TafChange, TafPeriod } from './types';

interface TimeRange {
  from: Date;
  to: Date;
}

/** A change indicator with its time and the groups up to the next one. */
interface TafSection {
  change: TafChange;
  probability?: number;
  range?: TimeRange;
  headerGroups: string[];
  groups: string[];
}

const MAX_VALIDITY_MS = 2 * DAY_MS;
const HEADER_KEYWORD_PATTERN = /^(?:TAF|AMD|COR|RTD|CC[A-Z]|AA[A-Z])$/;
const RANGE_PATTERN = /^(\d{4})\/(\d{4})$/;
const TEMPERATURE_PATTERN = /^T([XN])(M?\d\d?)\/(\d{4})Z$/;
/** Starts plain text within a period, whose numbers must not be read as visibility. */
const NOTE_KEYWORD_PATTERN = /^(?:AMD|COR|LAST|AUTOMATED|LIMITED|WND)$/;

/** Repairs the typing errors of hand-coded forecasts: a missing or extra space, and zero for the letter O. */
function repairText(text: string): string {
  return text
    .toUpperCase()
    .replace(/\bTEMP0\b/g, 'TEMPO')
    .replace(/\b(BECMG|TEMPO|PROB[34]0)(?=\d{4}\/|TEMPO)/g, '$1 ')
    .replace(/\b(\d{4}\/\d{4})(?=(?:\d{5}|VRB))/g, '$1 ')
    .replace(/\b(FM|PROB|T[XN]) (?=M?\d)/g, '$1');
}

/** Returns the first instant at or after `earliest` whose UTC clock reads "HH" or "HHMM". */
function resolveClock(digits: string, earliest: Date): Date {
  const clockMs = Number(digits.slice(0, 2)) * HOUR_MS + Number(digits.slice(2)) * MINUTE_MS;
  return new Date(earliest.getTime() + ((clockMs - (earliest.getTime() % DAY_MS) + DAY_MS) % DAY_MS));
}

/** Resolves "HHHH" of the format used before 2008, which names no day. */
function resolveHourRange(digits: string, earliest: Date): TimeRange {
  const from = resolveClock(digits.slice(0, 2), earliest);
  return { from, to: resolveClock(digits.slice(2), new Date(from.getTime() + 1)) };
}

function parseRange(group: string, referenceTime: Date): TimeRange | undefined {
  const match = RANGE_PATTERN.exec(group);
  const from = match && resolveDayTime(match[1] ?? '', referenceTime);
  const to = from && resolveDayTime(match[2] ?? '', from);
  return from && to && from <= to && to.getTime() - from.getTime() <= MAX_VALIDITY_MS
    ? { from, to }
    : undefined;
}

function parseValidity(group: string, referenceTime: Date): TimeRange | undefined {
  if (!/^\d{6}$/.test(group)) return parseRange(group, referenceTime);
  const from = resolveDayTime(group.slice(0, 4), referenceTime);
  return from && resolveHourRange(group.slice(2), from);
}

function parseFromGroup(group: string, validity: TimeRange): TimeRange | undefined {
  const digits = /^FM(\d{6}|\d{4})Z?$/.exec(group)?.[1];
  if (!digits) return undefined;
  const from =
    digits.length === 4 ? resolveClock(digits, validity.from) : resolveDayTime(digits, validity.from);
  return from && { from, to: validity.to };
}

function splitSections(
  base: TafSection,
  groups: string[],
  validity: TimeRange,
  hasHourRanges: boolean,
): TafSection[] {
  const sections = [base];
  let section = base;
  const startSection = (change: TafChange, probability?: number): void => {
    section = { change, probability, headerGroups: [], groups: [] };
    sections.push(section);
  };

  for (const group of groups) {
    const isAwaitingRange = !section.range && section.groups.length === 0;
    if (/^PROB\d\d$/.test(group)) {
      startSection('PROB', Number(group.slice(4)));
    } else if (group === 'TEMPO' || group === 'INTER' || group === 'BECMG') {
      if (section.change === 'PROB' && isAwaitingRange && group !== 'BECMG') section.change = group;
      else startSection(group);
    } else if (/^FM\d/.test(group)) {
      startSection('FM');
      section.range = parseFromGroup(group, validity);
    } else if (RANGE_PATTERN.test(group)) {
      // A further range after a change group repeats that group's indicator.
      if (!isAwaitingRange) startSection(section.change, section.probability);
      if (section.change !== 'BASE' && section.change !== 'FM')
        section.range = parseRange(group, validity.from);
    } else if (hasHourRanges && isAwaitingRange && /^\d{4}$/.test(group)) {
      section.range = resolveHourRange(group, validity.from);
    } else {
      section.groups.push(group);
      continue;
    }
    section.headerGroups.push(group);
  }
  return sections;
}

function joinSection({ headerGroups, groups }: TafSection): string {
  return [...headerGroups, ...groups].join(' ');
}

function createPeriod(section: TafSection, range: TimeRange): TafPeriod {
  const groups = section.groups.filter((group) => !TEMPERATURE_PATTERN.test(group));
  const noteIndex = groups.findIndex((group) => NOTE_KEYWORD_PATTERN.test(group));
  const note = noteIndex < 0 ? [] : groups.splice(noteIndex);
  const { conditions, supplementaryItems, undecodedGroups } = parseSection(groups);
  return {
    rawText: joinSection(section),
    change: section.change,
    probability: section.probability,
    from: range.from,
    to: range.to,
    statedConditions: conditions,
    supplementaryItems,
    undecodedGroups: [...undecodedGroups, ...note],
  };
}

/** Ends each BASE and FM period where the next FM starts. */
function closePeriods(periods: TafPeriod[]): TafPeriod[] {
  return periods.map((period, index) => {
    if (period.change !== 'BASE' && period.change !== 'FM') return period;
    const nextPeriod = periods.slice(index + 1).find(({ change }) => change === 'FM');
    return nextPeriod ? { ...period, to: nextPeriod.from } : period;
  });
}

function parseTemperatures(groups: string[], validFrom: Date): DecodedTaf['temperatures'] {
  return groups.flatMap((group) => {
    const match = TEMPERATURE_PATTERN.exec(group);
    const at = match && resolveDayTime(match[3] ?? '', validFrom);
    if (!at) return [];
    return {
      extreme: match[1] === 'X' ? 'maximum' : 'minimum',
      celsius: parseTemperature(match[2] ?? ''),
      at,
    };
  });
}

/**
 * Decodes a TAF. Days of the month resolve to the month nearest to `referenceTime`, so pass the time at
 * which the report was stored. Returns null for a NIL forecast and for text without a station and validity.
 */
export function decodeTaf(text: string, referenceTime: Date): DecodedTaf | null {
  const [groups, remarks] = splitRemarks(splitReportGroups(repairText(text)));
  const validityIndex = groups.slice(0, 7).findIndex((group) => /^(?:\d{4}\/\d{4}|\d{6})$/.test(group));
  const headerGroups = groups.slice(0, validityIndex + 1);
  const [station = '', issueGroup = ''] = headerGroups.filter((group) => !HEADER_KEYWORD_PATTERN.test(group));
  const issuedAt = /^\d{6}Z$/.test(issueGroup) ? resolveDayTime(issueGroup, referenceTime) : undefined;
  const validityGroup = groups[validityIndex] ?? '';
  const validity = parseValidity(validityGroup, issuedAt ?? referenceTime);
  const bodyGroups = groups.slice(validityIndex + 1);
  if (!/^[A-Z][A-Z0-9]{3}$/.test(station) || !validity || bodyGroups[0] === 'NIL') return null;

  const isCancelled = bodyGroups[0] === 'CNL';
  const base: TafSection = { change: 'BASE', range: validity, headerGroups, groups: [] };
  const sections = isCancelled ? [] : splitSections(base, bodyGroups, validity, !validityGroup.includes('/'));
  const periods: TafPeriod[] = [];
  const undecodedGroups: string[] = [];
  for (const section of sections) {
    const { range } = section;
    if (range && range.from <= validity.to && range.to >= validity.from)
      periods.push(createPeriod(section, range));
    else undecodedGroups.push(joinSection(section));
  }
  return {
    rawText: text.trim(),
    station,
    issuedAt,
    validFrom: validity.from,
    validTo: validity.to,
    isAmended: headerGroups.includes('AMD'),
    isCancelled,
    periods: closePeriods(periods),
    temperatures: parseTemperatures(bodyGroups, validity.from),
    remarks,
    undecodedGroups,
  };
}
