import {
  type Airport,
  formatAge,
  formatUtcDateTime,
  formatWeekdayTime,
  isOlderThanLimit,
  MINUTE_MS,
} from '@downroute/aviation';
import { useAirportNotams, useAirportVisit, useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { IoDocumentTextOutline, IoHelpCircleOutline } from 'react-icons/io5';

import { NotamList } from '../notam/NotamList';
import { Choice, Column, EmptyState, ErrorState, Row, Skeleton, Text } from '../ui';
import { OutdatedBadge } from '../weather/CategoryBadge';

export function NotamsTab({ airport: { icao } }: { airport: Airport }): ReactElement {
  const query = useAirportNotams(icao);
  const arrivalTime = useAirportVisit(icao).arrival?.sta;
  const now = useNow(MINUTE_MS);
  const [isAtArrival, setIsAtArrival] = useState(true);
  if (query.isLoading) return <Skeleton />;
  if (!query.data)
    return <ErrorState title="NOTAMs not loaded" error={query.error} onRetry={query.refetch} />;

  const { notams, checkedAt, source } = query.data;
  if (!notams || !checkedAt) {
    return (
      <EmptyState
        icon={IoHelpCircleOutline}
        color={colors.gold}
        title="No NOTAM data"
        message={`Downroute receives no NOTAMs for ${icao}. There may still be some: check your official briefing.`}
      />
    );
  }
  const defaultTime = isAtArrival ? arrivalTime : undefined;
  return (
    <Column gap="md">
      <Row wrap>
        {arrivalTime && notams.length > 0 && (
          <Choice
            label="Time"
            options={[
              { value: true, label: `At my arrival, ${formatWeekdayTime(arrivalTime)}` },
              { value: false, label: 'Now' },
            ]}
            value={isAtArrival}
            onChange={setIsAtArrival}
          />
        )}
        <Text variant="caption">
          {[`Checked ${formatAge(checkedAt, now)}`, source].filter(Boolean).join(' · ')}
        </Text>
        {isOlderThanLimit(checkedAt, now) && <OutdatedBadge />}
      </Row>
      {notams.length > 0 ? (
        <NotamList key={defaultTime?.getTime()} notams={notams} defaultTime={defaultTime} isForOneAirport />
      ) : (
        <EmptyState
          icon={IoDocumentTextOutline}
          title="No NOTAMs"
          message={`None was in force for ${icao} at ${formatUtcDateTime(checkedAt)}.`}
        />
      )}
    </Column>
  );
}
