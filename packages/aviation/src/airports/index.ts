export * from './geometry';
export * from './search';
export { isIcaoAirport, listFrequencies, listRunways } from './table';
export * from './types';
export * from './groundMap';
export * from './spotMap';
