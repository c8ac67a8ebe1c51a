import { containsWord } from '../../clauses/clauses';
import { isOneOf } from '../../tokens';
import type { NotamCategory } from '../../types';
import { findFact } from '../airspace/facts';
import { readAirspaceNotice } from '../airspace/notice';
import { findObstacleKinds } from '../obstacles/obstacleKinds';
import type { SummarySource } from '../types';

const HEIGHT_LABELS = 'HAUTEUR HAUT HGT ALTURA WYSOKOSC';
const OBSTACLE_LABELS = 'OBST OBSTACLE OBSTACLES';
/** Without a Q code, the obstacle module would miss the outage in a statement that opens with one of these. */
const LIGHT_OPENINGS = 'BALISAGE PANNE OSWIETLENIE SWIATLA';
/** An area after one of these is the condition of another subject. */
const CONDITION_WORDS = 'QUAND LORSQUE SI';

/** Returns the category of a notice in another language, from its opening statement when it has no Q code. */
export function inferForeignCategory(source: SummarySource): NotamCategory {
  const { first, category, qCode } = source;
  if (qCode || category === 'procedure') return category;
  const { start, end, facts } = readAirspaceNotice(source);
  if (isOneOf(start, LIGHT_OPENINGS) || containsWord(start, CONDITION_WORDS, end)) return category;
  const namesObstacle = findObstacleKinds(start, end).length > 0 || containsWord(start, OBSTACLE_LABELS, end);
  if (namesObstacle && containsWord(first, HEIGHT_LABELS)) return 'obstacle';
  if (category !== 'other') return category;
  return (findFact(facts, 'area', end) ?? findFact(facts, 'activity', end)) ? 'airspace' : category;
}
