import {
  type Airport,
  calculateDistanceKm,
  createSpotMap,
  fitSpotMapRange,
  MAX_SPOT_DISTANCE_KM,
  type Position,
  SPOT_MAP_RANGES_KM,
  type SpotMap,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import type { LocationService } from '../airports/lists';

const DEFAULT_RANGE_KM = 10;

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

export interface DevicePin {
  isLocating: boolean;
  /** Why the last attempt placed no pin. */
  problem: string | undefined;
  /** Increases with each placed pin. As the map's `key`, it fits the range again. */
  placementCount: number;
  placePin: () => Promise<void>;
}

export function useDevicePin(
  airport: Airport,
  location: LocationService,
  onPlace: (position: Position) => void,
): DevicePin {
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [placementCount, setPlacementCount] = useState(0);

  async function locateDevice(): Promise<string | undefined> {
    if ((await location.requestPermission()) !== 'granted') {
      return 'Location is off for Downroute. Allow it in your settings, or use the map.';
    }
    const { lat, lon } = await location.getPosition();
    if (calculateDistanceKm(airport, { lat, lon }) > MAX_SPOT_DISTANCE_KM) {
      return `You are more than ${MAX_SPOT_DISTANCE_KM} km from ${airport.icao}. Use the map instead.`;
    }
    onPlace({ lat, lon });
    setPlacementCount((count) => count + 1);
    return undefined;
  }

  async function placePin(): Promise<void> {
    setIsLocating(true);
    setProblem(await locateDevice().catch(() => 'Your position isn’t available. Use the map instead.'));
    setIsLocating(false);
  }

  return { isLocating, problem, placementCount, placePin };
}
