export * from './night';
export * from './nightInput';
export * from './sun';
export * from './wind';
export * from './windInput';
