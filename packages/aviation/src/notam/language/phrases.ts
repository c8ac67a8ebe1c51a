import { toTitleCase } from './lexicon';
import { isFaaKeyword } from './names';
import { isExceptionNotice } from './senses';
import { hasClass, hasDigits, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

/** Adds the small words and punctuation that the telegraphic style leaves out around `token`. */
export type PhraseRule = (token: Token) => void;

const HEIGHT_PATTERN = /^(?:[\d.]+(?:FT|M)|FL\d+|UNL)$/;

function omit(token: Token): void {
  token.gap = token.text = '';
  token.role = 'text';
}

/** `TWY B7, B8` and `FLW TWY` name several. */
const pluralizeLabel: PhraseRule = (label) => {
  const { previous } = label;
  const first = label.next.raw === 'NR' ? label.next.next : label.next;
  const last = first.next.raw === '/' && first.next.next.role === 'identifier' ? first.next.next : first;
  const isList =
    first.role === 'identifier' && isOneOf(last.next, ', AND &') && last.next.next.role === 'identifier';
  const isRange =
    first.role === 'identifier' &&
    label.raw === 'TWY' &&
    first.next.raw === '-' &&
    first.next.next.shape === 'code' &&
    first.raw[0] === first.next.next.raw[0];
  const isCollective =
    isOneOf(previous, 'FLW FOLLOWING ALL') &&
    first.role !== 'identifier' &&
    (first.shape !== 'word' || hasClass(first, WordClass.Closed | WordClass.Function));
  if (isList || isRange || isCollective) label.text += 's';
};

/** `SFC-400FT` and `3000FT AMSL-FL100`. */
export const rewordHeightRange: PhraseRule = (dash) => {
  const { previous, next } = dash;
  if (next.shape === 'symbol' || previous.role === 'coordinate' || previous.role === 'time') return;
  if (!HEIGHT_PATTERN.test(next.raw) && !isOneOf(next.next, 'FT M')) return;
  if (!isOneOf(previous, 'SFC GND AMSL AGL MSL') && !/^(?:\d+FT|FL\d+)$/.test(previous.raw)) return;
  if (dash.gap === '\n') return;
  dash.gap = next.gap = ' ';
  dash.text = 'to';
};

/** `RAMP WIP CONST EAST SHOULDER`. */
const rewordConstructionWork: PhraseRule = (construction) => {
  const { previous, next } = construction;
  if (previous.raw !== 'WIP') return;
  const subject = previous.previous;
  if (
    previous.gap === ' ' &&
    subject.shape !== 'symbol' &&
    subject.raw !== 'DUE' &&
    !hasClass(subject, WordClass.Function)
  )
    previous.gap = ': ';
  previous.text = `construction ${previous.text}`;
  omit(construction);
  if (next.gap === ' ' && next.shape === 'word' && !hasClass(next, WordClass.Function)) next.gap = ', ';
};

const joinPredicate: PhraseRule = (predicate) => {
  if (!predicate.isAttached || predicate.previous.raw !== '-') return;
  omit(predicate.previous);
  predicate.gap = ' ';
};

export const PHRASE_RULES: Readonly<Record<string, PhraseRule>> = {
  CLSD: joinPredicate,
  'U/S': joinPredicate,
  CONST: rewordConstructionWork,
  PPR: ({ previous }) => {
    if (isExceptionNotice(previous)) previous.gap = ' with ';
  },
  RADIUS: ({ previous, next }) => {
    const followsDistance = hasDigits(previous) || isOneOf(previous, 'NM KM M');
    const precedesPosition = isOneOf(next, 'PSN COORD') || /^\d{4,}[\d.,]*[NS]/.test(next.raw);
    if (followsDistance && precedesPosition) next.gap = ' of ';
  },
  RMK: ({ next }) => {
    if (next.raw !== '/' || next.next.shape === 'boundary' || next.next.gap === '\n') return;
    next.gap = '';
    next.text = ':';
    next.next.gap = ' ';
  },
  REF: (token) => {
    const { previous, next } = token;
    const followsStatement =
      previous.shape !== 'symbol' && !hasClass(previous, WordClass.Function | WordClass.Determiner);
    if (
      token.gap !== ' ' ||
      !followsStatement ||
      previous.previous.raw === 'FOR' ||
      !isOneOf(next, 'AIP MILAIP SUP AIRAC AIC')
    )
      return;
    token.gap = '. ';
    token.text = toTitleCase(token.text.toUpperCase());
  },
  RWY: pluralizeLabel,
  STAND: pluralizeLabel,
  TWY: pluralizeLabel,
  WINGSPAN: (token) => {
    if (token.previous.raw !== 'ACFT' || !isOneOf(token.next, 'MORE LESS GREATER')) return;
    token.gap = ' with a ';
    token.next.gap = ' of ';
  },
};

/** Rewords the keyword that opens an FAA notice: `TWY ALL` and the headings `OBST`, `NAV`, `COM` and `SVC`. */
export function rewordFaaKeyword(keyword: Token): void {
  const { next } = keyword;
  if (keyword.raw === 'SECURITY' && next.raw === 'SPECIAL') keyword.text += ':';
  if (!isFaaKeyword(keyword)) return;
  if (next.raw === 'ALL' && isOneOf(keyword, 'RWY TWY APRON')) {
    keyword.text = `all ${keyword.text}s`;
    next.gap = next.text = '';
  } else if (
    (keyword.raw === 'OBST' && isOneOf(next, 'TOWER CRANE WIND STACK POLE RIG BLDG POWER SILO MOORED')) ||
    (keyword.raw === 'AD' && next.raw === 'RDO' && next.next.raw === 'ALTIMETER') ||
    (keyword.raw === 'AIRSPACE' &&
      isOneOf(next, 'UAS PJE RDO AEROBATIC GLD UNMANNED CONTROLLED HOT PYROTECHNIC')) ||
    (isOneOf(keyword, 'NAV COM SVC') &&
      next.shape === 'word' &&
      !isOneOf(next, 'AID AIDS WARNING WRNG CANADA OF HR FAILURE'))
  ) {
    keyword.text += ':';
  }
}
