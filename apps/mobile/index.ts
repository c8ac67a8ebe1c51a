import { registerApp } from './src/registerApp';
import { deviceServices } from './src/services/device';
import { deviceBilling } from './src/services/device/billing';
import { devicePlatformSignIn } from './src/services/device/platformSignIn';
import { deviceWidgets } from './src/services/device/widgets';

const apiUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must hold the address of the API when the app is built.');

registerApp({
  ...deviceServices,
  apiUrl,
  billing: deviceBilling,
  platformSignIn: devicePlatformSignIn,
  widgets: deviceWidgets,
});
