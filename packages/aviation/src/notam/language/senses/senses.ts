export { endsPhrase, followsBe, isBearing, isExceptionNotice, isVerbPosition } from './context';
export type { SenseRule } from './senseRules';
