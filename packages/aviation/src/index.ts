export * from './abbreviations';
export * from './airports';
export * from './calculators';
export * from './logbook';
export * from './notam';
export * from './roster';
export * from './time';
export * from './weather';
