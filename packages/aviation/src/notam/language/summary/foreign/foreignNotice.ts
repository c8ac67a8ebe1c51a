import type { Clause } from '../../clauses/clauses';
import { findPhrase } from './phraseTable';
import { STATES } from './statePhrases';

export interface ForeignNotice {
  /** The first statement, without its reason. */
  statement: string;
  text: string;
  /** Empty when the notice has none. */
  qCode: string;
}

/** The length of the text that is searched, which bounds the time. */
const MAX_TEXT_LENGTH = 700;
/** A clause that only cites a document or labels the language. */
const CITATION_PATTERN =
  /^(?:(?:REF|EN REFERENCE|BKNZ)\b(?!.*(?: - |LIRE|DICE|AJOUTER|SUPPRIMER))|(?:TESTO ITALIANO|MODIFICATION AIP [A-Z-]+) ?:$|\W*$)/;
const REASON_PATTERN =
  /(?!^)\(?\b(?:CAUSE|CAUSA|CAR|EN RAISON|DEBIDO|Z POWODU|ZARADI|ZBOG|REF|GLEJ)\b[^:)]*\)?| -[^-]*NEDENIYLE.*/g;

/** Returns the source text of each clause within `MAX_TEXT_LENGTH`. */
function readClauseTexts(clauses: readonly Clause[]): string[] {
  const texts: string[] = [];
  for (const { first, end } of clauses) {
    if (first.offset > MAX_TEXT_LENGTH) break;
    let text = first.raw;
    for (let token = first.next; token !== end && token.offset <= MAX_TEXT_LENGTH; token = token.next)
      text += token.isAttached ? token.raw : ` ${token.raw}`;
    texts.push(text.slice(0, MAX_TEXT_LENGTH).replace(/\bRWY(?=\d)/g, 'RWY '));
  }
  return texts;
}

/** Returns the first statement without its reason. A heading is joined to the clause under it. */
function readStatement(clauseTexts: readonly string[]): string {
  const [first = '', second = ''] = clauseTexts.filter((text) => !CITATION_PATTERN.test(text));
  const isHeading = !/\D\.$/.test(first) && !findPhrase(first, STATES);
  return (isHeading ? `${first} ${second}` : first).replace(REASON_PATTERN, '').replace(/^\W+|[\s.]+$/g, '');
}

export function readForeignNotice(clauses: readonly Clause[], qCode: string): ForeignNotice {
  const clauseTexts = readClauseTexts(clauses);
  return { statement: readStatement(clauseTexts), text: clauseTexts.join(' '), qCode };
}
