import {
  type Airport,
  type AirportWeather,
  capitalizeFirst,
  createRunwayDiagram,
  describeMetar,
  describeWeatherPhenomena,
  drawRunwayThumbnail,
  formatAge,
  formatUtcTime,
  formatWind,
  isMetarOutdated,
  listRunways,
  summarizeMetar,
} from '@downroute/aviation';
import { useSettings } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Diagram, DIAGRAM_PALETTE } from '../runways/Diagram';
import { Card, Column, HeroCard, Row, Section, StatRow, Text } from '../ui';
import { getCategoryColor, OutdatedBadge } from './CategoryBadge';
import { RawReport, UnavailableReport } from './RawReport';
import styles from './Weather.module.css';

export function MetarSection({
  airport,
  weather,
  now,
}: {
  airport: Airport;
  weather: AirportWeather;
  now: Date;
}): ReactElement {
  const { settings } = useSettings();
  const { metar } = weather;
  const outdatedBadge = isMetarOutdated(weather, now) && <OutdatedBadge />;
  if (!metar) {
    return (
      <Section title="METAR" action={outdatedBadge}>
        <UnavailableReport name="METAR" text={weather.metarRaw} />
      </Section>
    );
  }

  const color = getCategoryColor(outdatedBadge ? undefined : metar.confirmedCategory);
  const weatherText = !metar.isCavok && describeWeatherPhenomena(metar);
  const diagram = createRunwayDiagram(listRunways(airport.icao), airport);
  return (
    <>
      <HeroCard
        label={`METAR ${formatUtcTime(metar.observedAt)}`}
        detail={formatAge(metar.observedAt, now)}
        color={color}
        footer={<StatRow stats={summarizeMetar(metar, settings)} />}
      >
        <Row>
          <Column fill gap="xs" align="flex-start">
            {outdatedBadge}
            <Text variant={metar.confirmedCategory ? 'hero' : 'heading'} color={color}>
              {metar.confirmedCategory ?? 'No category'}
            </Text>
            <Text variant="value">{metar.wind ? formatWind(metar.wind) : 'Wind not reported'}</Text>
            {weatherText && <Text color={colors.gold}>{capitalizeFirst(weatherText)}</Text>}
          </Column>
          <Diagram shapes={drawRunwayThumbnail(diagram, metar.wind, DIAGRAM_PALETTE)} maxWidth={132} />
        </Row>
        <RawReport text={metar.rawText} />
      </HeroCard>
      <Section title="METAR in plain language" detail={metar.isAutomatic ? 'Automatic' : undefined}>
        <Card isFlush>
          {describeMetar(metar, settings).map((line, index) => (
            <dl key={index} className={styles.line}>
              <Text as="dt" variant="label" color={colors.gold}>
                {line.label}
              </Text>
              <Text as="dd" variant={line.isRaw ? 'mono' : 'body'}>
                {line.text}
              </Text>
            </dl>
          ))}
        </Card>
      </Section>
    </>
  );
}
