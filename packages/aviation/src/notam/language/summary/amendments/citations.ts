import { findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { removeDuplicates } from '../wording';

export const CITATION_PATTERN =
  /^\(?(?:(?:REF|REFERS?|REFERENCE(?! (?:TEMP|POINT|CODE))|SEE|BKNZ|PAGES?)\b|HAND AM\w+\W+(?:REF|[A-Z]{4} AD ?\d)|(?:ITEM|PARA|TABLE|SECTION) (?:AD )?\d|(?:(?:HAND )?AMEND|AMD|MODIFY|MODIFIES|MODIFICATION|CORRECT|INSERT|IN ADDITION TO)\b.{0,24}\b(?:E?AIP|AIRAC|SUP|PUBLICATIONS?)\b|(?:\w+ )?E?-?AIP\b|AIRAC|(?:[A-Z]{4} |VAC |\d\d ?)?(?:AD|ENR|GEN)[ -]?\d)/;
/** A citation or the date of a chart within a sentence, in the source or in the plain text. */
const INLINE_CITATION_PATTERN =
  / ?\((?:(?:ref|reference|see|AIP)\b|(?:AD|aerodrome|ENR|IAC)[ -]?\d)[^()]*\)|\(change to read\)|(?:^| )date(?:d|(?=.{6,20} is )) \d+ \w+ \d+|\b(?:AD|aerodrome) ?2\.[A-Z]{4}-[\d-]+ /gi;

const CITATION_WORDS = `REF REFER REFERS REFERENCE SEE HAND AMEND AMD MODIFY MODIFICATION PUBLICATION PUBLICATIONS AIP EAIP AIPS
  AIRAC AMDT SUP SUPPLEMENT PAGE PAGES PART PARA ITEM SUBITEM SECTION SECN VOL BOOK NR DATED DT WEF EFF ENR GEN
  NOTAM CORRECT MODIFIES TABLE COLUMN PARAGRAPH REGARDING EFFECTIVE AMENDMENT ROW DOD FLIP`;
const LINKING_WORDS = 'OF TO IN AND THE UNDER ADDITION AD MIL VFR IFR E CHART';
const MAX_LINKING_WORD_COUNT = 3;

/** The sections of an aerodrome's AIP entry, as ICAO numbers them from AD 2.2. */
const AERODROME_SECTIONS =
  `aerodrome data, operating hours, handling, passenger facilities, fire service, snow clearing,
  aprons/taxiways, ground markings, obstacles, weather services, runway data, declared distances, lighting,
  other lighting, helicopter landing area, airspace, ATS communications, navigation aids, local regulations, noise abatement,
  flight procedures, additional information, charts`.split(/,\s+/);
const EN_ROUTE_SECTIONS = [
  'en-route rules',
  'airspace',
  'ATS routes',
  'en-route aids and points',
  'navigation warnings',
  'en-route charts',
];
/** In `AD 2.19 EDDX-7`, the number belongs to a page. */
const SECTION_PATTERN = /\bAD ?2\.(\d\d?)\b(?! [A-Z]{4} ?- ?\d)|\bENR ?(\d)\b/g;

/** The name of a country or an aerodrome, as in `UAE AIP`, `AIP CHILE` or `AD 2 EDDX`. */
function isPublisher({ raw, role, previous, next }: Token): boolean {
  if (isOneOf(next, 'AIP EAIP') || (next.raw === '/' && next.next.raw === 'AIP')) return true;
  if (role === 'text' || role === 'term') return false;
  return raw.length === 4 ? next.shape !== 'code' || /^AD/.test(next.raw) : isOneOf(previous, 'AIP EAIP OF');
}

function isCitationPart(token: Token, linkCount = 0): boolean {
  if (isOneOf(token, CITATION_WORDS) || /^(?:AD|ENR|GEN)\d/.test(token.raw)) return true;
  // The label and the number of an item, as in `ITEM TWY:3`.
  if (token.previous.raw === 'ITEM' && token.next.raw === ':') return true;
  if (token.previous.raw === ':') return token.previous.previous.previous.raw === 'ITEM' && hasDigits(token);
  // The volume of the French AIP, as in `PAC-N` or `PAC P`.
  if (token.raw === 'PAC' || (token.previous.raw === 'PAC' && token.raw.length === 1)) return true;
  if (token.raw === 'LINE') return token.next.shape === 'number';
  if (token.shape === 'symbol') return !isOneOf(token, `( ' "`) || token.next.raw === 'WEF';
  // The designator in `EDD21A/C` starts the subject.
  if (token.shape === 'code' && token.next.raw === '/' && token.next.next.raw.length === 1) return false;
  if (hasDigits(token) || hasClass(token, WordClass.Month) || isPublisher(token)) return true;
  const { previous, next } = token;
  // The last part of a page name, as in `AD2-EDDX-ADC` or `AD 2.24 APDC,`.
  if (next.raw === ',' || (token.isAttached && previous.isAttached && previous.raw === '-')) return true;
  if (!isOneOf(token, LINKING_WORDS) || linkCount === MAX_LINKING_WORD_COUNT) return false;
  return isCitationPart(next, linkCount + 1);
}

/** Returns the token after the words and numbers that locate a page, as in `REF AIP AD 2 EDDX-4 DATED 11 MAY 2026`. */
export function skipCitation(first: Token, end: Token): Token {
  const start = findToken(first, end, (token) => !isCitationPart(token)) ?? end;
  const isListIntroduction = start !== end && start.raw === 'AS' && /^(?:FLW|FOLLOW)/.test(start.next.raw);
  return isListIntroduction ? start.next.next : start;
}

/** Most sentences have no citation, and the substring searches cost less than the pattern. */
export function removeInlineCitations(text: string): string {
  const mayCite =
    text.includes('(') ||
    text.includes('2.') ||
    text.includes('DATE') ||
    text.includes('date') ||
    text.startsWith('Date');
  return mayCite ? text.replace(INLINE_CITATION_PATTERN, '') : text;
}

/** Lists the titles of the AIP sections that `source` cites by number. */
export function listCitedSections(source: string): string[] {
  const titles = Array.from(source.matchAll(SECTION_PATTERN), ([, aerodrome, enRoute]) =>
    aerodrome ? AERODROME_SECTIONS[Number(aerodrome) - 2] : EN_ROUTE_SECTIONS[Number(enRoute) - 1],
  );
  return removeDuplicates(titles.filter((title) => title !== undefined));
}
