import type { Duty, Rest } from '@downroute/aviation';
import { describeDutyRow, describeRest, useHomeBase, useRecordWrites } from '@downroute/client';
import { colors, dutyToneColors, dutyTypeColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoBedOutline, IoWarning } from 'react-icons/io5';
import { Link } from 'react-router';

import { Badge, Column, Row, Text } from '../ui';
import { DUTY_TYPE_ICONS } from './dutyIcons';
import styles from './DutyRow.module.css';

/** A duty's day, name and times. `hasMonth` replaces the weekday with the month. */
export function DutySummary({ duty, hasMonth }: { duty: Duty; hasMonth?: boolean }): ReactElement {
  const text = describeDutyRow(duty, useHomeBase().homeTimeZone);
  const Icon = DUTY_TYPE_ICONS[duty.type];
  return (
    <Row gap="md" fill>
      <Column align="center" className={styles.day}>
        <Text variant="heading">{text.dayOfMonth}</Text>
        <Text variant="label">{hasMonth ? text.month : text.weekday}</Text>
      </Column>
      <Row fill wrap justify="space-between" gap="xs">
        <Column>
          <Row>
            <Icon aria-hidden size={14} color={dutyTypeColors[duty.type]} />
            <Text variant="value">{text.name}</Text>
          </Row>
          <Text variant="caption">{text.detail}</Text>
        </Column>
        <Column align="flex-end">
          <Text variant="mono" color={colors.textSoft}>
            {text.primaryTimes}
          </Text>
          <Text variant="caption">{text.secondaryTimes}</Text>
        </Column>
      </Row>
    </Row>
  );
}

function RestLink({ rest }: { rest: Rest }): ReactElement {
  const { title, note, tone } = describeRest(rest);
  const color = tone === 'neutral' ? colors.textSecondary : dutyToneColors[tone];
  return (
    <Row wrap className={styles.rest} style={{ color }}>
      {tone === 'neutral' ? <IoBedOutline aria-hidden /> : <IoWarning aria-hidden />}
      <Text variant="label" color={color}>
        {title}
      </Text>
      <Text variant="caption" color={color}>
        {note}
      </Text>
    </Row>
  );
}

export function DutyWriteBadge({ dutyId }: { dutyId: string }): ReactElement | null {
  const write = useRecordWrites('duty').get(dutyId);
  if (!write) return null;
  return (
    <Badge label={write.error ? 'Not saved' : 'Waiting'} color={write.error ? colors.danger : colors.gold} />
  );
}

export function DutyRow({
  duty,
  restBefore,
  isActive,
}: {
  duty: Duty;
  restBefore?: Rest;
  isActive: boolean;
}): ReactElement {
  return (
    <>
      {restBefore && <RestLink rest={restBefore} />}
      <Link
        to={`/duties/${duty.id}`}
        className={styles.row}
        style={{ borderColor: isActive ? dutyTypeColors[duty.type] : undefined }}
      >
        <DutySummary duty={duty} />
        <DutyWriteBadge dutyId={duty.id} />
      </Link>
    </>
  );
}
