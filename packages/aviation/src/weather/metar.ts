import { parseSection } from './conditions';
import { getFlightCategory } from './flightCategory';
import { parseTemperature, resolveDayTime, splitRemarks, splitReportGroups } from './reportText';
import type { DecodedMetar, MetarTrend } from './types';

const HEADER_KEYWORD_PATTERN = /^(?:METAR|SPECI|COR|AMD)$/;
const MODIFIER_PATTERN = /^(?:AUTO|COR|CC[A-Z]|RTD)$/;
const TREND_PATTERN = /^(?:NOSIG|BECMG|TEMPO|INTER)$/;
const TREND_TIME_PATTERN = /^(FM|TL|AT)(\d\d)(\d\d)$/;
const TEMPERATURE_PATTERN = /^(M?\d\d)\/(?:(M?\d\d)|\/\/|XX|M)?$/;
const TREND_TIME_WORDS: Record<string, string> = { FM: 'from', TL: 'until', AT: 'at' };

/** Splits the groups into the observation, followed by one section per trend. */
function splitTrends(groups: string[]): string[][] {
  let section: string[] = [];
  const sections = [section];
  for (const group of groups) {
    // Australian trends start with a bare FM time.
    if (TREND_PATTERN.test(group) || (sections.length === 1 && /^FM\d{4}$/.test(group)))
      sections.push((section = []));
    section.push(group);
  }
  return sections;
}

function parseTrend(groups: string[], undecodedGroups: string[]): MetarTrend {
  const keyword = groups[0] ?? '';
  const timings: string[] = [];
  const conditionGroups: string[] = [];
  for (const group of groups) {
    const time = TREND_TIME_PATTERN.exec(group);
    const range = /^(\d\d)(\d\d)\/(\d\d)(\d\d)$/.exec(group);
    if (time) timings.push(`${TREND_TIME_WORDS[time[1] ?? '']} ${time[2]}:${time[3]}Z`);
    else if (range) timings.push(`from ${range[1]}:${range[2]}Z until ${range[3]}:${range[4]}Z`);
    else if (group !== keyword) conditionGroups.push(group);
  }
  const section = parseSection(conditionGroups);
  undecodedGroups.push(...section.undecodedGroups);
  const change = (TREND_PATTERN.test(keyword) ? keyword : 'FM') as MetarTrend['change'];
  return { change, timing: timings.join(' '), conditions: section.conditions };
}

/**
 * Decodes a METAR or SPECI. The day of the month resolves to the month nearest to `referenceTime`.
 * Returns null for a NIL report and for text without a station and an observation time.
 */
export function decodeMetar(text: string, referenceTime: Date): DecodedMetar | null {
  const [groups, remarks] = splitRemarks(splitReportGroups(text));
  const stationIndex = groups.findIndex((group) => !HEADER_KEYWORD_PATTERN.test(group));
  const station = groups[stationIndex] ?? '';
  const timeGroup = groups[stationIndex + 1] ?? '';
  if (!/^[A-Z][A-Z0-9]{3}$/.test(station) || !/^\d{6}Z?$/.test(timeGroup)) return null;
  const observedAt = resolveDayTime(timeGroup, referenceTime);
  const [observationGroups = [], ...trendSections] = splitTrends(groups.slice(stationIndex + 2));
  if (!observedAt || observationGroups.includes('NIL')) return null;

  const temperatureGroup = observationGroups.find((group) => TEMPERATURE_PATTERN.test(group));
  const [, temperature, dewPoint] = TEMPERATURE_PATTERN.exec(temperatureGroup ?? '') ?? [];
  const { conditions, pressure, supplementaryItems, undecodedGroups } = parseSection(
    observationGroups.filter((group) => group !== temperatureGroup && !MODIFIER_PATTERN.test(group)),
  );
  return {
    ...conditions,
    rawText: text.trim(),
    station,
    observedAt,
    isAutomatic: observationGroups.includes('AUTO'),
    flightCategory: getFlightCategory({ visibility: conditions.visibility, clouds: conditions.clouds ?? [] }),
    confirmedCategory: getFlightCategory(conditions),
    temperatureC: temperature ? parseTemperature(temperature) : undefined,
    dewPointC: dewPoint ? parseTemperature(dewPoint) : undefined,
    pressure,
    supplementaryItems,
    trends: trendSections.map((section) => parseTrend(section, undecodedGroups)),
    remarks,
    undecodedGroups,
  };
}
