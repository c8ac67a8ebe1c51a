import type { DateRange, DaySet, MonthDay } from './types';

/** Orders dates within a year. Days without a month are ordered within a month. */
export function getDateOrdinal({ month = 0, day }: MonthDay): number {
  return month * 100 + day;
}

export function isDateInRange(date: Date, { first, last }: DateRange): boolean {
  const month = first.month === undefined ? undefined : date.getUTCMonth() + 1;
  const ordinal = getDateOrdinal({ month, day: date.getUTCDate() });
  const isFromFirst = ordinal >= getDateOrdinal(first);
  const isToLast = ordinal <= getDateOrdinal(last);
  return getDateOrdinal(first) <= getDateOrdinal(last) ? isFromFirst && isToLast : isFromFirst || isToLast;
}

export function isDaySetEmpty({ weekdays, dates }: DaySet): boolean {
  return weekdays.length === 0 && dates.length === 0;
}

/** A selection with both weekdays and dates, such as "MAY 04-15 MON-FRI", requires both. */
export function isDaySelected(date: Date, { weekdays, dates }: DaySet): boolean {
  return (
    (weekdays.length === 0 || weekdays.includes(date.getUTCDay())) &&
    (dates.length === 0 || dates.some((range) => isDateInRange(date, range)))
  );
}

/** An exclusion with both weekdays and dates, such as "EXC SUN APR 06", applies to either. */
export function isDayExcluded(date: Date, { weekdays, dates }: DaySet): boolean {
  return weekdays.includes(date.getUTCDay()) || dates.some((range) => isDateInRange(date, range));
}
