import type { Duty, Sector } from '../duty';
import { parseRoster } from '../import/parseRoster';
import type { ParsedDuty, ParsedRoster, RosterOptions } from '../import/types';

/** Parses "04 06:30" as that day and UTC time in October 2027. */
export function parseTime(text: string): Date {
  return new Date(`2027-10-${text.replace(' ', 'T')}:00Z`);
}

export function formatTime(time: Date): string {
  return time.toISOString().slice(8, 16).replace('T', ' ');
}

export function createSector(route: string, std: string, sta: string, fields: Partial<Sector> = {}): Sector {
  const [dep = '', arr = ''] = route.split('-');
  return {
    id: `${route} ${std}`,
    flightNo: '',
    dep,
    arr,
    std: parseTime(std),
    sta: parseTime(sta),
    isPositioning: false,
    ...fields,
  };
}

export function createDuty(reportAt: string, endAt: string, fields: Partial<Duty> = {}): Duty {
  return {
    id: reportAt,
    type: 'flight',
    title: '',
    reportAt: parseTime(reportAt),
    endAt: parseTime(endAt),
    source: 'manual',
    importUid: null,
    importKey: null,
    isAllDay: false,
    isAugmented: false,
    isReportEstimated: false,
    isEndEstimated: false,
    callOut: null,
    sectors: [],
    ...fields,
  };
}

export function createRawEvent(...lines: string[]): string {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

/** Creates an event with UTC times in the format of `parseTime`. */
export function createEvent(summary: string, start: string, end: string, ...lines: string[]): string {
  const formatValue = (text: string): string =>
    parseTime(text)
      .toISOString()
      .replace(/[-:]|\.000/g, '');
  return createRawEvent(
    `SUMMARY:${summary}`,
    `DTSTART:${formatValue(start)}`,
    `DTEND:${formatValue(end)}`,
    ...lines,
  );
}

export function createCalendar(components: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');
}

export function parseEvents(
  components: string[],
  options: RosterOptions = { floatingTimeZone: 'UTC' },
): ParsedRoster {
  return parseRoster(createCalendar(components), options);
}

/** Renders a duty as one line and one per sector; "~" marks an estimate and "DH" positioning. */
export function describeDuty(duty: ParsedDuty): string[] {
  const reportAt = `${duty.isReportEstimated ? '~' : ''}${formatTime(duty.reportAt)}`;
  const endAt = `${duty.isEndEstimated ? '~' : ''}${formatTime(duty.endAt)}`;
  return [
    `${duty.type} ${reportAt} to ${endAt}`,
    ...duty.sectors.map(({ flightNo, dep, arr, std, sta, isPositioning }) =>
      `${isPositioning ? 'DH' : ''} ${flightNo} ${dep}-${arr} ${formatTime(std)} to ${formatTime(sta)}`.trim(),
    ),
  ];
}

export function describeEvents(components: string[], options?: RosterOptions): string[] {
  return parseEvents(components, options).duties.flatMap(describeDuty);
}
