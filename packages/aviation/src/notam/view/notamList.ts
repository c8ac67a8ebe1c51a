import type { NotamCategory } from '../language';
import { findNotamAirport, isFirLocation } from '../location';
import { SEVERITY_RANKS } from '../severity';
import { getNotamStatus } from '../status';
import type { DecodedNotam, NotamStatus } from '../types';
import { NOTAM_CATEGORY_LABELS } from './labels';

export interface NotamFilter {
  /** The time at which each status is evaluated. */
  at: Date;
  /** Hides what is known not to apply at `at`. A notice of unknown status always passes. */
  isInForceOnly: boolean;
  /** Absent for all categories. */
  category?: NotamCategory;
}

export interface NotamListItem {
  /** Unique in the list and stable across filters. */
  key: string;
  notam: DecodedNotam;
  status: NotamStatus;
}

export interface NotamGroup {
  key: string;
  /** The ICAO code, or the location as written. Absent for notices that name no location. */
  code?: string;
  name?: string;
  isAirport: boolean;
  /** The critical notices in `items` that are, or may be, in force. */
  criticalCount: number;
  items: NotamListItem[];
}

export interface NotamList {
  groups: NotamGroup[];
  /** Every category in the input, with the number of its notices that pass the time filter. */
  categories: { category: NotamCategory; label: string; count: number }[];
  visibleCount: number;
  hiddenByTimeCount: number;
  /** Notices that pass the time filter but are in another category. */
  hiddenByCategoryCount: number;
}

type GroupIdentity = Omit<NotamGroup, 'criticalCount' | 'items'>;

const STATUS_RANKS: Record<NotamStatus, number> = {
  active: 0,
  unknown: 0,
  inactive: 1,
  upcoming: 1,
  expired: 2,
};

export function mayBeInForce(status: NotamStatus): boolean {
  return STATUS_RANKS[status] === 0;
}

/** A notice is listed under each airport that it names, or else under its first location. */
function identifyGroups(notam: DecodedNotam): GroupIdentity[] {
  const airports = new Set(notam.locations.flatMap((location) => findNotamAirport(notam, location) ?? []));
  if (airports.size > 0) {
    return [...airports].map(({ icao, name }) => ({ key: icao, code: icao, name, isAirport: true }));
  }
  const code = notam.locations[0];
  if (code === undefined) return [{ key: 'none', name: 'Location not stated', isAirport: false }];
  const name = isFirLocation(notam, code) ? 'Flight information region' : undefined;
  return [{ key: `area ${code}`, code, name, isAirport: false }];
}

/** What applies comes before what does not; within each, the most severe comes first. */
function getItemRank({ notam, status }: NotamListItem): number {
  return STATUS_RANKS[status] * Object.keys(SEVERITY_RANKS).length + SEVERITY_RANKS[notam.severity];
}

function sortGroups(groups: NotamGroup[]): NotamGroup[] {
  for (const group of groups) group.items.sort((left, right) => getItemRank(left) - getItemRank(right));
  const getGroupRank = ({ items: [firstItem] }: NotamGroup): number =>
    firstItem ? getItemRank(firstItem) : 0;
  return groups.sort(
    (left, right) =>
      Number(right.isAirport) - Number(left.isAirport) || getGroupRank(left) - getGroupRank(right),
  );
}

/** Filters `notams` and groups them by airport. Airports precede regions, and ties keep the input order. */
export function createNotamList(notams: readonly DecodedNotam[], filter: NotamFilter): NotamList {
  const groups = new Map<string, NotamGroup>();
  const categoryCounts = new Map<NotamCategory, number>();
  let hiddenByTimeCount = 0;
  let hiddenByCategoryCount = 0;
  notams.forEach((notam, index) => {
    const status = getNotamStatus(notam, filter.at);
    const passesTimeFilter = !filter.isInForceOnly || mayBeInForce(status);
    categoryCounts.set(notam.category, (categoryCounts.get(notam.category) ?? 0) + Number(passesTimeFilter));
    if (!passesTimeFilter) {
      hiddenByTimeCount += 1;
    } else if (filter.category !== undefined && notam.category !== filter.category) {
      hiddenByCategoryCount += 1;
    } else {
      for (const identity of identifyGroups(notam)) {
        const group = groups.get(identity.key) ?? { ...identity, criticalCount: 0, items: [] };
        groups.set(identity.key, group);
        group.name ??= identity.name;
        group.items.push({ key: `${identity.key} ${index}`, notam, status });
        if (notam.severity === 'critical' && mayBeInForce(status)) group.criticalCount += 1;
      }
    }
  });
  return {
    groups: sortGroups([...groups.values()]),
    categories: (Object.keys(NOTAM_CATEGORY_LABELS) as NotamCategory[]).flatMap((category) => {
      const count = categoryCounts.get(category);
      return count === undefined ? [] : { category, label: NOTAM_CATEGORY_LABELS[category], count };
    }),
    visibleCount: notams.length - hiddenByTimeCount - hiddenByCategoryCount,
    hiddenByTimeCount,
    hiddenByCategoryCount,
  };
}

/** "Hidden: 2 not in force, 1 in other categories". Undefined when the filter hides nothing. */
export function describeHiddenNotams({
  hiddenByTimeCount,
  hiddenByCategoryCount,
}: NotamList): string | undefined {
  const reasons = [
    hiddenByTimeCount > 0 && `${hiddenByTimeCount} not in force`,
    hiddenByCategoryCount > 0 && `${hiddenByCategoryCount} in other categories`,
  ].filter(Boolean);
  return reasons.length > 0 ? `Hidden: ${reasons.join(', ')}` : undefined;
}
