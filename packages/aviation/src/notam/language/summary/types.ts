import type { Clause } from '../clauses/clauses';
import type { StatedClosure } from '../closures/closures';
import type { Token } from '../tokens';
import type { NotamCategory } from '../types';

export interface SummarySource {
  /** The first token of the text. */
  first: Token;
  category: NotamCategory;
  clauses: readonly Clause[];
  closures: readonly StatedClosure[];
  qCode: string | undefined;
  /** The token after the heading of an FAA procedure notice. */
  procedureStart: Token | undefined;
  /** The runways that the text is about. */
  runways: readonly string[];
}
