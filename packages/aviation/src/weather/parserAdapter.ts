import { type ICloud, type IMetar, type IWeatherCondition, parseMetar } from 'metar-taf-parser';

import type { CloudLayer, Conditions, Pressure, Visibility } from './types';
import { HECTOPASCALS_PER_INCH, METERS_PER_STATUTE_MILE } from './units';

/** What one group of a report states. */
export interface ParsedGroup extends Conditions {
  pressure?: Pressure;
}

export interface DecodedRemark {
  rawText: string;
  /** Undefined for free text and for codes that the parser does not know. */
  description?: string;
}

const REPORT_HEADER = 'XXXX 010000Z';
const MAX_CACHE_SIZE = 2000;

const PHENOMENON_NAMES: Record<string, string> = {
  RA: 'rain',
  DZ: 'drizzle',
  SN: 'snow',
  SG: 'snow grains',
  PL: 'ice pellets',
  IC: 'ice crystals',
  GR: 'hail',
  GS: 'small hail',
  UP: 'unidentified precipitation',
  FG: 'fog',
  VA: 'volcanic ash',
  BR: 'mist',
  HZ: 'haze',
  DU: 'dust',
  FU: 'smoke',
  SA: 'sand',
  PY: 'spray',
  SQ: 'squalls',
  PO: 'dust whirls',
  TS: 'thunderstorm',
  DS: 'duststorm',
  SS: 'sandstorm',
  FC: 'funnel cloud',
};

const DESCRIPTOR_PREFIXES: Record<string, string> = {
  MI: 'shallow ',
  BC: 'patches of ',
  PR: 'partial ',
  DR: 'low drifting ',
  BL: 'blowing ',
  FZ: 'freezing ',
};

const INTENSITY_PREFIXES: Record<string, string> = { '-': 'light ', '+': 'heavy ' };

const groupCache = new Map<string, ParsedGroup | undefined>();

function describeWeather(condition: IWeatherCondition): string {
  const intensity: string = condition.intensity ?? '';
  const descriptor: string = condition.descriptive ?? '';
  const names = condition.phenomenons.map((code) => PHENOMENON_NAMES[code]).join(' and ');
  if (intensity === '+' && names === PHENOMENON_NAMES.FC) return 'tornado or waterspout';

  // The intensity of TSRA describes the rain, not the thunderstorm.
  let text = `${INTENSITY_PREFIXES[intensity] ?? ''}${DESCRIPTOR_PREFIXES[descriptor] ?? ''}${names}`;
  if (descriptor === 'TS') text = names ? `thunderstorm with ${text}` : `${text}thunderstorm`;
  if (descriptor === 'SH') text = names ? `${text} showers` : `${text}showers`;
  return intensity === 'VC' ? `${text} in the vicinity` : text;
}

function convertVisibility({ visibility }: IMetar): Visibility | undefined {
  if (!visibility || !Number.isFinite(visibility.value)) return undefined;
  const unit: string = visibility.unit;
  const indicator: string | undefined = visibility.indicator;
  const bound = indicator && (indicator === 'P' ? 'above' : 'below');
  if (unit === 'SM') {
    return { meters: visibility.value * METERS_PER_STATUTE_MILE, bound: bound || undefined };
  }
  if (visibility.value === 0) return { meters: 50, bound: 'below' };
  return { meters: bound ? 10_000 : visibility.value, bound: bound || undefined };
}

function convertCloud(cloud: ICloud, group: string): CloudLayer[] {
  const cover: string = cloud.quantity;
  if (cover !== 'FEW' && cover !== 'SCT' && cover !== 'BKN' && cover !== 'OVC') return [];
  // The parser reports a base of 000 as missing.
  const baseFt = cloud.height ?? (group.startsWith('000', 3) ? 0 : undefined);
  const types: (string | undefined)[] = [cloud.type, cloud.secondaryType];
  return [{ cover, baseFt, type: (['CB', 'TCU'] as const).find((type) => types.includes(type)) }];
}

function convertGroup(report: IMetar, group: string): ParsedGroup | undefined {
  const [cloud] = report.clouds;
  const [weather] = report.weatherConditions;
  const visibility = convertVisibility(report);
  if (report.cavok) return { isCavok: true, visibility, clouds: [], weather: [] };
  if (visibility) return { visibility };
  if (cloud) return { clouds: convertCloud(cloud, group) };
  if (report.verticalVisibility !== undefined)
    return { clouds: [{ cover: 'VV', baseFt: report.verticalVisibility }] };
  if (weather)
    return { weather: group === 'NSW' ? [] : [{ code: group, description: describeWeather(weather) }] };
  if (!report.altimeter) return undefined;
  const { value } = report.altimeter;
  return {
    pressure: group.startsWith('A')
      ? { hectopascals: value * HECTOPASCALS_PER_INCH, reportedUnit: 'inhg' }
      : { hectopascals: value, reportedUnit: 'hpa' },
  };
}

function parseOrUndefined(groups: string): IMetar | undefined {
  try {
    return parseMetar(`${REPORT_HEADER} ${groups}`);
  } catch {
    // The parser throws on malformed groups, which callers show as undecoded text.
    return undefined;
  }
}

/**
 * Parses one visibility, weather, cloud or pressure group; returns undefined for any other.
 * Given a whole report, the parser drops unknown groups silently and throws on malformed ones, so it
 * receives one group at a time. Results are cached and shared: callers must not modify them.
 */
export function parseGroup(group: string): ParsedGroup | undefined {
  if (!groupCache.has(group)) {
    if (groupCache.size >= MAX_CACHE_SIZE) groupCache.clear();
    const report = parseOrUndefined(group);
    groupCache.set(group, report && convertGroup(report, group));
  }
  return groupCache.get(group);
}

const REMARK_DESCRIPTIONS: Record<string, string> = {
  AO1: 'automatic station that cannot tell rain from snow',
  AO2: 'automatic station that can tell rain from snow',
};

/** Decodes the text after RMK. */
export function decodeRemarks(remarks: string): DecodedRemark[] {
  const parsedRemarks = remarks ? parseOrUndefined(`RMK ${remarks}`)?.remarks : [];
  if (!parsedRemarks) return [{ rawText: remarks }];
  return parsedRemarks.map(({ raw, description }) => ({
    rawText: raw,
    description:
      REMARK_DESCRIPTIONS[raw] ??
      description?.replace('HPa', 'hPa').replace(/ at :(\d\d)/g, ' at $1 past the hour'),
  }));
}
