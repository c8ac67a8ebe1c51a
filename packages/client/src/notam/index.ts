export * from './useNotamDecoder';
export * from './useNotamList';
export type { RecentPaste } from './useRecentPastes';
