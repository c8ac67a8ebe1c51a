import {
  DUTY_TYPE_LABELS,
  formatUtcClock,
  formatUtcTime,
  isStandbyType,
  isWorkingType,
} from '@downroute/aviation';
import { type DutyStatus, formatSectorName, type StoredDuty, useDutyStatus } from '@downroute/client';
import { colors, dutyToneColors, dutyTypeColors } from '@downroute/theme';
import { Fragment, type ReactElement, useState } from 'react';
import { IoArrowForward, IoCall } from 'react-icons/io5';

import { Button, Column, HeroCard, IconTile, Row, StatRow, Text } from '../ui';
import { CallOutDialog } from './CallOutDialog';
import { DutyDials } from './DutyDials';
import { DUTY_TYPE_ICONS } from './dutyIcons';

/** Longer routes use a smaller size, so that a four-sector day fits a narrow window. */
const MAX_LARGE_ROUTE_LENGTH = 3;

function Route({ route: { codes, cities } }: Pick<DutyStatus, 'route'>): ReactElement {
  return (
    <Column gap="xxs">
      <Row wrap>
        {codes.map((code, index) => (
          <Fragment key={index}>
            {index > 0 && <IoArrowForward aria-hidden color={colors.accent} />}
            <Text variant={codes.length > MAX_LARGE_ROUTE_LENGTH ? 'heading' : 'display'}>{code}</Text>
          </Fragment>
        ))}
      </Row>
      <Text variant="small">{cities}</Text>
    </Column>
  );
}

function SectorLines({ duty }: { duty: StoredDuty }): ReactElement {
  return (
    <Column>
      {duty.sectors.map((sector, index) => (
        <Row key={sector.id}>
          <Text variant="mono" color={colors.accent} style={{ flex: 1 }}>
            {formatSectorName(sector, index)}
          </Text>
          <Text variant="mono" style={{ flex: 1 }}>{`${sector.dep}–${sector.arr}`}</Text>
          <Text
            variant="mono"
            color={colors.textSoft}
          >{`${formatUtcClock(sector.std)}–${formatUtcTime(sector.sta)}`}</Text>
        </Row>
      ))}
    </Column>
  );
}

interface DutyOverviewProps {
  duty: StoredDuty;
  now: Date;
  /** These replace the status's heading, date and subtitle. */
  heading?: string;
  detail?: string;
  subtitle?: string;
  /** The card links to the duty's page, and lists the sectors that the page has separately. */
  isLink?: boolean;
}

/** A duty's gauge, countdown, card and notes, with Called out for an active standby. */
export function DutyOverview({
  duty,
  now,
  heading,
  detail,
  subtitle,
  isLink,
}: DutyOverviewProps): ReactElement {
  const status = useDutyStatus(duty, now);
  // Held while the dialog is open, so that what the pilot typed survives the end of the standby.
  const [calledOutStandby, setCalledOutStandby] = useState<StoredDuty>();
  const color = dutyTypeColors[duty.type];

  return (
    <Column gap="md">
      {status.milestone && isWorkingType(duty.type) && (
        <DutyDials gauge={status.gauge} milestone={status.milestone} color={color} />
      )}
      <HeroCard
        label={heading ?? status.heading}
        detail={detail ?? status.date}
        color={isStandbyType(duty.type) ? undefined : color}
        to={isLink ? `/duties/${duty.id}` : undefined}
        footer={<StatRow stats={status.stats} />}
      >
        {duty.sectors.length > 0 ? (
          <>
            <Route route={status.route} />
            {isLink && <SectorLines duty={duty} />}
          </>
        ) : (
          <Row gap="md">
            <Column fill>
              <Text variant="display">{DUTY_TYPE_LABELS[duty.type]}</Text>
              <Text variant="small">{subtitle ?? status.subtitle}</Text>
            </Column>
            <IconTile icon={DUTY_TYPE_ICONS[duty.type]} color={color} size={44} />
          </Row>
        )}
      </HeroCard>
      {status.canBeCalledOut && (
        <Button label="Called out" icon={IoCall} variant="gold" onClick={() => setCalledOutStandby(duty)} />
      )}
      {status.notes
        // Only the phone app notifies.
        .filter(({ kind }) => kind !== 'reminder')
        .map(({ kind, text, tone }) => (
          <Text key={kind} as="p" variant="small" color={dutyToneColors[tone]}>
            {text}
          </Text>
        ))}
      {calledOutStandby && (
        <CallOutDialog standby={calledOutStandby} onClose={() => setCalledOutStandby(undefined)} />
      )}
    </Column>
  );
}
