import {
  findAirport,
  formatWeekdayTime,
  formatWind,
  joinPhrases,
  type SectorDetails,
} from '@downroute/aviation';
import { useArrivalBriefing } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FactRow } from '../airports/FactCard';
import { Column, HeroCard, Icon, Row, Skeleton, Text } from '../ui';
import { CategoryBadge, getCategoryColor, OutdatedBadge } from './CategoryBadge';

/** What awaits the pilot at the end of `sector`: forecast, runway and NOTAMs at its STA. */
export function BriefingCard({
  sector,
  onPress,
}: {
  sector: SectorDetails;
  onPress: () => void;
}): ReactElement {
  const briefing = useArrivalBriefing(sector);
  if (briefing.isLoading) return <Skeleton cardCount={1} />;

  const { gap, flightCategory, worstOverlay, wind, dataAge, closureText, runwayCaveat } = briefing;
  const airport = findAirport(sector.arr);
  const color = getCategoryColor(flightCategory);
  return (
    <HeroCard
      label="On arrival"
      detail={formatWeekdayTime(sector.sta)}
      color={color}
      onPress={onPress}
      footer={
        <>
          <FactRow facts={briefing.facts} />
          {runwayCaveat !== undefined && (
            <Text variant="caption" color={colors.textSoft} align="center" style={styles.caveat}>
              {runwayCaveat}
            </Text>
          )}
        </>
      }
    >
      <Row>
        <Column fill>
          <Text variant="title">{sector.arr}</Text>
          <Text variant="small" numberOfLines={1}>
            {airport?.name}
          </Text>
        </Column>
        {gap === 'outdated' && <OutdatedBadge />}
        {flightCategory && (
          <Column align="flex-end">
            <Text variant="title" color={color}>
              {flightCategory}
            </Text>
            <Text variant="mono">{wind && formatWind(wind)}</Text>
          </Column>
        )}
      </Row>
      <Text>{briefing.summary}</Text>
      {worstOverlay && (
        <Column gap="xs">
          <Row wrap>
            <Text variant="label" color={colors.gold}>
              {worstOverlay.label}
            </Text>
            <CategoryBadge category={worstOverlay.flightCategory} isTemporary />
          </Row>
          <Text variant="small">{joinPhrases(worstOverlay.phrases)}</Text>
        </Column>
      )}
      {closureText !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="close-circle" size={18} color={colors.danger} />
          <Column fill>
            <Text variant="small" color={colors.danger}>
              {closureText}
            </Text>
          </Column>
        </Row>
      )}
      {dataAge !== undefined && (
        <Text variant="caption" color={colors.textSoft}>
          {dataAge}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ caveat: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
