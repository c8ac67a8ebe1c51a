import { CALCULATOR_DESCRIPTIONS, REFERENCE_TOOL_DESCRIPTIONS } from '@downroute/client';
import type { ReactElement } from 'react';
import {
  IoAirplaneOutline,
  IoHourglassOutline,
  IoMoonOutline,
  IoNavigateOutline,
  IoStopwatchOutline,
} from 'react-icons/io5';
import { colors } from '@downroute/theme';

import { Card, Grid, HeroCard, ListRow, Page, Section, Text } from '../../components/ui';

const REFERENCE_TOOLS = [
  { to: 'abbreviations', ...REFERENCE_TOOL_DESCRIPTIONS.abbreviations },
  { to: 'notam', ...REFERENCE_TOOL_DESCRIPTIONS.notamDecoder },
];

const CALCULATORS = [
  {
    to: 'crosswind',
    ...CALCULATOR_DESCRIPTIONS.crosswind,
    icon: IoNavigateOutline,
    iconColor: colors.accent,
  },
  { to: 'max-fdp', ...CALCULATOR_DESCRIPTIONS.maxFdp, icon: IoHourglassOutline, iconColor: colors.gold },
  {
    to: 'block-time',
    ...CALCULATOR_DESCRIPTIONS.blockTime,
    icon: IoStopwatchOutline,
    iconColor: colors.success,
  },
  {
    to: 'flight-time',
    ...CALCULATOR_DESCRIPTIONS.flightTime,
    icon: IoAirplaneOutline,
    iconColor: colors.violet,
  },
  { to: 'night-time', ...CALCULATOR_DESCRIPTIONS.nightTime, icon: IoMoonOutline, iconColor: colors.night },
];

export function ToolsPage(): ReactElement {
  return (
    <Page title="Tools" subtitle="All of them work without a connection" hasDisclaimer>
      <Grid>
        {REFERENCE_TOOLS.map(({ to, title, label, description }) => (
          <HeroCard key={to} label={label} to={to}>
            <Text variant="display">{title}</Text>
            <Text variant="small">{description}</Text>
          </HeroCard>
        ))}
      </Grid>
      <Section title="Calculators">
        <Grid minimumWidth={320}>
          {CALCULATORS.map((row) => (
            <Card key={row.to} isFlush>
              <ListRow {...row} />
            </Card>
          ))}
        </Grid>
      </Section>
    </Page>
  );
}
