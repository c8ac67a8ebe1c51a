import { indexWords } from '../classification/wordIndex';
import { type Clause, containsWord, findToken, skipListMarker } from '../clauses/clauses';
import { FOREIGN_CLOSED_WORDS, WordClass } from '../lexicon/wordClasses';
import { isOneOf, type Token } from '../tokens';
import type { Closure, ClosureExtent } from '../types';
import { addException, type StatedClosure } from './closures';
import { type DesignatorList, readRunways, skipWords } from './designators';

type Facility = Closure['facility'];

interface Subject extends DesignatorList {
  facility: Facility;
  isUnpaved?: boolean;
  extent?: ClosureExtent;
}

const RUNWAY_LABELS = 'RWY RWYS PISTE PISTES PISTA PISTAS PIST VPS PSS USS';
const TAXIWAY_LABELS = 'TWY TWYS TXL TAXIWAY TAXIWAYS BRETELLE BRETELLES';
/** Turkish puts these after the designators. */
const TRAILING_TAXIWAY_LABELS = 'TAKSI TAKSIYOLU TAKSIYOLUNUN TAKSIYOLLARI HIZLI';
const AERODROME_LABELS =
  'AD AERODROME AERODROMO AERÓDROMO AEROPORT AÉROPORT AEROPUERTO AEROPORTO FLUGPLATZ MEYDAN LOTNISKO';
const Q_CODE_FACILITIES = indexWords<Facility>({
  runway: 'QMRLC',
  taxiway: 'QMXLC QMYLC',
  aerodrome: 'QFALC',
});
const CLOSED_WORDS = `${FOREIGN_CLOSED_WORDS} ZAMKNIETA ZAMKNIETE ZAMKNIETY UZAVRETA UZAVRETE UZAVRENA ZATVORENE ZATVORENO ZAPRT
  ENCERRADO ENCERRADA SULJETTU`;
const LEADING_WORDS = "LA LE LES L ' LAS EL A O DIE DER DE DU DEL DA";
const CLOSURE_NOUNS = 'FERMETURE CIERRE FECHAMENTO CHIUSURA SPERRUNG';
const LINKING_WORDS = `EST SONT SERA ESTA ESTÁ ESTAN ESTARA IST JE TEMPO TEMPORAIREMENT TEMPORALMENTE TEMPORARIAMENTE
  PARTIELLEMENT PARCIALMENTE PARZIALMENTE TEILWEISE KULLANIMINA TRAFIKLERIN YOLU YOLLARI CIKIS TAKSI TUM TRAFIGE TRAFIGINE TRAFIKLERE : - '`;
const SECTION_WORDS = `BTN ENTRE TRA FRA ZWISCHEN ARASI ARASINDA ARASINDAKI IZMEDJU MED MEDZI MEZI POMIEDZY MIEDZY PARTIELLE
  PARTIELLEMENT PARCIAL PARCIALMENTE PARZIALMENTE TEILWEISE KISMEN KISMI BOLUMU PREMIERS DERNIERS PRIMEROS ULTIMOS
  PRIMEIROS TRAMO PARTE FST THR SEUIL`;
const EXCEPTION_WORDS =
  'EXC SAUF EXCEPTE EXCEPTO EXCETO SALVO ECCETTO AUSSER AUSGENOMMEN HARIC HARICTIR RAZEN OSIM OKREM WYJATKIEM';
/** Words after "closed" that do not limit the closure, as in `A TOUT TRAFIC`. */
const UNLIMITING_WORDS = `A AU AUX AL POUR PARA PER ZA DE EN Z IL LE EL TOUT TOUS TOUTE TOUTES TODO TODOS TODA TODAS TUTTI TUTTO ALLE
  SAV SVE TRAFIC TRAFICO TRAFFICO TFC PROMET SAOBRACAJ CIRCULATION LA`;
const REASON_WORDS = `CAUSE CAUSA RAISON POR DEBIDO DEVIDO WEGEN ZARADI ZBOG POWODU DUE TRAVAUX ENTRETIEN MAINT MAINTENANCE WIP OBRAS
  TRABAJOS MANTENIMIENTO MANUTENCAO LAVORI PRACE KUNNOSSAPITOTOIDEN REF`;
/** Offices give a closure code to a facility that these words only limit. */
const LIMIT_WORDS = 'LIMITE LIMITEE LIMITES LIMITEES LIMITADA LIMITADO RESERVE RESERVEE RESERVES RESERVEES';
const CONJUNCTIONS = ', / ET Y E I VE UND ORAZ';
const TAXIWAY_PATTERN = /^(?!(?:DE|DU|DA|DO|LA|LE|NA|ZA|OD|JE|VE|ET)$)[A-Z]{1,2}(?:\d{1,2}[A-Z]?)?$/;

function isClosedWord(token: Token): boolean {
  return token.raw === 'CLSD'
    ? token.role === 'foreign'
    : token.raw.length > 4 && isOneOf(token, CLOSED_WORDS);
}

/** Reads `A, B1 ET TWY C` at `first`. */
function readTaxiways(first: Token): DesignatorList {
  const list: DesignatorList = { designators: [], last: first.previous };
  let token = first.raw === "'" ? first.next : first;
  while (TAXIWAY_PATTERN.test(token.raw) && !isOneOf(token.next, '- GRAVIER HERBE')) {
    list.designators.push(token.raw);
    list.last = token;
    const separator = skipWords(token.next, "'");
    const isSeparated = isOneOf(separator, CONJUNCTIONS);
    // Only a plural label shows that `EA EB` is a list.
    if (!isSeparated && !first.previous.raw.endsWith('S')) break;
    token = skipWords(skipWords(isSeparated ? separator.next : separator, TAXIWAY_LABELS), "'");
  }
  return list;
}

/** Returns the last word of `REVETUE`, `NON REVETUE` or `EN HERBE` after `token`, and otherwise `token`. */
function skipSurface(token: Token): Token {
  const surface = isOneOf(token.next, 'NON EN') ? token.next.next : token.next;
  return isOneOf(surface, 'REVETUE REVETUES HERBE') ? surface : token;
}

function readRunwaySubject(label: Token): Subject {
  const { designators, last } = readRunways(skipSurface(label));
  const isUnpaved = [label, last].some(
    (token) => isOneOf(token.next, 'NON EN') && skipSurface(token) !== token,
  );
  return { facility: 'runway', designators, last: skipSurface(last), isUnpaved };
}

function readSubject(start: Token, label: Token): Subject | undefined {
  const leading = readTaxiways(start);
  if (leading.designators.length > 0 && isOneOf(leading.last.next, TRAILING_TAXIWAY_LABELS)) {
    return { facility: 'taxiway', designators: leading.designators, last: leading.last.next };
  }
  if (isOneOf(label, AERODROME_LABELS)) return { facility: 'aerodrome', designators: [], last: label };
  let subject: Subject;
  if (isOneOf(label, RUNWAY_LABELS)) subject = readRunwaySubject(label);
  else if (isOneOf(label, TAXIWAY_LABELS)) subject = { facility: 'taxiway', ...readTaxiways(label.next) };
  else return undefined;
  return subject.designators.length > 0 || isClosedWord(label.next) ? subject : undefined;
}

/** Reads the subjects of `PISTE 09/27 ET PISTE 18/36`, of which `first` is the first. */
function listSubjects(first: Subject): Subject[] {
  let { last } = first;
  if (last.raw === 'TAKSIYOLLARI' && last.next.raw === 'VE') {
    // In `A, B TAKSIYOLLARI VE C TAKSIYOLUNUN ... KISMI`, the section belongs to the genitive alone.
    const owner = readSubject(last.next.next, last.next.next);
    if (owner?.last.raw === 'TAKSIYOLUNUN') return [{ ...first, extent: 'full' }, owner];
  }
  const subjects = [first];
  while (
    first.facility === 'runway' &&
    isOneOf(last.next, CONJUNCTIONS) &&
    isOneOf(last.next.next, RUNWAY_LABELS)
  ) {
    const subject = readRunwaySubject(last.next.next);
    subjects.push(subject);
    last = subject.last;
  }
  return subjects;
}

/** In any language, a second runway or taxiway before the reason marks the end of a section. */
function marksSection(token: Token): boolean {
  if (token.shape === 'code') return TAXIWAY_PATTERN.test(token.raw);
  const isLabel = isOneOf(token, RUNWAY_LABELS) || isOneOf(token, TAXIWAY_LABELS);
  return isOneOf(token, SECTION_WORDS) || (isLabel && token.next.raw !== ')');
}

/** A closure is full only when every word before the reason is known not to limit it. */
function getExtent({ first, end }: Clause, subject: Subject): ClosureExtent {
  const reason = findToken(subject.last.next, end, (token) => isOneOf(token, REASON_WORDS)) ?? end;
  const isSection = findToken(first, subject.last, (token) => isOneOf(token, SECTION_WORDS));
  if (isSection || findToken(subject.last.next, reason, marksSection)) return 'partial';
  const isUnknown = (token: Token): boolean =>
    token.shape !== 'symbol' &&
    !isClosedWord(token) &&
    !isOneOf(token, LINKING_WORDS) &&
    !isOneOf(token, UNLIMITING_WORDS);
  const exception = findToken(subject.last.next, reason, (token) => isOneOf(token, EXCEPTION_WORDS));
  return findToken(subject.last.next, exception ?? reason, isUnknown) ? 'conditional' : 'full';
}

/** Turkish puts the verb last, after the words that bound the section, as in `ARASINDAKI KISMI KAPALIDIR`. */
function closesTurkishSection({ end }: Clause, { facility, last }: Subject): boolean {
  const section = findToken(last, end, (token) => isOneOf(token, 'KISMI BOLUMU'));
  return (
    facility === 'taxiway' && section !== undefined && findToken(section, end, isClosedWord) !== undefined
  );
}

/** The facility must open the clause, since `ILS PISTE 09 FERME` closes no runway. */
function readClosures(clause: Clause, codedFacility: Facility | undefined): StatedClosure[] {
  const opening = skipListMarker(clause);
  const start = skipWords(opening, LEADING_WORDS);
  const hasClosureNoun = isOneOf(start, CLOSURE_NOUNS);
  const label = hasClosureNoun ? skipWords(skipWords(start.next, SECTION_WORDS), LEADING_WORDS) : start;
  const firstSubject = readSubject(opening, label);
  if (!firstSubject) return [];
  const subjects = listSubjects(firstSubject);
  const lastSubject = subjects[subjects.length - 1] ?? firstSubject;
  const isStated =
    hasClosureNoun ||
    closesTurkishSection(clause, lastSubject) ||
    isClosedWord(skipWords(lastSubject.last.next, LINKING_WORDS));
  if (!isStated && firstSubject.facility !== codedFacility) return [];
  const isRestriction = !isStated && containsWord(label, LIMIT_WORDS, clause.end);
  const sharedExtent = getExtent(clause, lastSubject);
  return subjects.flatMap(({ facility, designators, isUnpaved, extent = sharedExtent }) =>
    (designators.length > 0 ? designators : [undefined]).map((designator) => ({
      facility,
      designator,
      extent,
      clause,
      predicate: undefined,
      isAll: false,
      isUnpaved,
      isRestriction,
      condition: undefined,
      hasLaterException: false,
      hasOtherSubject: false,
      affectsMostTraffic: true,
    })),
  );
}

/**
 * Finds closures in text of another language: where the text has a known word for "closed", or where `qCode`
 * states a closure and the first clause opens with that facility.
 */
export function findForeignClosures(clauses: readonly Clause[], qCode: string | undefined): StatedClosure[] {
  const closures: StatedClosure[] = [];
  const codedFacility = Q_CODE_FACILITIES.get(qCode ?? '');

  for (const clause of clauses) {
    const isForeign = clause.first.role === 'foreign';
    // The French text of a Canadian NOTAM only repeats the English.
    if (isForeign && clause.first.raw === 'FR') break;
    if (!isForeign && !codedFacility && !(clause.classes & WordClass.Foreign)) continue;

    const isCoded = clause === clauses[0] && (isForeign || findToken(clause.first, clause.end, isClosedWord));
    for (const closure of readClosures(clause, isCoded ? codedFacility : undefined)) closures.push(closure);
  }
  if (closures[0] && containsWord(closures[0].clause.first, EXCEPTION_WORDS)) addException(closures);
  return closures;
}
