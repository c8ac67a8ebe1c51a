export * from './entryConflict';
export * from './entryEditorText';
export {
  describeFlight,
  MAX_LANDING_COUNT,
  type EntryWarning,
  type FlightPreview,
  type LogEntryValues,
} from './entryForm';
export * from './flightLists';
export * from './hooks';
export * from './openedRecords';
export type { PinLock, PinState } from './pinLock';
export * from './pinPrompts';
export * from './previousExperience';
export * from './useLogbookExport';
export * from './useLogbookNotices';
export * from './useLogbookStorage';
export * from './useLogbookTotals';
export * from './useLogEntryEditor';
export * from './usePinLock';
