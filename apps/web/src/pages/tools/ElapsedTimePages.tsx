import { useElapsedTimeCalculator } from '@downroute/client';
import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';

import {
  Button,
  Card,
  Column,
  Grid,
  HeroCard,
  Page,
  Row,
  StatRow,
  Text,
  TimeField,
} from '../../components/ui';

function ElapsedTimePage({
  title,
  startLabel,
  endLabel,
}: Record<'title' | 'startLabel' | 'endLabel', string>): ReactElement {
  const { rows, duration, stats, updateRow, addRow, clearRows } = useElapsedTimeCalculator();
  return (
    <Page
      title={title}
      subtitle={`${startLabel} to ${endLabel.toLowerCase()}, past midnight if needed`}
      backTo="/tools"
      hasDisclaimer
    >
      <Grid>
        <Card>
          {rows.map(({ start, end, hint, error }, index) => {
            const suffix = index === 0 ? '' : ` ${index + 1}`;
            return (
              <Grid key={index} minimumWidth={130}>
                <TimeField
                  label={startLabel + suffix}
                  value={start}
                  onChange={(value) => updateRow(index, { start: value })}
                />
                <TimeField
                  label={endLabel + suffix}
                  value={end}
                  onChange={(value) => updateRow(index, { end: value })}
                  hint={hint}
                  error={error}
                />
              </Grid>
            );
          })}
          <Row>
            {addRow && <Button label="Add sector" icon={IoAdd} variant="secondary" onClick={addRow} />}
            <Button label="Clear" variant="text" onClick={clearRows} />
          </Row>
        </Card>
        <Column>
          <HeroCard label={`Total ${title.toLowerCase()}`} footer={<StatRow stats={stats} />}>
            <Text variant="largeClock" align="center" aria-live="polite">
              {duration ?? '-:--'}
            </Text>
          </HeroCard>
        </Column>
      </Grid>
    </Page>
  );
}

export function BlockTimePage(): ReactElement {
  return <ElapsedTimePage title="Block time" startLabel="Off blocks" endLabel="On blocks" />;
}

export function FlightTimePage(): ReactElement {
  return <ElapsedTimePage title="Flight time" startLabel="Take-off" endLabel="Landing" />;
}
