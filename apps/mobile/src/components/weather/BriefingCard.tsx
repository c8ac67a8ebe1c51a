import {
  type ArrivalBriefing,
  findAirport,
  FORECAST_GAP_MESSAGES,
  formatCrosswind,
  formatDataAge,
  formatHeadwind,
  formatWeekdayTime,
  formatWind,
  isTailwind,
  MINUTE_MS,
  type SectorDetails,
} from '@downroute/aviation';
import { useAirportNotams, useAirportWeather, useArrivalBriefing, useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Column, HeroCard, Icon, Row, Skeleton, type Stat, StatRow, Text } from '../ui';
import { CategoryBadge, getCategoryColor, OutdatedBadge } from './CategoryBadge';

function listRunwayStats({ runway, wind }: ArrivalBriefing): Stat[] {
  if (!wind) return [];
  if (!runway) return [{ label: 'Wind', value: formatWind(wind), note: 'No runway into wind' }];
  const { steady, gust } = runway.wind;
  const hasTailwind = isTailwind(steady);
  return [
    {
      label: 'Into wind',
      value: runway.idents.join(' '),
      note: `Head ${formatHeadwind(steady)}`,
      color: hasTailwind ? colors.gold : undefined,
    },
    {
      label: 'Crosswind',
      value: formatCrosswind(steady),
      note: gust ? `Gust ${gust.crosswindKt} kt` : 'No gusts',
    },
  ];
}

function createNotamStat(severeNotamCount: number | undefined): Stat {
  if (severeNotamCount === undefined) return { label: 'NOTAMs', value: '–', note: 'No NOTAM data' };
  return {
    label: 'NOTAMs',
    value: String(severeNotamCount),
    note: 'Critical then',
    color: severeNotamCount > 0 ? colors.danger : undefined,
  };
}

/** What awaits the pilot at the end of `sector`: forecast, runway and NOTAMs at its STA. */
export function BriefingCard({
  sector,
  onPress,
}: {
  sector: SectorDetails;
  onPress: () => void;
}): ReactElement {
  const briefing = useArrivalBriefing(sector);
  const weather = useAirportWeather(sector.arr);
  const notams = useAirportNotams(sector.arr).data;
  const now = useNow(MINUTE_MS);
  if (weather.isLoading) return <Skeleton cardCount={1} />;

  const { gap, flightCategory, worstOverlay, wind, phrases, unavailableIdents } = briefing;
  const airport = findAirport(sector.arr);
  const color = getCategoryColor(flightCategory);
  const gapMessage = weather.data ? gap && FORECAST_GAP_MESSAGES[gap] : 'The forecast could not be loaded';
  return (
    <HeroCard
      label="On arrival"
      detail={formatWeekdayTime(sector.sta)}
      color={color}
      onPress={onPress}
      footer={<StatRow stats={[...listRunwayStats(briefing), createNotamStat(briefing.severeNotamCount)]} />}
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
      <Text>{gapMessage ?? phrases.join('. ')}</Text>
      {worstOverlay && (
        <Column gap="xs">
          <Row wrap>
            <Text variant="label" color={colors.gold}>
              {worstOverlay.label}
            </Text>
            <CategoryBadge category={worstOverlay.flightCategory} isTemporary />
          </Row>
          <Text variant="small">{worstOverlay.phrases.join('. ')}</Text>
        </Column>
      )}
      {unavailableIdents.length > 0 && (
        <Row gap="xs" align="flex-start">
          <Icon name="close-circle" size={18} color={colors.danger} />
          <Column fill>
            <Text variant="small" color={colors.danger}>
              Closed or restricted: {unavailableIdents.join(', ')}
            </Text>
          </Column>
        </Row>
      )}
      {weather.data && (
        <Text variant="caption" color={colors.textSoft}>
          {formatDataAge(weather.data, notams?.checkedAt, now)}
        </Text>
      )}
    </HeroCard>
  );
}
