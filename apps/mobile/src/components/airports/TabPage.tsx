import type { Airport } from '@downroute/aviation';
import { spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAirportRefreshControl } from '../../hooks/useAirportRefreshControl';
import { useBottomInset } from '../../hooks/useBottomInset';

export interface AirportTabProps {
  airport: Airport;
}

interface TabPageProps extends Partial<AirportTabProps> {
  children: ReactNode;
}

/** A scrolling page. Pulling it refetches the queries whose key starts with 'airports' and the airport's code. */
export function TabPage({ airport, children }: TabPageProps): ReactElement {
  const refreshControl = useAirportRefreshControl(airport?.icao);
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
});
