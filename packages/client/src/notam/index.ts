export * from './cardModel';
export * from './decoderText';
export * from './filterModel';
export * from './useNotamDecoder';
export * from './useNotamList';
export * from './useNotamTimeForm';
export type { RecentPaste } from './useRecentPastes';
