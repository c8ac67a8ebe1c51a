import { describeQCode } from '../../../../abbreviations/qCodes';
import { omitPairedEnds } from '../../closures/mentions';
import { joinList } from '../wording';
import { findPhrase, listPhrases, type PhraseMatch, removePhrases } from './phraseTable';
import { LIMITS } from './statePhrases';
import {
  COLLECTIVE_SUBJECTS,
  FACILITIES,
  NAVAIDS,
  NEUTRAL_WORDS,
  OPERATIONS,
  SERVICE_UNITS,
  SURFACES,
} from './subjectPhrases';

const RUNWAY = '[0-3]\\d[LRC]?(?:/[0-3]\\d[LRC]?)?(?![\\dA-Z]|[.,]\\d)';
/** After a space alone, a number without a side letter is more often a count or a length. */
const RUNWAY_SEPARATOR =
  '(?: (?:ET|VE|Y|ORAZ) (?:RWY |PISTE )?|-|, ?(?!\\d\\d (?:M|FT|KT|NM)\\b)| (?=\\d\\d[LRC]))';
const LISTED_RUNWAY_PATTERN = new RegExp(RUNWAY, 'g');
const MAX_RUNWAY_COUNT = 4;
const RUNWAY_PATTERN = new RegExp(
  `\\b(?:RWY|PISTES?|PISTA|VPS|THR|SEUIL|QFU|PAPI(?: EN)?|ILS|DME ATT|D'ARRET|(?:ATTERRISSAGE|DECOLLAGE)S?(?= \\d\\d[LRC])) ?(NON |EN HERBE )?(?:REVETUE )?(${RUNWAY}(?:${RUNWAY_SEPARATOR}${RUNWAY})*)`,
  'g',
);
/** Turkish puts the designator first. */
const LEADING_RUNWAY_PATTERN = new RegExp(`^(${RUNWAY}) PIST`);
const UNPAVED_PATTERN = /\b(?:TRAVNAT\w+|TRAWIAST\w+|TOPRAK PIST\w*|IN ERBA|DE PASTO)\b/;
/** Two letters are left out, since they are as often a word such as `DE`. */
const DESIGNATOR = "(?:[A-Z]{1,2}-?\\d{1,2}[A-Z]?|\\d{1,3}[A-Z]?|(?!A \\d)[A-Z](?!'\\w))";
const DESIGNATOR_LIST = `${DESIGNATOR}(?:(?:, ?| | ET | VE | IN | ORAZ )(?:TWY )?${DESIGNATOR})*`;
const LEADING_DESIGNATORS_PATTERN = new RegExp(`(?:^|[A-Z]{3} )(${DESIGNATOR_LIST}) (?:NOLU |NUMARALI )?$`);
const TRAILING_DESIGNATORS_PATTERN = new RegExp(
  `^ (?:DE STATIONNEMENTS? |POSTOJOW\\w |HELICO\\w* )?(?:NR )?['-]?(${DESIGNATOR_LIST})\\b(?! A \\d)`,
);
const MAX_DESIGNATOR_COUNT = 6;
const IDENTIFIER_AFTER_PATTERN =
  /^ '?(?!RWY|DME|VOR|CAT|ATT|NON?\b|NE\b|DE\b|ET\b|EN\b|VE\b)([A-Z]{2,3})\b(?!\/)/;
const IDENTIFIER_BEFORE_PATTERN =
  /(?:^|, )(?!L[AE] |DU |EL )([A-Z]{2,4}) (?:FREQ [\d.]+ ?[KM]HZ |\d+[XY] )?$/;
const ILS_CATEGORY_PATTERN = /^ CAT(?:EGOR(?:Y|IE|IA))? ((?:I{1,3}|[1-3])(?:\/I{2,3})?)\b/;
const CONJUNCTION_PATTERN = / (?:ET|VE|Y|ORAZ) (.*)/;
const FREQUENCY_PATTERN = /\b(\d{3}[.,]\d{1,3}) ?MHZ/g;
const FUEL_GRADE_PATTERN = /\b(?:JET[ -]A-?1|AVGAS(?: 100LL)?|100LL|JP-?\d|SP ?98|UL ?91|100-130)\b/g;

/** Returns "runway 09" or "runways 09 and 27", and undefined when `statement` names none or more than `MAX_RUNWAY_COUNT`. */
export function describeRunways(statement: string): string | undefined {
  const matches = Array.from(
    statement.replace(LEADING_RUNWAY_PATTERN, 'RWY $1 PIST').matchAll(RUNWAY_PATTERN),
  );
  const named = new Set(matches.flatMap(([, , list = '']) => list.match(LISTED_RUNWAY_PATTERN) ?? []));
  const runways = omitPairedEnds([...named]);
  if (runways.length === 0 || runways.length > MAX_RUNWAY_COUNT) return undefined;
  const isUnpaved = matches[0]?.[1] !== undefined || UNPAVED_PATTERN.test(statement);
  return `${isUnpaved ? 'unpaved ' : ''}runway${runways.length > 1 ? 's' : ''} ${joinList(runways)}`;
}

/** Adds the designators to the label `surface`. Turkish puts them before it. */
function describeSurface(statement: string, { wording, start, end }: PhraseMatch): string {
  if (wording === 'runway') return describeRunways(statement) ?? wording;
  if (wording.endsWith('aerodrome') || wording === 'heliport') return wording;
  const trailing = TRAILING_DESIGNATORS_PATTERN.exec(statement.slice(end));
  const list = (LEADING_DESIGNATORS_PATTERN.exec(statement.slice(0, start)) ?? trailing)?.[1];
  // A conjunction after the list adds a member that was not read.
  const isIncomplete = trailing && /^ (?:ET|VE|Y|ORAZ) /.test(statement.slice(end + trailing[0].length));
  const designators = list?.split(/[, ]+/).filter((word) => !/^(?:ET|VE|IN|ORAZ|TWY)$/.test(word)) ?? [];
  if (designators.length > MAX_DESIGNATOR_COUNT || (isIncomplete && designators.length > 1))
    return `several ${wording}s`;
  if (designators.length > 0)
    return `${wording}${designators.length > 1 ? 's' : ''} ${joinList(designators)}`;
  return wording === 'stand' ? 'aircraft stands' : wording.replace(/ stand$/, ' stands');
}

/** Returns the runway, taxiway or apron at which the subject of `statement` is: that of `qCode`, or else the first. */
export function describeLocation(statement: string, qCode = ''): string | undefined {
  const surfaces = listPhrases(statement, SURFACES);
  const surface =
    surfaces.find(({ wording }) => qCode.startsWith('QM') && SURFACE_CODES[wording]?.test(qCode)) ??
    surfaces[0];
  return surface && !surface.wording.endsWith('aerodrome')
    ? describeSurface(statement, surface)
    : describeRunways(statement);
}

function describeNavaid(statement: string, { wording, start, end }: PhraseMatch): string {
  const runways = describeRunways(statement);
  const rest = statement
    .slice(end)
    .replace(CONJUNCTION_PATTERN, '')
    .replace(/.*PARTIE /, '');
  const component =
    wording === 'ILS' ? findPhrase(rest, NAVAIDS)?.wording.replace(/^DME/, 'ILS DME') : undefined;
  if (wording.startsWith('ILS')) {
    const category = ILS_CATEGORY_PATTERN.exec(statement.slice(end))?.[1];
    const name = component?.startsWith('ILS') ? component : wording;
    return [name, category && `CAT ${category}`, runways].filter(Boolean).join(' ');
  }
  const identifier =
    IDENTIFIER_BEFORE_PATTERN.exec(statement.slice(0, start)) ??
    IDENTIFIER_AFTER_PATTERN.exec(statement.slice(end));
  const name = identifier ? `${wording} ${identifier[1]}` : wording;
  return wording === 'DME' && runways && /\bILS\b/.test(rest) ? `ILS ${name} ${runways}` : name;
}

function describeFacility(statement: string, { wording, end }: PhraseMatch): string {
  const grades = wording === 'fuel' && statement.match(FUEL_GRADE_PATTERN);
  if (grades) return `${joinList([...new Set(grades)]).replace('JET', 'Jet')} fuel`;
  // The name of a facility may contain that of a surface, as in `FEUX DE PROTECTION DE PISTE`.
  const location = describeLocation(wording.startsWith('runway guard') ? statement.slice(end) : statement);
  if (!location || wording.startsWith(location) || wording === 'circuits' || wording === 'fuel')
    return wording;
  if (location.includes(' and ') || wording.endsWith('departures')) return `${wording} of ${location}`;
  return `${location} ${location.startsWith('runway') ? wording.replace(/^runway /, '') : wording}`;
}

/** Returns " and DME" for the `ET DME` that follows the subject `first`. */
function describeSecondSubject(statement: string, first: PhraseMatch): string {
  const rest = CONJUNCTION_PATTERN.exec(statement.slice(first.end))?.[1] ?? '';
  const second = findPhrase(rest, NAVAIDS) ?? findPhrase(rest, FACILITIES);
  return second?.start === 0 && second.wording !== first.wording ? ` and ${second.wording}` : '';
}

/** Returns the equipment, the service or the operation that `statement` names first. */
export function findNamedSubject(statement: string, qCode: string): string | undefined {
  const navaid = /^(?:$|Q[INX])/.test(qCode) ? findPhrase(statement, NAVAIDS) : undefined;
  const facility = findPhrase(statement, FACILITIES) ?? findPhrase(statement, OPERATIONS);
  if (navaid && (!facility || navaid.start < facility.start))
    return describeNavaid(statement, navaid) + describeSecondSubject(statement, navaid);
  return facility && describeFacility(statement, facility) + describeSecondSubject(statement, facility);
}

/** Whether `subjectText` names a class, such as lighting, and has an unlisted word that may select a part of it. */
export function namesPartOfClass(subjectText: string): boolean {
  const facility = findPhrase(subjectText, FACILITIES)?.wording ?? '';
  if (!COLLECTIVE_SUBJECTS.includes(facility) || subjectText.match(FUEL_GRADE_PATTERN)) return false;
  const rest = [FACILITIES, SURFACES, NEUTRAL_WORDS, LIMITS].reduce(removePhrases, subjectText);
  return /[A-Z]{3}/.test(rest);
}

/** Returns "frequency 118.100 MHz" when `statement` has one frequency. */
export function describeFrequency(statement: string): string | undefined {
  const [match, other] = Array.from(statement.matchAll(FREQUENCY_PATTERN));
  return match && !other ? `frequency ${match[1]?.replace(',', '.')} MHz` : undefined;
}

/** The Q code subjects under which a notice can be about each surface. */
const SURFACE_CODES: Readonly<Record<string, RegExp>> = {
  'holding point': /^QM/,
  stand: /^QM[PKN]/,
  'helicopter stand': /^Q(?:M[PKN]|F[HP])/,
  apron: /^QM[KNP]/,
  taxiway: /^QM[XY]/,
  runway: /^QMR/,
  'helicopter landing area': /^QF[HP]/,
  heliport: /^Q(?:F[HP]|MR)/,
  'private aerodrome': /^Q/,
  aerodrome: /^QFA/,
};

/** Returns the first surface of `statement`, unless `qCode` shows that it only locates an unknown subject. */
export function findSurfaceSubject(statement: string, qCode: string): string | undefined {
  const surface = findPhrase(statement, SURFACES);
  const isSubject = surface && (qCode === '' || SURFACE_CODES[surface.wording]?.test(qCode));
  return isSubject ? describeSurface(statement, surface) : undefined;
}

/** Returns the units that `statement` names before its first time. */
export function listServiceUnits(statement: string): string | undefined {
  const units = listPhrases(statement.replace(/\d.*/, ''), SERVICE_UNITS).map(({ wording }) => wording);
  return joinList([...new Set(units)]) || undefined;
}

/** Returns the subject of `qCode`, with the runway of `statement` where that can belong to it. */
export function describeCodedSubject(statement: string, qCode: string): string | undefined {
  const subject = qCode.startsWith('QXX') ? undefined : describeQCode(qCode)?.subject;
  const runways = /^Q(?:M[^AXNKP]|[LI]|P[ADIU])/.test(qCode) && describeRunways(statement);
  if (!subject || !runways) return subject;
  return subject === 'Runway' ? runways : `${subject} (${runways})`;
}
