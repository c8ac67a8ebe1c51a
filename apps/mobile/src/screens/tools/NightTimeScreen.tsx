import {
  formatDuration,
  formatUtcClock,
  formatUtcTime,
  LIGHT_PHASE_LABELS,
  listNightTimeFacts,
  NIGHT_TIME_EXPLANATION,
  type NightTimeSolution,
} from '@downroute/aviation';
import { useNightTimeForm } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { DayNightBar, LIGHT_PHASES } from '../../components/tools/DayNightBar';
import {
  AirportField,
  Card,
  Column,
  DateField,
  HeroCard,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SplitColumns,
  StatRow,
  Text,
  TimeField,
} from '../../components/ui';

function NightTimeCard({ solution }: { solution: NightTimeSolution | undefined }): ReactElement {
  if (!solution) {
    return (
      <HeroCard label="Night time">
        <Text variant="largeClock" color={colors.textSoft} aria-hidden>
          -:--
        </Text>
        <Text variant="small">Enter the route and the block times in UTC.</Text>
      </HeroCard>
    );
  }
  const { departure, arrival, blockMinutes, nightMinutes, segments } = solution;
  return (
    <HeroCard
      label="Night time"
      detail={`${Math.round((100 * nightMinutes) / blockMinutes)}% of block`}
      footer={<StatRow stats={listNightTimeFacts(solution)} />}
    >
      <Text variant="largeClock" aria-live="polite">
        {formatDuration(nightMinutes)}
      </Text>
      <Column gap="xs">
        <DayNightBar segments={segments} />
        <Row justify="space-between">
          <Text variant="label" color={colors.textSoft}>
            {departure.icao}
          </Text>
          <Text variant="label" color={colors.textSoft}>
            {arrival.icao}
          </Text>
        </Row>
      </Column>
    </HeroCard>
  );
}

export function NightTimeScreen(): ReactElement {
  const { solution, bindField } = useNightTimeForm();

  const form = (
    <Card>
      <Row gap="md" align="flex-start">
        <Column fill>
          <AirportField label="From" {...bindField('departure')} />
        </Column>
        <Column fill>
          <AirportField label="To" {...bindField('arrival')} />
        </Column>
      </Row>
      <Row gap="md" align="flex-start">
        <Column fill>
          <TimeField label="Off blocks" {...bindField('offBlock')} />
        </Column>
        <Column fill>
          <TimeField label="On blocks" {...bindField('onBlock')} />
        </Column>
      </Row>
      <DateField label="Off-blocks date, UTC" {...bindField('date')} />
    </Card>
  );

  return (
    <Screen title="Night time" isWide hasDisclaimer>
      <SplitColumns
        first={<NightTimeCard solution={solution} />}
        second={
          <>
            {form}
            {solution && (
              <ListGroup>
                {solution.segments.map(({ phase, from, to, minutes }, index) => (
                  <ListRow
                    key={index}
                    icon={LIGHT_PHASES[phase].icon}
                    iconColor={LIGHT_PHASES[phase].color}
                    title={LIGHT_PHASE_LABELS[phase]}
                    subtitle={`${formatUtcClock(from)} – ${formatUtcTime(to)}`}
                    trailing={<Text variant="value">{formatDuration(minutes)}</Text>}
                  />
                ))}
              </ListGroup>
            )}
            <Text variant="caption">{NIGHT_TIME_EXPLANATION}</Text>
          </>
        }
      />
    </Screen>
  );
}
