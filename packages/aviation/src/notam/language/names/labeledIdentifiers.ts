import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, markVerbatim, type Token } from '../tokens';
import {
  FIX_PREPOSITIONS,
  isBracketed,
  LOCATION_CODE_LENGTH,
  markName,
  type NameContext,
  NAVAID_IDENTIFIER_LENGTH,
} from './names';
import { isAirway } from './waypoints';

function isRouteConnector(token: Token): boolean {
  return token.raw === 'DCT' || isAirway(token);
}

/** Marks a short word between `direct` and an airway or another `DCT`, as `AS` in `RAKOM DCT AS UQ594`. */
export function markRoutePoints(direct: Token): void {
  for (const side of ['previous', 'next'] as const) {
    const point = direct[side];
    const isShortWord = point.shape === 'word' && point.raw.length <= NAVAID_IDENTIFIER_LENGTH;
    if (
      isShortWord &&
      isRouteConnector(point[side]) &&
      !isOneOf(point, 'AND OR TO VIA ON BY OF FOR NO NOT IS USE DCT')
    )
      markVerbatim(point, 'identifier');
  }
}

/** Marks a function word that cannot follow the preposition before it, as `OF` in `TO OF NDB`. */
export function markFunctionWordNavaid({ previous: word }: Token): void {
  if (isOneOf(word, 'OF AS BY IF IS IT') && isOneOf(word.previous, FIX_PREPOSITIONS))
    markVerbatim(word, 'identifier');
}

/** Marks a location code that is spelled like a contraction: `REGION (SKED)`, or `AIP RPLC` in a notice of RPLC. */
export function markLocationCode({ next }: Token, { locations }: NameContext): void {
  const code = next.raw === '(' ? next.next : next;
  const isContraction = code.lexeme.form === 'contraction' && code.raw.length === LOCATION_CODE_LENGTH;
  if (isContraction && (isBracketed(code) || locations.includes(code.raw))) markVerbatim(code, 'identifier');
}

/** Reads the text after the route or procedure term `label` as route text, since a briefing may omit the Q code. */
export function enableRouteText(label: Token, context: NameContext): void {
  if (label.role === 'term') context.isRouteText = true;
}

/** `TOTAL CARD` or `'TOTAL' CARD` names a fuel supplier. */
export function markFuelBrand({ previous }: Token): void {
  const brand = previous.shape === 'symbol' ? previous.previous : previous;
  if (brand.raw === 'TOTAL') markName(brand, brand.raw);
}

/** The FAA's `GULF OF AMERICA AREAS OF EAST BREAKS, GARDEN BANKS.` */
export function markOffshoreAreas({ previous, next }: Token): void {
  if (next.raw !== 'OF' || previous.previous.previous.raw !== 'GULF') return;
  for (let word = next.next; word.shape === 'word' || word.raw === ','; word = word.next) {
    if (word.role === 'pending' && word.raw !== 'AND') markName(word);
    if (hasClass(word.next, WordClass.Function) && word.next.raw !== 'AND') return;
  }
}
