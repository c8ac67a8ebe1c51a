import { createEntry } from '../../aviation/tests/logEntries';
import type { SyncedRecord } from '../src';

type Sector = SyncedRecord<'duty'>['sectors'][number];

export function createDocument(
  id: string,
  overrides: Partial<SyncedRecord<'document'>> = {},
): SyncedRecord<'document'> {
  return {
    id,
    version: null,
    type: 'medical',
    title: '',
    number: 'M-1',
    issueDate: '2026-01-01',
    expiryDate: '2027-01-01',
    photoId: null,
    photoUrl: null,
    ...overrides,
  };
}

export function createDuty(id: string, overrides: Partial<SyncedRecord<'duty'>> = {}): SyncedRecord<'duty'> {
  return {
    id,
    version: null,
    type: 'flight',
    title: null,
    reportAt: '2026-03-20T16:00:00Z',
    endAt: '2026-03-20T20:30:00Z',
    source: 'manual',
    importKey: null,
    importUid: null,
    isAllDay: false,
    isAugmented: false,
    isReportEstimated: false,
    isEndEstimated: false,
    calledOutAt: null,
    standbyType: null,
    standbyStartAt: null,
    standbyEndAt: null,
    sectors: [],
    ...overrides,
  };
}

export function createLogEntry(
  id: string,
  overrides: Partial<SyncedRecord<'logEntry'>> = {},
): SyncedRecord<'logEntry'> {
  return { ...createEntry(id), version: null, ...overrides };
}

export function createSector(id: string, overrides: Partial<Sector> = {}): Sector {
  return {
    id,
    flightNo: 'XY12',
    dep: 'EDDF',
    arr: 'LEMG',
    std: '2026-03-20T17:00:00Z',
    sta: '2026-03-20T20:00:00Z',
    isPositioning: false,
    ...overrides,
  };
}
