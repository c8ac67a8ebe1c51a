import { collapseWhitespace } from './whitespace';

/** The remarks of a runway report that call for caution, each with its name in a summary. */
const HAZARDS: readonly (readonly [source: string, name: string])[] = [
  [String.raw`(?:SNOW\s?)?BANKS?`, 'snowbanks'],
  ['WINDROWS?', 'windrows'],
  ['BERMS?', 'berms'],
  [String.raw`(?:SNOW\s?)?DRIFT(?:S|ING)?`, 'drifting snow'],
  ['ICE|ICE?Y', 'ice'],
  ['SLUSH', 'slush'],
  [String.raw`(?:COMPACT(?:ED)?|DRY|WET)\s+SNOW|SNOW\s+PILES?`, 'snow'],
  [String.raw`STANDING\s+WATER`, 'standing water'],
  ['SLIPPERY', 'slippery surfaces'],
  ['POOR', 'poor surface conditions'],
  ['SOFT|ROUGH', 'soft or rough surfaces'],
  ['WORKING', 'work in progress'],
  ['OBSCURED?', 'obscured lights or markings'],
  ['REDUCED', 'a reduction'],
  ['CLSD|CLOSED', 'a closure'],
  ['CAUTION|CTN', 'caution advised'],
];
/**
 * The look-ahead skips the alternatives where no word starts. The first ones consume treatments, so that their `ICE`
 * is no hazard. Group N matches `HAZARDS[N - 1]`.
 */
const HAZARD_PATTERN = new RegExp(
  String.raw`\b(?=[A-Z]{2})(?:(?:ANTI|DE)[ -]ICE|ICE PREVENTION|${HAZARDS.map(([source]) => `(${source})`).join('|')})\b`,
  'g',
);
const BANK_HEIGHT_PATTERN = /\b(\d+) ?(FT|IN) (SNOWBANKS|WINDROWS|BERMS)\b/;
const MAX_QUOTATION_LENGTH = 100;
const MAX_LISTED_HAZARDS = 4;

function listHazards(text: string): string[] {
  const names = [...text.matchAll(HAZARD_PATTERN)].flatMap(
    (match) => HAZARDS.find((_, index) => match[index + 1])?.[1] ?? [],
  );
  return [...new Set(names)];
}

export function hasHazard(text: string): boolean {
  return listHazards(text).length > 0;
}

/** Whether all hazards follow the first taxiway or apron of `text`, and no runway does. */
function isOffRunway(text: string): boolean {
  const offset = text.search(/\b(?:TWY|APN)\b/);
  return offset >= 0 && !hasHazard(text.slice(0, offset)) && !/\b(?:RWY|RUNWAY|RSC)/.test(text.slice(offset));
}

/** Quotes the one sentence of `plainText` that reports a hazard, or else names the hazards of `text`. */
export function describeHazards(text: string, plainText: string): string {
  const sentences = plainText.split(/\.?\n|\. |\.$/).filter((sentence) => hasHazard(sentence.toUpperCase()));
  const [sentence, ...others] = new Set(sentences);
  // A sentence with a time is a report line, which repeats the surface or lists taxiways.
  if (sentence && others.length === 0 && sentence.length <= MAX_QUOTATION_LENGTH && !/\d:\d/.test(sentence))
    return sentence.replace(/^Remarks?: (.)/, (_, letter: string) => letter.toUpperCase());
  const [, height, unit, banks = ''] = BANK_HEIGHT_PATTERN.exec(collapseWhitespace(text)) ?? [];
  const names = listHazards(text).map((name) =>
    name === banks.toLowerCase() ? `${height} ${unit === 'FT' ? 'ft' : 'inch'} ${name}` : name,
  );
  const rest = names.length > MAX_LISTED_HAZARDS ? ' and more' : '';
  return `${isOffRunway(text) ? 'Taxiways or aprons' : 'Also reported'}: ${names.slice(0, MAX_LISTED_HAZARDS).join(', ')}${rest}`;
}
