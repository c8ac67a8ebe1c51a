export type { StoredDuty } from './dutyRecords';
export * from './hooks';
