import { openBrowserSocket } from '@downroute/client';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '../../apps/mobile/src/services';
import { createFakePush } from '../fakes/push';
import { createFakeScreenPrivacy } from '../fakes/screenPrivacy';
import { BrowserDatePicker } from './DatePicker';
import { browserFiles } from './files';
import { browserGroundMapStore } from './groundMapStore';
import { browserLocation } from './location';
import { browserPdf } from './pdf';
import { browserPhotos } from './photos';
import { browserWeatherCache } from './weatherCache';

/** Returns stand-ins for the device services that a browser lacks. */
export function createBrowserServices(apiPort: string): Partial<AppServices> {
  return {
    // End-to-end tests set the address at run time, because Metro caches inlined environment variables.
    apiUrl: localStorage.getItem('preview/apiUrl') ?? `http://${location.hostname}:${apiPort}`,
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure/${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure/${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secure/${key}`),
    },
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    groundMapStore: browserGroundMapStore,
    location: browserLocation,
    openSocket: openBrowserSocket,
    pdf: browserPdf,
    photos: browserPhotos,
    push: createFakePush(),
    screenPrivacy: createFakeScreenPrivacy(),
    weatherCache: browserWeatherCache,
  };
}
