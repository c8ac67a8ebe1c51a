import type { CloudLayer, Conditions, FlightCategory, Visibility } from './types';
import { METERS_PER_STATUTE_MILE } from './units';

/** From best to worst. */
const CATEGORIES: FlightCategory[] = ['VFR', 'MVFR', 'IFR', 'LIFR'];

function formsCeiling({ cover }: CloudLayer): boolean {
  return cover === 'BKN' || cover === 'OVC' || cover === 'VV';
}

/** Returns the lowest broken or overcast layer, or the vertical visibility. */
export function findCeiling(clouds: CloudLayer[] | undefined): CloudLayer | undefined {
  const layers = clouds?.filter(formsCeiling) ?? [];
  return layers.sort((first, second) => (first.baseFt ?? 1e6) - (second.baseFt ?? 1e6))[0];
}

function categorizeCeiling(clouds: CloudLayer[] | undefined): FlightCategory | undefined {
  if (!clouds) return undefined;
  const ceiling = findCeiling(clouds);
  if (!ceiling) return 'VFR';
  if (ceiling.baseFt === undefined) {
    // Layers are listed upwards. After a measured layer, BKN/// is how observers report high cloud.
    return ceiling.cover !== 'VV' && clouds[0]?.baseFt !== undefined ? 'VFR' : undefined;
  }
  if (ceiling.baseFt < 500) return 'LIFR';
  if (ceiling.baseFt < 1000) return 'IFR';
  return ceiling.baseFt <= 3000 ? 'MVFR' : 'VFR';
}

function categorizeVisibility(visibility: Visibility | undefined): FlightCategory | undefined {
  if (!visibility) return undefined;
  const boundOffset = visibility.bound ? (visibility.bound === 'above' ? 0.001 : -0.001) : 0;
  const miles = Math.round((visibility.meters / METERS_PER_STATUTE_MILE) * 1000) / 1000 + boundOffset;
  if (miles < 1) return 'LIFR';
  if (miles < 3) return 'IFR';
  return miles <= 5 ? 'MVFR' : 'VFR';
}

/** Higher is worse; -1 for an unknown category. */
export function getCategoryRank(category: FlightCategory | undefined): number {
  return category ? CATEGORIES.indexOf(category) : -1;
}

/**
 * Returns the worse of the ceiling's and the visibility's US flight category.
 * VFR requires both elements, so that a failed sensor never reads as good weather.
 */
export function getFlightCategory({ clouds, visibility }: Conditions): FlightCategory | undefined {
  const ranks = [
    getCategoryRank(categorizeCeiling(clouds)),
    getCategoryRank(categorizeVisibility(visibility)),
  ];
  const worstRank = Math.max(...ranks);
  return worstRank === 0 && ranks.includes(-1) ? undefined : CATEGORIES[worstRank];
}
