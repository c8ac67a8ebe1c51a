import { type Airport, formatAirportLocation } from '@downroute/aviation';
import { type AirportListItem, useWeatherSummary } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '../ui';
import { CategoryBadge, OutdatedBadge } from '../weather/CategoryBadge';

function RowFrame({ airport, note, children }: AirportListItem & { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Airport', { icao: airport.icao })} style={styles.row}>
      <Column fill>
        <Row align="baseline">
          <Text variant="code">{airport.icao}</Text>
          <Text variant="label">{airport.iata}</Text>
        </Row>
        <Text variant="small" numberOfLines={1}>
          {airport.name}
        </Text>
        {note !== undefined && <Text variant="caption">{note}</Text>}
      </Column>
      {children}
    </Touchable>
  );
}

function WeatherSummary({ icao }: { icao: string }): ReactElement {
  const summary = useWeatherSummary(icao);
  if ('message' in summary) return <Text variant="caption">{summary.message}</Text>;
  const { category, wind, hasGusts, age, isOutdated } = summary;
  return (
    <Column align="flex-end" gap="xxs">
      {isOutdated ? <OutdatedBadge /> : <CategoryBadge category={category} />}
      <Text variant="mono" color={hasGusts ? colors.gold : undefined}>
        {wind}
      </Text>
      <Text variant="caption">{age}</Text>
    </Column>
  );
}

export const AirportRow = memo(function AirportRow(item: AirportListItem): ReactElement {
  return (
    <RowFrame {...item}>
      <WeatherSummary icao={item.airport.icao} />
    </RowFrame>
  );
});

export const SearchResultRow = memo(function SearchResultRow({
  airport,
}: {
  airport: Airport;
}): ReactElement {
  return (
    <RowFrame airport={airport} note={formatAirportLocation(airport)}>
      <Icon name="chevron-forward" size={16} />
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
