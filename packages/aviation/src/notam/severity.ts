import type { NotamSeverity } from './language';

/** A lower rank is more severe. */
export const SEVERITY_RANKS: Record<NotamSeverity, number> = { critical: 0, caution: 1, information: 2 };
