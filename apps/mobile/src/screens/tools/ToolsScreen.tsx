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
  {
    route: 'Abbreviations',
    title: 'Abbreviations',
    label: 'Look up',
    description: 'Type a few letters, a Q code or a phrase you half remember.',
  },
  {
    route: 'NotamDecoder',
    title: 'NOTAM decoder',
    label: 'Decode',
    description: 'Paste a whole briefing and see what matters when you arrive.',
  },
] as const;

const CALCULATORS = [
  {
    route: 'Crosswind',
    title: 'Crosswind',
    subtitle: 'Headwind and crosswind for a runway',
    icon: 'navigate-outline',
    iconColor: colors.accent,
  },
  {
    route: 'MaxFdp',
    title: 'Max FDP',
    subtitle: 'Duty limit and latest on-blocks time',
    icon: 'hourglass-outline',
    iconColor: colors.gold,
  },
  {
    route: 'BlockTime',
    title: 'Block time',
    subtitle: 'Off blocks to on blocks',
    icon: 'stopwatch-outline',
    iconColor: colors.success,
  },
  {
    route: 'FlightTime',
    title: 'Flight time',
    subtitle: 'Take-off to landing',
    icon: 'airplane-outline',
    iconColor: colors.violet,
  },
  {
    route: 'NightTime',
    title: 'Night time',
    subtitle: 'Darkness along the route',
    icon: 'moon-outline',
    iconColor: colors.night,
  },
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
