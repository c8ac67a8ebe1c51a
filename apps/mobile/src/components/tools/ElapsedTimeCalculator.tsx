import { sumTimeSpans, type TimeSpanInput } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';

import { Button, Card, Column, HeroCard, Row, Screen, SplitColumns, StatRow, Text, TimeField } from '../ui';

const EMPTY_SPAN: TimeSpanInput = { start: '', end: '' };
const MAX_SPAN_COUNT = 12;

interface ElapsedTimeCalculatorProps {
  title: string;
  startLabel: string;
  endLabel: string;
}

/** A screen that adds up the time between two events of each sector. */
export function ElapsedTimeCalculator({
  title,
  startLabel,
  endLabel,
}: ElapsedTimeCalculatorProps): ReactElement {
  const [inputs, setInputs] = useState([EMPTY_SPAN]);
  const { spans, total } = sumTimeSpans(inputs);
  const updateInput = (changedIndex: number, changes: Partial<TimeSpanInput>): void =>
    setInputs(inputs.map((input, index) => (index === changedIndex ? { ...input, ...changes } : input)));
  const stats = [
    { label: 'Decimal', value: total?.decimalHours ?? '–' },
    { label: 'Minutes', value: total?.minutes ?? '–' },
    { label: 'Sectors', value: total?.spanCount ?? '–' },
  ];

  return (
    <Screen title={title} isWide hasDisclaimer>
      <SplitColumns
        first={
          <HeroCard label={`Total ${title.toLowerCase()}`} footer={<StatRow stats={stats} />}>
            <Text
              variant="largeClock"
              color={total ? colors.text : colors.textSoft}
              align="center"
              aria-live="polite"
            >
              {total?.duration ?? '-:--'}
            </Text>
            <Text
              variant="small"
              align="center"
            >{`${startLabel} to ${endLabel.toLowerCase()}, past midnight if needed`}</Text>
          </HeroCard>
        }
        second={
          <Column gap="sm">
            {inputs.map(({ start, end }, index) => {
              const suffix = index === 0 ? '' : ` ${index + 1}`;
              return (
                <Card key={index}>
                  <Row gap="md" align="flex-start">
                    <Column fill>
                      <TimeField
                        label={startLabel + suffix}
                        value={start}
                        onChange={(value) => updateInput(index, { start: value })}
                      />
                    </Column>
                    <Column fill>
                      <TimeField
                        label={endLabel + suffix}
                        value={end}
                        onChange={(value) => updateInput(index, { end: value })}
                        {...spans[index]}
                      />
                    </Column>
                  </Row>
                </Card>
              );
            })}
            {inputs.length < MAX_SPAN_COUNT && (
              <Button
                label="Add sector"
                icon="add"
                variant="secondary"
                isCompact
                onPress={() => setInputs([...inputs, EMPTY_SPAN])}
              />
            )}
            {(total || inputs.length > 1) && (
              <Button label="Clear" variant="text" onPress={() => setInputs([EMPTY_SPAN])} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
