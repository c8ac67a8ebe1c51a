import type { NotamLayout } from '../types';

/** The lines that can open a notice, in the order in which a single notice contains them. */
const OPENING_STAGES = ['address', 'origin', 'bulletin', 'number', 'qualifiers', 'location'] as const;

export interface NoticeStart {
  stage: (typeof OPENING_STAGES)[number];
  /** Absent for an AFTN line, which precedes any layout. */
  layout?: NotamLayout;
}

const AFTN_ADDRESS = /^(?:GG|FF|DD|SS|KK)(?: [A-Z]{8})+$/;
const AFTN_ORIGIN = /^\d{6} [A-Z]{8}$/;
const ICAO_NUMBER = /^\(?(?:[A-Z]{4}[- ])?[A-Z]{0,2}\d{1,5}\/\d{2,4}(?:[A-Z]\d\d)?\s+NOTAM[NRC]?\b/;
const BARE_NUMBER = /^(?:[A-Z]{4}-)?(?:\d?[A-Z]{1,2}\d{1,5}\/\d\d|\d\d?\/\d{3,4})(?=$|\s+VALID:|\s+-\s)/;
const FAA_NUMBER = /^![A-Z0-9]{3,4}\s+\d\d?\/\d{3,5}\b/;
const Q_ITEM = /^\(?Q\)\s{0,3}[A-Z]{3,4}\s{0,3}\//;
const A_ITEM = /^A\)\s?[A-Z]{4}\b/;
const B_ITEM = /(?:^|\s)B\)\s?(?:\d{10}|\d{4}-\d\d-|WIE)/;
const OPENING_ITEM = /(?:^|\s)(?:[QAE]\)|DU\s?:)/;
const SNOWTAM_BULLETIN = /^SW[A-Z]{2}\d{4} [A-Z]{4} \d{8}/;
const SNOWTAM_NUMBER = /^\(?SNOWTAM \d{1,4}\b/;
const SNOWTAM_RUNWAY = /^[A-Z]{4}\s+\d{8}\s+\d\d[LRC]?\b/;

export function isLaterStage(start: NoticeStart, previousStart: NoticeStart): boolean {
  return OPENING_STAGES.indexOf(start.stage) > OPENING_STAGES.indexOf(previousStart.stage);
}

export interface LineContext {
  /** The next line that is not blank, trimmed and upper-cased. */
  nextLine: string;
  isNextLineIndented: () => boolean;
  /** False directly under the text of a notice, where a number alone on a line may be a reference. */
  isAtBoundary: () => boolean;
}

function detectBareNumber(line: string, context: LineContext): NoticeStart | undefined {
  const number = BARE_NUMBER.exec(line)?.[0];
  if (number === undefined || context.nextLine.startsWith('FROM:')) return undefined;
  const remainder = line.slice(number.length).trim();
  if (remainder.startsWith('-'))
    return context.isAtBoundary() ? { stage: 'number', layout: 'text' } : undefined;
  if (remainder !== '') return { stage: 'number', layout: 'lido' };
  if (Q_ITEM.test(context.nextLine) || /^DU\s?:/.test(context.nextLine))
    return { stage: 'number', layout: 'icao' };
  const isNumberLine = context.isAtBoundary() || context.isNextLineIndented();
  return isNumberLine && context.nextLine !== '' ? { stage: 'number', layout: 'lido' } : undefined;
}

/** Classifies a trimmed, upper-cased line that may open a notice. */
export function detectNoticeStart(line: string, context: LineContext): NoticeStart | undefined {
  if (line[0] === '!') return FAA_NUMBER.test(line) ? { stage: 'number', layout: 'faa' } : undefined;
  if (line[0] === 'A' && line[1] === ')') {
    const hasStartTime = A_ITEM.test(line) && (B_ITEM.test(line) || B_ITEM.test(context.nextLine));
    return hasStartTime ? { stage: 'location', layout: 'icao' } : undefined;
  }
  if (Q_ITEM.test(line)) return { stage: 'qualifiers', layout: 'icao' };
  if (ICAO_NUMBER.test(line)) {
    const isNumberLine = context.isAtBoundary() || OPENING_ITEM.test(`${line} ${context.nextLine}`);
    return isNumberLine ? { stage: 'number', layout: 'icao' } : undefined;
  }
  if (AFTN_ADDRESS.test(line) && AFTN_ORIGIN.test(context.nextLine)) return { stage: 'address' };
  if (AFTN_ORIGIN.test(line) && /^\(|^SW[A-Z]{2}\d/.test(context.nextLine)) return { stage: 'origin' };
  if (SNOWTAM_BULLETIN.test(line)) return { stage: 'bulletin', layout: 'snowtam' };
  if (SNOWTAM_NUMBER.test(line)) return { stage: 'number', layout: 'snowtam' };
  if (SNOWTAM_RUNWAY.test(line.length === 4 ? `${line} ${context.nextLine}` : line)) {
    return { stage: 'location', layout: 'snowtam' };
  }
  return detectBareNumber(line, context);
}

/** A test that rejects most lines of body text before `detectNoticeStart` examines them. */
export const POSSIBLE_START =
  /^(?:[(!]|[QA]\)|(?:[A-Z]{4}[- ])?\d?[A-Z]{0,2}\d{1,5}\/\d|([GFDSK])\1 |\d{6} |SW[A-Z]{2}\d|SNOWTAM|[A-Z]{4}(?:$| \d{8}))/;
