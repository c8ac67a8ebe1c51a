import type { Duty, ImportItem } from '@downroute/aviation';

import { describeDutyRow, type Tone } from './dutyText';
import { IMPORT_WARNING_TEXTS } from './importText';
import type { ImportGroup, ImportPreview, ImportRow } from './importPreview';

interface ImportGroupHeading {
  key: ImportGroup;
  title: string;
  /** Set for the groups that the summary counts. */
  statLabel?: string;
  tone: Tone;
}

export type ImportListRow = ImportRow | (ImportGroupHeading & { kind: 'heading'; rowCount: number });

const MAX_NAMED_CONFLICT_COUNT = 3;

/** In the order of the preview: what needs a decision comes first. */
const IMPORT_GROUPS: readonly ImportGroupHeading[] = [
  { key: 'conflicting', title: 'Conflicts', statLabel: 'Conflicts', tone: 'danger' },
  { key: 'changed', title: 'Changed', statLabel: 'Changed', tone: 'warning' },
  { key: 'removable', title: 'No longer in the file: tick to remove', tone: 'warning' },
  { key: 'new', title: 'New', statLabel: 'New', tone: 'good' },
  { key: 'skipped', title: 'Skipped', statLabel: 'Skipped', tone: 'neutral' },
  { key: 'unchanged', title: 'Unchanged', tone: 'neutral' },
];

/** Flattens the groups that have rows for a virtualized list, each below its heading. */
export function listImportRows(rowsByGroup: ImportPreview['rowsByGroup']): ImportListRow[] {
  return IMPORT_GROUPS.flatMap((group): ImportListRow[] => {
    const rows = rowsByGroup[group.key];
    return rows.length > 0 ? [{ ...group, kind: 'heading', rowCount: rows.length }, ...rows] : [];
  });
}

/** Lists what the pilot should know about a duty of the preview. */
export function listImportNotes(
  { status, previous, conflicts, parsed, duty }: ImportItem,
  homeTimeZone: string,
): { text: string; tone: Tone }[] {
  const describeDuty = (other: Duty): string => describeDutyRow(other, homeTimeZone).accessibilityLabel;
  const warnings = status === 'unchanged' || duty.type !== 'flight' ? [] : parsed.warnings;
  return [
    ...(status === 'changed' && previous
      ? [{ text: `Was ${describeDuty(previous)}`, tone: 'neutral' as const }]
      : []),
    ...conflicts
      .slice(0, MAX_NAMED_CONFLICT_COUNT)
      .map((other) => ({ text: `Overlaps ${describeDuty(other)}`, tone: 'danger' as const })),
    ...warnings.map((warning) => ({ text: IMPORT_WARNING_TEXTS[warning], tone: 'warning' as const })),
  ];
}

export function listImportStats(
  rowsByGroup: ImportPreview['rowsByGroup'],
): { label: string; value: string; tone: Tone }[] {
  return IMPORT_GROUPS.flatMap(({ key, statLabel, tone }) => {
    const count = rowsByGroup[key].length;
    return statLabel ? [{ label: statLabel, value: String(count), tone: count > 0 ? tone : 'neutral' }] : [];
  });
}
