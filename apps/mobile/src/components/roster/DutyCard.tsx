import {
  type Duty,
  DUTY_TYPE_LABELS,
  formatUtcClock,
  formatUtcTime,
  isStandbyType,
} from '@downroute/aviation';
import { type DutyStatus, formatSectorName } from '@downroute/client';
import { colors, dutyTypeColors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, HeroCard, Icon, IconTile, Row, StatRow, Text } from '../ui';
import { DUTY_TYPE_ICONS } from './dutyIcons';

/** Longer routes use a smaller size, so that a four-sector day fits one line. */
const MAX_LARGE_ROUTE_LENGTH = 3;

function Route({ route: { codes, cities } }: Pick<DutyStatus, 'route'>): ReactElement {
  const isLarge = codes.length <= MAX_LARGE_ROUTE_LENGTH;
  const gap = isLarge ? 'sm' : 'xxs';
  return (
    <Column gap="xxs">
      <Row gap={gap} wrap>
        {codes.map((code, index) => (
          <Row key={index} gap={gap}>
            {index > 0 && <Icon name="arrow-forward" size={isLarge ? 18 : 13} color={colors.accent} />}
            <Text variant={isLarge ? 'display' : 'heading'}>{code}</Text>
          </Row>
        ))}
      </Row>
      <Text variant="caption" color={colors.textSoft}>
        {cities}
      </Text>
    </Column>
  );
}

function SectorLines({ duty }: { duty: Duty }): ReactElement {
  return (
    <Column gap="xs">
      {duty.sectors.map((sector, index) => (
        <View key={sector.id} accessible style={styles.sectorLine}>
          <Text variant="mono" color={colors.accent} style={styles.flightNumber}>
            {formatSectorName(sector, index)}
          </Text>
          <Text variant="mono" style={styles.sectorRoute}>{`${sector.dep}–${sector.arr}`}</Text>
          <Text
            variant="mono"
            color={colors.textSoft}
          >{`${formatUtcClock(sector.std)}–${formatUtcTime(sector.sta)}`}</Text>
        </View>
      ))}
    </Column>
  );
}

interface DutyCardProps {
  duty: Duty;
  status: DutyStatus;
  /** Replaces the status's heading. */
  heading?: string;
  /** Set to false where the sectors are listed separately. */
  hasSectorLines?: boolean;
  onPress?: () => void;
}

export function DutyCard({
  duty,
  status,
  heading,
  hasSectorLines = true,
  onPress,
}: DutyCardProps): ReactElement {
  const color = dutyTypeColors[duty.type];
  const { subtitle } = status;
  return (
    <HeroCard
      label={heading ?? status.heading}
      detail={status.date}
      // Gold turns gray on the card's navy, so a standby keeps the default surface.
      color={isStandbyType(duty.type) ? undefined : color}
      footer={<StatRow stats={status.stats} />}
      onPress={onPress}
    >
      {duty.sectors.length > 0 ? (
        <>
          <Route route={status.route} />
          {hasSectorLines && <SectorLines duty={duty} />}
        </>
      ) : (
        <Row gap="md">
          <Column fill>
            <Text variant="display">{DUTY_TYPE_LABELS[duty.type]}</Text>
            {subtitle !== '' && <Text variant="small">{subtitle}</Text>}
          </Column>
          <IconTile name={DUTY_TYPE_ICONS[duty.type]} color={color} size={44} />
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  sectorLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, justifyContent: 'flex-end' },
  flightNumber: { minWidth: 60 },
  sectorRoute: { flexGrow: 1 },
});
