import {
  type Airport,
  createSpotMap,
  fitSpotMapRange,
  type Position,
  SPOT_MAP_RANGES_KM,
  type SpotMap,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import type { CrewSpot } from './types';

const DEFAULT_RANGE_KM = 10;

export interface SpotMapProps {
  airport: Airport;
  /** Several pins are numbered in this order. */
  pins: readonly (Position & Pick<CrewSpot, 'spotKind'>)[];
  /** Lets the pilot choose a position on the map. */
  onPlace?: (position: Position) => void;
}

export interface ZoomableSpotMap extends SpotMap {
  /** Undefined at the limit. */
  zoomIn?: () => void;
  zoomOut?: () => void;
  /** Keeps the current range when the pins change. */
  holdRange: () => void;
}

/** The range fits `pins` until the pilot changes it. */
export function useSpotMap(airport: Airport, pins: readonly Position[]): ZoomableSpotMap {
  const [chosenRangeKm, setChosenRangeKm] = useState<number>();
  const rangeKm = chosenRangeKm ?? (pins.length > 0 ? fitSpotMapRange(airport, pins) : DEFAULT_RANGE_KM);
  const createZoom = (step: number): (() => void) | undefined => {
    const nextRangeKm = SPOT_MAP_RANGES_KM[SPOT_MAP_RANGES_KM.indexOf(rangeKm) + step];
    return nextRangeKm === undefined ? undefined : () => setChosenRangeKm(nextRangeKm);
  };
  return {
    ...useMemo(() => createSpotMap(airport, rangeKm), [airport, rangeKm]),
    zoomIn: createZoom(-1),
    zoomOut: createZoom(1),
    holdRange: () => setChosenRangeKm(rangeKm),
  };
}
