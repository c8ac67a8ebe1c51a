import {
  type Airport,
  type AirportVisit,
  type ArrivalBriefing,
  assessRunways,
  createArrivalBriefing,
  findAirportVisit,
  findNextArrival,
  listRunways,
  listWindSources,
  MINUTE_MS,
  type Runway,
  type RunwayAssessment,
  type SectorDetails,
  type WindSource,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import { useDuties } from '../roster';
import { useNow } from '../session/hooks';
import { useSettings } from '../session/settings';
import { useAirportNotams } from './notams';
import { useAirportWeather } from './weather';

export interface WindColumn {
  source: WindSource;
  assessment: RunwayAssessment;
}

export interface RunwayWinds {
  runways: Runway[];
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

export function useArrivalBriefing({ arr: icao, sta }: SectorDetails): ArrivalBriefing {
  const weather = useAirportWeather(icao).data;
  const notams = useAirportNotams(icao).data?.notams;
  const units = useSettings().settings;
  const now = useNow(MINUTE_MS);
  return useMemo(
    () => createArrivalBriefing({ icao, sta, weather, notams, units, now }),
    [icao, sta, weather, notams, units, now],
  );
}

/** Starts on the forecast wind when the roster has an arrival that the TAF covers. */
export function useRunwayWinds({ icao }: Airport): RunwayWinds {
  const weather = useAirportWeather(icao).data;
  const notams = useAirportNotams(icao).data?.notams;
  const visit = useAirportVisit(icao);
  const now = useNow(MINUTE_MS);
  const [selectedKey, selectSource] = useState<string>();
  const runways = useMemo(() => listRunways(icao), [icao]);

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
  return { runways, sources, selected: columns[selectedSource === current ? 0 : 1], columns, selectSource };
}
