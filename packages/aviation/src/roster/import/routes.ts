import { type Airport, findAirport } from '../../airports';

export interface RouteLeg {
  flightNo: string;
  dep: Airport;
  arr: Airport;
  isPositioning: boolean;
}

export interface Route {
  legs: RouteLeg[];
  /** Offset of the first airport code in the text. */
  index: number;
  /** The codes are joined by a dash, slash or arrow, not only by spaces. */
  hasSeparator: boolean;
  /** A code next to a separator is not in the airport table. */
  hasUnknownAirport: boolean;
}

interface CodeToken {
  airport: Airport | undefined;
  isUpperCase: boolean;
  start: number;
  end: number;
}

interface Link {
  from: CodeToken;
  to: CodeToken;
  hasSeparator: boolean;
}

const WORD = /[A-Za-zÀ-ÿ0-9]+/g;
const CODE = /^[A-Za-z]{3,4}$/;
const TIMES_AND_NAMES = /\d\d:?\d\d\s?(?:Z|LT?|UTC)?\b|\+\d\b|\([^()]*\)|[()[\]]/gi;
// A dash, slash, angle bracket, arrow, dingbat such as the aircraft symbol, emoji, or "to".
const SEPARATOR = /^(?:[-/>=~_\u2010-\u2015\u2190-\u21ff\u2700-\u27ff\ud83d\udc00-\udfff\ufe0f]+|to)$/i;
const ROSTER_LABELS = new Set(['STD', 'STA', 'ETD', 'ETA', 'UTC', 'FLT', 'DHD', 'DEP', 'ARR', 'BLK']);
const POSITIONING =
  /\b(?:DH[DC]?|D\/H|DEAD[ -]?HEAD(?:ING)?|POSITIONING|POSN|PAXING|PROCEEDING|PSN|PRVT|TRAIN|RAIL)\b/i;
const LEADING_POSITIONING = /^\W*(?:POS|PAX)\s/;
const FLIGHT_NUMBER =
  /(?:^|[^A-Z0-9:.+])((?:[A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?\d{1,4}[A-Z]?|\d{1,4}[A-Y]?)(?![A-Z0-9]|[:.]\d)/g;
const NON_FLIGHT_NUMBERS =
  /\b(?:DH[DC]?|FLT|POS|PAX|LEG|NO|LT|MO|TU|WE|TH|FR)\s|\b(?:DAY|TAG)\s?\d+|\d\d:?\d\d[ZL]?\s?-\s?\d\d:?\d\d[ZL]?|\d{4}[ZL]\b|\b(?:A3[0-8]\d|B7[0-8]\d|E1[79]\d)\b/g;

function listCodeTokens(text: string): CodeToken[] {
  const tokens: CodeToken[] = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    if (!CODE.test(match[0])) continue;
    const code = match[0].toUpperCase();
    const airport = ROSTER_LABELS.has(code) ? undefined : findAirport(code);
    const isUpperCase = code === match[0];
    if (airport || (isUpperCase && !ROSTER_LABELS.has(code))) {
      tokens.push({ airport, isUpperCase, start: match.index, end: WORD.lastIndex });
    }
  }
  return tokens;
}

function listLinks(text: string, tokens: readonly CodeToken[]): Link[] {
  const links: Link[] = [];
  tokens.forEach((to, index) => {
    const from = tokens[index - 1];
    if (!from || from.isUpperCase !== to.isUpperCase) return;
    const gap = text.slice(from.end, to.start).replace(TIMES_AND_NAMES, '').replace(/\s/g, '');
    const hasSeparator = SEPARATOR.test(gap);
    if (hasSeparator || (gap === '' && to.isUpperCase)) links.push({ from, to, hasSeparator });
  });
  return links;
}

/** Links the only two airport codes of a text such as "Frankfurt (FRA) to Malaga (AGP)". */
function linkBracketedCodes(text: string, tokens: readonly CodeToken[]): Link[] {
  const [from, to, third] = tokens.filter(({ isUpperCase, start, end }) => {
    return isUpperCase && text[start - 1] === '(' && text[end] === ')';
  });
  return from?.airport && to?.airport && !third ? [{ from, to, hasSeparator: true }] : [];
}

function listFlightNumbers(text: string): string[] {
  const searchText = text.toUpperCase().replace(NON_FLIGHT_NUMBERS, '| ');
  const flightNumbers: string[] = [];
  for (let match = FLIGHT_NUMBER.exec(searchText); match; match = FLIGHT_NUMBER.exec(searchText)) {
    flightNumbers.push((match[1] ?? '').replace(' ', ''));
  }
  return flightNumbers;
}

export function hasCarrierCode(flightNo: string): boolean {
  return /^\d?[A-Z]./.test(flightNo);
}

/** Returns the first flight number with a carrier code in `text`, without spaces, or an empty string. */
function findCarrierFlightNumber(text: string): string {
  return listFlightNumbers(text).find(hasCarrierCode) ?? '';
}

/** Returns the flight number nearest to the end of `prefix`, or else one with a carrier code in `suffix`. */
export function getFlightNumber(prefix: string, suffix: string): string {
  const precedingNumbers = listFlightNumbers(prefix).reverse();
  return precedingNumbers.find(hasCarrierCode) ?? precedingNumbers[0] ?? findCarrierFlightNumber(suffix);
}

export function hasPositioningMark(text: string): boolean {
  return POSITIONING.test(text) || LEADING_POSITIONING.test(text);
}

function createLegs(text: string, links: readonly Link[]): RouteLeg[] {
  const isOneChain = links.every((link, index) => index === 0 || link.from === links[index - 1]?.to);
  return links.flatMap(({ from, to }, index) => {
    if (!from.airport || !to.airport) return [];
    const prefix = text.slice(links[index - 1]?.to.end ?? 0, from.start);
    const suffix = links.length === 1 ? text.slice(to.end) : '';
    // A mark or a number before a chain such as "AYT DIY AYT" does not say which leg it belongs to.
    const isAttributable = links.length === 1 || !isOneChain;
    const flightNo = isAttributable ? getFlightNumber(prefix, suffix) : '';
    const isPositioning = isAttributable && hasPositioningMark(`${prefix} ${suffix}`);
    return [{ flightNo, dep: from.airport, arr: to.airport, isPositioning }];
  });
}

/** Finds the legs that `text` names by IATA or ICAO codes, each with its flight number. */
export function findRoute(text: string): Route {
  const tokens = listCodeTokens(text);
  const allLinks = listLinks(text, tokens);
  const knownLinks = allLinks.filter(({ from, to }) => from.airport && to.airport);
  // Beside "FRA-MUC", a code joined by a space only, as in "SAT FRA-MUC", is not part of the route.
  const separatedLinks = knownLinks.filter((link) => link.hasSeparator);
  const adjacentLinks = separatedLinks.length > 0 ? separatedLinks : knownLinks;
  const links = adjacentLinks.length > 0 ? adjacentLinks : linkBracketedCodes(text, tokens);
  return {
    legs: createLegs(text, links),
    index: links[0]?.from.start ?? 0,
    hasSeparator: links[0]?.hasSeparator ?? false,
    hasUnknownAirport: allLinks.some(
      ({ from, to, hasSeparator }) => hasSeparator && !from.airport !== !to.airport,
    ),
  };
}

/** Returns the first airport that `text` names by a code in capitals. */
export function findStation(text: string): Airport | undefined {
  return listCodeTokens(text).find((token) => token.isUpperCase && token.airport)?.airport;
}
