import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type ViewProps } from 'react-native';

export interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** On Android a ScrollView renders itself as this element's child, so `children` and `style` must pass through. */
export function RefreshControl({ isRefreshing, ...props }: RefreshProps & ViewProps): ReactElement {
  return (
    <NativeRefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
