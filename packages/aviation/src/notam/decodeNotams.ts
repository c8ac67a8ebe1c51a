import { isIcaoAirport } from '../airports';
import { markSuperseded } from './briefing/markSuperseded';
import { mergeParts } from './briefing/mergeParts';
import { splitBriefing } from './briefing/splitBriefing';
import { interpretNotam } from './interpretNotam';
import { parseNotice } from './layouts/parseNotice';
import type { DecodedBriefing, DecodedNotam, DecodeNotamOptions, ParsedNotam } from './types';

/** The longest accepted input, in characters: 2 MB of NOTAM text. */
export const MAX_NOTAM_INPUT_LENGTH = 2 * 1024 * 1024;

/** Its message is written for the pilot. */
export class NotamInputTooLargeError extends Error {
  constructor() {
    super('This text is larger than 2 MB. Decode the briefing in smaller parts.');
    this.name = 'NotamInputTooLargeError';
  }
}

/** Runs `decodeBriefing` one notice at a time, and yields the completed fraction from 0 to 1. */
export function* decodeBriefingInSteps(
  text: string,
  { referenceTime }: DecodeNotamOptions = {},
): Generator<number, DecodedBriefing> {
  if (text.length > MAX_NOTAM_INPUT_LENGTH) throw new NotamInputTooLargeError();
  const { notices, skippedLines } = splitBriefing(text, isIcaoAirport);
  const parts: ParsedNotam[] = [];
  for (const notice of notices) {
    parts.push(parseNotice(notice));
    yield 0;
  }
  const parsedNotams = mergeParts(parts);
  const notams: DecodedNotam[] = [];
  for (const notam of parsedNotams) {
    notams.push(interpretNotam(notam, referenceTime));
    yield notams.length / parsedNotams.length;
  }
  return { notams: markSuperseded(notams), skippedLines };
}

/**
 * Decodes every notice in `text`, in input order, and lists the headings between them.
 *
 * @throws NotamInputTooLargeError when `text` is longer than `MAX_NOTAM_INPUT_LENGTH`. No other text throws.
 */
export function decodeBriefing(text: string, options?: DecodeNotamOptions): DecodedBriefing {
  const steps = decodeBriefingInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns the notices of `decodeBriefing`. */
export function decodeNotams(text: string, options?: DecodeNotamOptions): DecodedNotam[] {
  return decodeBriefing(text, options).notams;
}
