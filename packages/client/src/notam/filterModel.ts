import {
  formatUtcDateTime,
  formatUtcDayMonth,
  formatUtcTime,
  type NotamCategory,
  type NotamFilter,
  type NotamList,
} from '@downroute/aviation';

import type { NotamListState } from './useNotamList';

export const NOTAM_TIME_FILTER_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'In force' },
];

/** The first option, whose value is null, selects every category. */
export function listNotamCategoryOptions(list: NotamList): { value: NotamCategory | null; label: string }[] {
  return [
    { value: null, label: 'All types' },
    ...list.categories.map(({ category, label, count }) => ({
      value: category,
      label: `${label} (${count})`,
    })),
  ];
}

/** "Now 14:30Z", "3 May 14:30Z", or "STA 3 May 14:30Z" for the arrival */
export function formatNotamFilterTime({ isNow, arrivalTime, filter: { at } }: NotamListState): string {
  if (isNow) return `Now ${formatUtcTime(at)}`;
  const isArrival = at.getTime() === arrivalTime?.getTime();
  return `${isArrival ? 'STA ' : ''}${formatUtcDayMonth(at)} ${formatUtcTime(at)}`;
}

/** The empty state of a list in which `filter` hides every notice. */
export function describeEmptyNotamFilter({ category, at }: NotamFilter): { title: string; message: string } {
  return {
    title: 'The filter hides every NOTAM',
    message: `None of these notices${category ? ' in this category' : ''} is in force at ${formatUtcDateTime(at)}.`,
  };
}
