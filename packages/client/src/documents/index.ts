export * from './documentText';
export * from './hooks';
export { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PIXELS, uploadPhoto, type UploadFile } from './media';
export { useDocumentPhoto, type PhotoStore } from './photoStore';
export * from './useDocumentEditor';
