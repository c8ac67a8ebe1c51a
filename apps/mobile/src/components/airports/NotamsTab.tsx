import { type NotamDataAge, useNotamsTab } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTENT_WIDTHS } from '../../constants/layout';
import { useAirportRefreshControl } from '../../hooks/useAirportRefreshControl';
import { NotamList } from '../notam/NotamList';
import { Column, EmptyState, ErrorState, Row, Skeleton, Text } from '../ui';
import { OutdatedBadge } from '../weather/CategoryBadge';
import { type AirportTabProps, TabPage } from './TabPage';

function DataAge({ text, isOutdated }: NotamDataAge): ReactElement {
  return (
    <Row justify="center" wrap style={styles.dataAge}>
      {isOutdated && <OutdatedBadge />}
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

export function NotamsTab({ airport }: AirportTabProps): ReactElement {
  const view = useNotamsTab(airport.icao);
  const refreshControl = useAirportRefreshControl(airport.icao);
  if (view.status === 'listed') {
    return (
      <Column fill style={styles.list}>
        <NotamList
          notams={view.notams}
          arrivalTime={view.arrivalTime}
          isForOneAirport
          header={<DataAge {...view.dataAge} />}
          refreshControl={refreshControl}
        />
      </Column>
    );
  }
  return (
    <TabPage airport={airport}>
      {view.status === 'loading' && <Skeleton />}
      {view.status === 'failed' && <ErrorState title={view.title} error={view.error} onRetry={view.retry} />}
      {view.status === 'noData' && (
        <EmptyState
          icon="help-circle-outline"
          color={colors.gold}
          title={view.title}
          message={view.message}
        />
      )}
      {view.status === 'empty' && (
        <EmptyState icon="document-text-outline" title={view.title} message={view.message}>
          <DataAge {...view.dataAge} />
        </EmptyState>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' },
  dataAge: { paddingTop: spacing.xs },
});
