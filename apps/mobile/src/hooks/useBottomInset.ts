import { spacing } from '@downroute/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../constants/layout';

/** Returns the bottom padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + spacing.xl + (isInsideTabs ? TAB_BAR_HEIGHT : 0);
}
