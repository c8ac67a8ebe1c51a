import {
  type Duty,
  DUTY_TYPE_LABELS,
  findAirport,
  formatUtcClock,
  formatUtcTime,
  getRosterCode,
  getRouteCodes,
} from '@downroute/aviation';
import { type DutyStatus, getDistinctTitle } from '@downroute/client';
import { colors, dutyTypeColors } from '@downroute/theme';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, HeroCard, Icon, IconTile, Row, StatRow, Text } from '../ui';
import { DUTY_TYPE_ICONS } from './dutyIcons';

/** Longer routes use a smaller size, so that a four-sector day fits one line. */
const MAX_LARGE_ROUTE_LENGTH = 3;

function Route({ duty }: { duty: Duty }): ReactElement {
  const codes = getRouteCodes(duty.sectors);
  const isLarge = codes.length <= MAX_LARGE_ROUTE_LENGTH;
  const cities = codes.map((code) => findAirport(code)?.city ?? code);
  return (
    <Column gap="xxs">
      <Row gap={isLarge ? 'sm' : 'xs'} wrap>
        {codes.map((code, index) => (
          <Fragment key={index}>
            {index > 0 && <Icon name="arrow-forward" size={isLarge ? 18 : 14} color={colors.accent} />}
            <Text variant={isLarge ? 'display' : 'heading'}>{getRosterCode(code)}</Text>
          </Fragment>
        ))}
      </Row>
      <Text variant="caption" color={colors.textSoft}>
        {[...new Set(cities)].join(' · ')}
      </Text>
    </Column>
  );
}

function SectorLines({ duty }: { duty: Duty }): ReactElement {
  return (
    <Column>
      {duty.sectors.map(({ id, flightNo, dep, arr, std, sta, isPositioning }) => (
        <Row key={id} accessible wrap>
          <Text variant="mono" color={colors.accent} style={styles.flightNumber}>
            {`${isPositioning ? 'DH ' : ''}${flightNo}`}
          </Text>
          <Text variant="mono" style={styles.sectorRoute}>{`${dep}–${arr}`}</Text>
          <Text variant="mono" color={colors.textSoft}>{`${formatUtcClock(std)}–${formatUtcTime(sta)}`}</Text>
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
  const title = getDistinctTitle(duty);
  const missingRouteHint = duty.type === 'flight' ? 'No sectors yet' : '';
  const subtitle = [title, missingRouteHint].filter(Boolean).join(' · ');
  return (
    <HeroCard
      label={heading ?? status.heading}
      detail={status.date}
      color={color}
      footer={<StatRow stats={status.stats} />}
      onPress={onPress}
    >
      {duty.sectors.length > 0 ? (
        <>
          <Route duty={duty} />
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
