export * from './dutyForms';
export { isAllDayForm, type TimeFieldName, type TimeMode } from './dutyFormValues';
export type { StoredDuty } from './dutyRecords';
export {
  type DutyGauge,
  type DutyMilestone,
  type DutyNote,
  type DutyStatus,
  formatCountdown,
  useDutyStatus,
} from './dutyStatus';
export * from './dutyText';
export * from './elapsedTimeCalculator';
export * from './fdpCalculator';
export * from './fdpTableForm';
export * from './hooks';
export type { ImportPreview, ImportRow } from './importPreview';
export * from './importText';
export * from './reminders';
export * from './rosterImport';
export * from './rosterMonth';
export * from './importGroups';
export * from './options';
