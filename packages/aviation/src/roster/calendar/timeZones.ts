import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { createZoneConverter, isKnownTimeZone, MINUTE_MS } from '../../time';
import type { ZoneConverter } from './types';

const FIXED_OFFSET = /^(?:UTC|GMT)?\s?([+-])(\d{1,2}):?(\d{2})?$/;

export const convertFromUtc: ZoneConverter = (wallClockMs) => wallClockMs;

export function createFloatingIcalTime(wallClockMs: number): InstanceType<typeof ICAL.Time> {
  return ICAL.Time.fromDateTimeString(new Date(wallClockMs).toISOString().slice(0, 19));
}

function findIanaName(tzid: string): string | undefined {
  // Some producers prefix the name, as in "/mozilla.org/20050126_1/Europe/Berlin".
  const segments = tzid.split('/');
  const suffixes = [tzid, segments.slice(-3).join('/'), segments.slice(-2).join('/')];
  return (
    suffixes.find(isKnownTimeZone) ??
    WINDOWS_TO_IANA_MAP.find(({ windowsName, territory }) => territory === '001' && windowsName === tzid)
      ?.iana[0]
  );
}

function createDefinitionConverter(definition: string): ZoneConverter | undefined {
  try {
    const zone = new ICAL.Timezone(ICAL.Component.fromString(definition));
    const convertToUtc: ZoneConverter = (wallClockMs) =>
      wallClockMs - zone.utcOffset(createFloatingIcalTime(wallClockMs)) * 1000;
    // ical.js reads the observances at the first conversion, which throws if they are malformed.
    convertToUtc(0);
    return convertToUtc;
  } catch {
    return undefined;
  }
}

function createOffsetConverter(tzid: string): ZoneConverter | undefined {
  const match = FIXED_OFFSET.exec(tzid);
  if (!match) return undefined;
  const offsetMin = (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3] ?? 0));
  return (wallClockMs) => wallClockMs - offsetMin * MINUTE_MS;
}

/**
 * Returns a memoized lookup from a TZID to its converter. It tries an IANA or Windows name, then the
 * file's VTIMEZONE in `definitions`, then a fixed offset such as "GMT+0100".
 */
export function createTzidResolver(
  definitions: ReadonlyMap<string, string>,
): (tzid: string) => ZoneConverter | undefined {
  const converters = new Map<string, ZoneConverter | undefined>();
  const createConverter = (tzid: string): ZoneConverter | undefined => {
    const ianaName = findIanaName(tzid);
    if (ianaName) return createZoneConverter(ianaName);
    const definition = definitions.get(tzid);
    return (definition ? createDefinitionConverter(definition) : undefined) ?? createOffsetConverter(tzid);
  };
  return (tzid) => {
    if (!converters.has(tzid)) converters.set(tzid, createConverter(tzid.trim()));
    return converters.get(tzid);
  };
}
