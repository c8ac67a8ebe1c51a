import type { Airport } from '@downroute/aviation';
import { useNotamsTab } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoDocumentTextOutline, IoHelpCircleOutline } from 'react-icons/io5';

import { NotamList } from '../notam/NotamList';
import { Column, EmptyState, ErrorState, Row, Skeleton, Text } from '../ui';
import { OutdatedBadge } from '../weather/CategoryBadge';

export function NotamsTab({ airport }: { airport: Airport }): ReactElement {
  const view = useNotamsTab(airport.icao);
  if (view.status === 'loading') return <Skeleton />;
  if (view.status === 'failed')
    return <ErrorState title={view.title} error={view.error} onRetry={view.retry} />;
  if (view.status === 'noData')
    return (
      <EmptyState icon={IoHelpCircleOutline} color={colors.gold} title={view.title} message={view.message} />
    );
  return (
    <Column gap="md">
      <Row wrap>
        <Text variant="caption">{view.dataAge.text}</Text>
        {view.dataAge.isOutdated && <OutdatedBadge />}
      </Row>
      {view.status === 'listed' ? (
        <NotamList notams={view.notams} arrivalTime={view.arrivalTime} isForOneAirport />
      ) : (
        <EmptyState icon={IoDocumentTextOutline} title={view.title} message={view.message} />
      )}
    </Column>
  );
}
