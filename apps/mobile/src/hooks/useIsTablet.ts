import { TABLET_MIN_WIDTH } from '@downroute/theme';
import { useWindowDimensions } from 'react-native';

/** True when the window is wide enough for two columns, which includes a large phone in landscape. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
