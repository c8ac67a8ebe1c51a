import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { endsPhrase, isDistance, isModifier, precedesDigits, startsPhrase } from './context';
import { pluralize } from './nouns';
import type { Reading, ReadingTable } from './readings';

/** The words before `LGT` that name a row of lights. */
const LIGHT_ROWS = `CL RCL C/L CENTERLINE CENTRELINE EDGE THR APCH APPROACH TDZ GUARD ID IDENT END RWY TWY APN APRON BAR
  STOPBAR RAI FLG OFF ON GUIDANCE PAPI PAD SWY ALL FLW IDENTIFICATION IDENTIFIER ENTRANCE HOLD CROSSBAR XBAR WBAR
  WINGBAR CIRCLE TAXIWAY RUNWAY THRESHOLD SHOULDER BOUNDARY PERIMETER`;

/** The first words of two-word names of rows: `CENTRE LINE`, `SEQUENCED FLASHING`, `LEAD IN`. */
const LIGHT_ROW_QUALIFIERS = 'CENTRE CENTER SEQUENCED LDG LANDING TOUCHDOWN SHORT LEAD';

/** `RWY 09 LGT`, `TWY-CL-LGT` or `CENTRE LINE LGT`. */
function isLightRow({ previous, next }: Token): boolean {
  if (next.raw === 'IS') return false;
  const kind = previous.raw === '-' && previous.isAttached ? previous.previous : previous;
  if (isOneOf(kind, 'LINE FLASHING AREA ZONE OPS IN')) return isOneOf(kind.previous, LIGHT_ROW_QUALIFIERS);
  if (kind.role !== 'identifier') return isOneOf(kind, LIGHT_ROWS);
  const label = isOneOf(kind.previous, '/ , AND') ? kind.previous.previous.previous : kind.previous;
  // In `SIGN FOR RWY 09 LGT`, the light is that of the sign.
  return hasClass(label, WordClass.RunwayLabel | WordClass.TaxiwayLabel) && label.previous.raw !== 'FOR';
}

/** Without a height beside it, `AGL` can be the aeronautical ground lighting. */
function isGroundLighting(token: Token): boolean {
  const { previous, next } = token;
  if (hasDigits(previous) || isDistance(previous) || precedesDigits(token)) return false;
  return (
    previous.shape === 'boundary' ||
    hasClass(previous, WordClass.Function | WordClass.RunwayLabel | WordClass.TaxiwayLabel) ||
    isOneOf(next, 'LGT LIGHTS SYSTEM CABLE CABLES CIRCUIT U/S')
  );
}

function listIntensityReadings(level: string): Reading[] {
  const text = `${level} intensity`;
  return [
    { text, after: 'LGT LGTS LIGHT LIGHTS WITH' },
    { text, before: 'F FLG LGT LGTS' },
    { text, after: ': /', when: ({ previous }) => isOneOf(previous.previous, 'LGT RED WHITE') },
    { text: level, when: ({ previous }) => isOneOf(previous.previous, 'INTST INTENSITY') },
  ];
}

function followsDayAndNight({ previous }: Token): boolean {
  return isOneOf(previous.previous, 'AND /') && isOneOf(previous.previous.previous, 'DAY NGT NIGHT');
}

/** Italian and Spanish offices call the marking and lighting of an obstacle its signal. */
const OBSTACLE_SIGNAL: Reading[] = [
  { text: 'marking/lighting', after: 'DAY NGT NIGHT', when: followsDayAndNight },
  { text: 'lighting', after: 'NGT NIGHT' },
  { text: 'marking', after: 'DAY' },
  { text: 'marking/lighting', after: 'ICAO OBST OBSTACLE' },
];

/** The terms for lights and markings. */
export const LIGHTING_READINGS: ReadingTable = {
  ABN: [{ text: '(ABN)', after: 'BEACON BCN' }],
  AGL: [{ text: 'AGL', when: isGroundLighting }],
  LGT: [
    ...pluralize('lights'),
    {
      text: 'lighting',
      before: 'TO',
      when: (token) => startsPhrase(token) && token.next.next.raw === 'READ',
    },
    { text: 'light', before: 'EQPT', when: ({ previous }) => isOneOf(previous.previous, 'HVY HEAVY MEN') },
    { text: 'lighting', before: 'SYSTEM SYSTEMS EQPT FAC FACILITIES = DAY NIL' },
    { text: 'lighting', after: 'OTHER AD' },
    { text: 'lighting', after: '-', when: (token) => token.previous.gap === '\n' && endsPhrase(token) },
    { text: 'lighting', before: ':', when: ({ previous }) => previous.raw !== 'OBST' },
    { text: 'lighted', after: 'NOT IS ARE BE' },
    // The last cell of a row in an obstacle table follows the elevation.
    { text: 'lighted', when: ({ previous }) => previous.shape === 'number' && /\.\d$/.test(previous.raw) },
    { text: 'lighted', before: 'AT', when: ({ next }) => isOneOf(next.next, 'NGT NIGHT') },
    { text: 'lighted', after: 'AND', when: ({ previous }) => isOneOf(previous.previous, 'MARKED MKD') },
    { text: 'lighting', after: 'AND / WO WITHOUT NO', when: (token) => !isModifier(token) },
    { text: 'lights', before: 'OUT', when: ({ next }) => next.next.raw !== 'OF' },
    { text: 'light', before: 'INTST INTENSITY WORK WORKS FAILURE' },
    { text: 'light', when: ({ next }) => (next.raw === '-' ? next.next : next).raw === 'BCN' },
    { text: 'lights', when: isLightRow },
  ],
  LIH: listIntensityReadings('high'),
  LIL: listIntensityReadings('low'),
  LIM: listIntensityReadings('medium'),
  SGL: [
    ...OBSTACLE_SIGNAL,
    { text: 'marking/lighting', after: 'NO', before: 'PROVIDED' },
    { text: 'marking', before: ':', when: startsPhrase },
  ],
  SIGNAL: OBSTACLE_SIGNAL,
  SIGNALS: OBSTACLE_SIGNAL,
  WBAR: [{ text: 'wing bar', before: 'LGT LGTS LIGHTS' }],
};
