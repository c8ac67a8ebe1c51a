import type { Wind } from './types';

const WIND_PATTERN = /^E?(\d{3}|VRB|\/{3})(P?)(\d{2,3})(?:G(P?)(\d{2,3}))?(KTS?|MPS|KMH|KM\/H)$/;
const KNOTS_PER_UNIT: Record<string, number> = { MP: 3600 / 1852, KM: 1000 / 1852, KT: 1 };

/** Parses a wind group into knots. metar-taf-parser misreads KMH, P99 and three-digit speeds. */
export function parseWindGroup(group: string): Wind | undefined {
  const match = WIND_PATTERN.exec(group);
  if (!match) return undefined;
  const [, direction, speedBound, speed, gustBound, gust, unit = ''] = match;
  const directionDeg = Number(direction);
  if (directionDeg > 360) return undefined;

  const knotsPerUnit = KNOTS_PER_UNIT[unit.slice(0, 2)] ?? 1;
  const wind: Wind = {
    directionDeg: Number.isNaN(directionDeg) ? 'VRB' : directionDeg,
    speedKt: Math.round(Number(speed) * knotsPerUnit),
  };
  if (gust) wind.gustKt = Math.round(Number(gust) * knotsPerUnit);
  if (direction === '///') wind.isDirectionMissing = true;
  if (speedBound || gustBound) wind.isAboveScale = true;
  return wind;
}

export function parseVariableRange(group: string): Wind['variableRange'] {
  const match = /^([0-3]\d\d)V([0-3]\d\d)$/.exec(group);
  return match ? { fromDeg: Number(match[1]), toDeg: Number(match[2]) } : undefined;
}
