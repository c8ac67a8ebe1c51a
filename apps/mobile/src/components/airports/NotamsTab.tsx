import {
  formatAge,
  formatUtcDateTime,
  formatWeekdayTime,
  isOlderThanLimit,
  MINUTE_MS,
} from '@downroute/aviation';
import { useAirportNotams, useAirportVisit, useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CONTENT_WIDTHS } from '../../constants/layout';
import { NotamList } from '../notam';
import { Chip, Column, EmptyState, ErrorState, Row, Skeleton, Text } from '../ui';
import { OutdatedBadge } from '../weather/CategoryBadge';
import { type AirportTabProps, TabPage } from './TabPage';

export function NotamsTab({ airport }: AirportTabProps): ReactElement {
  const { data, error, isLoading, refetch } = useAirportNotams(airport.icao);
  const { arrival } = useAirportVisit(airport.icao);
  const now = useNow(MINUTE_MS);
  const [isAtArrival, setIsAtArrival] = useState(true);

  if (isLoading) return <Skeleton />;
  if (!data) return <ErrorState title="NOTAMs not loaded" error={error} onRetry={refetch} />;
  const { notams, checkedAt, source } = data;
  if (!notams || !checkedAt) {
    return (
      <TabPage airport={airport}>
        <EmptyState
          icon="help-circle-outline"
          color={colors.gold}
          title="No NOTAM data"
          message={`Downroute receives no NOTAMs for ${airport.icao}. There may still be some: check your official briefing.`}
        />
      </TabPage>
    );
  }

  const dataAge = (
    <Row justify="center" wrap>
      {isOlderThanLimit(checkedAt, now) && <OutdatedBadge />}
      <Text variant="caption">
        {[`Checked ${formatAge(checkedAt, now)}`, source].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
  if (notams.length === 0) {
    return (
      <TabPage airport={airport}>
        <EmptyState
          icon="document-text-outline"
          title="No NOTAMs"
          message={`None was in force for ${airport.icao} at ${formatUtcDateTime(checkedAt)}.`}
        >
          {dataAge}
        </EmptyState>
      </TabPage>
    );
  }

  const defaultTime = isAtArrival ? arrival?.sta : undefined;
  return (
    <Column fill style={styles.list}>
      <NotamList
        key={defaultTime?.getTime()}
        notams={notams}
        defaultTime={defaultTime}
        isForOneAirport
        header={
          <Column>
            {dataAge}
            {arrival && (
              <Row gap="xs" wrap role="radiogroup" aria-label="Time">
                <Chip
                  label={`At my arrival, ${formatWeekdayTime(arrival.sta)}`}
                  icon="airplane"
                  isSelected={isAtArrival}
                  onPress={() => setIsAtArrival(true)}
                />
                <Chip label="Now" isSelected={!isAtArrival} onPress={() => setIsAtArrival(false)} />
              </Row>
            )}
          </Column>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' },
});
