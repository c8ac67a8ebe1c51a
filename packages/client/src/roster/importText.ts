import {
  AIRPORT_LOCAL_TIME,
  type DutyPeriod,
  formatUtcDate,
  formatUtcDayMonth,
  shiftToWallClock,
  type ImportWarning,
  type ParsedRoster,
  formatUtcDateTime,
  type SkippedEvent,
  type SkipReason,
} from '@downroute/aviation';

import { formatCount } from './dutyText';
import type { HomeBase } from './hooks';
import type { ImportPreview } from './importPreview';

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  cancelled: 'Cancelled',
  superseded: 'The file has a newer version',
  duplicate: 'Listed twice',
  hotel: 'Hotel or layover',
  transport: 'Pick-up or transport',
  rest: 'Rest period',
  office: 'Office work; add it by hand if it counts as duty',
  pairing_with_sectors: 'Trip; its flights are imported one by one',
  pairing_without_times: 'Trip without the date and time of each flight; add its duties by hand',
  unmatched_marker: 'Check-in or check-out without a duty',
  invalid_times: 'Its start or end is missing or impossible',
  unsupported_recurrence: 'Repeats in a way that cannot be imported',
  truncated: 'The file ends in the middle of this event; export it again',
};

export const IMPORT_WARNING_TEXTS: Record<ImportWarning, string> = {
  no_route: 'No route found. Check the type.',
  unknown_airport: 'An airport code is unknown, so a sector is missing.',
  estimated_sector_times: 'The file has no sector times, so they are estimated.',
  implausible_block_time: 'A sector is too short for its distance. Check the time zone.',
};

export const READING_FILE_TEXT = 'Reading your file…';

export interface FloatingZoneOption {
  /** A value of `floatingTimeZone`. */
  value: string;
  label: string;
  description: string;
}

export function listFloatingZoneOptions({ homeBase, homeTimeZone }: HomeBase): FloatingZoneOption[] {
  return [
    { value: 'UTC', label: 'UTC', description: 'Zulu times' },
    { value: homeTimeZone, label: 'Home base', description: `Local time at ${homeBase}` },
    {
      value: AIRPORT_LOCAL_TIME,
      label: 'Each airport',
      description: 'Local time where each flight departs and arrives',
    },
  ];
}

/** "1 Mar – 31 Mar 2027" or "1 Dec 2026 – 31 Jan 2027" */
function formatImportRange({ reportAt, endAt }: DutyPeriod, homeTimeZone: string): string {
  const start = shiftToWallClock(reportAt, homeTimeZone);
  const end = shiftToWallClock(new Date(endAt.getTime() - 1), homeTimeZone);
  const formatStart = start.getUTCFullYear() === end.getUTCFullYear() ? formatUtcDayMonth : formatUtcDate;
  return `${formatStart(start)} – ${formatUtcDate(end)}`;
}

/** Returns the label of the confirm button, or null when nothing is selected. */
export function formatImportAction({ savedDuties, removedDuties }: ImportPreview): string | null {
  const formatDuties = (count: number): string => formatCount(count, 'duty', 'duties');
  if (savedDuties.length === 0)
    return removedDuties.length > 0 ? `Remove ${formatDuties(removedDuties.length)}` : null;
  return `Import ${formatDuties(savedDuties.length)}${removedDuties.length > 0 ? `, remove ${removedDuties.length}` : ''}`;
}

export function describeSkippedEvent({ startAt, reason }: SkippedEvent): string {
  return startAt ? `${formatUtcDateTime(startAt)} · ${SKIP_REASON_TEXTS[reason]}` : SKIP_REASON_TEXTS[reason];
}

export interface ImportSummary {
  title: string;
  range: string | undefined;
  zoneWarning: { title: string; message: string } | undefined;
  estimateNote: string | undefined;
}

export function summarizeImport(
  { duties, range, hasMislabelledZone }: ParsedRoster,
  homeTimeZone: string,
): ImportSummary {
  return {
    title:
      duties.length > 0
        ? `${formatCount(duties.length, 'duty', 'duties')} found`
        : 'No duties found in this file',
    range: range ? formatImportRange(range, homeTimeZone) : undefined,
    zoneWarning: hasMislabelledZone
      ? {
          title: 'Read as local time at each airport',
          message:
            'The file names one time zone, but its flights would be impossible in it. Check the times.',
        }
      : undefined,
    estimateNote: duties.some((duty) => duty.isReportEstimated || duty.isEndEstimated)
      ? '* marks a time that the file does not state: report is estimated at STD − 1:00, and the end at STA + 0:30.'
      : undefined,
  };
}
