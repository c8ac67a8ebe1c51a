import type { Airport } from '@downroute/aviation';
import type { ComponentType } from 'react';

import { CrewSpotsTab } from '../community/CrewSpotsTab';
import { NoiseTab } from '../community/NoiseTab';
import { NotesTab } from '../community/NotesTab';
import { GroundMapTab } from '../groundMap/GroundMapTab';
import { InfoTab } from './InfoTab';
import { NotamsTab } from './NotamsTab';
import { RunwaysTab } from './RunwaysTab';
import { WeatherTab } from './WeatherTab';

/** The tabs of the Airport page, in order. `key` is the value of the `tab` query parameter. */
export const AIRPORT_TABS = [
  { key: 'weather', label: 'Weather', Content: WeatherTab },
  { key: 'runways', label: 'Runways', Content: RunwaysTab },
  { key: 'notams', label: 'NOTAMs', Content: NotamsTab },
  { key: 'info', label: 'Info', Content: InfoTab },
  { key: 'map', label: 'Map', Content: ({ airport }) => <GroundMapTab icao={airport.icao} /> },
  { key: 'notes', label: 'Notes', Content: NotesTab },
  { key: 'noise', label: 'Noise', Content: NoiseTab },
  { key: 'spots', label: 'Crew spots', Content: CrewSpotsTab },
] as const satisfies { key: string; label: string; Content: ComponentType<{ airport: Airport }> }[];
