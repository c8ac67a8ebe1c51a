import { CALCULATOR_DESCRIPTIONS, REFERENCE_TOOL_DESCRIPTIONS } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Column,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  SplitColumns,
  Text,
} from '../../components/ui';

const REFERENCE_TOOLS = [
  { route: 'Abbreviations', ...REFERENCE_TOOL_DESCRIPTIONS.abbreviations },
  { route: 'NotamDecoder', ...REFERENCE_TOOL_DESCRIPTIONS.notamDecoder },
] as const;

const CALCULATORS = [
  {
    route: 'Crosswind',
    ...CALCULATOR_DESCRIPTIONS.crosswind,
    icon: 'navigate-outline',
    iconColor: colors.accent,
  },
  { route: 'MaxFdp', ...CALCULATOR_DESCRIPTIONS.maxFdp, icon: 'hourglass-outline', iconColor: colors.gold },
  {
    route: 'BlockTime',
    ...CALCULATOR_DESCRIPTIONS.blockTime,
    icon: 'stopwatch-outline',
    iconColor: colors.success,
  },
  {
    route: 'FlightTime',
    ...CALCULATOR_DESCRIPTIONS.flightTime,
    icon: 'airplane-outline',
    iconColor: colors.violet,
  },
  { route: 'NightTime', ...CALCULATOR_DESCRIPTIONS.nightTime, icon: 'moon-outline', iconColor: colors.night },
] as const;

export function ToolsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Tools" subtitle="All of them work without a connection" isWide hasDisclaimer>
      <SplitColumns
        first={
          <Section title="Reference">
            {REFERENCE_TOOLS.map(({ route, title, label, description }) => (
              <HeroCard
                key={route}
                label={label}
                aria-label={title}
                onPress={() => navigation.navigate(route)}
              >
                <Row>
                  <Column fill gap="xxs">
                    <Text variant="title">{title}</Text>
                    <Text variant="small">{description}</Text>
                  </Column>
                  <Icon name="chevron-forward" color={colors.accent} />
                </Row>
              </HeroCard>
            ))}
          </Section>
        }
        second={
          <Section title="Calculators">
            <ListGroup>
              {CALCULATORS.map(({ route, ...row }) => (
                <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
              ))}
            </ListGroup>
          </Section>
        }
      />
    </Screen>
  );
}
