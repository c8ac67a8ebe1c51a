import { type FdpCalculation, formatCount, MAX_FDP_SECTOR_COUNT, useFdpCalculator } from '@downroute/client';
import { colors, createTint, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TimeModeField } from '../../components/roster/editor/TimeModeField';
import { FdpTableControl } from '../../components/roster/FdpTableControl';
import {
  AirportField,
  Card,
  Column,
  DateField,
  HeroCard,
  Row,
  Screen,
  Section,
  SplitColumns,
  StatRow,
  Stepper,
  Text,
  TimeField,
} from '../../components/ui';

function ResultCard({ result }: { result: FdpCalculation | undefined }): ReactElement {
  return (
    <HeroCard label="Max FDP" detail="Advisory" footer={result && <StatRow stats={result.stats} />}>
      <Text
        variant="largeClock"
        color={result ? colors.text : colors.textSoft}
        align="center"
        aria-live="polite"
      >
        {result?.limit ?? '--:--'}
      </Text>
      <Text variant="caption" color={colors.textSoft} align="center">
        {result?.assumptions ?? 'Enter the report time and the airport to which you are acclimatized.'}
      </Text>
    </HeroCard>
  );
}

function LimitsBySectors({
  result,
  selectedCount,
}: {
  result: FdpCalculation;
  selectedCount: number;
}): ReactElement {
  return (
    <Section title="By number of sectors" detail="Same report time">
      <Card>
        <Row gap="xxs" wrap justify="space-between">
          {result.limitsBySectorCount.map(({ sectorCount, limit }) => (
            <Column
              key={sectorCount}
              align="center"
              accessible
              role="group"
              aria-label={`${formatCount(sectorCount, 'sector')}: ${limit}`}
              style={[styles.cell, sectorCount === selectedCount && createTint(colors.accent)]}
            >
              <Text variant="label" color={colors.gold}>
                {sectorCount}
              </Text>
              <Text variant="mono">{limit}</Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

export function MaxFdpScreen(): ReactElement {
  const { input, updateInput, result } = useFdpCalculator();
  const { table, airportCode, date, reportTime, timeMode, sectorCount } = input;

  return (
    <Screen title="Max FDP" isWide hasDisclaimer>
      <SplitColumns
        first={<ResultCard result={result} />}
        second={
          <>
            <Row gap="md" align="flex-start">
              <Column fill>
                <TimeField
                  label="Report time"
                  value={reportTime}
                  onChange={(value) => updateInput({ reportTime: value })}
                  suffix={timeMode === 'utc' ? 'Z' : 'L'}
                />
              </Column>
              <Column fill>
                <TimeModeField value={timeMode} onChange={(value) => updateInput({ timeMode: value })} />
              </Column>
            </Row>
            <Row gap="md" align="flex-start">
              <Column fill>
                <Stepper
                  label="Sectors"
                  value={sectorCount}
                  onChange={(value) => updateInput({ sectorCount: value })}
                  minimum={1}
                  maximum={MAX_FDP_SECTOR_COUNT}
                />
              </Column>
              <Column fill>
                <AirportField
                  label="Acclimatized to"
                  value={airportCode}
                  onChange={(value) => updateInput({ airportCode: value })}
                />
              </Column>
            </Row>
            <DateField label="Date" value={date} onChange={(value) => updateInput({ date: value })} />
            <FdpTableControl value={table.id} onChange={(value) => updateInput({ tableId: value })} />
            {result && <LimitsBySectors result={result} selectedCount={sectorCount} />}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '19%',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
});
