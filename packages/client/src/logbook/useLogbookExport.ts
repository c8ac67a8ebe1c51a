import {
  formatDuration,
  formatEntryPeriod,
  getUtcCalendarDate,
  renderLogbookHtml,
  selectDateRange,
  type Logbook,
  type LogbookPeriod,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';
import { useBlockingTask } from '../forms/useBlockingTask';
import { useSession } from '../session/hooks';
import { useLogbook, type LogbookResult } from './hooks';

export const EXPORT_SCOPE_OPTIONS = [
  { value: false, label: 'All entries' },
  { value: true, label: 'Date range' },
];

interface LogbookExport {
  result: LogbookResult;
  hasRange: boolean;
  setHasRange: (hasRange: boolean) => void;
  range: LogbookPeriod;
  setRange: (range: LogbookPeriod) => void;
  rangeError: string | undefined;
  selection: Logbook;
  pilotName: string;
  periodText: string;
  stats: { label: string; value: string }[];
  /** False without entries, and while totals may be too low. */
  canExport: boolean;
  isExporting: boolean;
  /** Renders the selection's print layout and passes it to `printHtml`. */
  exportSelection: (printHtml: (html: string) => unknown) => Promise<void>;
}

function createYearToDate(): LogbookPeriod {
  const today = getUtcCalendarDate(new Date());
  return { from: `${today.slice(0, 4)}-01-01`, to: today };
}

export function useLogbookExport(): LogbookExport {
  const pilotName = useSession().user?.displayName ?? '';
  const result = useLogbook();
  const [hasRange, setHasRange] = useState(false);
  const [range, setRange] = useState(createYearToDate);
  const { isRunning, runTask } = useBlockingTask();
  const selection = useMemo(
    () => (hasRange ? selectDateRange(result.logbook, range) : result.logbook),
    [hasRange, range, result.logbook],
  );
  const { entries, pageCount, totals } = selection;
  return {
    result,
    hasRange,
    setHasRange,
    range,
    setRange,
    rangeError: range.to < range.from ? 'The range ends before it starts.' : undefined,
    selection,
    pilotName,
    periodText: formatEntryPeriod(entries) || 'No flights to export',
    stats: [
      { label: 'Flights', value: String(entries.length) },
      { label: 'Pages', value: String(entries.length > 0 ? pageCount : 0) },
      { label: 'Total time', value: formatDuration(totals.blockMin) },
    ],
    canExport: entries.length > 0 && result.isComplete,
    isExporting: isRunning,
    exportSelection: (printHtml) => runTask(() => printHtml(renderLogbookHtml(selection, pilotName))),
  };
}
