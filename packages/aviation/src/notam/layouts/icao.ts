import { parseQLine } from '../qLine';
import type { NotamAction } from '../types';
import { parseValidity } from '../validity';
import { extractLimits } from './limits';
import type { LayoutFields } from './types';

const NUMBER_LINE =
  /([A-Z]{0,2}\d{1,5}\/\d{2,4})(?:([A-Z])(\d\d))?(?:\s+NOTAM([NRC])?(?:\s+([A-Z]{0,2}\d{1,5}\/\d{2,4}))?)?/;
const ITEM_LETTERS = 'QABCD';
const MARKER_PREFIXES = ' \n(';
const BODY_MARKER = 'E)';
const LOCATION_CODES = /\b[A-Z][A-Z0-9]{2,3}\b/g;
const SOFIA_VALIDITY = /DU ?: ?(.{1,30}?)\s+AU ?: ?(.*)/;
const NATS_TRAILER =
  /\n *(?:([A-Z]\d{4}\/\d\d) *\n *)?FROM: ?(\d.{1,30}?) +TO: ?(.*)(?:\s+SCHEDULE:([\s\S]*))?$/;
const NATS_HEAD = /^Q\)(.*)(?:\s+A\)(.*))?/;
const ACTIONS: Record<string, NotamAction> = { R: 'replace', C: 'cancel' };

type Items = Record<'Q' | 'A' | 'B' | 'C' | 'D', string | undefined>;

function parseLocations(itemA = ''): string[] {
  return itemA.match(LOCATION_CODES) ?? [];
}

/** Returns the offset of the marker of item E, or the length of `notice` when it has none. */
function findBodyOffset(notice: string): number {
  for (
    let offset = notice.indexOf(BODY_MARKER);
    offset >= 0;
    offset = notice.indexOf(BODY_MARKER, offset + 1)
  ) {
    const previousCharacter = notice.charAt(offset - 1);
    if (previousCharacter < 'A' || previousCharacter > 'Z') return offset;
  }
  return notice.length;
}

/** Returns the text before the first marker, and the value of each of the items Q and A to D in `head`. */
function splitItems(head: string): { preamble: string; items: Items } {
  const values: (string | undefined)[] = [undefined, undefined, undefined, undefined, undefined];
  let end = head.length;
  // Searching backwards lets the first of two equal markers win.
  for (let offset = head.lastIndexOf(')'); offset > 0; offset = head.lastIndexOf(')', offset - 1)) {
    const itemIndex = ITEM_LETTERS.indexOf(head[offset - 1] ?? '');
    if (itemIndex < 0 || !MARKER_PREFIXES.includes(head[offset - 2] ?? '')) continue;
    values[itemIndex] = head.slice(offset + 1, end).trim();
    end = Math.max(0, offset - 2);
  }
  return {
    preamble: head.slice(0, end),
    items: { Q: values[0], A: values[1], B: values[2], C: values[3], D: values[4] },
  };
}

/** Parses the ICAO layout and its SOFIA and autorouter variants, which differ in number line and dates. */
export function parseIcaoLayout(notice: string): LayoutFields {
  const bodyOffset = findBodyOffset(notice);
  const { preamble, items } = splitItems(notice.slice(0, bodyOffset));
  const number = NUMBER_LINE.exec(preamble);
  const action = ACTIONS[number?.[4] ?? ''] ?? 'new';
  const sofiaValidity = preamble.includes('DU') ? SOFIA_VALIDITY.exec(preamble) : null;
  const startText = items.B ?? sofiaValidity?.[1] ?? '';
  const endText = items.C ?? sofiaValidity?.[2]?.trim() ?? '';
  const { validity, warnings } = parseValidity(startText, endText);
  const body = notice.slice(bodyOffset + BODY_MARKER.length).trim();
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
