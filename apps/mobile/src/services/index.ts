import type {
  ClientOptions,
  GroundMapStore,
  LocationService,
  OpenSocket,
  WeatherCache,
} from '@downroute/client';
import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { Pdf } from './pdf';
import type { Photos } from './photos';
import type { PlatformSignIn } from './platformSignIn';
import type { Push } from './push';
import type { ScreenPrivacy } from './screenPrivacy';
import type { Widgets } from './widgets';

/** Everything that touches the device or an outside service. An entry point passes it to `registerApp`. */
export interface AppServices extends Pick<
  ClientOptions,
  'apiUrl' | 'storage' | 'secureStorage' | 'createId'
> {
  billing: Billing;
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  groundMapStore: GroundMapStore;
  location: LocationService;
  openSocket: OpenSocket;
  pdf: Pdf;
  photos: Photos;
  platformSignIn: PlatformSignIn;
  push: Push;
  screenPrivacy: ScreenPrivacy;
  weatherCache: WeatherCache;
  widgets: Widgets;
}
