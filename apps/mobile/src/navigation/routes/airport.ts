import { CrosswindScreen } from '../../screens/tools/CrosswindScreen';
import { NightTimeScreen } from '../../screens/tools/NightTimeScreen';

export const airportRoutes = {
  Crosswind: { screen: CrosswindScreen, linking: 'tools/crosswind' },
  NightTime: { screen: NightTimeScreen, linking: 'tools/night-time' },
};
