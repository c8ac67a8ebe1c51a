import { parseGroup, type ParsedGroup } from './parserAdapter';
import { parseSupplementaryGroup } from './supplementary';
import type { CloudLayer, Conditions, Pressure, SupplementaryItem } from './types';
import { parseVariableRange, parseWindGroup } from './windGroup';

export interface ParsedSection {
  conditions: Conditions;
  pressure?: Pressure;
  supplementaryItems: SupplementaryItem[];
  undecodedGroups: string[];
}

/** An element that an automatic station could not measure, such as "/////KT" or "Q////". */
const MISSING_ELEMENT_PATTERN = /^(?:[AQW]|RE|R\d\d[LCR]?)?\/+(?:KT|MPS|SM)?$/;

/** Parses the cloud groups that metar-taf-parser drops or rejects. */
function parseSpecialCloudGroup(group: string): ParsedGroup | undefined {
  if (group === 'CLR' || group === 'NCD') return { clouds: [] };
  if (group === 'VV///') return { clouds: [{ cover: 'VV' }] };
  const match = /^(?:\/{3}(\d{3}|\/{3})?|(FEW|SCT|BKN|OVC)(\d{3})TCU)(CB|TCU|\/{3})?$/.exec(group);
  if (!match) return undefined;
  const baseFt = Number(match[1] ?? match[3]) * 100;
  const type = match[4] === 'CB' || match[4] === 'TCU' ? match[4] : undefined;
  if (!type && (match[2] || Number.isNaN(baseFt))) return undefined;
  const cover = match[2] as CloudLayer['cover'];
  return { clouds: [{ cover, baseFt: Number.isNaN(baseFt) ? undefined : baseFt, type }] };
}

/** Adds `parsed` to `section`; returns false when the section already holds that element. */
function addElements(section: ParsedSection, parsed: ParsedGroup): boolean {
  const { conditions } = section;
  if (parsed.pressure) {
    section.pressure ??= parsed.pressure;
    return true;
  }
  // The pressure ends the observed elements; military reports append a forecast without a keyword.
  if (section.pressure && conditions.clouds) return false;
  if (parsed.visibility && conditions.visibility) {
    if (!parsed.isCavok) return false;
  } else if (parsed.visibility) {
    conditions.visibility = parsed.visibility;
  }
  if (parsed.isCavok) conditions.isCavok = true;
  if (parsed.weather) conditions.weather = (conditions.weather ?? []).concat(parsed.weather);
  if (parsed.clouds) conditions.clouds = (conditions.clouds ?? []).concat(parsed.clouds);
  return true;
}

function addGroup(section: ParsedSection, group: string): boolean {
  const { conditions } = section;
  const wind = conditions.wind ? undefined : parseWindGroup(group);
  if (wind) {
    conditions.wind = wind;
    return true;
  }
  const variableRange = parseVariableRange(group);
  if (variableRange && conditions.wind) {
    conditions.wind.variableRange = variableRange;
    return true;
  }
  // A directional visibility with no main value before it is the only one; some stations append M for metres.
  const isOnlyVisibility = !conditions.visibility && /^\d{4}(?:[NESW]{1,2}|M)$/.test(group);
  const parsed = parseSpecialCloudGroup(group) ?? parseGroup(isOnlyVisibility ? group.slice(0, 4) : group);
  if (parsed) return addElements(section, parsed);

  const item = parseSupplementaryGroup(group);
  if (item) section.supplementaryItems.push(item);
  return item !== undefined || MISSING_ELEMENT_PATTERN.test(group);
}

/** Parses the groups of a METAR body, a trend or a TAF period. */
export function parseSection(groups: string[]): ParsedSection {
  const section: ParsedSection = { conditions: {}, supplementaryItems: [], undecodedGroups: [] };
  for (const group of groups) if (!addGroup(section, group)) section.undecodedGroups.push(group);
  return section;
}

/** Applies a change group: each element that `change` states replaces the one in `base`. */
export function mergeConditions(base: Conditions, change: Conditions): Conditions {
  const endsCavok = change.visibility ?? change.clouds?.[0] ?? change.weather?.[0];
  return {
    wind: change.wind ?? base.wind,
    visibility: change.visibility ?? base.visibility,
    weather: change.weather ?? base.weather,
    clouds: change.clouds ?? base.clouds,
    isCavok: change.isCavok ?? (endsCavok ? undefined : base.isCavok),
  };
}
