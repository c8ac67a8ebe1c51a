import type { CloudLayer, Conditions, Wind } from './types';
import { formatThousands, formatVisibility, type UnitPreferences } from './units';

const COVER_NAMES = { FEW: 'few', SCT: 'scattered', BKN: 'broken', OVC: 'overcast' };
const CLOUD_TYPE_NAMES = { CB: 'cumulonimbus', TCU: 'towering cumulus' };

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "090°" */
export function formatDirection(directionDeg: number): string {
  return `${String(Math.round(directionDeg)).padStart(3, '0')}°`;
}

export function isCalm({ speedKt, gustKt }: Wind): boolean {
  return speedKt === 0 && !gustKt;
}

/** "300° 20G32 kt", "VRB 3 kt" or "Calm" */
export function formatWind(wind: Wind): string {
  if (isCalm(wind)) return 'Calm';
  const direction = wind.directionDeg === 'VRB' ? 'VRB' : formatDirection(wind.directionDeg);
  const speed = `${wind.speedKt}${wind.gustKt ? `G${wind.gustKt}` : ''}${wind.isAboveScale ? '+' : ''} kt`;
  return wind.isDirectionMissing ? speed : `${direction} ${speed}`;
}

/** "300° at 20 kt, gusting 32 kt, varying between 270° and 330°" */
export function describeWind(wind: Wind): string {
  if (isCalm(wind)) return 'calm';
  const { directionDeg, speedKt, gustKt, variableRange } = wind;
  const direction = directionDeg === 'VRB' ? 'variable' : formatDirection(directionDeg);
  const bound = wind.isAboveScale ? 'more than ' : '';
  const speed = `${gustKt ? '' : bound}${speedKt} kt`;
  return [
    wind.isDirectionMissing ? `${speed}, direction not reported` : `${direction} at ${speed}`,
    gustKt && `gusting ${bound}${gustKt} kt`,
    variableRange &&
      `varying between ${formatDirection(variableRange.fromDeg)} and ${formatDirection(variableRange.toDeg)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function describeCloudLayer({ cover, baseFt, type }: CloudLayer): string {
  const height = baseFt === undefined ? undefined : `${formatThousands(baseFt)} ft`;
  if (cover === 'VV') return `sky obscured, vertical visibility ${height ?? 'not reported'}`;
  const name =
    [cover && COVER_NAMES[cover], type && CLOUD_TYPE_NAMES[type]].filter(Boolean).join(' ') || 'cloud';
  return height ? `${name} at ${height}` : `${name} at an unknown height`;
}

export function describeClouds({ clouds, isCavok }: Conditions): string | undefined {
  if (isCavok && !clouds?.length) return 'no cloud below 5,000 ft, and no CB or TCU';
  return clouds && (clouds.map(describeCloudLayer).join(', ') || 'no significant cloud');
}

export function describeWeatherPhenomena({ weather }: Conditions): string | undefined {
  return weather && (weather.map(({ description }) => description).join(', ') || 'no significant weather');
}

/** Describes the elements that `conditions` states, one phrase each. */
export function describeConditions(conditions: Conditions, units: UnitPreferences): string[] {
  const { wind, visibility, isCavok } = conditions;
  const skyPhrases = isCavok
    ? ['CAVOK']
    : [
        visibility && `visibility ${formatVisibility(visibility, units)}`,
        describeWeatherPhenomena(conditions),
        describeClouds(conditions),
      ];
  return [wind && `wind ${describeWind(wind)}`, ...skyPhrases].flatMap((phrase) =>
    phrase ? capitalizeFirst(phrase) : [],
  );
}

/** Joins phrases into one paragraph in which a number and its unit stay on the same line. */
export function joinPhrases(phrases: string[]): string {
  return phrases.join('. ').replace(/ (?=(?:ft|k?m|kt|SM)\b)/g, '\u00a0');
}
