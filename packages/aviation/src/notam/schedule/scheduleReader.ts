import { DAY_MS, MINUTE_MS } from '../../time/format';
import type { ScheduleToken } from './tokenize';
import type { DailyPeriod, DateRange, DaySet, MonthDay } from './types';

type NumberKind = 'weekday' | 'month' | 'day';

/**
 * Reads the elements of a schedule from its tokens. A read method that finds no element returns undefined;
 * an incomplete element leaves a token that no method accepts.
 */
export class ScheduleReader {
  /** The ranges that took their month from an earlier date although their day number is lower. */
  readonly rangesWithDoubtfulMonth: DateRange[] = [];
  private index = 0;
  private previousDate?: MonthDay;

  /** `year` decides the length of February in a period that spans several days. */
  constructor(
    private readonly tokens: ScheduleToken[],
    private readonly year: number,
  ) {}

  isAtEnd(): boolean {
    return this.index >= this.tokens.length;
  }

  /** Consumes the next token if it is of `kind`. */
  accept(kind: ScheduleToken['kind']): boolean {
    const isMatch = this.tokens[this.index]?.kind === kind;
    if (isMatch) this.index += 1;
    return isMatch;
  }

  /** Reads weekdays, dates and ranges of either; the result is empty for DAILY and when there are none. */
  readDays(): DaySet {
    const days: DaySet = { weekdays: [], dates: [] };
    for (;;) {
      const weekdays = this.readWeekdays();
      const range = weekdays ? undefined : this.readDateRange();
      if (weekdays) days.weekdays.push(...weekdays);
      else if (range) days.dates.push(range);
      else if (!this.accept('daily')) return days;
    }
  }

  /** Reads "0600-1800", "SR-SS", "H24" or a period that ends on a later day than the last one in `days`. */
  readPeriod(days: DaySet): DailyPeriod | undefined {
    const startIndex = this.index;
    const first = this.tokens[this.index++];
    if (first?.kind === 'period') return first.period;
    if (first?.kind === 'time' && this.accept('dash')) {
      const dayCount = this.readDayCount(days);
      const last = this.tokens[this.index++];
      if (last?.kind === 'time' && !Number.isNaN(dayCount))
        return { start: first.time, end: last.time, dayCount };
    }
    this.index = startIndex;
    return undefined;
  }

  /** Reads "2603020600 TO 2603021800". */
  readAbsolutePeriod(): { date: DateRange; period: DailyPeriod } | undefined {
    const first = this.tokens[this.index];
    const dash = this.tokens[this.index + 1];
    const last = this.tokens[this.index + 2];
    if (first?.kind !== 'dateTime' || dash?.kind !== 'dash' || last?.kind !== 'dateTime') return undefined;
    const [startMs, endMs] = [first.dateTime.getTime(), last.dateTime.getTime()];
    if (endMs <= startMs) return undefined;
    this.index += 3;
    const date = { month: first.dateTime.getUTCMonth() + 1, day: first.dateTime.getUTCDate() };
    return {
      date: { first: date, last: date },
      period: {
        start: { minutes: (startMs % DAY_MS) / MINUTE_MS },
        end: { minutes: (endMs % DAY_MS) / MINUTE_MS },
        dayCount: Math.floor(endMs / DAY_MS) - Math.floor(startMs / DAY_MS),
      },
    };
  }

  private peekNumber(kind: NumberKind, offset = 0): number | undefined {
    const token = this.tokens[this.index + offset];
    return token?.kind === kind ? token.value : undefined;
  }

  private readNumber(kind: NumberKind): number | undefined {
    const value = this.peekNumber(kind);
    if (value !== undefined) this.index += 1;
    return value;
  }

  private readWeekdays(): number[] | undefined {
    const first = this.readNumber('weekday');
    if (first === undefined) return undefined;
    const last = this.peekNumber('weekday', 1);
    if (last === undefined || !this.accept('dash')) return [first];
    this.index += 1;
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);
  }

  /** Reads "MAR 02", or "02" in the month named last. */
  private readDate(): MonthDay | undefined {
    const namedMonth = this.peekNumber('day', 1) === undefined ? undefined : this.readNumber('month');
    const day = this.readNumber('day');
    if (day === undefined) return undefined;
    this.previousDate = { month: namedMonth ?? this.previousDate?.month, day };
    return this.previousDate;
  }

  private readDateRange(): DateRange | undefined {
    const startIndex = this.index;
    const { previousDate } = this;
    const hasNamedMonth = this.peekNumber('month') !== undefined;
    const first = this.readDate();
    if (!first) return undefined;
    const last = this.accept('dash') ? this.readDate() : first;
    const isBackward = first.month !== undefined && last?.month === first.month && last.day < first.day;
    // "02 MAR" and "02-05 MAR" put the month last, which cannot be told from the next rule's month.
    const hasLateMonth = first.month === undefined && (last?.month ?? this.peekNumber('month')) !== undefined;
    if (!last || isBackward || hasLateMonth) {
      this.index = startIndex;
      return undefined;
    }
    const range = { first, last };
    if (!hasNamedMonth && previousDate?.month !== undefined && first.day < previousDate.day) {
      this.rangesWithDoubtfulMonth.push(range);
    }
    return range;
  }

  /** Reads the day on which a period ends, and returns its distance from the start day: NaN when that is unclear. */
  private readDayCount({ weekdays, dates }: DaySet): number | undefined {
    const endWeekday = this.readNumber('weekday');
    if (endWeekday !== undefined)
      return weekdays.length === 1 ? (endWeekday - (weekdays[0] ?? 0) + 7) % 7 : NaN;
    const endDate = this.readDate();
    if (!endDate) return undefined;
    const range = dates[0];
    if (!range || dates.length > 1 || range.first !== range.last) return NaN;
    const startMonth = range.first.month ?? endDate.month ?? 1;
    const endMonth = endDate.month ?? startMonth;
    const endYear = endMonth < startMonth ? this.year + 1 : this.year;
    const durationMs =
      Date.UTC(endYear, endMonth - 1, endDate.day) - Date.UTC(this.year, startMonth - 1, range.first.day);
    return durationMs >= 0 ? durationMs / DAY_MS : NaN;
  }
}
