import { isOneOf, markVerbatim, type Token } from '../tokens';
import { FIX_PREPOSITIONS, isBracketed, type NameContext } from './names';
import { isAirway } from './waypoints';

const MAX_NAVAID_IDENTIFIER_LENGTH = 3;
const LOCATION_CODE_LENGTH = 4;

function isRouteConnector(token: Token): boolean {
  return token.raw === 'DCT' || isAirway(token);
}

/** Marks a short word between `direct` and an airway or another `DCT`, as `AS` in `RAKOM DCT AS UQ594`. */
export function markRoutePoints(direct: Token): void {
  for (const side of ['previous', 'next'] as const) {
    const point = direct[side];
    const isShortWord = point.shape === 'word' && point.raw.length <= MAX_NAVAID_IDENTIFIER_LENGTH;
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
