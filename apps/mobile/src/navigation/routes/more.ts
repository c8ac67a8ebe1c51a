import { AboutScreen } from '../../screens/more/AboutScreen';
import { SettingsScreen } from '../../screens/more/SettingsScreen';
import { UnsentChangesScreen } from '../../screens/more/UnsentChangesScreen';
import { ToolsScreen } from '../../screens/tools/ToolsScreen';

export const moreRoutes = {
  Tools: { screen: ToolsScreen, linking: 'tools' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  UnsentChanges: { screen: UnsentChangesScreen, linking: 'unsent-changes' },
  About: { screen: AboutScreen, linking: 'about' },
};
