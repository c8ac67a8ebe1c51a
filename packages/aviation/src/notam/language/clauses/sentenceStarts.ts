import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { findOnLine, isParagraphNumber } from './lineShapes';

/** Tells whether its word opens a sentence although no full stop precedes it. */
export type SentenceStartRule = (token: Token) => boolean;

const STATE_WORDS = 'WIP MAINT U/S CLSD AMD AMENDED UPDATED CHANGED ADDED ACTIVATED INSTALLED AGL AMSL ARP';
const REFERRAL_NOUNS = 'INFO INFORMATION DETAILS';
const PUBLICATIONS = 'AIP MILAIP SUP AIRAC AIC DATASET AD ENR GEN';
const CREW_WORDS = 'PILOT PILOTS CREW CREWS ACFT AIRCRAFT TFC OPERATORS AIRMEN PLEASE PLS ADZ ADVISED';

/** Whether a sentence can end with `token`. */
function canEndSentence(token: Token): boolean {
  if (token.shape === 'symbol') return token.raw === ')' || token.raw === "'";
  if (token.raw === 'ONLY') return token.next.lineBreakCount > 0;
  return (
    token !== BOUNDARY &&
    !isOneOf(token, 'ADD DELETE INSERT REMOVE') &&
    !(token.gap === '\n' && isParagraphNumber(token)) &&
    !hasClass(token, WordClass.Function | WordClass.Determiner | WordClass.Auxiliary | WordClass.Reference)
  );
}

/** Whether `token` is a value, a name or a state, which no following noun can belong to. */
function isFinalWord(token: Token): boolean {
  const { form } = token.lexeme;
  return (form !== 'word' && form !== 'contraction') || isOneOf(token, STATE_WORDS);
}

/** Whether `token` is a measured value or a position, and not the designator of `RWY 09` or `CRANE 2`. */
function endsValue(token: Token): boolean {
  if (token.shape === 'code') return token.raw < 'A' && !hasClass(token.previous, WordClass.RunwayLabel);
  if (token.shape === 'symbol') return token.raw === ')';
  if (isOneOf(token, 'FT M NM KG MHZ AGL AMSL'))
    return hasDigits(token.previous) || isOneOf(token.previous, 'FT M');
  return token.previous.raw === ':' && isOneOf(token, 'YES NO NIL');
}

/** Whether the word `token` is a label with a colon after the value of another field. */
export function startsNextField({ raw, previous, next }: Token): boolean {
  return next.raw === ':' && raw.length > 2 && next.next.lineBreakCount === 0 && endsValue(previous);
}

const followsState: SentenceStartRule = ({ previous }) =>
  isOneOf(previous, 'U/S UNSERVICEABLE CLSD CLOSED WIP MAINT SUSPENDED WITHDRAWN') ||
  (previous.raw === 'AVBL' && previous.previous.raw === 'NOT');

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

const startsCancellation: SentenceStartRule = ({ previous, next }) =>
  next === BOUNDARY && hasClass(previous, WordClass.Closed | WordClass.Outage);

/** `FOR INFO CTC ...` or `FOR RTE DETAILS SEE ...`. */
const startsReferral: SentenceStartRule = (token) => {
  const { previous, next, lineBreakCount } = token;
  const noun = isOneOf(next, REFERRAL_NOUNS) ? next : next.next;
  if (lineBreakCount > 0 && isOneOf(noun, REFERRAL_NOUNS) && isOneOf(noun.next, 'REF REFER SEE CTC CONTACT'))
    return true;
  if (!isOneOf(next, 'INFO INFORMATION FURTHER') || next.next.raw === '.') return false;
  return startsLine(token) || hasDigits(previous);
};

/** After the hours `0700-1500`, a condition that a comma ends belongs to the main clause after that comma. */
const opensConditionalSentence: SentenceStartRule = (token) =>
  /^\d{4}$/.test(token.previous.raw) &&
  token.previous.previous.raw === '-' &&
  findOnLine(token, ({ raw }) => raw === ',') !== undefined;

/** After `FALSE INDICATIONS POSSIBLE`, an exception belongs to an earlier statement. */
const startsDetachedException: SentenceStartRule = ({ previous }) => previous.raw === 'POSSIBLE';

const SENTENCE_START_RULES: Readonly<Record<string, SentenceStartRule>> = {
  AMD: startsAmendment,
  AMEND: startsAmendment,
  CANCELED: startsCancellation,
  CAUTION: startsAdvice,
  CONTACT: followsState,
  CRANE: ({ previous, next }) =>
    previous.raw === 'LGTD' && previous.previous.raw === 'AND' && hasClass(next, WordClass.Auxiliary),
  CTC: followsState,
  CTN: startsAdvice,
  DO: ({ next }) => next.raw === 'NOT' && next.next.raw === 'USE',
  DOES: ({ previous, next }) => next.raw === 'NOT' && next.next.raw === 'APPLY' && endsValue(previous),
  ENGLISH: ({ next }) => isOneOf(next, 'TEXT VERSION') && next.next.raw === ':',
  EXER: startsWarning,
  EXERCISE: startsWarning,
  EXPECT: followsState,
  FALSE: ({ previous }) => previous.raw === 'USE',
  FOR: startsReferral,
  FLW: ({ previous, next }) => isOneOf(previous, 'ADZ ADVISED') && isOneOf(next, 'ATC TWR'),
  IT: ({ next: { next: verb } }) => verb.raw === 'READ' || (verb.raw === 'SAY' && verb.next.raw === ':'),
  LATEST: ({ next }) => next.raw === 'PUBLICATIONS',
  MODIFY: ({ previous, next }) => isOneOf(next, 'AIP ASECNA') && previous.raw !== 'AIP',
  OPS: ({ next }) => next.raw === 'COOR' && next.next.raw === 'TWR',
  PILOTS: startsInstruction,
  REF: ({ previous, next }) =>
    (isOneOf(next, PUBLICATIONS) || next.next.raw === 'AIP') &&
    !isOneOf(previous, 'DETAILS INFO INFORMATION UNIT'),
  REFER: ({ previous, next }) =>
    isFinalWord(previous) && previous.lexeme.form !== 'name' && next.shape === 'word',
  RMK: ({ next }) => next.raw === ':' || next.raw === '/',
  SHOULD: ({ previous, next }) => next.raw === 'SAY' && previous.raw !== 'IT',
  THERE: ({ previous, next }) =>
    isOneOf(next, 'IS ARE') && !isOneOf(previous, 'WHERE WHENEVER SINCE BECAUSE SEGMENT AREA'),
  THIS: (token) => startsLine(token) || (isOneOf(token.next, 'NOTAM AIP') && isFinalWord(token.previous)),
  UK: ({ previous, next }) => next.raw === 'AIP' && isFinalWord(previous),
  USE: (token) => followsState(token) && token.next.raw !== 'OF',
  YEAR: ({ next }) => next.raw === '=',
};

/** These words are frequent, and open a sentence only at the start of a line. */
const LINE_START_RULES: Readonly<Record<string, SentenceStartRule>> = {
  ACTUAL: ({ previous }) => endsValue(previous),
  AFTER: ({ previous, next }) => previous.shape === 'number' && next.next.raw === 'HOURS' && !hasDigits(next),
  AVBL: ({ next }) => next.raw === 'FM' && next.next.next.raw === 'WEBSITE',
  BELOW: ({ previous, next }) => hasDigits(previous) && isOneOf(next, 'ANGLE ANGEL'),
  END: ({ next }) => hasClass(next, WordClass.Geometry),
  EXC: startsDetachedException,
  EXCEPT: startsDetachedException,
  FOR: ({ previous, next }) => previous.raw === 'FLYING' && next.next.raw === ',',
  IF: opensConditionalSentence,
  MAX: ({ previous, next }) =>
    isOneOf(next, 'HGT HEIGHT ELEV') && previous.raw !== ')' && endsValue(previous),
  OTHER: ({ next }) => next.raw === 'TIMES',
  OUT: ({ next }) => next.raw === 'OF' && next.next.raw === 'THESE',
  OPR: (token) => startsLine(token) && isOneOf(token.next, 'WILL CTC') && token.next.next.raw !== 'TAKE',
  OUTSIDE: (token) =>
    (token.next.raw === 'THESE' && hasDigits(token.previous)) || opensConditionalSentence(token),
  PILOT: ({ next }) => next.raw === 'RESPONSIBILITY',
  SUP: ({ next }) => next.raw === 'IS' && next.next.raw === 'POSTED',
  THE: (token) =>
    (startsLine(token) && !isOneOf(token.next.next, 'DAY .')) || isOneOf(token.next.next, 'WILL INCLUDES'),
};

/** Whether the word `token`, which is the first of its line, opens a sentence by a rule for that position. */
export function startsSentenceOnLine(token: Token): boolean {
  const rule = LINE_START_RULES[token.raw];
  return rule !== undefined && rule(token) && canEndSentence(token.previous);
}

/** Whether the word `token` opens a sentence that its author did not punctuate. */
export function startsSentence(token: Token): boolean {
  const rule = (token.lexeme.sentenceStartRule ??= SENTENCE_START_RULES[token.raw] ?? false);
  return rule && rule(token) && canEndSentence(token.previous);
}
