import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screenPrivacy';

export const deviceScreenPrivacy: ScreenPrivacy = {
  protectScreen(key) {
    // iOS reports `inactive` in time for the app's own cover. Android takes its snapshot earlier, and
    // only FLAG_SECURE blanks it.
    if (Platform.OS !== 'android') return () => undefined;
    void preventScreenCaptureAsync(key);
    return () => void allowScreenCaptureAsync(key);
  },
};
