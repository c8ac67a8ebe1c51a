import { type FdpTableId, getFdpTable, getLocalTime } from '@downroute/aviation';
import {
  calculateFdp,
  type FdpCalculation,
  formatCount,
  MAX_FDP_SECTOR_COUNT,
  type TimeMode,
  useFdpTable,
  useHomeBase,
  useSettings,
} from '@downroute/client';
import { colors, createTint, radii, spacing } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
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
  const { homeBase, homeTimeZone } = useHomeBase();
  const customBands = useSettings().settings.customFdpTable?.bands;
  const defaultTable = useFdpTable();
  const [chosenTableId, setTableId] = useState<FdpTableId>();
  const [airportCode, setAirportCode] = useState(homeBase);
  const [date, setDate] = useState(() => getLocalTime(new Date(), homeTimeZone).date);
  const [reportTime, setReportTime] = useState('');
  const [timeMode, setTimeMode] = useState<TimeMode>('utc');
  const [sectorCount, setSectorCount] = useState(2);
  const table = chosenTableId ? getFdpTable(chosenTableId, customBands) : defaultTable;
  const result = calculateFdp({ table, airportCode, date, reportTime, timeMode, sectorCount });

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
                  onChange={setReportTime}
                  suffix={timeMode === 'utc' ? 'Z' : 'L'}
                />
              </Column>
              <Column fill>
                <TimeModeField value={timeMode} onChange={setTimeMode} />
              </Column>
            </Row>
            <Row gap="md" align="flex-start">
              <Column fill>
                <Stepper
                  label="Sectors"
                  value={sectorCount}
                  onChange={setSectorCount}
                  minimum={1}
                  maximum={MAX_FDP_SECTOR_COUNT}
                />
              </Column>
              <Column fill>
                <AirportField label="Acclimatized to" value={airportCode} onChange={setAirportCode} />
              </Column>
            </Row>
            <DateField label="Date" value={date} onChange={setDate} />
            <FdpTableControl value={table.id} onChange={setTableId} />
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
