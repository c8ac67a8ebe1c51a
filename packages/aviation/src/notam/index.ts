export * from './decodeNotams';
export type * from './language/types';
export type * from './runwayConditions/types';
export type * from './schedule/types';
export type * from './types';
export {
  describeBraking,
  describeSurface,
  rateSurface,
  type SurfaceRating,
} from './runwayConditions/describe';
export { getNotamStatus, listActiveIntervals } from './status';
export * from './view/details';
export * from './view/exampleBriefing';
export * from './view/labels';
export * from './view/notamList';
export * from './view/shareText';
export * from './view/statusLabel';
export * from './view/weekStrip';
export * from './view/excerpt';
