import { openBrowserSocket } from '@downroute/client';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '../../apps/mobile/src/services';
import { browserLocation } from '../../apps/web/src/services/location';
import { indexedDbStorage } from '../../apps/web/src/services/storage';
import { createFakePush } from '../fakes/push';
import { createFakeScreenPrivacy } from '../fakes/screenPrivacy';
import { BrowserDatePicker } from './DatePicker';
import { browserFiles } from './files';
import { browserGroundMapStore } from './groundMapStore';
import { browserPdf } from './pdf';
import { browserPhotos } from './photos';

/** Returns stand-ins for the device services that a browser lacks. */
export function createBrowserServices(apiPort: string): Partial<AppServices> {
  const push = createFakePush();
  // End-to-end tests read the scheduled notifications from this global.
  Object.assign(globalThis, { previewPush: push });
  return {
    // End-to-end tests set the address at run time, because Metro caches inlined environment variables.
    apiUrl: localStorage.getItem('preview/apiUrl') ?? `http://${location.hostname}:${apiPort}`,
    // AsyncStorage uses localStorage here, whose quota is too small for the benchmark's large logbook.
    storage: localStorage.getItem('preview/storage') === 'indexedDb' ? indexedDbStorage : AsyncStorage,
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
    push,
    screenPrivacy: createFakeScreenPrivacy(),
  };
}
