import {
  createGroundMapDrawing,
  createRunwayLayout,
  findAirport,
  formatUtcDate,
  type GroundLayout,
  type GroundMapDrawing,
  listRunways,
} from '@downroute/aviation';
import { useMemo } from 'react';
import { type GroundMap, type GroundMapStore, useGroundMap } from './savedMaps';

const NOTICES = {
  notSaved: {
    tone: 'warning',
    title: 'Map not saved on this device',
    message: 'Taxiways and stands could not be loaded.',
  },
  runwaysOnly: {
    tone: 'info',
    title: 'Runways only',
    message: 'There is no taxiway or stand data for this airport.',
  },
  noData: { tone: 'info', title: 'No ground map', message: "Use the airport's official charts." },
} as const;

interface GroundMapView {
  isLoading: boolean;
  drawing: GroundMapDrawing | undefined;
  /** Changes when the drawing covers another area, so that the camera must start again. */
  drawingKey: string;
  credit: string;
  /** Says what is missing from the drawing. */
  notice: (typeof NOTICES)[keyof typeof NOTICES] | undefined;
  /** Set after a failed download. */
  retry: (() => unknown) | undefined;
}

function createFallbackLayout(icao: string): GroundLayout | undefined {
  const airport = findAirport(icao);
  const runways = listRunways(icao);
  return airport && runways.length > 0 ? createRunwayLayout(airport, runways) : undefined;
}

function formatCredit(map: GroundMap | undefined): string {
  if (!map?.layout) return 'Runway data: OurAirports';
  return [map.source, map.surveyedAt && formatUtcDate(new Date(map.surveyedAt))].filter(Boolean).join(' · ');
}

function selectNotice(map: GroundMap | undefined, hasDrawing: boolean): GroundMapView['notice'] {
  if (!map) return NOTICES.notSaved;
  if (map.layout) return undefined;
  return hasDrawing ? NOTICES.runwaysOnly : NOTICES.noData;
}

/** Returns the airport's imported map, or else its runways from the airport table. */
export function useGroundMapView(store: GroundMapStore, icao: string): GroundMapView {
  const { data: map, isPending, refetch } = useGroundMap(store, icao);
  const importedLayout = map?.layout;
  const drawing = useMemo(() => {
    const layout = importedLayout ?? createFallbackLayout(icao);
    return layout && createGroundMapDrawing(layout);
  }, [importedLayout, icao]);
  return {
    isLoading: isPending,
    drawing,
    drawingKey: `${icao} ${importedLayout ? 'imported' : 'runways'}`,
    credit: formatCredit(map),
    notice: selectNotice(map, drawing !== undefined),
    retry: map ? undefined : refetch,
  };
}
