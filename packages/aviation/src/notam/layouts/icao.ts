import { parseQLine } from '../qLine';
import type { NotamAction } from '../types';
import { parseValidity } from '../validity';
import { extractLimits } from './limits';
import type { LayoutFields } from './types';

const NUMBER_LINE =
  /([A-Z]{0,2}\d{1,5}\/\d{2,4})(?:([A-Z])(\d\d))?(?:\s+NOTAM([NRC])?(?:\s+([A-Z]{0,2}\d{1,5}\/\d{2,4}))?)?/;
const ITEM_LETTERS = 'QABCD';
const MARKER_PREFIXES = ' \n(';
const BODY_MARKER = /(?<![A-Z])E\)/;
const SOFIA_VALIDITY = /DU ?: ?(.{1,30}?)\s+AU ?: ?(.*)/;
const NATS_TRAILER =
  /\n *(?:([A-Z]\d{4}\/\d\d) *\n *)?FROM: ?(\d.{1,30}?) +TO: ?(.*)(?:\s+SCHEDULE:([\s\S]*))?$/;
const NATS_HEAD = /^Q\)(.*)(?:\s+A\)(.*))?/;
const ACTIONS: Record<string, NotamAction> = { R: 'replace', C: 'cancel' };

type Items = Record<string, string | undefined>;

function parseLocations(itemA = ''): string[] {
  return itemA.match(/\b[A-Z][A-Z0-9]{2,3}\b/g) ?? [];
}

/** Returns the text before the first marker, and the value of each of the items Q and A to D in `head`. */
function splitItems(head: string): { preamble: string; items: Items } {
  const items: Items = { Q: undefined, A: undefined, B: undefined, C: undefined, D: undefined };
  let end = head.length;
  // Searching backwards lets the first of two equal markers win.
  for (let offset = head.lastIndexOf(')'); offset > 0; offset = head.lastIndexOf(')', offset - 1)) {
    const letter = head.charAt(offset - 1);
    if (!ITEM_LETTERS.includes(letter) || !MARKER_PREFIXES.includes(head.charAt(offset - 2))) continue;
    items[letter] = head.slice(offset + 1, end).trim();
    end = Math.max(0, offset - 2);
  }
  return { preamble: head.slice(0, end), items };
}

/** Parses the ICAO layout and its SOFIA and autorouter variants, which differ in number line and dates. */
export function parseIcaoLayout(notice: string): LayoutFields {
  const bodyMarker = BODY_MARKER.exec(notice);
  const { preamble, items } = splitItems(notice.slice(0, bodyMarker?.index));
  const number = NUMBER_LINE.exec(preamble);
  const action = ACTIONS[number?.[4] ?? ''] ?? 'new';
  const sofiaValidity = preamble.includes('DU') ? SOFIA_VALIDITY.exec(preamble) : null;
  const startText = items.B ?? sofiaValidity?.[1] ?? '';
  const endText = items.C ?? sofiaValidity?.[2]?.trim() ?? '';
  const { validity, warnings } = parseValidity(startText, endText);
  const body = bodyMarker ? notice.slice(bodyMarker.index + bodyMarker[0].length).trim() : '';
  const { text, lowerLimit, upperLimit } = extractLimits(body);
  if (action !== 'cancel') {
    if (!startText) warnings.push('The start time (item B) is missing.');
    if (!endText) warnings.push('The end time (item C) is missing.');
    if (!text) warnings.push('The text (item E) is missing.');
  }
  // In the AFTN suffix "B03", the letter is the part number and the digits are the part count.
  const partNumber = number?.[2] ? number[2].charCodeAt(0) - 'A'.charCodeAt(0) + 1 : undefined;
  return {
    id: number?.[1],
    action,
    referencedId: number?.[5],
    parts: partNumber ? { numbers: [partNumber], count: Number(number?.[3]) } : undefined,
    qLine: items.Q === undefined ? undefined : parseQLine(items.Q),
    locations: parseLocations(items.A),
    validity,
    scheduleText: items.D,
    text,
    lowerLimit,
    upperLimit,
    warnings,
  };
}

/** Parses a NATS bulletin entry, whose number and validity follow the body. Returns undefined for other text. */
export function parseNatsLayout(notice: string): LayoutFields | undefined {
  const trailer = notice.includes('FROM:') ? NATS_TRAILER.exec(notice) : null;
  const head = NATS_HEAD.exec(notice);
  if (!trailer || !head) return undefined;
  const qLine = parseQLine(head[1]?.trim() ?? '');
  const locations = parseLocations(head[2]);
  const { text, lowerLimit, upperLimit } = extractLimits(notice.slice(head[0].length, trailer.index).trim());
  const { validity, warnings } = parseValidity(trailer[2] ?? '', trailer[3]?.trim() ?? '');
  return {
    text,
    lowerLimit,
    upperLimit,
    validity,
    warnings,
    layout: 'nats',
    id: trailer[1],
    qLine,
    locations: locations.length === 0 && qLine.fir ? [qLine.fir] : locations,
    scheduleText: trailer[4]?.trim(),
  };
}
