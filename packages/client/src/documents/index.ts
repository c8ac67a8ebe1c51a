export * from './documentText';
export * from './hooks';
export { uploadPhoto, type UploadFile } from './media';
export { useDocumentPhoto, type PhotoStore } from './photoStore';
export * from './useDocumentEditor';
