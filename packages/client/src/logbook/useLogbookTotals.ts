import {
  calculatePeriodTotals,
  formatDuration,
  getUtcCalendarDate,
  MINUTE_MS,
  type Logbook,
} from '@downroute/aviation';
import { useMemo } from 'react';
import { useNow } from '../session/hooks';

interface LogbookTotals {
  totalTime: string;
  /** "Landings: 12 day, 3 night" */
  landingsText: string;
  previousExperienceText: string;
  roleStats: { label: string; value: string }[];
  /** The landings of the last 90 days. */
  landingStats: { label: string; value: string }[];
  periodRows: { title: string; subtitle: string; value: string }[];
}

export function useLogbookTotals({ entries, totals, broughtForward }: Logbook): LogbookTotals {
  const today = getUtcCalendarDate(useNow(MINUTE_MS));
  const periods = useMemo(() => calculatePeriodTotals(entries, today), [entries, today]);
  const { landingsDay, landingsNight } = periods.last90Days;
  return {
    totalTime: formatDuration(totals.blockMin),
    landingsText: `Landings: ${totals.landingsDay} day, ${totals.landingsNight} night`,
    previousExperienceText:
      broughtForward.blockMin > 0
        ? `${formatDuration(broughtForward.blockMin)} brought forward`
        : 'Bring totals forward from earlier logbooks',
    roleStats: [
      { label: 'PIC', value: formatDuration(totals.picMin) },
      { label: 'Co-pilot', value: formatDuration(totals.copilotMin) },
      { label: 'Dual', value: formatDuration(totals.dualMin) },
      { label: 'Night', value: formatDuration(totals.nightMin) },
    ],
    landingStats: [
      { label: 'Day', value: String(landingsDay) },
      { label: 'Night', value: String(landingsNight) },
      { label: 'Total', value: String(landingsDay + landingsNight) },
    ],
    periodRows: [
      { title: 'Last 28 days', ...periods.last28Days },
      { title: 'Last 90 days', ...periods.last90Days },
      { title: `Calendar year ${today.slice(0, 4)}`, ...periods.calendarYear },
      { title: 'Last 12 months', ...periods.last12Months },
    ].map(({ title, blockMin, nightMin }) => ({
      title,
      subtitle: `Night ${formatDuration(nightMin)}`,
      value: formatDuration(blockMin),
    })),
  };
}
