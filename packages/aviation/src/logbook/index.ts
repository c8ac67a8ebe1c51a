export * from './documents';
export * from './entry';
export * from './entryList';
export * from './pages';
export * from './printLayout';
export * from './spread';
export * from './totals';
