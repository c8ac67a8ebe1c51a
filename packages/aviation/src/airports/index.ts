export * from './geometry';
export * from './search';
export { listFrequencies, listRunways } from './table';
export * from './types';
export * from './groundMap';
export * from './spotMap';
