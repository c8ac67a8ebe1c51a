import {
  type Airport,
  assessRunways,
  createDiagramCaption,
  createRunwayDiagram,
  createRunwayTable,
  type DecodedNotam,
  describeWind,
  type Fact,
  findIntoWindRunway,
  formatAge,
  listIntoWindFacts,
  listRunways,
  listWindSources,
  MINUTE_MS,
  type RunwayDiagram,
  type RunwayTable,
  type WindColumn,
  type WindSource,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import { useNow } from '../session/hooks';
import { useSettings } from '../session/settings';
import { type AirportNotams, useAirportNotams } from './notams';
import { useAirportVisit } from './visits';
import { useAirportWeather } from './weather';

/** A notice with the time at which its status is shown. */
export interface TimedNotam {
  notam: DecodedNotam;
  at: Date;
}

/** Has at most one action: `retry`, or opening `timedNotam`. */
export interface RunwayWarning {
  title: string;
  message?: string;
  retry?: () => Promise<unknown>;
  timedNotam?: TimedNotam;
}

export interface RunwaysTabView {
  isLoading: boolean;
  /** Set when the airport has no runways on record. */
  emptyState?: { title: string; message: string };
  warnings: RunwayWarning[];
  windChoice: { options: { value: string; label: string }[]; value: string; onChange: (key: string) => void };
  /** The wind that the diagram shows. */
  selected: WindColumn;
  /** The current wind, and the selected or else the prevailing forecast wind. */
  columns: [WindColumn, WindColumn];
  /** Undefined when no open runway is into the selected wind. */
  intoWindFacts?: Fact[];
  diagram: RunwayDiagram;
  diagramCaption: string;
  diagramDescription: string;
  tables: RunwayTable[];
}

function listNotamWarnings(
  data: AirportNotams | undefined,
  retry: () => Promise<unknown>,
  now: Date,
): RunwayWarning[] {
  const message = 'Runway closures are not known.';
  if (!data) return [{ title: 'NOTAMs not loaded', message, retry }];
  if (!data.checkedAt) return [{ title: 'No NOTAM data', message }];
  if (!data.isOutdated) return [];
  return [
    { title: 'Outdated NOTAMs', message: `Closures were last checked ${formatAge(data.checkedAt, now)}.` },
  ];
}

function listColumnWarnings(columns: WindColumn[], selected: WindColumn): RunwayWarning[] {
  const outdatedLabels = columns.flatMap(({ source }) => (source.isOutdated ? source.label : []));
  return [
    ...(outdatedLabels.length > 0 ? [{ title: `Outdated wind (${outdatedLabels.join(', ')})` }] : []),
    ...selected.assessment.unmatchedNotams.map((notam) => ({
      title: notam.summary,
      message: 'This runway is not in the list.',
      timedNotam: { notam, at: selected.source.time },
    })),
  ];
}

/** Starts on the forecast wind when the roster has an arrival that the TAF covers. */
export function useRunwaysTab(airport: Airport): RunwaysTabView {
  const { icao } = airport;
  const units = useSettings().settings;
  const weatherQuery = useAirportWeather(icao);
  const notamQuery = useAirportNotams(icao);
  const visit = useAirportVisit(icao);
  const now = useNow(MINUTE_MS);
  const [selectedKey, setSelectedKey] = useState<string>();
  const runways = useMemo(() => listRunways(icao), [icao]);
  const diagram = useMemo(() => createRunwayDiagram(runways, airport), [runways, airport]);

  const { current, forecasts } = listWindSources(weatherQuery.data, visit, now);
  const [prevailing] = forecasts;
  const sources = [current, ...forecasts];
  const defaultSource = visit.arrival && prevailing.wind ? prevailing : current;
  const source = sources.find(({ key }) => key === selectedKey) ?? defaultSource;
  const createColumn = (columnSource: WindSource): WindColumn => ({
    source: columnSource,
    assessment: assessRunways(runways, columnSource.wind, notamQuery.data?.notams ?? [], columnSource.time),
  });
  const columns: RunwaysTabView['columns'] = [
    createColumn(current),
    createColumn(source === current ? prevailing : source),
  ];
  const selected = columns[source === current ? 0 : 1];
  const intoWindRunway = findIntoWindRunway(selected.assessment.ends);
  const emptyState = {
    title: 'No runway data',
    message: `Downroute has no runways on record for ${icao}. Check the airport's charts.`,
  };
  return {
    isLoading: weatherQuery.isLoading || notamQuery.isLoading,
    emptyState: runways.length === 0 ? emptyState : undefined,
    warnings: [
      ...(weatherQuery.data ? [] : [{ title: 'Weather not loaded', retry: weatherQuery.refetch }]),
      ...listNotamWarnings(notamQuery.data, notamQuery.refetch, now),
      ...listColumnWarnings(columns, selected),
    ],
    windChoice: {
      options: sources.map(({ key, label }) => ({ value: key, label })),
      value: source.key,
      onChange: setSelectedKey,
    },
    selected,
    columns,
    intoWindFacts: intoWindRunway && listIntoWindFacts(intoWindRunway),
    diagram,
    diagramCaption: createDiagramCaption(runways),
    diagramDescription: `Runways of ${icao}, wind ${source.wind ? describeWind(source.wind) : 'unknown'}`,
    tables: runways.map((runway) => createRunwayTable(runway, columns, selected, units)),
  };
}
