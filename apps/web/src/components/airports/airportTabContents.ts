import type { Airport } from '@downroute/aviation';
import type { AirportTabKey } from '@downroute/client';
import type { ComponentType } from 'react';

import { CrewSpotsTab } from '../community/CrewSpotsTab';
import { NoiseTab } from '../community/NoiseTab';
import { NotesTab } from '../community/NotesTab';
import { GroundMapTab } from '../groundMap/GroundMapTab';
import { InfoTab } from './InfoTab';
import { NotamsTab } from './NotamsTab';
import { RunwaysTab } from './RunwaysTab';
import { WeatherTab } from './WeatherTab';

export const AIRPORT_TAB_CONTENTS: Record<AirportTabKey, ComponentType<{ airport: Airport }>> = {
  weather: WeatherTab,
  runways: RunwaysTab,
  notams: NotamsTab,
  info: InfoTab,
  map: GroundMapTab,
  notes: NotesTab,
  noise: NoiseTab,
  spots: CrewSpotsTab,
};
