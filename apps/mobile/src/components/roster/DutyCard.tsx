import {
  type Duty,
  DUTY_TYPE_LABELS,
  formatUtcClock,
  formatUtcTime,
  isStandbyType,
} from '@downroute/aviation';
import { type DutyStatus, formatSectorName } from '@downroute/client';
import { colors, dutyTypeColors } from '@downroute/theme';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, HeroCard, Icon, IconTile, Row, StatRow, Text } from '../ui';
import { DUTY_TYPE_ICONS } from './dutyIcons';

/** Longer routes use a smaller size, so that a four-sector day fits one line. */
const MAX_LARGE_ROUTE_LENGTH = 3;

function Route({ route: { codes, cities } }: Pick<DutyStatus, 'route'>): ReactElement {
  const isLarge = codes.length <= MAX_LARGE_ROUTE_LENGTH;
  return (
    <Column gap="xxs">
      <Row gap={isLarge ? 'sm' : 'xxs'} wrap>
        {codes.map((code, index) => (
          <Fragment key={index}>
            {index > 0 && <Icon name="arrow-forward" size={isLarge ? 18 : 13} color={colors.accent} />}
            <Text variant={isLarge ? 'display' : 'heading'}>{code}</Text>
          </Fragment>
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
    <Column>
      {duty.sectors.map((sector, index) => (
        <Row key={sector.id} accessible wrap>
          <Text variant="mono" color={colors.accent} style={styles.flightNumber}>
            {formatSectorName(sector, index)}
          </Text>
          <Text variant="mono" style={styles.sectorRoute}>{`${sector.dep}–${sector.arr}`}</Text>
          <Text
            variant="mono"
            color={colors.textSoft}
          >{`${formatUtcClock(sector.std)}–${formatUtcTime(sector.sta)}`}</Text>
        </Row>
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

const styles = StyleSheet.create({ flightNumber: { minWidth: 76 }, sectorRoute: { flexGrow: 1 } });
