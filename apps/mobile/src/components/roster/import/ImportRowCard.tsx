import { type Duty, DUTY_TYPE_LABELS, formatUtcDateTime, type ImportItem } from '@downroute/aviation';
import {
  describeDutyRow,
  IMPORT_WARNING_TEXTS,
  type ImportRow,
  SKIP_REASON_TEXTS,
  useHomeBase,
} from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Row, Text } from '../../ui';
import { Checkbox } from '../Checkbox';
import { DutySummary } from '../DutySummary';

const MAX_NAMED_CONFLICT_COUNT = 3;

interface ImportRowCardProps {
  row: ImportRow;
  onToggle: (key: string) => void;
  onChangeType: (key: string, duty: Duty) => void;
}

function ItemNotes({
  item: { status, previous, conflicts, parsed, duty },
}: {
  item: ImportItem;
}): ReactElement {
  const { homeTimeZone } = useHomeBase();
  const describeDuty = (other: Duty): string => describeDutyRow(other, homeTimeZone).accessibilityLabel;
  const warnings = status === 'unchanged' || duty.type !== 'flight' ? [] : parsed.warnings;
  return (
    <>
      {status === 'changed' && previous && <Text variant="caption">{`Was ${describeDuty(previous)}`}</Text>}
      {conflicts.slice(0, MAX_NAMED_CONFLICT_COUNT).map((other, index) => (
        <Text key={index} variant="caption" color={colors.danger}>{`Overlaps ${describeDuty(other)}`}</Text>
      ))}
      {warnings.map((warning) => (
        <Text key={warning} variant="caption" color={colors.gold}>
          {IMPORT_WARNING_TEXTS[warning]}
        </Text>
      ))}
    </>
  );
}

export function ImportRowCard({ row, onToggle, onChangeType }: ImportRowCardProps): ReactElement {
  const { homeTimeZone } = useHomeBase();
  if (row.kind === 'skipped') {
    const { summary, startAt, reason } = row.event;
    return (
      <Card style={styles.card}>
        <Text variant="strong" color={colors.textSoft} numberOfLines={2}>
          {summary || 'Untitled event'}
        </Text>
        <Text variant="caption">
          {[startAt && formatUtcDateTime(startAt), SKIP_REASON_TEXTS[reason]].filter(Boolean).join(' · ')}
        </Text>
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
      {row.kind === 'item' && <ItemNotes item={row.item} />}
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
