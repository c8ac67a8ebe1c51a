import { MAX_FDP_SECTOR_COUNT, useFdpCalculator } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { FdpTableField, TimeModeField, TimeSuffix } from '../../components/roster/DutyFields';
import {
  Card,
  Choice,
  Column,
  Field,
  Grid,
  HeroCard,
  Page,
  Section,
  StatRow,
  Text,
  TextField,
  TimeField,
} from '../../components/ui';
import { AirportField } from '../../components/ui/AirportField';

const SECTOR_OPTIONS = Array.from({ length: MAX_FDP_SECTOR_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));
const LIMITS_PER_ROW = MAX_FDP_SECTOR_COUNT / 2;

export function MaxFdpPage(): ReactElement {
  const { input, updateInput, result } = useFdpCalculator();
  const limits = result?.limitsBySectorCount.map(({ sectorCount, limit }) => ({
    label: String(sectorCount),
    value: limit,
    color: sectorCount === input.sectorCount ? colors.accent : undefined,
  }));

  return (
    <Page title="Max FDP" backTo="/tools" hasDisclaimer>
      <Grid>
        <Card>
          <Grid minimumWidth={160}>
            <TimeField
              label="Report time"
              value={input.reportTime}
              onChange={(reportTime) => updateInput({ reportTime })}
              trailing={<TimeSuffix timeMode={input.timeMode} />}
            />
            <TimeModeField value={input.timeMode} onChange={(timeMode) => updateInput({ timeMode })} />
          </Grid>
          <Grid minimumWidth={160}>
            <AirportField
              label="Acclimatized to"
              value={input.airportCode}
              onChange={(airportCode) => updateInput({ airportCode })}
            />
            <TextField
              type="date"
              label="Date"
              value={input.date}
              onChange={(date) => updateInput({ date })}
            />
          </Grid>
          <Field label="Sectors">
            <Choice
              label="Sectors"
              options={SECTOR_OPTIONS}
              value={input.sectorCount}
              onChange={(sectorCount) => updateInput({ sectorCount })}
            />
          </Field>
          <FdpTableField value={input.table.id} onChange={(tableId) => updateInput({ tableId })} />
        </Card>
        <Column gap="lg">
          <HeroCard label="Max FDP" detail="Advisory" footer={result && <StatRow stats={result.stats} />}>
            <Text variant="largeClock" align="center" aria-live="polite">
              {result?.limit ?? '--:--'}
            </Text>
            <Text variant="small" align="center">
              {result?.assumptions ??
                'Enter the report time, the date and the airport to which you are acclimatized.'}
            </Text>
          </HeroCard>
          {limits && (
            <Section title="By number of sectors" detail="Same report time">
              <Card isFlush>
                <StatRow stats={limits.slice(0, LIMITS_PER_ROW)} />
                <StatRow stats={limits.slice(LIMITS_PER_ROW)} />
              </Card>
            </Section>
          )}
        </Column>
      </Grid>
    </Page>
  );
}
