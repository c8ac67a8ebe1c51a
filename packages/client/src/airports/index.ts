export * from './weatherCache';
