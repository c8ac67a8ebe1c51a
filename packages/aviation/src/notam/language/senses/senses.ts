export { isBearing, isExceptionNotice } from './context';
export type { SenseRule } from './senseRules';
