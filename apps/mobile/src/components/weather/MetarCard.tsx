import {
  type Airport,
  capitalizeFirst,
  type DecodedMetar,
  describeMetar,
  describeWeatherPhenomena,
  formatAge,
  formatUtcTime,
  formatWind,
  summarizeMetar,
} from '@downroute/aviation';
import { useSettings } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { RunwayThumbnail } from '../runways/RunwayDiagram';
import { Column, HeroCard, ListGroup, Row, Section, StatRow, Text } from '../ui';
import { getCategoryColor, OutdatedBadge } from './CategoryBadge';
import { RawReport } from './RawReport';

interface MetarCardProps {
  airport: Airport;
  metar: DecodedMetar;
  isOutdated: boolean;
  now: Date;
}

export function MetarCard({ airport, metar, isOutdated, now }: MetarCardProps): ReactElement {
  const { settings } = useSettings();
  const { confirmedCategory, observedAt, wind } = metar;
  const weatherText = describeWeatherPhenomena(metar);
  const color = getCategoryColor(isOutdated ? undefined : confirmedCategory);
  return (
    <HeroCard
      label={`METAR ${formatUtcTime(observedAt)}`}
      detail={formatAge(observedAt, now)}
      color={color}
      footer={<StatRow stats={summarizeMetar(metar, settings)} />}
    >
      <Row>
        <Column fill gap="xxs" align="flex-start">
          {isOutdated && <OutdatedBadge />}
          <Text variant={confirmedCategory ? 'hero' : 'heading'} color={color}>
            {confirmedCategory ?? 'No category'}
          </Text>
          <Text variant="value" style={styles.wind}>
            {wind ? formatWind(wind) : 'Wind not reported'}
          </Text>
          {weatherText !== undefined && !metar.isCavok && (
            <Text variant="small" color={colors.gold}>
              {capitalizeFirst(weatherText)}
            </Text>
          )}
        </Column>
        <RunwayThumbnail airport={airport} wind={wind} />
      </Row>
      <RawReport text={metar.rawText} />
    </HeroCard>
  );
}

export function MetarLines({ metar }: { metar: DecodedMetar }): ReactElement {
  const { settings } = useSettings();
  const lines = useMemo(() => describeMetar(metar, settings), [metar, settings]);
  return (
    <Section title="METAR in plain language" detail={metar.isAutomatic ? 'Automatic' : undefined}>
      <ListGroup>
        {lines.map(({ label, text, isRaw }, index) => (
          <Row key={index} accessible align="baseline" style={styles.line}>
            <Text variant="label" color={colors.gold} style={styles.label}>
              {label}
            </Text>
            <Column fill>
              <Text variant={isRaw ? 'mono' : 'body'}>{text}</Text>
            </Column>
          </Row>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  wind: { fontSize: 18, lineHeight: 24 },
  line: { paddingHorizontal: 14, paddingVertical: spacing.sm + spacing.xxs },
  label: { width: '32%', letterSpacing: 0.3 },
});
