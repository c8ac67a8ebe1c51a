import { type Clause, findToken, skipListMarker } from './clauses';
import type { StatedClosure } from './closures';
import { readRunways, readTaxiways } from './designators';
import { BOUNDARY, isOneOf, type Token } from './tokens';
import type { Closure, ClosureExtent } from './types';
import { FOREIGN_CLOSED_WORDS, WordClass } from './wordClasses';

const FACILITY_LABELS: readonly [Closure['facility'], string][] = [
  ['runway', 'RWY RWYS PISTE PISTES PISTA PISTAS PIST VPS PSS USS'],
  ['taxiway', 'TWY TWYS'],
  ['aerodrome', 'AD AERODROME AERODROMO AERÓDROMO AEROPORT AÉROPORT AEROPUERTO AEROPORTO FLUGPLATZ MEYDAN'],
];
const Q_CODE_FACILITIES: Readonly<Record<string, Closure['facility']>> = {
  QMRLC: 'runway',
  QMXLC: 'taxiway',
  QFALC: 'aerodrome',
};
const LEADING_WORDS = "LA LE LES L ' LAS EL A O DIE DER DE DU DEL DA";
const CLOSURE_NOUNS = 'FERMETURE CIERRE FECHAMENTO CHIUSURA SPERRUNG';
const LINKING_WORDS = `EST SONT SERA ESTA ESTÁ ESTAN ESTARA IST TEMPO TEMPORAIREMENT TEMPORALMENTE TEMPORARIAMENTE
  PARTIELLEMENT PARCIALMENTE PARZIALMENTE TEILWEISE : -`;
const SECTION_WORDS = `BTN ENTRE TRA FRA ZWISCHEN ARASI ARASINDA PARTIELLE PARTIELLEMENT PARCIAL PARCIALMENTE PARZIALMENTE
  TEILWEISE KISMEN PREMIERS DERNIERS PRIMEROS ULTIMOS PRIMEIROS TRAMO`;
const EXCEPTION_WORDS =
  'EXC SAUF EXCEPTE EXCEPTO EXCETO SALVO ECCETTO AUSSER AUSGENOMMEN HARIC HARICTIR RAZEN OSIM';
const LIMITING_PREPOSITIONS = 'A AU AUX AL POUR PARA PER FUER FÜR ZA DE EN';
const UNLIMITING_WORDS = `TOUT TOUS TOUTE TOUTES TODO TODOS TODA TODAS TUTTI ALLE CAUSE CAUSA RAISON TRAVAUX ENTRETIEN MAINT
  MAINTENANCE WIP OBRAS TRABAJOS MANTENIMIENTO MANUTENCAO LAVORI`;
const REASON_WORDS = 'CAUSE CAUSA RAISON POR DEBIDO DEVIDO WEGEN ZARADI ZBOG';

const MAX_SKIPPED_WORD_COUNT = 4;

function skipWords(first: Token, words: string): Token {
  let token = first;
  for (let count = 0; count < MAX_SKIPPED_WORD_COUNT && isOneOf(token, words); count++) token = token.next;
  return token;
}

function isClosedWord(token: Token): boolean {
  return isOneOf(token, FOREIGN_CLOSED_WORDS) || (token.raw === 'CLSD' && token.role === 'foreign');
}

/** Whether `token` starts a phrase such as `AUX ACFT LOURDS`, as opposed to `A TOUT TRAFIC` or `POUR TRAVAUX`. */
function limitsTraffic(token: Token): boolean {
  return (
    isOneOf(token, LIMITING_PREPOSITIONS) &&
    isClosedWord(token.previous) &&
    !isOneOf(token.next, UNLIMITING_WORDS)
  );
}

function getExtent({ first, end }: Clause, hasException: boolean): ClosureExtent {
  const reason = findToken(first, end, (token) => isOneOf(token, REASON_WORDS)) ?? end;
  if (findToken(first, reason, (token) => isOneOf(token, SECTION_WORDS))) return 'partial';
  return hasException || findToken(first, end, limitsTraffic) ? 'conditional' : 'full';
}

/** The facility must open the clause, since `ILS PISTE 09 FERME` closes no runway. */
function readClosures(
  clause: Clause,
  codedFacility: Closure['facility'] | undefined,
  hasException: boolean,
): StatedClosure[] {
  const start = skipWords(skipListMarker(clause), LEADING_WORDS);
  const hasClosureNoun = isOneOf(start, CLOSURE_NOUNS);
  const label = hasClosureNoun ? skipWords(skipWords(start.next, SECTION_WORDS), LEADING_WORDS) : start;
  const facility = FACILITY_LABELS.find(([, labels]) => isOneOf(label, labels))?.[0];
  if (!facility) return [];
  let subject = { designators: [] as string[], last: label };
  if (facility !== 'aerodrome')
    subject = facility === 'runway' ? readRunways(label) : readTaxiways(label.next);
  const isStated = hasClosureNoun || isClosedWord(skipWords(subject.last.next, LINKING_WORDS));
  if (!isStated && facility !== codedFacility) return [];
  const extent = getExtent(clause, hasException);
  const designators = subject.designators.length > 0 ? subject.designators : [undefined];
  return designators.map((designator) => ({
    facility,
    designator,
    extent,
    clause,
    predicate: undefined,
    isAll: false,
    condition: undefined,
    affectsMostTraffic: true,
  }));
}

/**
 * Finds closures in text of another language: where the text has a known word for "closed", or where `qCode`
 * states a closure and the first clause opens with that facility.
 */
export function findForeignClosures(clauses: readonly Clause[], qCode: string | undefined): StatedClosure[] {
  const closures: StatedClosure[] = [];
  let hasException: boolean | undefined;
  for (const clause of clauses) {
    const isForeign = clause.first.role === 'foreign';
    // The French text of a Canadian NOTAM only repeats the English.
    if (isForeign && clause.first.raw === 'FR') break;
    if (!isForeign && !(clause.classes & WordClass.Foreign)) continue;
    const codedFacility = isForeign && clause === clauses[0] ? Q_CODE_FACILITIES[qCode ?? ''] : undefined;
    hasException ??=
      findToken(clause.first, BOUNDARY, (token) => isOneOf(token, EXCEPTION_WORDS)) !== undefined;
    for (const closure of readClosures(clause, codedFacility, hasException)) closures.push(closure);
  }
  return closures;
}
