import { findAirport, isIcaoAirport } from '../../../airports';
import { toTitleCase } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { isLocationCode } from './identifiers';
import { isListedName, isUnlisted, markName, type NameContext } from './names';

/**
 * What the spelling of a word says about it within a name. A `doubtful` word may equally be an acronym or an
 * identifier, and a `code` is certainly one.
 */
export type NameWordKind = 'name' | 'particle' | 'doubtful' | 'code' | 'english';

/** Particles that are in lower case inside a name, as in `Puerto de Arinaga`. */
const NAME_PREPOSITIONS = 'DE DEL DELLA DES DI DU DOS DAS EN ET SUR SOUS AUX UND BEI DER VON NAD POD';
const AMBIGUOUS_PARTICLES = 'AM IM DA';
const NAME_PARTICLES = `${NAME_PREPOSITIONS} AL EL LA LE LES ST STE MT MC SAO RIO SUD NORD LAC BIN ABU SRI`;
/** Japanese and Korean units of administration, as in `SANO-SHI`. */
const DIVISION_SUFFIXES = 'SHI GUN KU CHO MACHI MURA KEN';
/** Acronyms that often stand beside the name of an airfield. */
const SITE_ACRONYMS = 'RAF RNAS AFB AAF NAS MCAS ANG DOD USAF RAAF ARB JRB DND';
/** English nouns that end a name, beside those of `WordClass.PlaceNoun`. */
const NAME_NOUNS = `BAR BOG BRIDGE CAMP CANYON CASTLE COMMON DAM ESTATE FALLS FOREST GREEN HALL HEAD HEATH HEIGHTS MARSH MOOR MOSS
  MOUNTAIN MOUNTAINS PARK PLAIN RIDGE ROAD ROCK SOUND SQUARE STADIUM STREET WOOD WOODS`;
const GENERIC_AIRPORT_WORDS = `AIR AIRPORT AIRFIELD AIRSTRIP AERODROME ARMY BASE CENTER CENTRE FIELD FORCE GENERAL HELIPORT
  INTERNATIONAL JOINT MILITARY MUNICIPAL NATIONAL NAVAL NEW REGIONAL RESERVE STATION`;

/** Words that describe a place or stand beside it without being its name. */
const DESCRIPTIVE_WORDS = `ACROSS ACTIVITY AIRSPACE ALONG ANTENNA APPROPRIATE AROUND CHART CIVILIAN COMMERCIAL CONTACT DOMESTIC
  EACH FIRE FLIGHT FLIGHTS FOREIGN INSIDE INTERNATIONAL LOCAL MAIN NEARBY NEAREST NEW ONTO OUTSIDE SOME THROUGH
  TOWARDS USE VISUAL WINDFARM`;

const MAX_SHORT_WORD_LENGTH = 4;
const MAX_PARTICLE_LENGTH = 5;
const ONSET = '(?:[^AEIOU]|[BCFGKP][LR]|[CGKPSTZ]H|[DT]R|S[KMNPTW])';
const CODA = '(?:[^AEIOU]|[LNR][^AEIOUHJQVW]|[CST]H|CK|FF|MP|S[KST]|T[STZ])';
/** One or two syllables with a usual start and end, as `CHAI` or `ADAK` but not `MTBE` or `YWIN`. */
const SHORT_NAME_PATTERN = new RegExp(`^${ONSET}?(?:[AEIOU]+|Y)(?:[^AEIOU]{1,2}[AEIOUY]+)?${CODA}?$`);
/** Three consonants start few names, and six in a row are in none. */
const CONSONANT_CLUSTER_PATTERN =
  /^(?!S[CHPT][CHLR]|[CKPT]H[LMRW]|MC|DZH)[B-DF-HJ-NP-TV-XZ]{3}|[B-DF-HJ-NP-TV-XZ]{6}/;
const VOWEL_PATTERN = /[AEIOUYÀ-ԯ]/;

/** A contraction drops its vowels; a name keeps them. */
export function isPronounceable(word: string): boolean {
  return !CONSONANT_CLUSTER_PATTERN.test(word) && VOWEL_PATTERN.test(word);
}

/** `AFB` or the initials `TF`, which keep their capitals within a name. */
export function isAbbreviationInName(token: Token): boolean {
  if (!isUnlisted(token) || token.raw.length > MAX_SHORT_WORD_LENGTH || isOneOf(token, NAME_PARTICLES))
    return false;
  return isOneOf(token, SITE_ACRONYMS) || !SHORT_NAME_PATTERN.test(token.raw);
}

export function isDivisionSuffix(token: Token): boolean {
  return token.previous.raw === '-' && isOneOf(token, DIVISION_SUFFIXES);
}

export function isTightHyphen({ raw, isAttached, next }: Token): boolean {
  return raw === '-' && isAttached && next.isAttached;
}

/** A particle that is spelled like a term, as in `ROSTOV-NA-DONU` or `FREIBURG IM BREISGAU`. */
export function isInnerParticle(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw.length > 3 || raw === 'DCT') return false;
  if (isTightHyphen(previous)) return isTightHyphen(next);
  return (
    isOneOf(token, AMBIGUOUS_PARTICLES) &&
    [previous, next].every((word) => isListedName(word) || isUnlisted(word))
  );
}

export function isPlaceNoun(token: Token): boolean {
  return hasClass(token, WordClass.PlaceNoun) || isOneOf(token, NAME_NOUNS);
}

/** Whether the English word `token` can be a name where a label such as `LAKE` or `MOA` asks for one. */
export function isNameCandidate(token: Token): boolean {
  const { raw, lexeme } = token;
  const isPlainWord = lexeme.form === 'word' && (lexeme.classes & ~WordClass.Numeral) === 0;
  const isParticiple = raw.length > 4 && (raw.endsWith('ING') || raw.endsWith('ED'));
  return isPlainWord && !isParticiple && !isOneOf(token, DESCRIPTIVE_WORDS);
}

/** `FORT` or `MT` before a name. After a whole number, `MT` is a length. */
export function isPlacePrefix(token: Token): boolean {
  if (token.raw === 'MT') return !/^\d+$/.test(token.previous.raw);
  return isOneOf(token, 'LAKE FORT CAPE MOUNT SAINT ST SANTA') && token.previous.role !== 'name';
}

/** `KG` without a quantity is the Malay for village, and `LDG` in the address after a position for estate. */
export function isVillagePrefix({ raw, previous, next }: Token): boolean {
  if (raw === 'LDG')
    return previous.raw === '(' && previous.previous.role === 'coordinate' && isUnlisted(next);
  return raw === 'KG' && (previous.raw === '(' || previous.raw === ',' || previous.role === 'coordinate');
}

const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const NON_LETTER_PATTERN = /[^A-Z]+/;
const airportNamesByCode = new Map<string, string>();

/** Returns the name and the city of the airport `code` in capitals without accents, or an empty string. */
function formatAirportName(code: string): string {
  // `findAirport` is slow for a code that it lacks, such as that of a FIR.
  const airport = code.length === 3 || isIcaoAirport(code) ? findAirport(code) : undefined;
  const name = airport ? `${airport.name} ${airport.city ?? ''}`.toUpperCase() : '';
  return NON_ASCII_PATTERN.test(name) ? name.normalize('NFD').replace(ACCENT_PATTERN, '') : name;
}

/** Whether `token` is in the name or the city of the airport for which the notice was issued. */
export function isAirportWord(token: Token, { locations }: NameContext): boolean {
  const { raw, classes } = token;
  const code = locations[0];
  if (code === undefined || raw.length < 3 || classes & (WordClass.Function | WordClass.Direction))
    return false;
  let name = airportNamesByCode.get(code);
  if (name === undefined) airportNamesByCode.set(code, (name = formatAirportName(code)));
  if (!name.includes(raw) || raw === code.slice(1) || isOneOf(token, GENERIC_AIRPORT_WORDS)) return false;
  return name.split(NON_LETTER_PATTERN).includes(raw);
}

function classifyShortWord(token: Token): NameWordKind {
  const { next } = token;
  if (next.raw === '-' && isDivisionSuffix(next.next)) return 'name';
  const isCode = token.lexeme.form === 'glossary' || isAbbreviationInName(token) || isLocationCode(token);
  return isCode ? 'code' : 'doubtful';
}

export function classifyNameWord(token: Token, context: NameContext): NameWordKind {
  const { raw } = token;
  const { form } = token.lexeme;
  if (token.role === 'identifier' || form === 'literal' || form === 'acronym') return 'code';
  if (isDivisionSuffix(token)) return 'name';
  // A sector such as `EPWWNL` is named after its FIR.
  if (form === 'unlisted' && raw.slice(0, MAX_SHORT_WORD_LENGTH) === context.locations[0]) return 'code';
  if (form !== 'word' && raw.length <= MAX_PARTICLE_LENGTH && isOneOf(token, NAME_PARTICLES))
    return 'particle';
  if (form === 'contraction') return 'english';
  const isLong = raw.length > MAX_SHORT_WORD_LENGTH;
  if (isListedName(token) || (form === 'unlisted' && isLong && isPronounceable(raw))) return 'name';
  if (form !== 'glossary' && isAirportWord(token, context)) return 'name';
  if (!isUnlisted(token)) return 'english';
  return isLong ? 'code' : classifyShortWord(token);
}

function getNameText(token: Token, isInner: boolean): string {
  const isPossessive = token.raw === 'S' && token.previous.raw === "'";
  const isInnerPreposition =
    isInner &&
    (isOneOf(token, NAME_PREPOSITIONS) ||
      isOneOf(token, AMBIGUOUS_PARTICLES) ||
      isOneOf(token, 'NA IN ON OF BY THE'));
  return isPossessive || isInnerPreposition ? token.raw.toLowerCase() : toTitleCase(token.raw);
}

/** Gives all `words` of a name one treatment: initial capitals, or the capitals of the source. */
export function markNameWords(words: readonly Token[], isCapitalized: boolean): void {
  words.forEach((word, index) => {
    const isInner = index > 0 && index < words.length - 1 && word.previous.raw !== ',';
    markName(word, isCapitalized ? getNameText(word, isInner) : word.raw);
  });
}
