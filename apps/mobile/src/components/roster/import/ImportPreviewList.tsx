import type { Duty } from '@downroute/aviation';
import {
  type ImportPreview,
  type RosterImport,
  listImportRows,
  listImportStats,
  summarizeImport,
  useHomeBase,
} from '@downroute/client';
import { dutyToneColors, spacing } from '@downroute/theme';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, HeroCard, ListCell, Notice, SectionHeader, Sheet, StatRow, Text } from '../../ui';
import { DutySummary } from '../DutySummary';
import { DutyTypeChips } from '../DutyTypeChips';
import { ImportRowCard } from './ImportRowCard';

function PreviewSummary({
  preview: { fileName, roster, rowsByGroup },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { title, range, zoneWarning, estimateNote } = summarizeImport(roster, useHomeBase().homeTimeZone);
  const stats = listImportStats(rowsByGroup).map(({ tone, ...stat }) => ({
    ...stat,
    color: dutyToneColors[tone],
  }));
  return (
    <Column gap="sm">
      <HeroCard label="Preview" detail={range} footer={<StatRow stats={stats} />}>
        <Column>
          <Text variant="heading">{title}</Text>
          <Text variant="small" numberOfLines={1}>
            {fileName}
          </Text>
        </Column>
      </HeroCard>
      {zoneWarning && <Notice tone="warning" {...zoneWarning} />}
      {estimateNote !== undefined && <Text variant="caption">{estimateNote}</Text>}
    </Column>
  );
}

interface ImportPreviewListProps extends Pick<RosterImport, 'toggleRow' | 'setType'> {
  preview: ImportPreview;
  /** Shown below the summary. */
  zoneControl: ReactElement | null;
}

export function ImportPreviewList({
  preview,
  zoneControl,
  toggleRow,
  setType,
}: ImportPreviewListProps): ReactElement {
  const [retyped, setRetyped] = useState<{ key: string; duty: Duty }>();
  const rows = useMemo(() => listImportRows(preview.rowsByGroup), [preview.rowsByGroup]);

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md">
            <PreviewSummary preview={preview} />
            {zoneControl}
          </Column>
        }
        renderItem={({ item: row }) =>
          row.kind === 'heading' ? (
            <Column style={styles.header}>
              <SectionHeader
                title={row.title}
                color={dutyToneColors[row.tone]}
                detail={String(row.rowCount)}
              />
            </Column>
          ) : (
            <ImportRowCard
              row={row}
              onToggle={toggleRow}
              onChangeType={(key, duty) => setRetyped({ key, duty })}
            />
          )
        }
      />
      {retyped && (
        <Sheet isVisible title="Import as" onClose={() => setRetyped(undefined)}>
          <DutySummary duty={retyped.duty} hasMonth />
          <DutyTypeChips
            value={retyped.duty.type}
            onChange={(type) => {
              setType(retyped.key, type);
              setRetyped(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { marginTop: spacing.lg },
});
