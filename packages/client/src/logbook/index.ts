export * from './entryConflict';
export {
  describeFlight,
  MAX_LANDING_COUNT,
  type EntryWarning,
  type FlightPreview,
  type LogEntryValues,
} from './entryForm';
export * from './hooks';
export { MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinLock, type PinState } from './pinLock';
export * from './previousExperience';
export * from './useLogEntryEditor';
export * from './usePinLock';
