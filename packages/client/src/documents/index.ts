export * from './hooks';
export * from './media';
export * from './useDocumentEditor';
