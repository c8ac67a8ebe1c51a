import { findToken } from '../../clauses/clauses';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import { joinSource } from '../wording';
import { NUMERAL } from './procedureNames';

const NUMERAL_PATTERN = new RegExp(`^${NUMERAL}$`);
const ALTERNATE_MINIMUMS_ROW_PATTERN = /^(?:(?:ILS|LOC)\W+)?(?:STANDARD|NA WHEN|CATS? .*\d00-\d)/;
const EQUIPMENT_PATTERN = /^\([A-Z ]+ REQUIRED\)/;

export interface Sentence {
  first: Token;
  end: Token;
  source: string;
}

function endsSentence({ raw, previous, next }: Token): boolean {
  if (previous.raw === 'TRANSITION' && isOneOf(next, 'NA NOT')) return false;
  if (previous.raw === ':' && previous.previous.raw === 'READ') return false;
  // An ellipsis character can arrive as `&`.
  if (raw === '&') return next.lineBreakCount > 0;
  // The dot of a computer code, as in `(BAKOL.BAKOL2)`.
  if (next.isAttached && next.next.raw === ')') return false;
  return raw[0] === '.' && (raw.length > 1 || !next.isAttached || next.raw.length > 1);
}

/** The title `BAKOL TWO ARRIVAL` can run on into the change without its three dots. */
function endsRouteTitle({ raw, previous, next }: Token): boolean {
  const isKind = (raw === 'ARRIVAL' || raw === 'DEPARTURE') && NUMERAL_PATTERN.test(previous.raw);
  return isKind && (next.raw === ':' || (next.shape === 'word' && !isOneOf(next, 'AMDT ORIG RNAV')));
}

/** The title `VOR RWY 7, AMDT 2` can lack its three dots too. */
function endsAmendmentNumber({ raw, previous, next }: Token): boolean {
  return next.shape === 'word' && (raw === 'ORIG' || (previous.raw === 'AMDT' && next.lineBreakCount > 0));
}

/** Whether `source` belongs to the labelled item `item`, despite the full stop between them. */
function continuesItem(item: string, source: string): boolean {
  if (source.startsWith('(')) return EQUIPMENT_PATTERN.test(source);
  return item.includes('ALTERNATE MIN') && ALTERNATE_MINIMUMS_ROW_PATTERN.test(source);
}

/** Splits the text after the heading of an FAA procedure notice into titles and changes. */
export function listSentences(start: Token): Sentence[] {
  const sentences: Sentence[] = [];
  for (let first = start; first !== BOUNDARY;) {
    const last = findToken(first, BOUNDARY, (token) =>
      token.shape === 'symbol'
        ? endsSentence(token)
        : first === start && (endsRouteTitle(token) || endsAmendmentNumber(token)),
    );
    const end = last?.next ?? BOUNDARY;
    const source = joinSource(first, end);
    const item = sentences[sentences.length - 1];
    if (item && continuesItem(item.source, source)) {
      item.end = end;
      item.source += ` ${source}`;
    } else if (last !== first) sentences.push({ first, end, source });
    first = end.raw === ':' ? end.next : end;
  }
  return sentences;
}
