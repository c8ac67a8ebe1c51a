import { createClient } from '@downroute/client';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { AppServices } from './services';

export function registerApp(services: AppServices): void {
  const client = createClient(services);
  void preventAutoHideAsync();
  void client.start();
  registerRootComponent(() => <App client={client} services={services} />);
}
