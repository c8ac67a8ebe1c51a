import type { Runway, RunwayEnd } from '../airports';
import type { RunwayWind, WindComponents } from '../calculators/wind';
import type { DecodedNotam } from '../notam';
import { formatUtcTime } from '../time';
import { formatDirection, formatRunwayLength, type UnitPreferences } from '../weather';
import type { EndAssessment, RunwayAssessment } from './runwayAssessment';
import type { RunwayClosure } from './runwayClosures';
import type { WindSource } from './windSources';

export interface WindColumn {
  source: WindSource;
  assessment: RunwayAssessment;
}

export interface EndTable {
  ident: string;
  /** "270° true" */
  heading: string;
  isMostIntoWind: boolean;
  /** The steady wind, then the gust and the worst case where a column has one. Each row has one cell per column. */
  rows: { label: string; isSteady: boolean; cells: { label: string; components?: WindComponents }[] }[];
  /** `text` is, for example, "Closed now and at 14:30Z · A0731/27". */
  closure?: { text: string; isClosed: boolean; notam: DecodedNotam; at: Date };
}

export interface RunwayTable {
  title: string;
  /** "4,000 m × 60 m · Asphalt" */
  detail: string;
  ends: EndTable[];
}

export const RUNWAY_TABLE_LEGEND =
  'A negative headwind is a tailwind. L and R give the side that the wind comes from. Worst is the least headwind and the most crosswind while the wind varies.';

const CLOSURE_LABELS: Record<RunwayClosure['state'], string> = {
  closed: 'Closed',
  restricted: 'Restricted',
  partlyClosed: 'Partly closed',
};

const WIND_ROWS: { field: keyof RunwayWind; label: string }[] = [
  { field: 'steady', label: 'Wind' },
  { field: 'gust', label: 'Gust' },
  { field: 'worstCase', label: 'Worst' },
];

function findAssessment({ assessment }: WindColumn, end: RunwayEnd): EndAssessment | undefined {
  return assessment.ends.find((candidate) => candidate.end === end);
}

/** Describes the closure at the selected column's time, or else at the other column's. */
function describeClosure(end: RunwayEnd, columns: WindColumn[], selected: WindColumn): EndTable['closure'] {
  const closedColumn = [selected, ...columns].find((column) => findAssessment(column, end)?.closure);
  const closure = closedColumn && findAssessment(closedColumn, end)?.closure;
  if (!closure) return undefined;
  const { state, notam } = closure;
  const times = columns
    .filter((column) => findAssessment(column, end)?.closure?.state === state)
    .map((column) => (column === columns[0] ? 'now' : `at ${formatUtcTime(column.source.time)}`));
  const text = [`${CLOSURE_LABELS[state]} ${times.join(' and ')}`, notam.id].filter(Boolean).join(' · ');
  return { text, isClosed: state === 'closed', notam, at: closedColumn.source.time };
}

/** The first of `columns` is the current wind. `selected` decides which end is most into wind. */
export function createRunwayTable(
  runway: Runway,
  columns: WindColumn[],
  selected: WindColumn,
  units: UnitPreferences,
): RunwayTable {
  const dimensions = [runway.lengthM, runway.widthM].flatMap((meters) =>
    meters ? formatRunwayLength(meters, units) : [],
  );
  return {
    title: runway.ends.map(({ ident }) => ident).join('/'),
    detail: [dimensions.join(' × '), runway.surface].filter(Boolean).join(' · '),
    ends: runway.ends.map((end) => ({
      ident: end.ident,
      heading: `${formatDirection(end.headingTrue)} true${runway.isHeadingEstimated ? ', estimated' : ''}`,
      isMostIntoWind: findAssessment(selected, end)?.isMostIntoWind ?? false,
      rows: WIND_ROWS.map(({ field, label }) => ({
        label,
        isSteady: field === 'steady',
        cells: columns.map((column) => ({
          label: `Runway ${end.ident}, ${column.source.label}${field === 'steady' ? '' : `, ${label}`}`,
          components: findAssessment(column, end)?.wind?.[field],
        })),
      })).filter(({ isSteady, cells }) => isSteady || cells.some(({ components }) => components)),
      closure: describeClosure(end, columns, selected),
    })),
  };
}
