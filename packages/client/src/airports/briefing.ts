import {
  type Airport,
  type AirportVisit,
  type ArrivalBriefing,
  assessRunways,
  createArrivalBriefing,
  createDiagramCaption,
  createRunwayDiagram,
  createRunwayTable,
  type Fact,
  findAirportVisit,
  findNextArrival,
  FORECAST_GAP_MESSAGES,
  formatDataAge,
  joinPhrases,
  listBriefingFacts,
  listRunways,
  listWindSources,
  MINUTE_MS,
  type RunwayDiagram,
  type RunwayTable,
  type SectorDetails,
  type WindColumn,
  type WindSource,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import { useDuties } from '../roster';
import { useNow } from '../session/hooks';
import { useSettings } from '../session/settings';
import { useAirportNotams } from './notams';
import { useAirportWeather } from './weather';

export interface ArrivalBriefingView extends ArrivalBriefing {
  isLoading: boolean;
  /** The prevailing conditions, or why there are none. */
  summary: string;
  facts: Fact[];
  dataAge?: string;
}

export interface RunwayWinds {
  diagram: RunwayDiagram;
  diagramCaption: string;
  tables: RunwayTable[];
  sources: WindSource[];
  /** The wind that the diagram shows. */
  selected: WindColumn;
  /** The current wind, and the selected or else the prevailing forecast wind. */
  columns: [WindColumn, WindColumn];
  selectSource: (key: string) => void;
}

export function useAirportVisit(icao: string): AirportVisit {
  const duties = useDuties();
  const now = useNow(MINUTE_MS);
  return useMemo(() => findAirportVisit(duties, now, icao), [duties, now, icao]);
}

export function useNextArrival(): SectorDetails | undefined {
  const duties = useDuties();
  const now = useNow(MINUTE_MS);
  return useMemo(() => findNextArrival(duties, now), [duties, now]);
}

export function useArrivalBriefing({ arr: icao, sta }: SectorDetails): ArrivalBriefingView {
  const { data: weather, isLoading } = useAirportWeather(icao);
  const notamQuery = useAirportNotams(icao);
  const { notams, checkedAt } = notamQuery.data ?? {};
  const units = useSettings().settings;
  const now = useNow(MINUTE_MS);
  const briefing = useMemo(
    () => createArrivalBriefing({ icao, sta, weather, notams, units, now }),
    [icao, sta, weather, notams, units, now],
  );
  const summary = briefing.gap ? FORECAST_GAP_MESSAGES[briefing.gap] : joinPhrases(briefing.phrases);
  return {
    ...briefing,
    isLoading,
    summary: weather ? summary : 'The forecast could not be loaded',
    facts: listBriefingFacts(briefing, notamQuery.isLoading),
    dataAge: weather && formatDataAge(weather, checkedAt, now),
  };
}

/** Starts on the forecast wind when the roster has an arrival that the TAF covers. */
export function useRunwayWinds(airport: Airport): RunwayWinds {
  const { icao } = airport;
  const units = useSettings().settings;
  const weather = useAirportWeather(icao).data;
  const notams = useAirportNotams(icao).data?.notams;
  const visit = useAirportVisit(icao);
  const now = useNow(MINUTE_MS);
  const [selectedKey, selectSource] = useState<string>();
  const runways = useMemo(() => listRunways(icao), [icao]);
  const diagram = useMemo(() => createRunwayDiagram(runways, airport), [runways, airport]);

  const { current, forecasts } = listWindSources(weather, visit, now);
  const [prevailing] = forecasts;
  const sources = [current, ...forecasts];
  const defaultSource = visit.arrival && prevailing.wind ? prevailing : current;
  const selectedSource = sources.find(({ key }) => key === selectedKey) ?? defaultSource;
  const createColumn = (source: WindSource): WindColumn => ({
    source,
    assessment: assessRunways(runways, source.wind, notams ?? [], source.time),
  });
  const columns: RunwayWinds['columns'] = [
    createColumn(current),
    createColumn(selectedSource === current ? prevailing : selectedSource),
  ];
  const selected = columns[selectedSource === current ? 0 : 1];
  const tables = runways.map((runway) => createRunwayTable(runway, columns, selected, units));
  return {
    diagram,
    diagramCaption: createDiagramCaption(runways),
    tables,
    sources,
    selected,
    columns,
    selectSource,
  };
}
