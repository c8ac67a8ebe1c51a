import { type Duty, DUTY_TYPE_LABELS } from '@downroute/aviation';
import {
  describeDutyRow,
  describeSkippedEvent,
  type ImportRow,
  listImportNotes,
  useHomeBase,
} from '@downroute/client';
import { colors, dutyToneColors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Row, Text } from '../../ui';
import { Checkbox } from '../Checkbox';
import { DutySummary } from '../DutySummary';

interface ImportRowCardProps {
  row: ImportRow;
  onToggle: (key: string) => void;
  onChangeType: (key: string, duty: Duty) => void;
}

export function ImportRowCard({ row, onToggle, onChangeType }: ImportRowCardProps): ReactElement {
  const { homeTimeZone } = useHomeBase();
  if (row.kind === 'skipped') {
    return (
      <Card style={styles.card}>
        <Text variant="strong" color={colors.textSoft} numberOfLines={2}>
          {row.event.summary || 'Untitled event'}
        </Text>
        <Text variant="caption">{describeSkippedEvent(row.event)}</Text>
      </Card>
    );
  }

  const duty = row.kind === 'item' ? row.item.duty : row.duty;
  const { accessibilityLabel } = describeDutyRow(duty, homeTimeZone);
  const summary = <DutySummary duty={duty} hasMonth />;
  const isFixed = row.kind === 'item' && row.item.status === 'unchanged';
  return (
    <Card
      color={row.kind === 'item' && row.item.conflicts.length > 0 ? colors.danger : undefined}
      style={styles.card}
    >
      <Row gap="xs">
        <Column fill>
          {isFixed ? (
            summary
          ) : (
            <Checkbox
              label={`${row.kind === 'item' ? 'Import' : 'Remove'} ${accessibilityLabel}`}
              isChecked={row.isSelected}
              onPress={() => onToggle(row.key)}
            >
              {summary}
            </Checkbox>
          )}
        </Column>
        {row.kind === 'item' && !duty.callOut && (
          <IconButton
            icon="swap-horizontal"
            label={`Change type from ${DUTY_TYPE_LABELS[duty.type]}: ${accessibilityLabel}`}
            onPress={() => onChangeType(row.key, duty)}
            style={styles.typeButton}
          />
        )}
      </Row>
      {row.kind === 'item' &&
        listImportNotes(row.item, homeTimeZone).map(({ text, tone }, index) => (
          <Text key={index} variant="caption" color={dutyToneColors[tone]}>
            {text}
          </Text>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    gap: spacing.xxs,
  },
  typeButton: { marginRight: -spacing.sm },
});
