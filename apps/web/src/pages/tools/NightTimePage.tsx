import {
  formatDuration,
  formatTimeSpan,
  LIGHT_PHASE_LABELS,
  listNightTimeFacts,
  NIGHT_TIME_EXPLANATION,
} from '@downroute/aviation';
import { useNightTimeForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { DayNightBar, LIGHT_PHASES } from '../../components/tools/DayNightBar';
import {
  Card,
  Column,
  Grid,
  HeroCard,
  ListRow,
  Page,
  StatRow,
  Text,
  TextField,
  TimeField,
} from '../../components/ui';
import { AirportField } from '../../components/ui/AirportField';

export function NightTimePage(): ReactElement {
  const { solution, bindField } = useNightTimeForm();
  return (
    <Page title="Night time" backTo="/tools" hasDisclaimer>
      <Grid>
        <Card>
          <Grid minimumWidth={130}>
            <AirportField label="From" {...bindField('departure')} />
            <AirportField label="To" {...bindField('arrival')} />
          </Grid>
          <Grid minimumWidth={130}>
            <TimeField label="Off blocks" {...bindField('offBlock')} />
            <TimeField label="On blocks" {...bindField('onBlock')} />
          </Grid>
          <TextField type="date" label="Off-blocks date, UTC" max="9999-12-31" {...bindField('date')} />
          <Text variant="caption">{NIGHT_TIME_EXPLANATION}</Text>
        </Card>
        <Column gap="lg">
          <HeroCard
            label="Night time"
            detail={solution && `${solution.departure.icao} – ${solution.arrival.icao}`}
            footer={solution && <StatRow stats={listNightTimeFacts(solution)} />}
          >
            <Text variant="largeClock" aria-live="polite">
              {solution ? formatDuration(solution.nightMinutes) : '-:--'}
            </Text>
            {solution ? (
              <DayNightBar segments={solution.segments} />
            ) : (
              <Text variant="small">Enter the route and the block times in UTC.</Text>
            )}
          </HeroCard>
          {solution && (
            <Card isFlush>
              {solution.segments.map(({ phase, from, to, minutes }, index) => (
                <ListRow
                  key={index}
                  icon={LIGHT_PHASES[phase].icon}
                  iconColor={LIGHT_PHASES[phase].color}
                  title={LIGHT_PHASE_LABELS[phase]}
                  subtitle={formatTimeSpan(from, to)}
                  trailing={<Text variant="value">{formatDuration(minutes)}</Text>}
                />
              ))}
            </Card>
          )}
        </Column>
      </Grid>
    </Page>
  );
}
