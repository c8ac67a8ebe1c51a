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
        <Row wrap style={styles.route}>
          <Text variant="value">
            {dep}{' '}
            <Text variant="value" color={colors.accent}>
              →
            </Text>{' '}
            {arr}
          </Text>
          {badges}
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      <Column align="flex-end" gap="xxs">
        <Text variant="value">{formatDuration(blockMin)}</Text>
        <Text variant="caption">{times}</Text>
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
  route: { columnGap: 6, rowGap: spacing.xxs },
  day: { minWidth: 40 },
});
