import { RosterScreen } from '../../screens/roster/RosterScreen';
import { RosterImportScreen } from '../../screens/roster/RosterImportScreen';
import { MaxFdpScreen } from '../../screens/tools/MaxFdpScreen';
import { BlockTimeScreen } from '../../screens/tools/BlockTimeScreen';
import { FlightTimeScreen } from '../../screens/tools/FlightTimeScreen';

export const rosterRoutes = {
  Roster: { screen: RosterScreen, linking: 'roster' },
  RosterImport: { screen: RosterImportScreen, linking: 'roster/import' },
  MaxFdp: { screen: MaxFdpScreen, linking: 'tools/max-fdp' },
  BlockTime: { screen: BlockTimeScreen, linking: 'tools/block-time' },
  FlightTime: { screen: FlightTimeScreen, linking: 'tools/flight-time' },
};
