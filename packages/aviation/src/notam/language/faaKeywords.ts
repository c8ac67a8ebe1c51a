import { isFaaKeyword } from './names';
import { capitalize } from './render';
import { BOUNDARY, isOneOf, type Token } from './tokens';

export const PROCEDURE_LABELS = 'IAP SID STAR ODP VFP SPECIAL CHART';

/** `APRON GA RAMP` and `APRON TERMINAL 7 RAMP`. */
function namesRamp({ next }: Token): boolean {
  return next.raw === 'RAMP' || next.next.raw === 'RAMP';
}

/** Rewords the keyword that opens an FAA notice: `TWY ALL` and the headings `OBST`, `NAV`, `COM` and `SVC`. */
function rewordKeyword(keyword: Token): void {
  const { next } = keyword;
  if (keyword.raw === 'SECURITY' && next.raw === 'SPECIAL') keyword.text += ':';
  if (!isFaaKeyword(keyword)) return;
  if (next.raw === 'ALL' && isOneOf(keyword, 'RWY TWY APRON')) {
    keyword.text = `all ${keyword.text.toLowerCase()}s`;
    next.gap = next.text = '';
  } else if (
    (keyword.raw === 'OBST' && isOneOf(next, 'TOWER CRANE WIND STACK POLE RIG BLDG POWER SILO MOORED')) ||
    (keyword.raw === 'APRON' && next.shape === 'word' && namesRamp(next)) ||
    (keyword.raw === 'AD' && next.raw === 'RDO' && next.next.raw === 'ALTIMETER') ||
    (keyword.raw === 'AIRSPACE' &&
      isOneOf(next, 'SEE ADS-B AIRDROP LGT UAS PJE RDO AEROBATIC GLD UNMANNED CONTROLLED HOT PYROTECHNIC')) ||
    (isOneOf(keyword, 'NAV COM SVC') &&
      next.shape === 'word' &&
      !isOneOf(next, 'AID AIDS WARNING WRNG CANADA OF HR FAILURE'))
  ) {
    keyword.text += ':';
  }
}

/** Rewords `NY..NJ..ROUTE ZNY ZDC` as "NY, NJ: route notice for ZNY ZDC". */
function rewordStates(first: Token): void {
  let token = first;
  for (; token.raw.length === 2 && token.next.raw === '..'; token = token.next.next) {
    const following = token.next.next;
    token.next.text = following.next.raw === '..' ? ',' : ':';
    following.gap = ' ';
    if (isOneOf(following, 'ROUTE AIRSPACE')) following.text = following.text.toLowerCase();
  }
  if (token !== first && token.raw === 'AIRSPACE') token.next.gap = ', ';
  if (token.raw === 'ROUTE' && /^Z[A-Z]{2}$/.test(token.next.raw)) token.next.gap = ' notice for ';
}

/** Punctuates the rendered opening of an FAA notice: its location, its states and its keyword. */
export function rewordFaaOpening(first: Token): void {
  const { next } = first;
  if (first.raw === '...') first.text = next.gap = '';
  const isKeyword = isFaaKeyword(next) || isOneOf(next, PROCEDURE_LABELS) || next.raw === 'ROUTE';
  const hasLocation =
    first.role === 'identifier' && first.raw.length === 3 && (isKeyword || next.next.raw === '..');
  const start = hasLocation ? next : first;
  if (start === BOUNDARY) return;
  if (hasLocation) start.gap = ' – ';
  rewordStates(start);
  rewordKeyword(start);
  start.text = capitalize(start.text);
}
