import { WordClass } from './lexicon/wordClasses';
import { isOneOf, type Token } from './tokens';

export const OUTAGE_CLASSES = WordClass.Outage | WordClass.Closed;

/** Whether `token` starts a predicate such as `U/S`, `CLSD`, `NOT AVBL` or `OUT OF SERVICE`. */
export function isOutage(token: Token): boolean {
  if (!(token.classes & WordClass.Negation)) return (token.classes & OUTAGE_CLASSES) !== 0;
  if (token.raw === 'OUT')
    return token.next.raw === 'OF' && isOneOf(token.next.next, 'SERVICE SER SVC ORDER USE');
  return isOneOf(
    token.next,
    'AVBL AVAILABLE AVLB AVAIL AVAILBLE AVIALABLE AUTH AUTHORIZED AUTHORISED USABLE USE OPR',
  );
}
