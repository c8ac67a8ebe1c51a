import type { Duty } from '@downroute/aviation';
import {
  formatCount,
  formatImportRange,
  type ImportGroup,
  type ImportPreview,
  type ImportRow,
  type RosterImport,
  useHomeBase,
} from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, HeroCard, Notice, SectionHeader, Sheet, type Stat, StatRow, Text } from '../../ui';
import { DutySummary } from '../DutySummary';
import { DutyTypeChips } from '../DutyTypeChips';
import { ImportRowCard } from './ImportRowCard';

const GROUPS = [
  { kind: 'header', key: 'conflicting', title: 'Conflicts', color: colors.danger },
  { kind: 'header', key: 'changed', title: 'Changed', color: colors.gold },
  { kind: 'header', key: 'removable', title: 'No longer in the file: tick to remove', color: colors.gold },
  { kind: 'header', key: 'new', title: 'New', color: colors.success },
  { kind: 'header', key: 'skipped', title: 'Skipped', color: colors.textSecondary },
  { kind: 'header', key: 'unchanged', title: 'Unchanged', color: colors.textSecondary },
] as const satisfies { kind: 'header'; key: ImportGroup; title: string; color: string }[];

type ListRow = ImportRow | (typeof GROUPS)[number];

function PreviewSummary({
  preview: { fileName, roster, rowsByGroup },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { homeTimeZone } = useHomeBase();
  const createStat = (label: string, group: ImportGroup, color?: string): Stat => {
    const count = rowsByGroup[group].length;
    return { label, value: String(count), color: count > 0 ? color : undefined };
  };
  const stats = [
    createStat('New', 'new', colors.success),
    createStat('Changed', 'changed', colors.gold),
    createStat('Conflicts', 'conflicting', colors.danger),
    createStat('Skipped', 'skipped'),
  ];
  const hasEstimates = roster.duties.some((duty) => duty.isReportEstimated || duty.isEndEstimated);
  return (
    <Column gap="sm">
      <HeroCard
        label="Preview"
        detail={roster.range ? formatImportRange(roster.range, homeTimeZone) : undefined}
        footer={<StatRow stats={stats} />}
      >
        <Column>
          <Text variant="heading">
            {roster.duties.length > 0
              ? `${formatCount(roster.duties.length, 'duty', 'duties')} found`
              : 'No duties found in this file'}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {fileName}
          </Text>
        </Column>
      </HeroCard>
      {roster.hasMislabelledZone && (
        <Notice
          tone="warning"
          title="Read as local time at each airport"
          message="The file names one time zone, but its flights would be impossible in it. Check the times."
        />
      )}
      {hasEstimates && (
        <Text variant="caption">
          ~ marks a time that the file does not state: report is estimated at STD − 1:00, and the end at STA +
          0:30.
        </Text>
      )}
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
  const { rowsByGroup } = preview;
  const rows = useMemo(
    () =>
      GROUPS.flatMap((group): ListRow[] =>
        rowsByGroup[group.key].length > 0 ? [group, ...rowsByGroup[group.key]] : [],
      ),
    [rowsByGroup],
  );

  return (
    <>
      <FlashList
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
          row.kind === 'header' ? (
            <Column style={styles.header}>
              <SectionHeader
                title={row.title}
                color={row.color}
                detail={String(rowsByGroup[row.key].length)}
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
