export interface NotamBody {
  /** The upper-cased body, without heading, validity or footer. */
  text: string;
  /** The five-letter NOTAM code, such as `QMRLC`. */
  qCode?: string;
  locations: readonly string[];
  /** True when the caller summarises the notice itself. The summary then holds only the closures, if any. */
  hasOwnSummary?: boolean;
}

/** Concatenating the `text` of all segments gives the plain text. */
export type TextSegment =
  | { kind: 'text'; text: string }
  /** `abbreviation` is the glossary key of the term that `text` stands for. */
  | { kind: 'term'; text: string; abbreviation: string }
  | { kind: 'unknown'; text: string };

export type NotamCategory =
  | 'aerodrome'
  | 'runway'
  | 'taxiway'
  | 'apron'
  | 'lighting'
  | 'navigation'
  | 'procedure'
  | 'communication'
  | 'service'
  | 'obstacle'
  | 'airspace'
  | 'administrative'
  | 'other';

export type NotamSeverity = 'critical' | 'caution' | 'information';

/**
 * `conditional`: closed only to some traffic or at some times (CLSD EXC, CLSD TO).
 * `partial`: only a section is closed (BTN, first 500 FT).
 */
export type ClosureExtent = 'full' | 'conditional' | 'partial';

export interface Closure {
  facility: 'aerodrome' | 'runway' | 'taxiway';
  /** `09L/27R`, `09L` or `B3`. Absent for an aerodrome, and where the text names none. */
  designator?: string;
  extent: ClosureExtent;
}

export interface NotamInterpretation {
  segments: TextSegment[];
  plainText: string;
  /** Each term that was not understood, once, in order of appearance. */
  unknownTerms: string[];
  /** The number of letter-only tokens in English text, and how many of them were not understood. */
  wordCount: number;
  unknownWordCount: number;
  /** The number of words in clauses of another language, which stay as written. */
  foreignWordCount: number;
  summary: string;
  category: NotamCategory;
  severity: NotamSeverity;
  /** Runway designators as written, such as `09L/27R` or `09L`. */
  runways: string[];
  taxiways: string[];
  closures: Closure[];
}
