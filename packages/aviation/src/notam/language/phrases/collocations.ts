import type { PhraseRule } from './phrases';
import { hasDigits, isOneOf, type Token } from '../tokens';

/** Writes out a term only in the context that `isTermContext` accepts; elsewhere it may be a name or an identifier. */
function expandWhen(text: string, isTermContext: (token: Token) => boolean): PhraseRule {
  return (token) => {
    if (isTermContext(token)) token.text = text;
  };
}

function expandBefore(text: string, words: string): PhraseRule {
  return expandWhen(text, ({ next }) => isOneOf(next, words));
}

function expandAfter(text: string, words: string): PhraseRule {
  return expandWhen(text, ({ previous }) => isOneOf(previous, words));
}

/** `THR IDENT LGT (RTIL)` defines the term. */
const keepInBrackets: PhraseRule = (token) => {
  if (token.previous.raw === '(' && token.next.raw === ')') token.text = token.raw;
};

function precedesWaypoint({ next }: Token): boolean {
  return next.shape === 'word' && next.raw.length === 5 && next.lexeme.form === 'unlisted';
}

/** Short terms that are also identifiers or words, with the neighbours that prove them terms. */
export const COLLOCATION_RULES: Readonly<Record<string, PhraseRule>> = {
  AUTO: expandBefore('automatic', 'DEPENDENT'),
  BND: expandAfter('bound', 'IN OUT NORTH SOUTH EAST WEST'),
  CAR: expandWhen('CAR', ({ next }) => /^\d{2,3}\b/.test(next.raw) || next.raw === 'SAM'),
  CRP: expandWhen('compulsory reporting point', precedesWaypoint),
  DIS: expandWhen('distance', ({ next }) => hasDigits(next) || isOneOf(next, 'FM FRM FROM')),
  DIV: expandBefore('diversion', 'POSSIBLE POSS AD ONLY FLT'),
  DOC: expandWhen('Doc', ({ next }) => next.shape === 'number'),
  EV: expandWhen(
    'every',
    ({ next }) => next.shape === 'number' || isOneOf(next, 'MON TUE WED THU FRI SAT SUN'),
  ),
  GEN: expandBefore('general', 'AVIATION'),
  GEO: expandBefore('geographic', 'COORD COORDS COORDINATES PSN'),
  GRAD: expandWhen('gradient', ({ previous, next }) => hasDigits(next) || isOneOf(previous, 'CLIMB DESCENT')),
  INST: expandBefore('instrument', 'APCH APPROACH DEP PROC FLT'),
  LT: (token) => {
    const { previous, next } = token;
    if (previous.role === 'time') token.text = 'local time';
    else if (previous.raw === ',' && next.raw === ',' && /^\d{3}/.test(next.next.raw))
      token.text = 'left turns';
  },
  MA: expandBefore('missed approach', 'CLIMB GRADIENT PROC PROCEDURE'),
  MED: expandBefore('medium', 'INTST INTENSITY'),
  PALS: keepInBrackets,
  POS: expandWhen('position', ({ next }) => next.raw === ':' || /^\d{6}/.test(next.raw)),
  RAD: expandWhen(
    'radius',
    ({ previous, next }) => /\d(?:NM|KM|M)$/.test(previous.raw) || /^[\d.]+(?:NM|KM|M)$/.test(next.raw),
  ),
  RAI: expandBefore('runway alignment indicator', 'LGT LGTS LIGHTS U/S'),
  REG: (token) => {
    const { previous, next } = token;
    if (isOneOf(previous, 'WITH ACFT')) token.text = 'registration';
    // It follows a cited number: `SUP 12/26 REG RWY 09`.
    else if (previous.previous.raw === '/' && previous.shape === 'number' && next.shape === 'word')
      token.text = 'regarding';
  },
  RTIL: keepInBrackets,
  SALS: keepInBrackets,
  SDF: expandWhen('step-down fix', ({ previous }) => previous.shape === 'word'),
  SEC: expandWhen(
    'second',
    ({ previous }) => previous.raw === '/' && /(?:M|FT)$/.test(previous.previous.raw),
  ),
  TAR: expandWhen(
    'terminal area radar',
    ({ previous, next }) => previous.raw === 'SVC' || next.raw === 'U/S',
  ),
  TR: expandWhen('track', ({ next }) => /^\d{3}(?:DEG)?$/.test(next.raw)),
  TRANS: (token) => {
    const receiver = token.next.next;
    if (receiver.raw !== 'REC') return;
    token.text = 'transmitter';
    receiver.text = 'receiver';
    receiver.role = 'term';
  },
  VAR: expandAfter('variation', 'MAG MAGNETIC'),
  VDP: keepInBrackets,
  VER: expandBefore('vertical', 'LIMIT LIMITS HGT'),
  WBAR: keepInBrackets,
};
