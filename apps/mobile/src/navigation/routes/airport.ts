import { AirportScreen } from '../../screens/airports/AirportScreen';
import { CrosswindScreen } from '../../screens/tools/CrosswindScreen';
import { NightTimeScreen } from '../../screens/tools/NightTimeScreen';

export const airportRoutes = {
  Airport: { screen: AirportScreen, linking: 'airports/:icao' },
  Crosswind: { screen: CrosswindScreen, linking: 'tools/crosswind' },
  NightTime: { screen: NightTimeScreen, linking: 'tools/night-time' },
};
