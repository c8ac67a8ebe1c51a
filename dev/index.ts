import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../apps/mobile/src/registerApp';
import type { AppServices } from '../apps/mobile/src/services';
import { deviceServices } from '../apps/mobile/src/services/device';
import { createBrowserServices } from './browser';
import { createFakeBilling } from './fakes/billing';
import { createFakePlatformSignIn } from './fakes/platformSignIn';
import { createFakePush } from './fakes/push';
import { createFakeWidgets } from './fakes/widgets';

const apiPort = (process.env.EXPO_PUBLIC_API_PORT as string | undefined) ?? '8000';
const expoHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const phoneServices: AppServices = {
  ...deviceServices,
  apiUrl: `http://${expoHost}:${apiPort}`,
  billing: createFakeBilling(),
  platformSignIn: createFakePlatformSignIn(),
  push: { ...deviceServices.push, registerDevice: createFakePush().registerDevice },
  widgets: createFakeWidgets(),
};

registerApp(Platform.OS === 'web' ? { ...phoneServices, ...createBrowserServices(apiPort) } : phoneServices);
