/** `minutes` counts from midnight UTC, or from `sunEvent` when there is one. */
export interface TimeOfDay {
  minutes: number;
  sunEvent?: 'sunrise' | 'sunset';
}

export interface DailyPeriod {
  start: TimeOfDay;
  end: TimeOfDay;
  /** The days from start to end, as in "FRI 2300-MON 0500". Without it, the next occurrence of `end` ends the period. */
  dayCount?: number;
}

/** `month` is one-based, and absent when the schedule names days of the month alone. */
export interface MonthDay {
  month?: number;
  day: number;
}

/** An inclusive range without a year. It wraps when `last` is before `first`. */
export interface DateRange {
  first: MonthDay;
  last: MonthDay;
}

/** Weekdays are numbered like `Date.getUTCDay()`. An empty list does not restrict. */
export interface DaySet {
  weekdays: number[];
  dates: DateRange[];
}

/** Each of `periods` starts on every day that `days` selects and `excludedDays` does not. */
export interface ScheduleRule {
  days: DaySet;
  excludedDays: DaySet;
  periods: DailyPeriod[];
}

export interface NotamSchedule {
  rawText: string;
  /** False when any part of `rawText` was not understood; `rules` is then empty. */
  isParsed: boolean;
  rules: ScheduleRule[];
}

export interface TimeInterval {
  start: Date;
  end: Date;
}
