import { type Airport, describeSun, MINUTE_MS } from '@downroute/aviation';
import { useAirportVisit, useAirportWeather, useNow } from '@downroute/client';
import type { ReactElement } from 'react';

import { Card, Column, ErrorState, Grid, Section, Skeleton, Text } from '../ui';
import { BriefingCard } from '../weather/BriefingCard';
import { MetarSection } from '../weather/MetarSection';
import { TafSection } from '../weather/TafSection';
import { FactRow } from './FactRow';

export function WeatherTab({ airport }: { airport: Airport }): ReactElement {
  const { data: weather, error, isLoading, refetch } = useAirportWeather(airport.icao);
  const visit = useAirportVisit(airport.icao);
  const now = useNow(MINUTE_MS);
  if (isLoading) return <Skeleton />;
  if (!weather) return <ErrorState title="Weather not loaded" error={error} onRetry={refetch} />;

  const sun = describeSun(airport, visit, now);
  return (
    <Grid minimumWidth={420}>
      <Column gap="lg">
        <MetarSection airport={airport} weather={weather} now={now} />
        <Section title="Sun" detail={sun.caption}>
          <Card isFlush>
            <FactRow facts={sun.facts} />
          </Card>
        </Section>
        {weather.source && <Text variant="caption">Source: {weather.source}</Text>}
      </Column>
      <Column gap="lg">
        {visit.arrival && <BriefingCard sector={visit.arrival} />}
        <TafSection weather={weather} now={now} arrivalTime={visit.arrival?.sta} />
      </Column>
    </Grid>
  );
}
