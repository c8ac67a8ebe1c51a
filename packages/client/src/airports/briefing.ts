import {
  type ArrivalBriefing,
  createArrivalBriefing,
  type Fact,
  FORECAST_GAP_MESSAGES,
  formatDataAge,
  INTO_WIND_CAVEAT,
  joinPhrases,
  listBriefingFacts,
  MINUTE_MS,
  type SectorDetails,
} from '@downroute/aviation';
import { useMemo } from 'react';

import { useNow } from '../session/hooks';
import { useSettings } from '../session/settings';
import { useAirportNotams } from './notams';
import { useAirportWeather } from './weather';

export interface ArrivalBriefingView extends ArrivalBriefing {
  isLoading: boolean;
  /** The prevailing conditions, or why there are none. */
  summary: string;
  /** One line for the closed or restricted runways, and one for the partly closed ones. */
  closureText?: string;
  facts: Fact[];
  /** Set when `facts` name a runway. */
  runwayCaveat?: string;
  dataAge?: string;
}

function formatClosures({ unavailableIdents, partlyClosedIdents }: ArrivalBriefing): string | undefined {
  const lines = [
    unavailableIdents.length > 0 && `Closed or restricted: ${unavailableIdents.join(', ')}`,
    partlyClosedIdents.length > 0 && `Partly closed: ${partlyClosedIdents.join(', ')}`,
  ];
  return lines.filter(Boolean).join('\n') || undefined;
}

export function useArrivalBriefing({ arr: icao, sta }: SectorDetails): ArrivalBriefingView {
  const { data: weather, isLoading } = useAirportWeather(icao);
  const notamQuery = useAirportNotams(icao);
  const { notams, checkedAt, isOutdated } = notamQuery.data ?? {};
  const units = useSettings().settings;
  const now = useNow(MINUTE_MS);
  const briefing = useMemo(
    () => createArrivalBriefing({ icao, sta, weather, notams, units, now }),
    [icao, sta, weather, notams, units, now],
  );
  const summary = briefing.gap ? FORECAST_GAP_MESSAGES[briefing.gap] : joinPhrases(briefing.phrases);
  const notamState = notamQuery.isLoading ? 'loading' : isOutdated ? 'outdated' : 'current';
  return {
    ...briefing,
    isLoading,
    summary: weather ? summary : 'The forecast could not be loaded',
    closureText: formatClosures(briefing),
    facts: listBriefingFacts(briefing, notamState),
    runwayCaveat: briefing.runway && notamState !== 'loading' ? INTO_WIND_CAVEAT : undefined,
    dataAge: weather && formatDataAge(weather, checkedAt, now),
  };
}
