import type { ForeignNotice } from './foreignNotice';
import { findPhrase, type PhraseMatch } from './phraseTable';
import { CHANGED, LIMITS, OUTAGES, RESTRICTED } from './statePhrases';

const EXCEPTION_PATTERN =
  /\b(?:SAUF|EXC|EXCEPT[EO]|L'EXCEPTION|EXCETO|ECCETTO|(?<!SAATLERI )HARIC(?:INDE|TIR)?|WYJATKIEM|RAZEN|OSIM)\b/;
const POSSIBILITY_PATTERN = /\b(?:SUS?CEPTIBLE|POTENTIELLEMENT|POURRAIT|PEUT ETRE|MOZE|POSS)\b/;
const WINGSPAN_PATTERN = /ENVERGURE|ENVERGADURA|RA[SZ]PONOM KRIL|ROZPIETOSCI/;
const METRES_PATTERN = /\d+(?:[.,]\d+)? ?M(?:ETRES|\d*)\b/g;
/** Only aircraft based at the aerodrome, with no other user. */
const BASED_AIRCRAFT_PATTERN =
  /\b(?:RESERVE|LIMITE)E?S? AUX (?:SEULS )?(?:AERONEFS|ACFT) BASES(?: A CET AERODROME)?\W*$/;
const RESTRICTION_PATTERN = /\b(?:RESERVEE?S? AUX?|INTERDI\w+|PAS AUTORISE\w*|PROHIBID[OA]S?)\b/;
/** A point of the compass after a name marks a part, as in `PARKING A4 SUD`. */
const SECTOR_PATTERN = /\d (?:NORD|SUD|OUEST|EST(?! [A-Z]+EE?\b))\b/;
export const CATEGORY_PATTERN = /\b(?:NIVEAU|CAT|KATEGORI|^ A) (\d{1,2})\b/;
/** Without its name, one area must not read as all of them. */
const UNNAMED_AREA_PATTERN = /^(?:apron|Parking area|Movement area)$/;

export function isOutage({ wording }: PhraseMatch): boolean {
  return OUTAGES.some(([outage]) => outage === wording);
}

/** Adds the limits and exceptions of an outage, since it must not read as more complete than it is. */
function describeOutage({ wording, start, end }: PhraseMatch, { statement, text }: ForeignNotice): string {
  // Before the state, `AUX` belongs to the subject, as in `ASSISTANCE AUX AERONEFS`.
  const phrase =
    statement.slice(0, start).replace(/ AUX /g, ' ') +
    statement.slice(start, end) +
    statement.slice(end).replace(/(?:[:,]| - ).*/, '');
  const limit = findPhrase(phrase, LIMITS)?.wording;
  const state = POSSIBILITY_PATTERN.test(phrase) ? `possibly ${wording}` : wording;
  const exception = EXCEPTION_PATTERN.test(text) ? ', with exceptions' : '';
  if (!limit) return state + exception;
  return (limit === 'in part' ? `partly ${state}` : `${state} ${limit}`) + exception;
}

/** States the limit where `text` has one length only. */
function describeWingspanLimit(state: PhraseMatch, { statement, text }: ForeignNotice): string {
  const [length = '', otherLength] = text.match(METRES_PATTERN) ?? [];
  const isPart = findPhrase(statement.slice(0, state.start), LIMITS)?.wording === 'in part';
  const limit =
    otherLength || !length.endsWith('M') ? 'wingspan' : `a ${length.replace(/ ?M/, ' m')} wingspan limit`;
  return `${isPart ? 'partly ' : ''}restricted by ${limit}`;
}

export function describeState(state: PhraseMatch, notice: ForeignNotice): string {
  const { wording, end } = state;
  if (isOutage(state)) return describeOutage(state, notice);
  const isRestriction = wording === RESTRICTED || wording.startsWith('reserved');
  if (isRestriction && WINGSPAN_PATTERN.test(notice.statement)) return describeWingspanLimit(state, notice);
  if (isRestriction && BASED_AIRCRAFT_PATTERN.test(notice.text)) return 'reserved for based aircraft';
  if (wording === CHANGED && RESTRICTION_PATTERN.test(notice.text)) return 'published restrictions changed';
  const category = wording.endsWith('graded') && CATEGORY_PATTERN.exec(notice.statement.slice(end))?.[1];
  if (category) return `${wording} to category ${category}`;
  const limit =
    /^(?:on prior|open to|unreliable|reserved)/.test(wording) &&
    findPhrase(notice.statement, LIMITS)?.wording;
  if (limit === 'in part' && wording !== 'on prior request') return `partly ${wording}`;
  return limit && /^(?:at certain|at night|under)/.test(limit) ? `${wording} ${limit}` : wording;
}

/** A state that is a phrase of its own follows a colon. */
export function joinState(subject: string, state: string): string {
  return /^(?:hours|published|use|mandatory|new|prior) /.test(state)
    ? `${subject}: ${state}`
    : `${subject} ${state}`;
}

export function joinSurfaceState(surface: string, state: PhraseMatch, notice: ForeignNotice): string {
  const description = describeState(state, notice)
    .replace('prohibited', 'closed')
    .replace(/^downgraded$/, 'degraded');
  const isUnlimited = isOutage(state) && !findPhrase(notice.statement, LIMITS);
  if (
    isOutage(state) &&
    surface.endsWith(' stands') &&
    !surface.startsWith('several') &&
    state.wording !== 'prohibited'
  )
    return `some ${surface} ${description}`;
  // The code of a limitation shows that an outage has a limit in words that are not listed.
  if (isUnlimited && notice.qCode.endsWith('LT')) {
    // A ban is often on one operation, and an outage on a facility whose name is not listed.
    return state.wording !== 'closed'
      ? joinState(surface, RESTRICTED)
      : `${surface} ${description.replace(', with exceptions', '')}, with conditions`;
  }
  if (surface === 'taxiway' && isUnlimited) return `one or more taxiways ${description}`;
  const isPart =
    isOutage(state) && (UNNAMED_AREA_PATTERN.test(surface) || SECTOR_PATTERN.test(notice.statement));
  return joinState(
    surface,
    isPart && !description.startsWith('partly') ? `partly ${description}` : description,
  );
}
