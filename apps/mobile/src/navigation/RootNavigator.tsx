import { useCanOpenApp, useHasAccountAccess, useNeedsSignIn } from '@downroute/client';
import { colors } from '@downroute/theme';
import { createStaticNavigation, DarkTheme, type StaticParamList } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { CodeSignInScreen } from '../screens/auth/CodeSignInScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { AppLayout } from './AppLayout';
import { abbreviationRoutes } from './routes/abbreviation';
import { accountRoutes } from './routes/account';
import { airportRoutes } from './routes/airport';
import { communityRoutes } from './routes/community';
import { logbookRoutes } from './routes/logbook';
import { moreRoutes } from './routes/more';
import { notamRoutes } from './routes/notam';
import { rosterRoutes } from './routes/roster';
import { subscriptionRoutes } from './routes/subscription';
import { TabNavigator } from './TabNavigator';

const RootStack = createStackNavigator({
  layout: ({ children }) => <AppLayout>{children}</AppLayout>,
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  groups: {
    App: {
      if: useCanOpenApp,
      screens: {
        Tabs: TabNavigator,
        ...abbreviationRoutes,
        ...accountRoutes,
        ...airportRoutes,
        ...communityRoutes,
        ...logbookRoutes,
        ...moreRoutes,
        ...notamRoutes,
        ...rosterRoutes,
        ...subscriptionRoutes,
      },
    },
    // Listed after App, so it is the first route only while the profile is incomplete. It stays mounted
    // once the profile is saved, for its last step.
    Onboarding: {
      if: useHasAccountAccess,
      screens: { Onboarding: { screen: OnboardingScreen, linking: 'welcome' } },
    },
    Auth: {
      if: useNeedsSignIn,
      screens: {
        SignIn: { screen: SignInScreen, linking: 'sign-in' },
        Register: { screen: RegisterScreen, linking: 'register' },
        CodeSignIn: CodeSignInScreen,
        ResetPassword: ResetPasswordScreen,
      },
    },
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}

const Navigation = createStaticNavigation(RootStack);

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    border: colors.border,
  },
};

export function RootNavigator(): ReactElement {
  // The tabs go underneath a deep-linked screen, so that it has a back button.
  const linking = {
    enabled: true,
    prefixes: [createURL('/')],
    config: { initialRouteName: 'Tabs' as const },
  };
  return <Navigation theme={THEME} linking={linking} />;
}
