import type { Airport } from '@downroute/aviation';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useAirportRefresh } from '../../hooks/useAirportRefresh';

export interface AirportTabProps {
  airport: Airport;
}

/** The scrolling page of an airport tab. Pulling it refetches the queries whose key starts ['airports', icao]. */
export function TabPage({ airport, children }: AirportTabProps & { children: ReactNode }): ReactElement {
  const { isRefreshing, onRefresh } = useAirportRefresh(airport.icao);
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.accent} />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
