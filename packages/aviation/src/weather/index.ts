export {
  capitalizeFirst,
  describeConditions,
  describeWeatherPhenomena,
  describeWind,
  formatDirection,
  formatWind,
  isCalm,
  joinPhrases,
} from './describe';
export * from './forecast';
export * from './metar';
export * from './metarDescription';
export * from './taf';
export * from './types';
export * from './units';
export * from './glossaryTerms';
