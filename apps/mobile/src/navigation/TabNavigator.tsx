import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Background } from '../components/ui/Background';
import { AirportsScreen } from '../screens/airports/AirportsScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { TabBar } from './TabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => (
    <>
      <Background />
      {children}
    </>
  ),
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Airports: { screen: AirportsScreen, linking: 'airports' },
    Logbook: { screen: LogbookScreen, linking: 'logbook' },
    Community: { screen: CommunityScreen, linking: 'community' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});
