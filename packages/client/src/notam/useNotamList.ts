import {
  createNotamList,
  type DecodedNotam,
  MINUTE_MS,
  type NotamCategory,
  type NotamFilter,
  type NotamGroup,
  type NotamList,
  type NotamListItem,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import { useNow } from '../session/hooks';

export interface NotamListState {
  list: NotamList;
  filter: NotamFilter;
  /** True while `filter.at` follows the clock. */
  isNow: boolean;
  arrivalTime?: Date;
  /** Shows what is in force at `time`, or at the present when it is null. */
  chooseTime: (time: Date | null) => void;
  setIsInForceOnly: (isInForceOnly: boolean) => void;
  setCategory: (category: NotamCategory | undefined) => void;
  showAll: () => void;
}

/**
 * Filters and groups `notams`, which must keep its identity between renders. Statuses are evaluated at
 * `arrivalTime`, or else at the present, until the pilot chooses a time.
 */
export function useNotamList(notams: readonly DecodedNotam[], arrivalTime?: Date): NotamListState {
  const now = useNow(MINUTE_MS);
  const [chosenTime, setChosenTime] = useState<Date | null>();
  const [isInForceOnly, setIsInForceOnly] = useState(false);
  const [category, setCategory] = useState<NotamCategory>();
  const fixedTime = chosenTime === undefined ? arrivalTime : chosenTime;
  const atMs = (fixedTime ?? now).getTime();
  const filter = useMemo(
    () => ({ at: new Date(atMs), isInForceOnly, category }),
    [atMs, isInForceOnly, category],
  );
  const list = useMemo(() => createNotamList(notams, filter), [notams, filter]);

  return {
    list,
    filter,
    isNow: !fixedTime,
    arrivalTime,
    chooseTime(time) {
      setChosenTime(time);
      setIsInForceOnly(true);
    },
    setIsInForceOnly,
    setCategory,
    showAll() {
      setIsInForceOnly(false);
      setCategory(undefined);
    },
  };
}

/** Flattens `groups` for a virtualized list: each group's heading, unless omitted, precedes its notices. */
export function useNotamRows(groups: NotamGroup[], hasHeadings: boolean): (NotamGroup | NotamListItem)[] {
  return useMemo(
    () => groups.flatMap((group) => (hasHeadings ? [group, ...group.items] : group.items)),
    [groups, hasHeadings],
  );
}
