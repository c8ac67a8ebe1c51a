import {
  calculatePeriodTotals,
  formatDuration,
  getUtcCalendarDate,
  type Logbook,
  MINUTE_MS,
  type PeriodTotals,
} from '@downroute/aviation';
import { useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import {
  Badge,
  Card,
  Column,
  HeroCard,
  ListGroup,
  ListRow,
  Section,
  SplitColumns,
  StatRow,
  Text,
} from '../ui';

function usePeriodTotals({ entries }: Logbook): PeriodTotals & { year: string } {
  const today = getUtcCalendarDate(useNow(MINUTE_MS));
  return useMemo(
    () => ({ ...calculatePeriodTotals(entries, today), year: today.slice(0, 4) }),
    [entries, today],
  );
}

export function TimeTotals({ logbook }: { logbook: Logbook }): ReactElement {
  const { entries, totals } = logbook;
  const periods = usePeriodTotals(logbook);
  const periodRows = [
    { title: 'Last 28 days', ...periods.last28Days },
    { title: 'Last 90 days', ...periods.last90Days },
    { title: `Calendar year ${periods.year}`, ...periods.calendarYear },
    { title: 'Last 12 months', ...periods.last12Months },
  ];
  const roleStats = [
    { label: 'PIC', value: formatDuration(totals.picMin) },
    { label: 'Co-pilot', value: formatDuration(totals.copilotMin) },
    { label: 'Dual', value: formatDuration(totals.dualMin) },
    { label: 'Night', value: formatDuration(totals.nightMin) },
  ];

  return (
    <Column gap="lg">
      <HeroCard label="Total time" detail={`${entries.length} logged`} footer={<StatRow stats={roleStats} />}>
        <Column gap="xs">
          <Text variant="largeClock">{formatDuration(totals.blockMin)}</Text>
          <Text variant="small">
            {totals.landingsDay} day and {totals.landingsNight} night landings
          </Text>
        </Column>
      </HeroCard>
      <Section title="Block time">
        <ListGroup>
          {periodRows.map(({ title, blockMin, nightMin }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={`Night ${formatDuration(nightMin)}`}
              trailing={
                <Text variant="value" color={colors.accent}>
                  {formatDuration(blockMin)}
                </Text>
              }
            />
          ))}
        </ListGroup>
      </Section>
    </Column>
  );
}

export function TotalsView({ logbook }: { logbook: Logbook }): ReactElement {
  const navigation = useNavigation();
  const { broughtForward } = logbook;
  const { landingsDay, landingsNight } = usePeriodTotals(logbook).last90Days;

  return (
    <SplitColumns
      first={<TimeTotals logbook={logbook} />}
      second={
        <>
          <Section title="Landings in the last 90 days">
            <Card isFlush>
              <StatRow
                stats={[
                  { label: 'Day', value: String(landingsDay) },
                  { label: 'Night', value: String(landingsNight) },
                  { label: 'Total', value: String(landingsDay + landingsNight) },
                ]}
              />
            </Card>
          </Section>
          <ListGroup>
            <ListRow
              title="Previous experience"
              subtitle={
                broughtForward.blockMin > 0
                  ? `${formatDuration(broughtForward.blockMin)} brought forward`
                  : 'Bring totals forward from earlier logbooks'
              }
              icon="library-outline"
              onPress={() => navigation.navigate('PreviousExperience')}
            />
            <ListRow
              title="Export as PDF"
              subtitle="A4 pages, ready to sign"
              icon="share-outline"
              iconColor={colors.gold}
              trailing={<Badge label="Pro" color={colors.gold} />}
              onPress={() => navigation.navigate('LogbookExport')}
            />
          </ListGroup>
        </>
      }
    />
  );
}
