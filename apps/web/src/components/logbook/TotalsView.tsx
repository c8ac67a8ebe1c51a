import type { Logbook } from '@downroute/aviation';
import { useLogbookTotals } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoLibraryOutline, IoPrintOutline } from 'react-icons/io5';

import { Badge, Card, Column, Grid, HeroCard, ListRow, Section, StatRow, Text } from '../ui';

export function TotalsView({ logbook }: { logbook: Logbook }): ReactElement {
  const totals = useLogbookTotals(logbook);
  return (
    <Grid>
      <Column gap="lg">
        <HeroCard
          label="Total time"
          detail={`${logbook.entries.length} logged`}
          footer={<StatRow stats={totals.roleStats} />}
        >
          <Text variant="largeClock">{totals.totalTime}</Text>
          <Text variant="small">{totals.landingsText}</Text>
        </HeroCard>
        <Section title="Landings in the last 90 days">
          <Card isFlush>
            <StatRow stats={totals.landingStats} />
          </Card>
        </Section>
      </Column>
      <Column gap="lg">
        <Section title="Block time">
          <Card isFlush>
            {totals.periodRows.map(({ title, subtitle, value }) => (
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
          </Card>
        </Section>
        <Card isFlush>
          <ListRow
            title="Previous experience"
            subtitle={totals.previousExperienceText}
            icon={IoLibraryOutline}
            to="/logbook/previous-experience"
          />
          <ListRow
            title="Print to PDF"
            subtitle="A4 pages, ready to sign"
            icon={IoPrintOutline}
            iconColor={colors.gold}
            trailing={<Badge label="Pro" color={colors.gold} />}
            to="/logbook/export"
          />
        </Card>
      </Column>
    </Grid>
  );
}
