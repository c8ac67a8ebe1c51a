export * from './night';
export * from './sun';
export * from './wind';
