export * from './decodeNotams';
export type * from './language/types';
export type * from './runwayConditions/types';
export type * from './schedule/types';
export type * from './types';
