import {
  type ArrivalBriefing,
  findAirport,
  FORECAST_GAP_MESSAGES,
  formatDataAge,
  formatWeekdayTime,
  formatWind,
  joinPhrases,
  MINUTE_MS,
  type SectorDetails,
} from '@downroute/aviation';
import { useAirportNotams, useAirportWeather, useArrivalBriefing, useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { createIntoWindStats } from '../runways/intoWindStats';
import { Column, HeroCard, Icon, Row, Skeleton, type Stat, StatRow, Text } from '../ui';
import { CategoryBadge, getCategoryColor, OutdatedBadge } from './CategoryBadge';

function listRunwayStats({ runway, wind, overlayCrosswind }: ArrivalBriefing): Stat[] {
  if (!wind) return [];
  if (!runway) return [{ label: 'Wind', value: formatWind(wind), note: 'No runway into wind' }];
  const { identStat, headwindStat, crosswindStat } = createIntoWindStats(runway);
  const crosswindNotes = [
    crosswindStat.note,
    overlayCrosswind && `${overlayCrosswind.label} up to ${overlayCrosswind.crosswindKt} kt`,
  ];
  return [
    { ...identStat, note: `Head ${headwindStat.value}`, color: headwindStat.color },
    { ...crosswindStat, note: crosswindNotes.filter(Boolean).join('\n') || undefined },
  ];
}

function createNotamStat(severeNotamCount: number | undefined, isLoading: boolean): Stat {
  if (severeNotamCount === undefined)
    return { label: 'NOTAMs', value: '–', note: isLoading ? 'Loading…' : 'No NOTAM data' };
  return {
    label: 'NOTAMs',
    value: String(severeNotamCount),
    note: 'Critical at STA',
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
  const notams = useAirportNotams(sector.arr);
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
      footer={
        <StatRow
          stats={[...listRunwayStats(briefing), createNotamStat(briefing.severeNotamCount, notams.isLoading)]}
        />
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
      <Text>{gapMessage ?? joinPhrases(phrases)}</Text>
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
          {formatDataAge(weather.data, notams.data?.checkedAt, now)}
        </Text>
      )}
    </HeroCard>
  );
}
