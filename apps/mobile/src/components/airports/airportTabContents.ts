import type { AirportTabKey } from '@downroute/client';
import type { ComponentType } from 'react';

import { CrewSpotsTab } from '../community/CrewSpotsTab';
import { NoiseTab } from '../community/NoiseTab';
import { NotesTab } from '../community/NotesTab';
import { GroundMapTab } from '../groundMap/GroundMapTab';
import { InfoTab } from './InfoTab';
import { NotamsTab } from './NotamsTab';
import { RunwaysTab } from './RunwaysTab';
import type { AirportTabProps } from './TabPage';
import { WeatherTab } from './WeatherTab';

/** A tab fills its parent and scrolls itself. */
export const AIRPORT_TAB_CONTENTS: Record<AirportTabKey, ComponentType<AirportTabProps>> = {
  weather: WeatherTab,
  runways: RunwaysTab,
  notams: NotamsTab,
  info: InfoTab,
  map: GroundMapTab,
  notes: NotesTab,
  noise: NoiseTab,
  spots: CrewSpotsTab,
};
