import { hasReportValidity } from '../layouts/faa';
import type { NotamLayout } from '../types';
import {
  findHeadingLocation,
  isDecoration,
  isHeadingParagraph,
  isPageMarker,
  type LocationPredicate,
} from './headings';
import { splitInputLines } from './normalizeInput';
import {
  detectNoticeStart,
  isLaterStage,
  type LineContext,
  type NoticeStart,
  POSSIBLE_START,
} from './noticeStart';

export interface Notice {
  layout: NotamLayout;
  rawText: string;
  /** The airport of the nearest heading above, for layouts that name no location. */
  headingLocation?: string;
}

interface Line {
  rawText: string;
  /** Trimmed and upper-cased. */
  text: string;
}

/** The lines from one notice start to the next. Lines before the first start have no `layout`. */
interface Block {
  layout?: NotamLayout;
  lines: Line[];
}

const BODY_ITEM = /(?:^|\s)E\)/;
const FOOTER_END = /(?:^|\s)SOURCE: ?[A-Z0-9-]{3,8}$/;
const NATS_VALIDITY = /^FROM: ?\d\d .* TO:/;
const FAA_END = /\d{10} ?- ?(?:\d{10}(?: ?EST)?|PERM)$/;
const MAX_FAA_END_LENGTH = 27;
const LIMITS_END = /(?:^|\s)G\) ?(?:UNL|FL ?\d+|\d+ ?(?:FT|M) ?(?:AGL|AMSL)?)\)?$/;
const TRAILER = /^(?:CREATED:|SOURCE:|SCHEDULE:|(?:\/\/ )?END PART|\)$|(?:AGL|A?MSL)\)?$|CANCELL?ED$)/;
const RUNWAY_REPORT_START = /^RSC \d\d|^(?:[A-Z0-9]{3} )?(?:RWY|TWY|APRON) .{0,200}\bFICON\b/;
const RSC_CONTINUATION = /^(?:ADDN NON-GRF|CRFI |RMK:)/;

function listTexts(lines: Line[]): string[] {
  return lines.map((line) => line.text).filter(Boolean);
}

function findNextLine(lines: Line[], index: number): Line | undefined {
  let nextIndex = index + 1;
  while (lines[nextIndex]?.text === '') nextIndex += 1;
  return lines[nextIndex];
}

function getLineContext(lines: Line[], index: number, block: Block): LineContext {
  const previousText = lines[index - 1]?.text ?? '';
  const nextLine = findNextLine(lines, index);
  return {
    nextLine: nextLine?.text ?? '',
    isNextLineIndented: () =>
      !lines[index]?.rawText.startsWith(' ') && nextLine?.rawText.startsWith('  ') === true,
    isAtBoundary: () =>
      previousText === '' ||
      block.layout === undefined ||
      isDecoration(previousText) ||
      hasReportValidity(previousText),
  };
}

/** Whether `text` shows that the opening lines of a notice of `layout` are over. */
function isBodyLine(text: string, isOpeningLine: boolean, layout: NotamLayout | undefined): boolean {
  if (layout === 'faa' || layout === 'lido') return true;
  if (layout === 'snowtam' && text.includes('/')) return true;
  return (
    (text.includes('E)') && BODY_ITEM.test(text)) ||
    !(isOpeningLine || text === '' || /^(?:DU ?:|A\))/.test(text))
  );
}

function splitBlocks(lines: Line[]): Block[] {
  let block: Block = { lines: [] };
  const blocks = [block];
  // The latest opening line of `block`, until its body begins.
  let openStart: NoticeStart | undefined;
  lines.forEach((line, index) => {
    const start = POSSIBLE_START.test(line.text)
      ? detectNoticeStart(line.text, getLineContext(lines, index, block))
      : undefined;
    if (start) {
      if (!openStart || !isLaterStage(start, openStart)) {
        block = { lines: [] };
        blocks.push(block);
      }
      block.layout ??= start.layout;
      openStart = start;
    }
    if (openStart && isBodyLine(line.text, start !== undefined, block.layout)) openStart = undefined;
    block.lines.push(line);
  });
  return blocks;
}

function endsWithFaaValidity(text: string): boolean {
  return text.includes('-') && FAA_END.test(text.slice(-MAX_FAA_END_LENGTH));
}

function hasLaterFaaValidity(lines: Line[], index: number): boolean {
  for (let laterIndex = index + 1; laterIndex < lines.length; laterIndex += 1) {
    if (endsWithFaaValidity(lines[laterIndex]?.text ?? '')) return true;
  }
  return false;
}

/** Whether nothing but a trailer can follow the line at `index` in a notice of `layout` that is no report. */
function isFinalLine(lines: Line[], index: number, layout: NotamLayout): boolean {
  const text = lines[index]?.text ?? '';
  // Each `includes` here spares a regular expression scan, which is much slower on Hermes.
  if (text.includes('SOURCE:') && FOOTER_END.test(text)) return true;
  if (text[0] === 'F' && NATS_VALIDITY.test(text)) return true;
  if (layout === 'faa') return endsWithFaaValidity(text) && !hasLaterFaaValidity(lines, index);
  if (text[0] === 'S' && text.startsWith('SCHEDULE:')) return lines[index + 1]?.text === '';
  return text.includes('G)') && LIMITS_END.test(text) && `${lines[index - 1]?.text} ${text}`.includes('F)');
}

/** Returns the index after the last line of the notice that starts at `startIndex`. */
function findNoticeEnd(lines: Line[], startIndex: number, layout: NotamLayout): number {
  let paragraphIndex = startIndex;
  let hasRunwayReport = false;
  let hasRunwayRemarks = false;
  for (let index = startIndex; index < lines.length; index += 1) {
    const text = lines[index]?.text ?? '';
    if (text === '') continue;
    if (index > startIndex && lines[index - 1]?.text === '') {
      const isRunwayReport = RUNWAY_REPORT_START.test(text);
      const continuesRunwayReport =
        hasRunwayReport && (RSC_CONTINUATION.test(text) || (text.startsWith('RSC') && !hasRunwayRemarks));
      const isOutdented = layout === 'lido' && !lines[index]?.rawText.startsWith('  ');
      if (!continuesRunwayReport && (isRunwayReport || isOutdented || layout === 'text')) return index;
      paragraphIndex = index;
    }

    hasRunwayReport ||= text.includes('RSC ');
    hasRunwayRemarks ||= hasRunwayReport && RSC_CONTINUATION.test(text);
    // A report has no opening line: its validity shows that the paragraph is a notice of its own.
    const endsReport = hasReportValidity(text);
    if (layout !== 'text' && index > startIndex && endsReport) {
      return paragraphIndex > startIndex ? paragraphIndex : index;
    }
    const isFinal = endsReport || isFinalLine(lines, index, layout);
    if (isFinal && !TRAILER.test(findNextLine(lines, index)?.text ?? '')) return index + 1;
  }
  return lines.length;
}

/** Whether the line at `index` names an airport and has a rule under it. */
function isUnderlinedAirportHeading(lines: Line[], index: number, isAirport: LocationPredicate): boolean {
  return (
    isDecoration(lines[index + 1]?.text ?? '') &&
    findHeadingLocation(lines[index]?.text ?? '', isAirport) !== undefined
  );
}

/**
 * Returns the index of the first of the headings, if any, that end `lines`. At the end of the input a
 * paragraph introduces nothing, so it stays in the notice.
 */
function findTrailingHeadings(lines: Line[], isEndOfInput: boolean, isAirport: LocationPredicate): number {
  let endIndex = lines.length;
  for (let index = lines.length - 1; index > 0; index -= 1) {
    const text = lines[index]?.text ?? '';
    if (index === endIndex - 1 && (text === '' || isDecoration(text))) {
      endIndex = index;
    } else if (
      lines[index - 1]?.text === '' ||
      (index === endIndex - 1 && isUnderlinedAirportHeading(lines, index, isAirport))
    ) {
      const paragraph = listTexts(lines.slice(index, endIndex));
      if (isEndOfInput && !text.startsWith('END OF')) break;
      if (BODY_ITEM.test(text) || !isHeadingParagraph(paragraph, isAirport)) break;
      endIndex = index;
    }
  }
  return endIndex;
}

/** Splits a paste into notices and the headings between them. Every line that has text ends in one of the two. */
export function splitBriefing(
  input: string,
  isAirport: LocationPredicate,
): { notices: Notice[]; skippedLines: string[] } {
  const notices: Notice[] = [];
  const skippedLines: string[] = [];
  const contentLines: Line[] = [];
  let headingLocation: string | undefined;

  const skipHeadings = (lines: Line[]): void => {
    for (const { rawText, text } of lines) {
      if (text === '') continue;
      skippedLines.push(rawText.trim());
      const location = findHeadingLocation(text, isAirport);
      // Any other undecorated heading, such as that of an FIR, ends the section of the airport.
      if (location !== undefined || !isDecoration(text)) headingLocation = location;
    }
  };
  const addNotice = (lines: Line[], layout: NotamLayout): void => {
    const endIndex = findTrailingHeadings(
      lines,
      lines[lines.length - 1] === contentLines[contentLines.length - 1],
      isAirport,
    );
    const rawLines = lines.slice(0, endIndex).map((line) => line.rawText);
    notices.push({ layout, rawText: rawLines.join('\n').trim(), headingLocation });
    skipHeadings(lines.slice(endIndex));
  };

  for (const rawText of splitInputLines(input)) {
    const text = rawText.trim().toUpperCase();
    if (isPageMarker(text)) skippedLines.push(rawText.trim());
    else contentLines.push({ rawText, text });
  }
  const blocks = splitBlocks(contentLines);
  for (const { lines, layout } of blocks) {
    let index = 0;
    while (index < lines.length) {
      if (lines[index]?.text === '') {
        index += 1;
        continue;
      }
      const openingLayout = index === 0 ? layout : undefined;
      const endIndex = findNoticeEnd(lines, index, openingLayout ?? 'text');
      const noticeLines = lines.slice(index, endIndex);
      const isBetweenNotices =
        openingLayout === undefined && (blocks.length > 1 || noticeLines.length < lines.length);
      if (isBetweenNotices && isHeadingParagraph(listTexts(noticeLines), isAirport))
        skipHeadings(noticeLines);
      else addNotice(noticeLines, openingLayout ?? 'text');
      index = endIndex;
    }
  }
  return { notices, skippedLines };
}
