import {
  findAirport,
  formatWeekdayTime,
  formatWind,
  joinPhrases,
  type SectorDetails,
} from '@downroute/aviation';
import { useArrivalBriefing } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { FactRow } from '../airports/FactRow';
import { Column, HeroCard, Row, Skeleton, Text } from '../ui';
import { CategoryBadge, getCategoryColor, OutdatedBadge } from './CategoryBadge';
import styles from './Weather.module.css';

/** What awaits the pilot at the end of `sector`. With `to`, the card is a link. */
export function BriefingCard({ sector, to }: { sector: SectorDetails; to?: string }): ReactElement {
  const briefing = useArrivalBriefing(sector);
  if (briefing.isLoading) return <Skeleton cardCount={1} />;
  const { flightCategory, wind, worstOverlay, closureText, runwayCaveat } = briefing;
  const color = getCategoryColor(flightCategory);
  return (
    <HeroCard
      label="On arrival"
      detail={formatWeekdayTime(sector.sta)}
      color={color}
      to={to}
      footer={
        <>
          <FactRow facts={briefing.facts} />
          {runwayCaveat && (
            <Text as="p" variant="caption" color={colors.textSoft} align="center" className={styles.caveat}>
              {runwayCaveat}
            </Text>
          )}
        </>
      }
    >
      <Row justify="space-between">
        <Column>
          <Text variant="title">{sector.arr}</Text>
          <Text variant="small">{findAirport(sector.arr)?.name}</Text>
        </Column>
        {briefing.gap === 'outdated' && <OutdatedBadge />}
        <Column align="flex-end" style={{ flexShrink: 0 }}>
          <Text variant="title" color={color}>
            {flightCategory}
          </Text>
          {wind && <Text variant="mono">{formatWind(wind)}</Text>}
        </Column>
      </Row>
      <Text>{briefing.summary}</Text>
      {worstOverlay && (
        <Row wrap>
          <Text variant="label" color={colors.gold}>
            {worstOverlay.label}
          </Text>
          <CategoryBadge category={worstOverlay.flightCategory} isTemporary />
          <Text variant="small">{joinPhrases(worstOverlay.phrases)}</Text>
        </Row>
      )}
      {closureText && <Text color={colors.danger}>{closureText}</Text>}
      <Text variant="caption">{briefing.dataAge}</Text>
    </HeroCard>
  );
}
