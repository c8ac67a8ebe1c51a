import { createUtcTime, formatDuration, formatUtcWeekday } from '@downroute/aviation';
import type { FlightSummary } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '../ui';

interface FlightRowProps extends FlightSummary {
  badges?: ReactNode;
  onPress: () => void;
}

export function FlightRow({
  date,
  dep,
  arr,
  detail,
  blockMin,
  times,
  badges,
  onPress,
}: FlightRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column align="center" style={styles.day}>
        <Text variant="heading">{Number(date.slice(8))}</Text>
        <Text variant="label">{formatUtcWeekday(createUtcTime(date))}</Text>
      </Column>
      <Column fill gap="xxs">
        <Row align="flex-start">
          <Row fill wrap style={styles.line}>
            <Text variant="value">
              {dep}{' '}
              <Text variant="value" color={colors.accent}>
                →
              </Text>{' '}
              {arr}
            </Text>
            {badges}
          </Row>
          <Text variant="value">{formatDuration(blockMin)}</Text>
        </Row>
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant="caption" style={styles.detail}>
            {detail}
          </Text>
          <Text variant="caption">{times}</Text>
        </Row>
      </Column>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.sm,
  },
  line: { columnGap: 6, rowGap: spacing.xxs },
  detail: { flexShrink: 1 },
  day: { minWidth: 40 },
});
