import { useElapsedTimeCalculator } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Button, Card, Column, HeroCard, Row, Screen, SplitColumns, StatRow, Text, TimeField } from '../ui';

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
  const { rows, duration, stats, updateRow, addRow, clearRows } = useElapsedTimeCalculator();

  return (
    <Screen title={title} isWide hasDisclaimer>
      <SplitColumns
        first={
          <HeroCard label={`Total ${title.toLowerCase()}`} footer={<StatRow stats={stats} />}>
            <Text
              variant="largeClock"
              color={duration ? colors.text : colors.textSoft}
              align="center"
              aria-live="polite"
            >
              {duration ?? '-:--'}
            </Text>
            <Text
              variant="small"
              align="center"
            >{`${startLabel} to ${endLabel.toLowerCase()}, past midnight if needed`}</Text>
          </HeroCard>
        }
        second={
          <Column gap="sm">
            {rows.map(({ start, end, hint, error }, index) => {
              const suffix = index === 0 ? '' : ` ${index + 1}`;
              return (
                <Card key={index}>
                  <Row gap="md" align="flex-start">
                    <Column fill>
                      <TimeField
                        label={startLabel + suffix}
                        value={start}
                        onChange={(value) => updateRow(index, { start: value })}
                      />
                    </Column>
                    <Column fill>
                      <TimeField
                        label={endLabel + suffix}
                        value={end}
                        onChange={(value) => updateRow(index, { end: value })}
                        hint={hint}
                        error={error}
                      />
                    </Column>
                  </Row>
                </Card>
              );
            })}
            {addRow && (
              <Button label="Add sector" icon="add" variant="secondary" isCompact onPress={addRow} />
            )}
            {(duration !== undefined || rows.length > 1) && (
              <Button label="Clear" variant="text" onPress={clearRows} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
