import { DAY_MS } from '../../time';
import { doDutiesOverlap, type DutyPeriod } from '../duty';

export interface DutyIndex<Item> {
  findOverlapping: (period: DutyPeriod) => Item[];
}

function listDayNumbers({ reportAt, endAt }: DutyPeriod): number[] {
  const firstDay = Math.floor(reportAt.getTime() / DAY_MS);
  const dayCount = Math.floor(endAt.getTime() / DAY_MS) - firstDay + 1;
  return Array.from({ length: dayCount }, (_, offset) => firstDay + offset);
}

/** Buckets duties by UTC day, so that finding the overlaps of every duty takes linear time. */
export function createDutyIndex<Item extends DutyPeriod>(duties: readonly Item[]): DutyIndex<Item> {
  const dutiesByDay = new Map<number, Item[]>();
  for (const duty of duties) {
    for (const dayNumber of listDayNumbers(duty)) {
      const bucket = dutiesByDay.get(dayNumber);
      if (bucket) bucket.push(duty);
      else dutiesByDay.set(dayNumber, [duty]);
    }
  }
  return {
    findOverlapping: (period) => {
      const candidates = new Set(
        listDayNumbers(period).flatMap((dayNumber) => dutiesByDay.get(dayNumber) ?? []),
      );
      return [...candidates].filter((duty) => doDutiesOverlap(duty, period));
    },
  };
}
