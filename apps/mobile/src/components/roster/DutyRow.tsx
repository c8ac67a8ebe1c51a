import type { Duty, Rest } from '@downroute/aviation';
import { describeDutyRow, describeRest, useHomeBase, useRecordWrites } from '@downroute/client';
import {
  applyOpacity,
  colors,
  createTint,
  dutyToneColors,
  dutyTypeColors,
  radii,
  spacing,
} from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Icon, Row, Text, Touchable } from '../ui';
import { DAY_COLUMN_WIDTH, DutySummary } from './DutySummary';

/** The link of the chain between two duties. */
function RestLink({ rest }: { rest: Rest }): ReactElement {
  const { title, note, tone } = describeRest(rest);
  const isFlagged = tone !== 'neutral';
  const color = isFlagged ? dutyToneColors[tone] : colors.textSecondary;
  return (
    <Row gap="md" align="stretch" accessible style={styles.rest}>
      <Column align="center" style={styles.restRail}>
        <View style={[styles.restLine, { backgroundColor: isFlagged ? color : colors.inputBorder }]} />
      </Column>
      <Row fill wrap style={styles.restText}>
        <Icon name={isFlagged ? 'warning' : 'bed-outline'} size={14} color={color} />
        <Text variant="label" color={color}>
          {title}
        </Text>
        {note !== '' && (
          <Text variant="caption" color={color} style={styles.shrink}>
            {note}
          </Text>
        )}
      </Row>
    </Row>
  );
}

interface DutyRowProps {
  duty: Duty;
  restBefore?: Rest;
  /** Marks the duty that is in progress, or the one shown beside the list. */
  isHighlighted?: boolean;
  onPress: (dutyId: string) => void;
}

export function DutyRow({ duty, restBefore, isHighlighted, onPress }: DutyRowProps): ReactElement {
  const write = useRecordWrites('duty').get(duty.id);
  const { accessibilityLabel } = describeDutyRow(duty, useHomeBase().homeTimeZone);
  const writeLabel = write && (write.error ? 'Not saved' : 'Waiting');
  const color = dutyTypeColors[duty.type];
  return (
    <View>
      {restBefore ? <RestLink rest={restBefore} /> : <View style={styles.gap} />}
      <Touchable
        aria-label={writeLabel ? `${accessibilityLabel}, ${writeLabel}` : accessibilityLabel}
        onPress={() => onPress(duty.id)}
        style={[
          styles.row,
          duty.type === 'off' && styles.dayOff,
          isHighlighted && { ...createTint(color), borderColor: color },
        ]}
      >
        <Column fill>
          <DutySummary duty={duty} />
        </Column>
        {writeLabel ? (
          <Badge label={writeLabel} color={write.error ? colors.danger : colors.gold} />
        ) : (
          <Icon name="chevron-forward" size={16} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  dayOff: { backgroundColor: applyOpacity(colors.card, 0.4), borderColor: colors.separator },
  gap: { height: spacing.sm },
  rest: { paddingHorizontal: spacing.md },
  restRail: { width: DAY_COLUMN_WIDTH },
  restLine: { flex: 1, width: 2 },
  restText: { paddingVertical: spacing.sm, rowGap: 0 },
  shrink: { flexShrink: 1 },
});
