import {
  type Airport,
  calculateDistanceKm,
  describeSpotLocation,
  MAX_SPOT_DISTANCE_KM,
  type Position,
} from '@downroute/aviation';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { LocationService } from '../airports/lists';
import { type SpotForm, useSpotForm } from './airportForms';
import type { CrewSpot } from './types';
import type { SpotMapProps } from './useSpotMap';

interface DevicePin {
  isLocating: boolean;
  /** Why the last attempt placed no pin. */
  problem: string | undefined;
  /** Increases with each placed pin. As the map's `key`, it fits the range again. */
  placementCount: number;
  placePin: () => Promise<void>;
}

export interface SpotEditorModel {
  form: SpotForm;
  mapProps: SpotMapProps;
  /** The pin's distance and direction, or undefined without a pin. */
  pinLocation: string | undefined;
  pinError: string | undefined;
  devicePin: DevicePin;
}

function useDevicePin(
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

export function useSpotEditor(
  airport: Airport,
  spot: CrewSpot | undefined,
  location: LocationService,
): SpotEditorModel {
  const form = useSpotForm(airport, spot);
  const { control } = form;
  const spotKind = useWatch({ control, name: 'spotKind' });
  const { field, fieldState } = useController({ control, name: 'position' });
  const position = field.value;
  return {
    form,
    mapProps: { airport, pins: position ? [{ ...position, spotKind }] : [], onPlace: field.onChange },
    pinLocation: position ? describeSpotLocation(airport, position) : undefined,
    pinError: fieldState.error?.message,
    devicePin: useDevicePin(airport, location, field.onChange),
  };
}
