import { DutyEditorScreen } from '../../screens/roster/DutyEditorScreen';
import { DutyScreen } from '../../screens/roster/DutyScreen';
import { FdpTableScreen } from '../../screens/roster/FdpTableScreen';
import { RosterImportScreen } from '../../screens/roster/RosterImportScreen';
import { RosterScreen } from '../../screens/roster/RosterScreen';
import { BlockTimeScreen } from '../../screens/tools/BlockTimeScreen';
import { FlightTimeScreen } from '../../screens/tools/FlightTimeScreen';
import { MaxFdpScreen } from '../../screens/tools/MaxFdpScreen';

export const rosterRoutes = {
  Roster: { screen: RosterScreen, linking: 'roster' },
  RosterImport: { screen: RosterImportScreen, linking: 'roster/import' },
  Duty: { screen: DutyScreen, linking: 'duties/:id' },
  DutyEditor: { screen: DutyEditorScreen, linking: 'roster/edit' },
  FdpTable: { screen: FdpTableScreen, linking: 'settings/fdp-table' },
  MaxFdp: { screen: MaxFdpScreen, linking: 'tools/max-fdp' },
  BlockTime: { screen: BlockTimeScreen, linking: 'tools/block-time' },
  FlightTime: { screen: FlightTimeScreen, linking: 'tools/flight-time' },
};
