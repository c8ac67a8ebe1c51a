import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isModifier, startsPhrase } from './context';
import { inflect, type Reading, type ReadingTable } from './readings';

/** The things that a pilot is told to follow. */
const GUIDANCE = 'INSTR INSTRUCTION INSTRUCTIONS MARSHALLER GUIDANCE SIGNALS SIGNS LINE LINES MARKINGS';
const MAX_OBJECT_TOKEN_COUNT = 6;

/** Whether the sentence consists of `FLW` and its object, as `FLW YELLOW LINE.`, and so announces no list. */
function isInstruction(token: Token): boolean {
  const opensLine = token.lineBreakCount > 0 && !hasClass(token.previous, WordClass.Function);
  if (!opensLine && !startsPhrase(token)) return false;
  let word = token.next;
  for (let count = 0; count < MAX_OBJECT_TOKEN_COUNT && word.gap !== '\n'; count++, word = word.next) {
    const { next } = word;
    if (isOneOf(word, GUIDANCE) && (next.shape === 'boundary' || isOneOf(next, '. ('))) return true;
    if (word.shape !== 'word' && word.raw !== '-' && !hasDigits(word)) return false;
  }
  return false;
}

const AT_THE_FOLLOWING: Reading = { text: 'at the following', after: 'PLACE', before: 'COOR COORD COORDS' };

/** The terms that announce what comes next, or tell the pilot what to follow. */
export const FOLLOWING_READINGS: ReadingTable = {
  FLW: inflect({ verb: 'follow' }, [
    { text: 'follows', after: 'AS' },
    { text: 'following', after: 'THE' },
    AT_THE_FOLLOWING,
    // INSTR before a noun is "instrument".
    { text: 'follow', before: 'INSTR', when: ({ next }) => !isModifier(next) && next.next.raw !== ':' },
    { text: 'follow', before: 'ATC INSTRUCTION INSTRUCTIONS MARSHALLER ME THE' },
    { text: 'follow', before: 'ATS TWR APP ACC AFIS FIS', when: ({ next }) => isOneOf(next.next, GUIDANCE) },
    { text: 'follow', when: isInstruction },
    { text: 'followed', before: 'BY' },
    { text: 'follow', after: 'TO', when: ({ previous }) => previous.previous.raw === 'NOTAM' },
  ]),
  NXT: [{ text: 'next', before: 'DAY WEEK MONTH OBS UPDATE AVBL TO' }, AT_THE_FOLLOWING],
};
