const PAGE_MARKER = /^[-=*\s]*(?:PAGE|PG\.?)\s?:?\s?\d+(?:\s?(?:OF|\/|SUR)\s?\d+)?[-=*\s]*$|^- \d{1,3} -$/;
const RUNNING_HEADER_END = / {2}PAGE \d+(?: ?(?:OF|\/) ?\d+)?$/;
const RULE = /^[-=*+_#~\s]{3,}$|^NNNN$/;
const DECORATED_TITLE = /^[-=*+#]{2,}[^-=*+#].*[-=*+#]{2}$|^#{1,6} /;
const AIRPORT_TITLE =
  /^(?:(?:DEPARTURE|DESTINATION|ARRIVAL|ALTERNATE|AERODROME|AIRPORT|NOTAMS?(?: FOR)?)[\s:-]+){0,3}([A-Z]{4})(\s?\/\s?[A-Z]{3}\b|\s?\(|\s+-\s|:?$|\s)/;
const TITLE_WORD =
  /\b(?:NOTAMS?|BULLETIN|BRIEFING|PIB|OFP|FLIGHT [A-Z]{2,3}\d+|SECTION \d+|PAGE|GENERATED|PRINTED|DETAILED INFO|EXTENDED AREA|INFORMATION|FIR|UIR)\b/;
const SECTION_TITLE =
  /^(?:(?:DEPARTURE|DESTINATION|ARRIVAL|ALTERNATES?|EN-?\s?ROUTE|AERODROMES?|AIRPORTS?|RUNWAYS?|NAV|WARNINGS?|OTHER|GENERAL|NIL|END)(?:\(S\))?[\s:]*){1,4}$/;
/** Words of a condition or a sentence, a cited NOTAM and item F: a line that contains one is never a heading. */
const BODY_EVIDENCE =
  /\b(?:CLSD|CLOSED|U\/S|UNSERVICEABLE|AVBL|AVAILABLE|WIP|PPR|RWY|TWY|OBST|CTN|ACT|ACTIVATED|PROHIBITED|TRIGGER|REF|SEE|CHANGED|WITHDRAWN|CANCELL?ED|FICON|RSC|FREQ|DUE|NOT|WILL|SHALL|AIP|THE|IS|ARE|BE|CTC|CONTACT|TEL|RMK|WI|WITHIN|OR|INTO|WEF|MUST|SHOULD|EXC)\b|NOTAM\W{1,2}[A-Z]\d{4}\/\d\d|^F\)/;
const MAX_HEADING_LENGTH = 100;

export type LocationPredicate = (code: string) => boolean;

/** A page number can interrupt a notice, so it is recognized anywhere. */
export function isPageMarker(line: string): boolean {
  // The last character is a digit or part of a decoration, and all of those precede the letters.
  if (line.length > MAX_HEADING_LENGTH || (line[line.length - 1] ?? 'A') >= 'A') return false;
  return (
    PAGE_MARKER.test(line) ||
    (line.includes('PAGE') && RUNNING_HEADER_END.test(line) && !BODY_EVIDENCE.test(line))
  );
}

/** Returns the airport that a heading such as "EGLL/LHR HEATHROW" or "== EGLL ==" introduces. */
export function findHeadingLocation(line: string, isAirport: LocationPredicate): string | undefined {
  const code = AIRPORT_TITLE.exec(line.replace(/^[-=*+#\s]+/, ''))?.[1];
  return code !== undefined && isAirport(code) ? code : undefined;
}

/** Whether `line` is a heading by its form alone, even directly under the text of a notice. */
export function isDecoration(line: string): boolean {
  if (line.length > MAX_HEADING_LENGTH) return false;
  return RULE.test(line) || (DECORATED_TITLE.test(line) && !BODY_EVIDENCE.test(line));
}

/** Whether `line`, in a paragraph of its own, reads as a page, section or airport heading. */
function isHeading(line: string, isAirport: LocationPredicate): boolean {
  if (isDecoration(line)) return true;
  if (line.length > MAX_HEADING_LENGTH || BODY_EVIDENCE.test(line) || line.endsWith('.')) return false;
  return (
    TITLE_WORD.test(line) || SECTION_TITLE.test(line) || findHeadingLocation(line, isAirport) !== undefined
  );
}

/** Whether the lines of one paragraph are a heading: the first is, and none reads as a body. */
export function isHeadingParagraph(lines: string[], isAirport: LocationPredicate): boolean {
  return (
    isHeading(lines[0] ?? '', isAirport) &&
    lines.every(
      (line) => line.length <= MAX_HEADING_LENGTH && !BODY_EVIDENCE.test(line) && !line.endsWith('.'),
    )
  );
}
