import type { Airport } from '@downroute/aviation';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useAirportRefresh } from '../../hooks/useAirportRefresh';
import { useBottomInset } from '../../hooks/useBottomInset';

export interface AirportTabProps {
  airport: Airport;
}

interface TabPageProps extends Partial<AirportTabProps> {
  children: ReactNode;
}

/** A scrolling page. Pulling it refetches the queries whose key starts with 'airports' and the airport's code. */
export function TabPage({ airport, children }: TabPageProps): ReactElement {
  const { isRefreshing, onRefresh } = useAirportRefresh(airport?.icao);
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.accent} />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
});
