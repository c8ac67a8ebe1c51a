import { parseNotamTime } from './dateTime';
import type { NotamValidity } from './types';

/** The autorouter layout prints the largest 32-bit timestamp where a NOTAM has no end time. */
const OPEN_END_SENTINEL = '2038-01-19 03:14';
const TIME_SUFFIX = /\s?(?:Z|UTC)?\s?\(?(?:EST(?:IMATED)?)?\)?\.?$/;

export const UNKNOWN_VALIDITY: NotamValidity = {
  isImmediate: false,
  isPermanent: false,
  isUntilFurtherNotice: false,
  isEndEstimated: false,
};

export interface ValidityResult {
  validity: NotamValidity;
  warnings: string[];
}

function removeSuffix(text: string): string {
  const lastCharacter = text[text.length - 1] ?? '0';
  return lastCharacter >= '0' && lastCharacter <= '9' ? text : text.replace(TIME_SUFFIX, '');
}

/** Parses the start (item B) and the end (item C) of a notice. An empty text means that the item is absent. */
export function parseValidity(startText: string, endText: string): ValidityResult {
  const start = removeSuffix(startText);
  const end = removeSuffix(endText);
  const isImmediate = start === 'WIE';
  const isPermanent = end === 'PERM' || end === 'PERMANENT';
  const isUntilFurtherNotice = end === 'UFN' || end === OPEN_END_SENTINEL;
  const hasEndTime = end !== '' && !isPermanent && !isUntilFurtherNotice;
  const validFrom = parseNotamTime(start);
  let validTo = hasEndTime ? parseNotamTime(end) : undefined;

  const warnings: string[] = [];
  if (start && !validFrom && !isImmediate) warnings.push(`The start “${startText}” is not a valid time.`);
  if (hasEndTime && !validTo) warnings.push(`The end “${endText}” is not a valid time.`);
  if (validFrom && validTo && validTo.getTime() < validFrom.getTime()) {
    warnings.push(`The end “${endText}” is before the start.`);
    validTo = undefined;
  }
  const isEndEstimated = endText.includes('EST', end.length);
  return {
    validity: { validFrom, validTo, isImmediate, isPermanent, isUntilFurtherNotice, isEndEstimated },
    warnings,
  };
}
