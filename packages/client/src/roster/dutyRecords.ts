import type { Duty } from '@downroute/aviation';

import type { SyncedRecord } from '../records/types';

export type DutyRecord = SyncedRecord<'duty'>;

export interface StoredDuty extends Duty {
  /** The server's version, or null until the server has stored the duty. */
  version: number | null;
}

const dutiesByRecord = new WeakMap<DutyRecord, StoredDuty>();

function readCallOut({
  calledOutAt,
  standbyType,
  standbyStartAt,
  standbyEndAt,
}: DutyRecord): Duty['callOut'] {
  if (!calledOutAt || !standbyType || !standbyStartAt || !standbyEndAt) return null;
  return {
    calledOutAt: new Date(calledOutAt),
    standbyType,
    standbyStartAt: new Date(standbyStartAt),
    standbyEndAt: new Date(standbyEndAt),
  };
}

/** Converts a record's ISO strings to dates. The same record gives the same object. */
export function convertRecordToDuty(record: DutyRecord): StoredDuty {
  const duty = dutiesByRecord.get(record) ?? {
    id: record.id,
    version: record.version,
    type: record.type,
    title: record.title ?? '',
    reportAt: new Date(record.reportAt),
    endAt: new Date(record.endAt),
    source: record.source,
    importUid: record.importUid,
    importKey: record.importKey,
    isAllDay: record.isAllDay,
    isAugmented: record.isAugmented,
    isReportEstimated: record.isReportEstimated,
    isEndEstimated: record.isEndEstimated,
    callOut: readCallOut(record),
    sectors: record.sectors.map((sector) => ({
      ...sector,
      std: new Date(sector.std),
      sta: new Date(sector.sta),
    })),
  };
  dutiesByRecord.set(record, duty);
  return duty;
}

export function convertDutyToRecord({ callOut, ...duty }: Duty, version: number | null): DutyRecord {
  return {
    ...duty,
    version,
    title: duty.title || null,
    reportAt: duty.reportAt.toISOString(),
    endAt: duty.endAt.toISOString(),
    calledOutAt: callOut?.calledOutAt.toISOString() ?? null,
    standbyType: callOut?.standbyType ?? null,
    standbyStartAt: callOut?.standbyStartAt.toISOString() ?? null,
    standbyEndAt: callOut?.standbyEndAt.toISOString() ?? null,
    sectors: duty.sectors.map((sector) => ({
      ...sector,
      std: sector.std.toISOString(),
      sta: sector.sta.toISOString(),
    })),
  };
}
