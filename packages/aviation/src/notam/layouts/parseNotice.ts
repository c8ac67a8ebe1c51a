import type { Notice } from '../briefing/splitBriefing';
import type { NotamLayout, NotamParts, ParsedNotam } from '../types';
import { UNKNOWN_VALIDITY } from '../validity';
import { parseFaaLayout, parseFaaReportLayout } from './faa';
import { parseIcaoLayout, parseNatsLayout } from './icao';
import { parseLidoLayout } from './lido';
import { parseSnowtamLayout } from './snowtam';
import type { LayoutFields } from './types';

const AFTN_HEADING = /^(?:[A-Z]{2}(?: [A-Z]{8})+\s+)?\d{6} [A-Z]{8}\s+/;
const FOOTER = /^\sCREATED: ?(\d[\dA-Z :]{10,24}?)\s*(?:SOURCE: ?\S*)?$/;
const MAX_FOOTER_LENGTH = 80;
/** The marker that follows item A or the location of an FAA notice. */
const OPENING_PART_MARKER = /^((?:!\S+ \S+ \S+|[\s\S]{0,120}?A\)[A-Z /]{4,60}?)) PART (\d\d?) OF (\d\d?)\b/;
/** A notice that its distributor has already joined contains one of these for each part. */
const CLOSING_PART_MARKER =
  /(?:\/\/ ?)?\bEND PART (\d\d?)(?:(?: OF |\/)(\d\d?))?(?: ?\/\/)?|\nPART (\d\d?) OF (\d\d?)$/g;
const OPENING_PARENTHESIS = /^\(|\(SNOWTAM/;

function extractPartMarkers(notice: string): { text: string; parts?: NotamParts } {
  if (!notice.includes('PART ')) return { text: notice };
  const numbers = new Set<number>();
  let count = 0;
  const recordPart = (number: string | undefined, partCount: string | undefined): string => {
    numbers.add(Number(number));
    count = Math.max(count, Number(partCount ?? 0));
    return '';
  };
  const text = notice
    .replace(
      OPENING_PART_MARKER,
      (_, head: string, number: string, total: string) => head + recordPart(number, total),
    )
    .replace(CLOSING_PART_MARKER, (_, ...groups: (string | undefined)[]) =>
      recordPart(groups[0] ?? groups[2], groups[1] ?? groups[3]),
    );
  return { text: text.trim(), parts: count > 0 ? { numbers: [...numbers], count } : undefined };
}

/** Removes the parenthesis that closes the message, but not one that closes a parenthesis of the body. */
function removeClosingParenthesis(notice: string): string {
  if (!notice.endsWith(')')) return notice;
  const isEnclosed = OPENING_PARENTHESIS.test(notice) || notice.endsWith('\n)');
  const closesBodyParenthesis =
    notice.lastIndexOf('(') >
    Math.max(notice.lastIndexOf(')', notice.length - 2), notice.indexOf('(SNOWTAM'));
  return isEnclosed && !closesBodyParenthesis ? notice.slice(0, -1).trim() : notice;
}

function parseLayout(layout: NotamLayout, notice: string): LayoutFields {
  switch (layout) {
    case 'icao':
      return parseNatsLayout(notice) ?? parseIcaoLayout(notice);
    case 'faa':
      return parseFaaLayout(notice);
    case 'lido':
      return parseLidoLayout(notice);
    case 'snowtam':
      return parseSnowtamLayout(notice);
    default:
      return parseFaaReportLayout(notice) ?? { text: notice };
  }
}

/** Removes the envelope (AFTN heading, footer, part markers, parentheses) and parses the layout within. */
export function parseNotice({ layout, rawText, headingLocation }: Notice): ParsedNotam {
  const notice = rawText.toUpperCase().replace(AFTN_HEADING, '');
  const footerOffset = notice.indexOf('CREATED:', notice.length - MAX_FOOTER_LENGTH) - 1;
  const footer = footerOffset >= 0 ? FOOTER.exec(notice.slice(footerOffset)) : null;
  const { text, parts } = extractPartMarkers((footer ? notice.slice(0, footerOffset) : notice).trim());
  const fields = parseLayout(layout, removeClosingParenthesis(text));
  return {
    layout: fields.layout ?? layout,
    id: fields.id,
    action: fields.action ?? 'new',
    referencedId: fields.referencedId,
    locations: fields.locations ?? (headingLocation ? [headingLocation] : []),
    qLine: fields.qLine,
    validity: fields.validity ?? UNKNOWN_VALIDITY,
    scheduleText: fields.scheduleText,
    lowerLimit: fields.lowerLimit,
    upperLimit: fields.upperLimit,
    parts: parts ?? fields.parts,
    createdAtText: footer?.[1],
    rawText,
    text: fields.text,
    warnings: fields.warnings ?? [],
  };
}
