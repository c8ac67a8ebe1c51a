export * from './colors';
export * from './metrics';
export * from './logo';
export * from './dutyColors';
export * from './groundMap';
