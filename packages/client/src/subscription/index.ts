export * from './hooks';
export * from './plans';
export * from './summary';
