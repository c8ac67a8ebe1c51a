import { createWeatherCache } from '@downroute/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { AppServices } from '..';
import { DeviceDatePicker } from './DatePicker';
import { deviceFiles } from './files';
import { deviceGroundMapStore } from './groundMapStore';
import { deviceLocation } from './location';
import { devicePdf } from './pdf';
import { devicePhotos } from './photos';
import { devicePush } from './push';
import { deviceScreenPrivacy } from './screenPrivacy';
import { openDeviceSocket } from './socket';

/** The services that need no native module beyond the Expo SDK and no store account. */
export const deviceServices: Omit<AppServices, 'apiUrl' | 'billing' | 'platformSignIn' | 'widgets'> = {
  storage: AsyncStorage,
  secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  createId: randomUUID,
  DatePicker: DeviceDatePicker,
  files: deviceFiles,
  groundMapStore: deviceGroundMapStore,
  location: deviceLocation,
  openSocket: openDeviceSocket,
  pdf: devicePdf,
  photos: devicePhotos,
  push: devicePush,
  screenPrivacy: deviceScreenPrivacy,
  weatherCache: createWeatherCache(AsyncStorage),
};
