import type { Duty } from '@downroute/aviation';
import { describeDutyRow, useHomeBase } from '@downroute/client';
import { colors, dutyTypeColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '../ui';
import { DUTY_TYPE_ICONS } from './dutyIcons';

export const DAY_COLUMN_WIDTH = 34;

/** A duty's day, name and times: the content of a list row. `hasMonth` replaces the weekday with the month. */
export function DutySummary({ duty, hasMonth }: { duty: Duty; hasMonth?: boolean }): ReactElement {
  const text = describeDutyRow(duty, useHomeBase().homeTimeZone);
  return (
    <Row gap="md">
      <Column align="center" style={styles.day}>
        <Text variant="heading">{text.dayOfMonth}</Text>
        <Text variant="label" style={styles.weekday}>
          {hasMonth ? text.month : text.weekday}
        </Text>
      </Column>
      <Column fill gap="xxs">
        <Row>
          <Icon name={DUTY_TYPE_ICONS[duty.type]} size={14} color={dutyTypeColors[duty.type]} />
          <Text
            variant="value"
            color={duty.type === 'off' ? colors.textSoft : colors.text}
            style={styles.shrink}
          >
            {text.name}
          </Text>
        </Row>
        <Row wrap style={styles.times}>
          <Text variant="mono" color={colors.textSoft}>
            {text.primaryTimes}
          </Text>
          {text.secondaryTimes !== '' && <Text variant="caption">{text.secondaryTimes}</Text>}
        </Row>
        {text.detail !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {text.detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: DAY_COLUMN_WIDTH },
  weekday: { letterSpacing: 0.4 },
  shrink: { flexShrink: 1 },
  times: { rowGap: 0 },
});
