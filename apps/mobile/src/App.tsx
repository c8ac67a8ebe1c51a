import { type Client, ClientProvider, useSession } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './components/ui/DialogHost';
import { ToastHost } from './components/ui/toast';
import { fontSources } from './constants/fonts';
import { useAutomaticRefresh } from './hooks/useAutomaticRefresh';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import type { AppServices } from './services';
import { ServicesContext } from './services/context';

function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const { status } = useSession();
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useAutomaticRefresh();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <RootNavigator />
      <DialogHost />
      <ToastHost />
    </ErrorBoundary>
  );
}

export function App({ client, services }: { client: Client; services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ClientProvider client={client}>
            <StatusBar style="light" />
            <AppContent />
          </ClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
