const HTML_ENTITIES: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"', nbsp: ' ' };
const ENTITY = /&(amp|apos|gt|lt|quot|nbsp);/gi;
const PLAIN_TEXT = /^[\n -~]*$/;
const NON_PLAIN_CHARACTERS = /[^\n -~]+/g;

/** A complete ICAO or FAA header after a space, in text that lost its line breaks. */
const INLINE_HEADER =
  / (\(?[A-Z]\d{4}\/\d\d NOTAM(?:N|[RC] [A-Z]\d{4}\/\d\d) {1,3}Q\)|![A-Z0-9]{3,4} \d\d?\/\d{3,4} )/gi;

/** A line of a NOTAM has at most 69 characters, and two notices need more than that. */
function canHoldSeveralNotices(line: string): boolean {
  if (line.length <= 69) return false;
  return (
    (line.includes('!') || line.includes('Q)') || line.includes('q)')) && line.search(INLINE_HEADER) >= 0
  );
}

function replaceSpecialCharacters(text: string): string {
  return text
    .replace(/[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[\0-\x08\x0e-\x1f\u00ad\u200b-\u200f\ufeff]/g, '')
    .replace(/[\t\u00a0\u2000-\u200a\u202f\u3000]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019]/g, "'");
}

/** Undoes what editors, web pages and mail programs do to a briefing, and returns its lines. */
export function splitInputLines(input: string): string[] {
  let text = input.includes('\r') ? input.replace(/\r{1,2}\n/g, '\n') : input;
  if (!PLAIN_TEXT.test(text)) text = text.normalize().replace(NON_PLAIN_CHARACTERS, replaceSpecialCharacters);
  if (text.includes('&'))
    text = text.replace(ENTITY, (entity, name: string) => HTML_ENTITIES[name.toLowerCase()] ?? entity);
  const lines = text.split('\n');
  return lines.some(canHoldSeveralNotices) ? text.replace(INLINE_HEADER, '\n$1').split('\n') : lines;
}
