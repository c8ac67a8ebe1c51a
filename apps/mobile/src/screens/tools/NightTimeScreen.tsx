import {
  calculateDistanceNm,
  formatDuration,
  formatThousands,
  formatUtcClock,
  formatUtcTime,
  getUtcCalendarDate,
  type NightTimeInput,
  type NightTimeSolution,
  solveNightTime,
} from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { type ReactElement, useMemo, useState } from 'react';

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
  const stats = [
    { label: 'Block', value: formatDuration(blockMinutes) },
    { label: 'Day', value: formatDuration(blockMinutes - nightMinutes) },
    { label: 'Distance', value: `${formatThousands(calculateDistanceNm(departure, arrival))} NM` },
  ];
  return (
    <HeroCard
      label="Night time"
      detail={`${Math.round((100 * nightMinutes) / blockMinutes)}% of block`}
      footer={<StatRow stats={stats} />}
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
  const [input, setInput] = useState<NightTimeInput>(() => ({
    departure: '',
    arrival: '',
    date: getUtcCalendarDate(new Date()),
    offBlock: '',
    onBlock: '',
  }));
  const solution = useMemo(() => solveNightTime(input), [input]);
  const bindField = (name: keyof NightTimeInput): { value: string; onChange: (value: string) => void } => ({
    value: input[name],
    onChange: (value) => setInput((previous) => ({ ...previous, [name]: value })),
  });
  const hasBothTimes = input.offBlock.length === 5 && input.onBlock.length === 5;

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
          <TimeField
            label="On blocks"
            hint={hasBothTimes && input.onBlock < input.offBlock ? 'Next day' : undefined}
            error={
              hasBothTimes && input.onBlock === input.offBlock ? 'Must differ from off blocks.' : undefined
            }
            {...bindField('onBlock')}
          />
        </Column>
      </Row>
      <DateField label="Off-blocks date, UTC" {...bindField('date')} />
    </Card>
  );

  return (
    <Screen title="Night time" isWide hasDisclaimer>
      <SplitColumns
        first={
          <>
            <NightTimeCard solution={solution} />
            {form}
          </>
        }
        second={
          <>
            {solution && (
              <ListGroup>
                {solution.segments.map(({ phase, from, to, minutes }, index) => (
                  <ListRow
                    key={index}
                    icon={LIGHT_PHASES[phase].icon}
                    iconColor={LIGHT_PHASES[phase].color}
                    title={LIGHT_PHASES[phase].label}
                    subtitle={`${formatUtcClock(from)} – ${formatUtcTime(to)}`}
                    trailing={<Text variant="value">{formatDuration(minutes)}</Text>}
                  />
                ))}
              </ListGroup>
            )}
            <Text variant="caption">
              Night runs from the end of evening civil twilight to the start of morning civil twilight, with
              the sun more than 6° below the horizon. It is checked each minute along the great circle.
            </Text>
          </>
        }
      />
    </Screen>
  );
}
