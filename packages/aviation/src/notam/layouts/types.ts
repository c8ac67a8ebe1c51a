import type { ParsedNotam } from '../types';

/** The fields that a layout parser finds. `parseNotice` supplies defaults for the others. */
export type LayoutFields = Pick<ParsedNotam, 'text'> & Partial<Omit<ParsedNotam, 'rawText'>>;
