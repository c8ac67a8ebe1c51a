import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

/** Tells whether its word opens a sentence although no full stop precedes it. */
export type SentenceStartRule = (token: Token) => boolean;

const STATE_WORDS = 'WIP MAINT U/S CLSD AMD AMENDED UPDATED CHANGED ADDED ACTIVATED INSTALLED AGL AMSL ARP';
const CREW_WORDS = 'PILOT PILOTS CREW CREWS ACFT AIRCRAFT TFC OPERATORS AIRMEN PLEASE PLS ADZ ADVISED';

/** Whether a sentence can end with `token`. */
function canEndSentence(token: Token): boolean {
  if (token.shape === 'symbol') return token.raw === ')' || token.raw === "'";
  return (
    token !== BOUNDARY &&
    !isOneOf(token, 'ADD DELETE INSERT REMOVE') &&
    !hasClass(token, WordClass.Function | WordClass.Determiner | WordClass.Auxiliary | WordClass.Reference)
  );
}

/** Whether `token` is a value, a name or a state, which no following noun can belong to. */
export function isFinalWord(token: Token): boolean {
  const { form } = token.lexeme;
  return (form !== 'word' && form !== 'contraction') || isOneOf(token, STATE_WORDS);
}

const startsField: SentenceStartRule = ({ previous, next }) =>
  next.raw === ':' &&
  !hasClass(previous.previous, WordClass.RunwayLabel) &&
  (hasDigits(previous) ||
    previous.raw === ')' ||
    isOneOf(previous, 'YES NO') ||
    (isOneOf(previous, 'FT M AGL AMSL') && previous.previous.shape !== 'symbol'));

const startsAmendment: SentenceStartRule = ({ next, lineBreakCount }) =>
  (lineBreakCount > 0 && next.raw === 'AIP') ||
  isOneOf(next, 'ENR EN ENROUTE DESIGNATED INTEGRATED') ||
  (isOneOf(next, 'DEP DEPARTURE') && next.next.raw === 'AND');

const startsInstruction: SentenceStartRule = ({ previous, next }) =>
  isOneOf(next, 'ARE TO SHALL MUST SHOULD') && isFinalWord(previous);

const startsWarning: SentenceStartRule = ({ previous, next }) =>
  isOneOf(next, 'CTN CAUTION') && !isOneOf(previous, CREW_WORDS);

const startsAdvice: SentenceStartRule = ({ previous, next }) =>
  isOneOf(next, 'ADZ ADVISED RECOMMENDED') &&
  !isOneOf(previous, 'EXTREME EXTRA SPECIAL INCREASED TFC ACFT PILOTS');

const startsLine: SentenceStartRule = (token) => token.lineBreakCount > 0 && isFinalWord(token.previous);

const followsEndedLine: SentenceStartRule = ({ previous, lineBreakCount }) =>
  lineBreakCount > 0 && isOneOf(previous, 'WIP MAINT U/S');

const startsContact: SentenceStartRule = (token) =>
  isOneOf(token.previous, STATE_WORDS) ||
  (token.lineBreakCount > 0 && token.next.raw === 'ATC' && !isOneOf(token.previous, CREW_WORDS)) ||
  (isOneOf(token.previous, 'AVBL') && token.next.raw !== 'WITH');

const startsCancellation: SentenceStartRule = ({ previous, next }) =>
  next === BOUNDARY && hasClass(previous, WordClass.Closed | WordClass.Outage);

const SENTENCE_START_RULES: Readonly<Record<string, SentenceStartRule>> = {
  ALL: (token) => startsLine(token) && !hasClass(token.next, WordClass.DesignatorLabel),
  AMD: startsAmendment,
  AMEND: startsAmendment,
  ASECNA: ({ previous, next }) => isOneOf(next, 'AIP EAIP') && previous.raw !== 'MODIFY',
  CANCELED: startsCancellation,
  CAUTION: startsAdvice,
  CONTACT: startsContact,
  COORD: startsField,
  CREWS: startsInstruction,
  COOR: ({ previous, next }) =>
    isOneOf(next, 'TWR APP') && next.next === BOUNDARY && previous.raw !== 'PRIOR',
  CTC: startsContact,
  CTN: startsAdvice,
  DECLARED: startsLine,
  ELEV: startsField,
  ELEVATION: startsField,
  EXER: startsWarning,
  EXERCISE: startsWarning,
  FOR: (token) =>
    isOneOf(token.next, 'INFO INFORMATION FURTHER') &&
    token.next.next.raw !== '.' &&
    (startsLine(token) || hasDigits(token.previous)),
  FLW: ({ previous, next }) => isOneOf(previous, 'ADZ ADVISED') && isOneOf(next, 'ATC TWR'),
  HEIGHT: startsField,
  HGT: startsField,
  IN: ({ previous, next }) => next.next.raw === 'INTEREST' && hasDigits(previous),
  LIGHTING: startsField,
  MODIFY: ({ previous, next }) => isOneOf(next, 'AIP ASECNA') && previous.raw !== 'AIP',
  OPR: (token) => startsLine(token) && isOneOf(token.next, 'WILL CTC') && token.next.next.raw !== 'TAKE',
  PILOTS: startsInstruction,
  POSITION: startsField,
  PSN: startsField,
  REF: ({ next }) => isOneOf(next, 'AIP MILAIP SUP AIRAC AIC DATASET AD ENR GEN') || next.next.raw === 'AIP',
  REFER: ({ previous, next }) => isFinalWord(previous) && next.shape === 'word',
  RMK: ({ next }) => next.raw === ':' || next.raw === '/',
  RWY: (token) => followsEndedLine(token) || (hasDigits(token.previous) && token.next.next.raw === 'TORA'),
  THE: (token) =>
    (startsLine(token) && token.next.next.raw !== 'DAY') ||
    (token.lineBreakCount > 0 && isOneOf(token.next.next, 'WILL INCLUDES')),
  THERE: ({ previous, next }) =>
    isOneOf(next, 'IS ARE') && !isOneOf(previous, 'WHERE WHENEVER SINCE BECAUSE SEGMENT AREA'),
  THIS: (token) => startsLine(token) || (isOneOf(token.next, 'NOTAM AIP') && isFinalWord(token.previous)),
  TWY: followsEndedLine,
  UK: ({ next }) => next.raw === 'AIP' || next.next.raw === 'AIP',
};

/** Whether the word `token` opens a sentence that its author did not punctuate. */
export function startsSentence(token: Token): boolean {
  const rule = (token.lexeme.sentenceStartRule ??= SENTENCE_START_RULES[token.raw] ?? false);
  return rule && canEndSentence(token.previous) && rule(token);
}
