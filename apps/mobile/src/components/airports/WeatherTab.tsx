import {
  type AirportWeather,
  describeSun,
  formatWeekdayTime,
  isMetarOutdated,
  isTafOutdated,
  MINUTE_MS,
  type SectorDetails,
} from '@downroute/aviation';
import { useAirportVisit, useAirportWeather, useArrivalBriefing, useNow } from '@downroute/client';
import { colors, createTint, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, ErrorState, Icon, Notice, Row, Section, Skeleton, SplitColumns, Text } from '../ui';
import { CategoryBadge, OutdatedBadge } from '../weather/CategoryBadge';
import { MetarCard, MetarLines } from '../weather/MetarCard';
import { UndecodedReport } from '../weather/RawReport';
import { TafSection } from '../weather/TafSection';
import { FactCard } from './FactCard';
import { type AirportTabProps, TabPage } from './TabPage';

interface ReportProps extends AirportTabProps {
  weather: AirportWeather;
  now: Date;
}

function ArrivalSummary({ sector }: { sector: SectorDetails }): ReactElement | null {
  const { gap, flightCategory, worstOverlay } = useArrivalBriefing(sector);
  if (gap) return null;
  return (
    <Row wrap accessible style={styles.arrival}>
      <Icon name="airplane" size={16} color={colors.accent} />
      <Text variant="small" color={colors.text} style={styles.arrivalText}>
        Arrival {formatWeekdayTime(sector.sta)}
      </Text>
      <CategoryBadge category={flightCategory} />
      {worstOverlay && (
        <Row gap="xs">
          <Text variant="label" color={colors.gold}>
            {worstOverlay.label}
          </Text>
          <CategoryBadge category={worstOverlay.flightCategory} isTemporary />
        </Row>
      )}
    </Row>
  );
}

function Observation({ airport, weather, now }: ReportProps): ReactElement {
  const { metar, metarRaw } = weather;
  const isOutdated = isMetarOutdated(weather, now);
  if (!metar) {
    return (
      <Section title="METAR" action={isOutdated && <OutdatedBadge />}>
        {metarRaw ? (
          <UndecodedReport text={metarRaw} />
        ) : (
          <Notice icon="cloud-offline-outline" title="No METAR for this airport" />
        )}
      </Section>
    );
  }
  return (
    <>
      <MetarCard airport={airport} metar={metar} isOutdated={isOutdated} now={now} />
      <MetarLines metar={metar} />
    </>
  );
}

function Forecast({
  weather,
  now,
  arrivalTime,
}: Omit<ReportProps, 'airport'> & { arrivalTime?: Date }): ReactElement {
  const { taf, tafRaw } = weather;
  if (taf)
    return (
      <TafSection taf={taf} isOutdated={isTafOutdated(weather, now)} now={now} arrivalTime={arrivalTime} />
    );
  return (
    <Section title="TAF">
      {tafRaw ? (
        <UndecodedReport text={tafRaw} />
      ) : (
        <Notice icon="cloud-offline-outline" title="No TAF for this airport" />
      )}
    </Section>
  );
}

export function WeatherTab({ airport }: AirportTabProps): ReactElement {
  const { data: weather, error, isLoading, refetch } = useAirportWeather(airport.icao);
  const visit = useAirportVisit(airport.icao);
  const { arrival } = visit;
  const now = useNow(MINUTE_MS);
  const sun = describeSun(airport, visit, now);
  const sunSection = (
    <Section title="Sun" detail={sun.caption}>
      <FactCard facts={sun.facts} />
    </Section>
  );

  if (!weather?.metarRaw && !weather?.tafRaw) {
    return (
      <TabPage airport={airport}>
        {isLoading && <Skeleton />}
        {!weather && error && <ErrorState title="Weather not loaded" error={error} onRetry={refetch} />}
        {weather && (
          <EmptyState
            icon="partly-sunny-outline"
            title="No weather data"
            message={`Downroute has no METAR or TAF for ${airport.icao}. Check your official briefing.`}
          />
        )}
        {sunSection}
      </TabPage>
    );
  }
  return (
    <TabPage airport={airport}>
      {arrival && <ArrivalSummary sector={arrival} />}
      <SplitColumns
        first={<Observation airport={airport} weather={weather} now={now} />}
        second={
          <>
            <Forecast weather={weather} now={now} arrivalTime={arrival?.sta} />
            {sunSection}
          </>
        }
      />
      {weather.source !== undefined && (
        <Text variant="caption" align="center">
          Source: {weather.source}
        </Text>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  arrival: {
    ...createTint(colors.accent),
    borderWidth: 1,
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  arrivalText: { flexGrow: 1, fontWeight: '700' },
});
