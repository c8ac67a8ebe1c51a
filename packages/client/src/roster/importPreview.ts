import type { Duty, DutyType, ImportItem, ImportPlan, ParsedRoster, SkippedEvent } from '@downroute/aviation';

export type ImportGroup = 'conflicting' | 'new' | 'changed' | 'removable' | 'unchanged' | 'skipped';

export type ImportRow =
  | { kind: 'item'; key: string; item: ImportItem; isSelected: boolean }
  | { kind: 'removable'; key: string; duty: Duty; isSelected: boolean }
  | { kind: 'skipped'; key: string; event: SkippedEvent };

export interface ImportPreview {
  fileName: string;
  roster: ParsedRoster;
  rowsByGroup: Record<ImportGroup, ImportRow[]>;
  savedDuties: Duty[];
  removedDuties: Duty[];
}

/** What the pilot changed in the preview, by row key. */
interface ImportChoices {
  toggledKeys: Record<string, boolean>;
  typesByKey: Record<string, DutyType>;
}

function applyType(item: ImportItem, type: DutyType | undefined): ImportItem {
  if (type === undefined || type === item.duty.type) return item;
  const isFlight = type === 'flight';
  const duty = { ...item.duty, type, sectors: isFlight ? item.duty.sectors : [] };
  return { ...item, duty, status: item.previous ? 'changed' : 'new' };
}

export function createImportPreview(
  file: { name: string; roster: ParsedRoster },
  plan: ImportPlan,
  { toggledKeys, typesByKey }: ImportChoices,
): ImportPreview {
  const rowsByGroup: ImportPreview['rowsByGroup'] = {
    conflicting: [],
    new: [],
    changed: [],
    removable: [],
    unchanged: [],
    skipped: [],
  };
  const savedDuties: Duty[] = [];
  const removedDuties: Duty[] = [];
  for (const plannedItem of plan.items) {
    const key = plannedItem.parsed.importKey;
    const item = applyType(plannedItem, typesByKey[key]);
    const isSelected = item.status !== 'unchanged' && !toggledKeys[key];
    rowsByGroup[item.conflicts.length > 0 ? 'conflicting' : item.status].push({
      kind: 'item',
      key,
      item,
      isSelected,
    });
    if (isSelected) savedDuties.push(item.duty);
  }
  for (const { duty, isReplaced } of plan.removableDuties) {
    const isSelected = isReplaced !== (toggledKeys[duty.id] ?? false);
    rowsByGroup.removable.push({ kind: 'removable', key: duty.id, duty, isSelected });
    if (isSelected) removedDuties.push(duty);
  }
  rowsByGroup.skipped = file.roster.skippedEvents.map((event, index) => ({
    kind: 'skipped',
    key: `skipped/${index}`,
    event,
  }));
  return { fileName: file.name, roster: file.roster, rowsByGroup, savedDuties, removedDuties };
}
