import { CALENDAR_READINGS } from './calendar';
import { FOLLOWING_READINGS } from './following';
import { HOMOGRAPH_READINGS } from './homographs';
import { LETTER_READINGS } from './letters';
import { LIGHTING_READINGS } from './lighting';
import { MODIFIER_READINGS } from './modifiers';
import { NAVAID_READINGS } from './navaids';
import { NOUN_READINGS } from './nouns';
import { OPERATION_READINGS } from './operations';
import type { ReadingTable } from './readings';
import { SHORT_TERM_READINGS } from './shortTerms';
import { VERB_READINGS } from './verbs';

export const READING_TABLES: readonly ReadingTable[] = [
  CALENDAR_READINGS,
  FOLLOWING_READINGS,
  HOMOGRAPH_READINGS,
  LETTER_READINGS,
  LIGHTING_READINGS,
  MODIFIER_READINGS,
  NAVAID_READINGS,
  NOUN_READINGS,
  OPERATION_READINGS,
  SHORT_TERM_READINGS,
  VERB_READINGS,
];

/** The terms whose wording depends on their neighbours. */
export const READINGS_BY_TERM = Object.assign({}, ...READING_TABLES) as ReadingTable;
