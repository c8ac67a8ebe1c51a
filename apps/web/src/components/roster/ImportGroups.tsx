import type { DutyType } from '@downroute/aviation';
import {
  describeDutyRow,
  describeSkippedEvent,
  DUTY_TYPE_OPTIONS,
  type ImportPreview,
  type ImportRow,
  listImportNotes,
  listImportRows,
  type RosterImport,
  useHomeBase,
} from '@downroute/client';
import { colors, dutyToneColors } from '@downroute/theme';
import { type ReactElement, useMemo } from 'react';

import { Column, Row, Section, Text } from '../ui';
import { VirtualList } from '../ui/VirtualList';
import { DutySummary } from './DutyRow';
import styles from './RosterImport.module.css';

const ESTIMATED_ROW_HEIGHT = 72;

type RowActions = Pick<RosterImport, 'toggleRow' | 'setType'>;

function PreviewRow({ row, toggleRow, setType }: RowActions & { row: ImportRow }): ReactElement {
  const { homeTimeZone } = useHomeBase();
  if (row.kind === 'skipped') {
    return (
      <Column className={styles.row}>
        <Text variant="strong" color={colors.textSoft}>
          {row.event.summary || 'Untitled event'}
        </Text>
        <Text variant="caption">{describeSkippedEvent(row.event)}</Text>
      </Column>
    );
  }

  const item = row.kind === 'item' ? row.item : undefined;
  const duty = row.kind === 'item' ? row.item.duty : row.duty;
  const { accessibilityLabel } = describeDutyRow(duty, homeTimeZone);
  return (
    <Column gap="xs" className={styles.row}>
      <Row gap="lg" wrap>
        <label className={styles.duty}>
          {item?.status !== 'unchanged' && (
            <input
              type="checkbox"
              aria-label={`${item ? 'Import' : 'Remove'} ${accessibilityLabel}`}
              checked={row.isSelected}
              onChange={() => toggleRow(row.key)}
            />
          )}
          <DutySummary duty={duty} hasMonth />
        </label>
        {item && !duty.callOut && (
          <select
            aria-label={`Type of ${accessibilityLabel}`}
            className={styles.type}
            value={duty.type}
            onChange={({ target }) => setType(row.key, target.value as DutyType)}
          >
            {DUTY_TYPE_OPTIONS.map(({ value, label }) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        )}
      </Row>
      {item &&
        listImportNotes(item, homeTimeZone).map(({ text, tone }, index) => (
          <Text key={index} variant="caption" color={dutyToneColors[tone]}>
            {text}
          </Text>
        ))}
    </Column>
  );
}

export function ImportGroups({
  rowsByGroup,
  ...actions
}: RowActions & Pick<ImportPreview, 'rowsByGroup'>): ReactElement {
  const rows = useMemo(() => listImportRows(rowsByGroup), [rowsByGroup]);
  return (
    <VirtualList
      rows={rows}
      estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
      renderRow={(row) =>
        row.kind === 'heading' ? (
          <div className={styles.heading}>
            <Section title={row.title} color={dutyToneColors[row.tone]} detail={String(row.rowCount)} />
          </div>
        ) : (
          <PreviewRow row={row} {...actions} />
        )
      }
    />
  );
}
