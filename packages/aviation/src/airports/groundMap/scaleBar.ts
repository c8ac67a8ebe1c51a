import { formatThousands } from '../../weather/units';
import { METERS_PER_FOOT } from '../geometry';

const MAX_BAR_WIDTH = 100;

/** Returns the longest round distance that fits the bar at `scale` points per metre, and its width. */
export function createScaleBar(scale: number, unit: 'meters' | 'feet'): { width: number; label: string } {
  const pointsPerUnit = unit === 'feet' ? scale * METERS_PER_FOOT : scale;
  const maxDistance = MAX_BAR_WIDTH / pointsPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistance) ?? 1);
  return {
    width: distance * pointsPerUnit,
    label: `${formatThousands(distance)} ${unit === 'feet' ? 'ft' : 'm'}`,
  };
}
