import type { Logbook } from '@downroute/aviation';
import { useLogbookTotals } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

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

export function TimeTotals({ logbook }: { logbook: Logbook }): ReactElement {
  const { totalTime, landingsText, roleStats, periodRows } = useLogbookTotals(logbook);

  return (
    <Column gap="lg">
      <HeroCard
        label="Total time"
        detail={`${logbook.entries.length} logged`}
        footer={
          // Four totals of five-digit hours do not fit one row of a phone.
          <>
            <StatRow stats={roleStats.slice(0, 2)} />
            <StatRow stats={roleStats.slice(2)} />
          </>
        }
      >
        <Column gap="xs">
          <Text variant="largeClock">{totalTime}</Text>
          <Text variant="small">{landingsText}</Text>
        </Column>
      </HeroCard>
      <Section title="Block time">
        <ListGroup>
          {periodRows.map(({ title, subtitle, value }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              trailing={
                <Text variant="value" color={colors.accent}>
                  {value}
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
  const { landingStats, previousExperienceText } = useLogbookTotals(logbook);

  return (
    <SplitColumns
      first={<TimeTotals logbook={logbook} />}
      second={
        <>
          <Section title="Landings in the last 90 days">
            <Card isFlush>
              <StatRow stats={landingStats} />
            </Card>
          </Section>
          <ListGroup>
            <ListRow
              title="Previous experience"
              subtitle={previousExperienceText}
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
