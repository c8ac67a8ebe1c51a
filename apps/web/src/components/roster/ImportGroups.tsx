import type { DutyType } from '@downroute/aviation';
import {
  describeDutyRow,
  describeSkippedEvent,
  DUTY_TYPE_OPTIONS,
  IMPORT_GROUPS,
  type ImportPreview,
  type ImportRow,
  listImportNotes,
  type RosterImport,
  useHomeBase,
} from '@downroute/client';
import { colors, dutyToneColors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Card, Column, Row, Section, Text } from '../ui';
import { DutySummary } from './DutyRow';
import styles from './RosterImport.module.css';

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
  return (
    <Column gap="lg">
      {IMPORT_GROUPS.filter(({ key }) => rowsByGroup[key].length > 0).map(({ key, title, tone }) => (
        <Section
          key={key}
          title={title}
          color={dutyToneColors[tone]}
          detail={String(rowsByGroup[key].length)}
        >
          <Card isFlush>
            {rowsByGroup[key].map((row) => (
              <PreviewRow key={row.key} row={row} {...actions} />
            ))}
          </Card>
        </Section>
      ))}
    </Column>
  );
}
