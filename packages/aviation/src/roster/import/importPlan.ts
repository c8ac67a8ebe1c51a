import { DAY_MS, HOUR_MS } from '../../time';
import { doDutiesOverlap, type Duty, type DutyDetails, isStandbyType, type SectorDetails } from '../duty';
import { createIdDeriver, type IdDeriver } from './derivedIds';
import { createDutyIndex, type DutyIndex } from './dutyIndex';
import { assignSectorIds, isSameFlight } from './sectorIds';
import type { ParsedDuty, ParsedRoster } from './types';

export type ImportStatus = 'new' | 'changed' | 'unchanged';

export interface ImportItem {
  status: ImportStatus;
  /** The duty as it would be stored. */
  duty: Duty;
  parsed: ParsedDuty;
  /** The stored duty that `parsed` matched. */
  previous: Duty | undefined;
  /** The duties that `duty` would overlap after the import. */
  conflicts: Duty[];
}

export interface RemovableDuty {
  duty: Duty;
  /** A duty of the file takes its time. */
  isReplaced: boolean;
}

export interface ImportPlan {
  items: ImportItem[];
  /** Imported duties within the file's date range that the file no longer has. */
  removableDuties: RemovableDuty[];
}

/** Some producers number their events, so next month's file reuses this month's UIDs. */
const MAX_UID_SHIFT_MS = 7 * DAY_MS;
const MAX_SINGLE_STANDBY_MS = 25 * HOUR_MS;

/** Ends a standby at the report time of a flight that the file lists within it. */
function trimCalledOutStandbys(duties: readonly ParsedDuty[]): ParsedDuty[] {
  const flights = createDutyIndex(duties.filter(({ sectors }) => sectors.length > 0));
  return duties.map((duty) => {
    if (!isStandbyType(duty.type) || duty.endAt.getTime() - duty.reportAt.getTime() > MAX_SINGLE_STANDBY_MS)
      return duty;
    const flight = flights.findOverlapping(duty).find(({ reportAt }) => reportAt > duty.reportAt);
    return flight ? { ...duty, endAt: flight.reportAt, isAllDay: false } : duty;
  });
}

function hasSimilarContent(stored: Duty, parsed: ParsedDuty): boolean {
  if (stored.type !== parsed.type) return false;
  if (stored.sectors.some((sector) => parsed.sectors.some((other) => isSameFlight(sector, other))))
    return true;
  // A call-out may have been entered with a report time only.
  if (stored.callOut) return stored.sectors.length === 0;
  if (stored.source === 'import') return stored.sectors.length === 0 || parsed.sectors.length === 0;
  return stored.sectors.length === 0 && stored.reportAt.getTime() === parsed.reportAt.getTime();
}

function findCalledOutDuty(callOuts: readonly Duty[], parsed: ParsedDuty): Duty | undefined {
  if (!isStandbyType(parsed.type)) return undefined;
  return callOuts.find(
    ({ callOut }) =>
      callOut && callOut.standbyStartAt < parsed.endAt && parsed.reportAt < callOut.standbyEndAt,
  );
}

/**
 * Pairs parsed with stored duties: by import key, then by UID, then by similar content. The key comes
 * first so that a file whose UIDs have shifted cannot move a duty onto an identical stored one.
 */
function matchDuties(
  parsedDuties: readonly ParsedDuty[],
  storedDuties: readonly Duty[],
): Map<ParsedDuty, Duty> {
  const matches = new Map<ParsedDuty, Duty>();
  const unmatched = new Set(storedDuties);
  const byKey = new Map(storedDuties.map((duty) => [duty.importKey, duty]));
  const byUid = new Map(storedDuties.map((duty) => [duty.importUid, duty]));
  const index = createDutyIndex(storedDuties);
  // A UID that now labels the content of another stored duty shows that the file's UIDs are positions.
  const hasShiftedUids = parsedDuties.some(({ importKey, importUid }) => {
    const [keyMatch, uidMatch] = [
      byKey.get(importKey),
      importUid === null ? undefined : byUid.get(importUid),
    ];
    return keyMatch && uidMatch && keyMatch.importUid !== importUid;
  });
  const finders: ((parsed: ParsedDuty) => Duty | undefined)[] = [
    (parsed) => byKey.get(parsed.importKey),
    (parsed) => {
      const stored = parsed.importUid === null || hasShiftedUids ? undefined : byUid.get(parsed.importUid);
      const shiftMs = stored ? Math.abs(stored.reportAt.getTime() - parsed.reportAt.getTime()) : Infinity;
      return shiftMs <= MAX_UID_SHIFT_MS && (!stored?.callOut || parsed.type === 'flight')
        ? stored
        : undefined;
    },
    (parsed) =>
      index
        .findOverlapping(parsed)
        .find((stored) => unmatched.has(stored) && hasSimilarContent(stored, parsed)),
  ];
  for (const findMatch of finders) {
    for (const parsed of parsedDuties) {
      const stored = matches.has(parsed) ? undefined : findMatch(parsed);
      if (stored && unmatched.delete(stored)) matches.set(parsed, stored);
    }
  }
  return matches;
}

function mergeDuty(parsed: ParsedDuty, previous: Duty | undefined, deriveId: IdDeriver): Duty {
  const { type, title, reportAt, endAt, isAllDay, isReportEstimated, isEndEstimated, importUid, importKey } =
    parsed;
  const fields = {
    type,
    title,
    reportAt,
    endAt,
    isAllDay,
    isReportEstimated,
    isEndEstimated,
    importUid,
    importKey,
  };
  const sectors = assignSectorIds(parsed.sectors, previous?.sectors ?? [], deriveId);
  if (!previous)
    return {
      ...fields,
      sectors,
      id: deriveId(importKey),
      source: 'import',
      isAugmented: false,
      callOut: null,
    };

  const merged: Duty = { ...previous, ...fields, sectors };
  const hasSameKey = previous.importKey === parsed.importKey;
  // With an unchanged key the file's type is unchanged too, so a different stored type is the pilot's choice.
  if (hasSameKey && previous.type !== parsed.type) return previous;
  if (hasSameKey && parsed.sectors.length === 0) merged.sectors = previous.sectors;
  if (previous.callOut) merged.title = previous.title;
  if (previous.callOut || previous.source === 'manual') {
    Object.assign(merged, { importKey: previous.importKey, importUid: previous.importUid });
  }
  // An estimate never replaces a known time while the adjacent sector is unchanged.
  const isSameTime = (getTime: (sectors: SectorDetails[]) => Date | undefined): boolean =>
    getTime(previous.sectors)?.getTime() === getTime(sectors)?.getTime();
  if (parsed.isReportEstimated && !previous.isReportEstimated && isSameTime((list) => list[0]?.std)) {
    Object.assign(merged, { reportAt: previous.reportAt, isReportEstimated: false });
  }
  if (parsed.isEndEstimated && !previous.isEndEstimated && isSameTime((list) => list[list.length - 1]?.sta)) {
    Object.assign(merged, { endAt: previous.endAt, isEndEstimated: false });
  }
  return merged;
}

function serializeSchedule({ type, reportAt, endAt, sectors }: DutyDetails): string {
  const sectorFields = sectors.map((sector) => [
    sector.flightNo,
    sector.dep,
    sector.arr,
    +sector.std,
    +sector.sta,
    sector.isPositioning,
  ]);
  return [type, +reportAt, +endAt, ...sectorFields].join();
}

function createItem(parsed: ParsedDuty, previous: Duty | undefined, deriveId: IdDeriver): ImportItem {
  const duty = mergeDuty(parsed, previous, deriveId);
  if (!previous) return { status: 'new', duty, parsed, previous, conflicts: [] };
  const isUnchanged = serializeSchedule(duty) === serializeSchedule(previous);
  return {
    status: isUnchanged ? 'unchanged' : 'changed',
    duty: isUnchanged ? previous : duty,
    parsed,
    previous,
    conflicts: [],
  };
}

function listRemovableDuties(
  roster: ParsedRoster,
  unmatchedDuties: readonly Duty[],
  imported: DutyIndex<Duty>,
): RemovableDuty[] {
  const { range } = roster;
  return unmatchedDuties
    .filter((duty) => duty.source === 'import' && !duty.callOut && range && doDutiesOverlap(duty, range))
    .map((duty) => ({ duty, isReplaced: imported.findOverlapping(duty).length > 0 }));
}

/** Compares a parsed roster with the stored duties. The ids of new duties and sectors depend on `pilotId`. */
export function planImport(roster: ParsedRoster, storedDuties: readonly Duty[], pilotId: string): ImportPlan {
  const storedIds = storedDuties.flatMap(({ id, sectors }) => [id, ...sectors.map((sector) => sector.id)]);
  const deriveId = createIdDeriver(pilotId, storedIds);
  const parsedDuties = trimCalledOutStandbys(roster.duties);
  const callOuts = storedDuties.filter(({ callOut }) => callOut);
  const matches = matchDuties(
    parsedDuties.filter((parsed) => !findCalledOutDuty(callOuts, parsed)),
    storedDuties,
  );
  const items = parsedDuties.map((parsed): ImportItem => {
    const calledOut = findCalledOutDuty(callOuts, parsed);
    if (calledOut)
      return { status: 'unchanged', duty: calledOut, parsed, previous: calledOut, conflicts: [] };
    return createItem(parsed, matches.get(parsed), deriveId);
  });

  const matchedDuties = new Set(items.map(({ previous }) => previous));
  const unmatchedDuties = storedDuties.filter((duty) => !matchedDuties.has(duty));
  const importedDuties = items.map(({ duty }) => duty);
  const removableDuties = listRemovableDuties(roster, unmatchedDuties, createDutyIndex(importedDuties));
  const replacedDuties = new Set(
    removableDuties.filter(({ isReplaced }) => isReplaced).map(({ duty }) => duty),
  );
  const result = createDutyIndex([
    ...importedDuties,
    ...unmatchedDuties.filter((duty) => !replacedDuties.has(duty)),
  ]);
  for (const item of items) {
    if (item.status !== 'unchanged')
      item.conflicts = result.findOverlapping(item.duty).filter(({ id }) => id !== item.duty.id);
  }
  return { items, removableDuties };
}
