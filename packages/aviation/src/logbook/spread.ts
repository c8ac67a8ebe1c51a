import { formatDuration } from '../time';
import { getEntryClock, type LogEntry, type PilotRole } from './entry';
import type { LogbookPage } from './pages';
import type { LogTotals } from './totals';

/** One column of the paper layout, for the screens and the PDF. */
export interface SpreadColumn {
  key: string;
  /** Adjacent columns with the same group share a heading above their own. */
  group: string;
  heading: string;
  /** Relative to the other columns. */
  width: number;
  /** Free text, which is left-aligned and wraps. */
  isText?: boolean;
  formatEntry: (entry: LogEntry) => string;
  formatTotal?: (totals: LogTotals) => string;
}

export const CERTIFICATION_TEXT = 'I certify that the entries in this log are true.';

const formatNonZeroDuration = (minutes: number): string => (minutes > 0 ? formatDuration(minutes) : '');

function createRoleColumn(role: PilotRole, heading: string): SpreadColumn {
  return {
    key: role,
    group: 'Pilot function time',
    heading,
    width: 52,
    formatEntry: (entry) => (entry.role === role ? formatDuration(entry.blockMin) : ''),
    formatTotal: (totals) => formatDuration(totals[`${role}Min`]),
  };
}

function createLandingColumn(key: 'landingsDay' | 'landingsNight', heading: string): SpreadColumn {
  return {
    key,
    group: 'Landings',
    heading,
    width: 35,
    formatEntry: (entry) => String(entry[key] || ''),
    formatTotal: (totals) => String(totals[key]),
  };
}

export const LEFT_PAGE_COLUMNS: readonly SpreadColumn[] = [
  {
    key: 'date',
    group: 'Date',
    heading: 'dd/mm/yy',
    width: 56,
    formatEntry: ({ date }) => `${date.slice(8)}/${date.slice(5, 7)}/${date.slice(2, 4)}`,
  },
  { key: 'type', group: 'Aircraft', heading: 'Type', width: 42, formatEntry: (entry) => entry.aircraftType },
  {
    key: 'registration',
    group: 'Aircraft',
    heading: 'Reg.',
    width: 52,
    formatEntry: (entry) => entry.registration,
  },
  { key: 'dep', group: 'Departure', heading: 'Place', width: 35, formatEntry: (entry) => entry.dep },
  {
    key: 'offBlock',
    group: 'Departure',
    heading: 'UTC',
    width: 37,
    formatEntry: (entry) => getEntryClock(entry.offBlock),
  },
  { key: 'arr', group: 'Arrival', heading: 'Place', width: 35, formatEntry: (entry) => entry.arr },
  {
    key: 'onBlock',
    group: 'Arrival',
    heading: 'UTC',
    width: 37,
    formatEntry: (entry) => getEntryClock(entry.onBlock),
  },
  {
    key: 'block',
    group: 'Total',
    heading: 'time',
    width: 56,
    formatEntry: (entry) => formatDuration(entry.blockMin),
    formatTotal: (totals) => formatDuration(totals.blockMin),
  },
];

/** The right page without its remarks, which a narrow screen puts below each row. */
export const RIGHT_PAGE_COLUMNS: readonly SpreadColumn[] = [
  {
    key: 'picName',
    group: 'Name',
    heading: 'of PIC',
    width: 66,
    isText: true,
    formatEntry: (entry) => entry.picName || (entry.role === 'pic' ? 'Self' : ''),
  },
  createRoleColumn('pic', 'PIC'),
  createRoleColumn('copilot', 'Co-pilot'),
  createRoleColumn('dual', 'Dual'),
  {
    key: 'night',
    group: 'Night',
    heading: 'time',
    width: 52,
    formatEntry: (entry) => formatNonZeroDuration(entry.nightMin),
    formatTotal: (totals) => formatDuration(totals.nightMin),
  },
  createLandingColumn('landingsDay', 'Day'),
  createLandingColumn('landingsNight', 'Night'),
];

export const SPREAD_COLUMNS: readonly SpreadColumn[] = [
  ...LEFT_PAGE_COLUMNS,
  ...RIGHT_PAGE_COLUMNS,
  {
    key: 'remarks',
    group: 'Remarks',
    heading: 'and endorsements',
    width: 136,
    isText: true,
    formatEntry: (entry) => entry.remarks,
  },
];

export function sumColumnWidths(columns: readonly SpreadColumn[]): number {
  return columns.reduce((sum, column) => sum + column.width, 0);
}

export function groupSpreadColumns(
  columns: readonly SpreadColumn[],
): { heading: string; columns: SpreadColumn[] }[] {
  const headings = Array.from(new Set(columns.map((column) => column.group)));
  return headings.map((heading) => ({
    heading,
    columns: columns.filter((column) => column.group === heading),
  }));
}

/** Returns the number of leading columns that a total row's label spans. */
export function countLabelColumns(columns: readonly SpreadColumn[]): number {
  return columns.findIndex((column) => column.formatTotal);
}

export function listTotalRows(page: LogbookPage): { label: string; totals: LogTotals }[] {
  return [
    { label: 'This page', totals: page.pageTotals },
    { label: 'Previous pages', totals: page.previousTotals },
    { label: 'Total', totals: page.totals },
  ];
}
