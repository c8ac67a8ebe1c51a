import type { SyncedRecord } from '../src';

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
