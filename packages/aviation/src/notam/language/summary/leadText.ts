/** A line made only of words that any notice could start with. */
export const VAGUE_PATTERN =
  /^(?:(?:hand|amendment|amend|changes?|to|read|na[vw]igation warning|publications|notes|the|following|covid[ -]19|caution|advised|attention|airmen|notice|note|new|add|correction|(?:page|item) \S+(?!\S)|testo italiano|where it says)[ :-]*)+$/i;

const MAX_PART_COUNT = 3;
export const MAX_LEAD_LENGTH = 180;
const MAX_EXTENDED_LENGTH = 240;
/** A citation, a schedule or a subordinate phrase in place of the subject, or a subject alone. */
const FRAGMENT_PATTERN =
  /^(?:(?:Page|Section|Table|Item|Reference|For traffic|For VFR|As|Read|With reference|Attention|Hereby|Insert the following) |AD \d[^:]*$|Navigation(?:al)? warning to all|Runway \S+$|Airspace \(|\d{4}-\d{4}|\w+day\b.*\d:\d)/;
const OPEN_ENDING_PATTERN =
  /(?:…|the text\)| says?| thence|must route|shall adhere| in|as follows|to contact)$/;
const MAX_ENDING_LENGTH = 12;
/** The first phrase of a long sentence, when it reports an outage that no exception follows. */
const OUTAGE_PHRASE_PATTERN =
  /^(?:No [^,]{5,80} available|[^,]{5,80} (?:not available|unserviceable))[^,]{0,80}(?=, (?!except))/;
const TABLE_PATTERN = /(?:column|line) \d|: -/;
const LIST_INTRODUCTION_PATTERN =
  /(?: subject)? (?:at|in|with|to|under|between|within|according to|on) (?:the )?followings?(?: [\w-]+){0,2}$|^(?:The )?following (?!.*:)/i;
const READ_INTRODUCTION_PATTERN = /(?::| to| shall| should| to be)? read$/;
const PREDICATE_PATTERN =
  /\b(?:[a-z]{3,}ed|[a-z]+able|active|progress|operating|operational|withdrawn|is|are|will|shall|must|may|can|apply|not|out|read|instead|add|insert|delete|change|changes|amend|correct|modification|test)\b/i;

/** A trigger NOTAM spends much of its line on the publication, and a shortened sentence on its subject. */
export function getMaxLeadLength(text: string): number {
  return text.startsWith('Trigger') || text.includes(' … ') ? MAX_EXTENDED_LENGTH : MAX_LEAD_LENGTH;
}

function hasUnbalancedParenthesis(text: string): boolean {
  const openingIndex = text.indexOf('(');
  if (openingIndex < 0) return text.includes(')');
  return text.indexOf(')') < openingIndex || text.lastIndexOf(')') < text.lastIndexOf('(');
}

function hasOpenQuotation(text: string): boolean {
  return text.includes(" '") && !text.includes("'", text.lastIndexOf(" '") + 2);
}

function isSelfContained(text: string): boolean {
  const isTooLong = text.length > getMaxLeadLength(text);
  if (isTooLong || !text.includes(' ') || VAGUE_PATTERN.test(text) || FRAGMENT_PATTERN.test(text))
    return false;
  return (
    !OPEN_ENDING_PATTERN.test(text.slice(-MAX_ENDING_LENGTH)) &&
    !hasUnbalancedParenthesis(text) &&
    !hasOpenQuotation(text) &&
    !TABLE_PATTERN.test(text)
  );
}

/** Removes the words that only introduce a list or a new wording that is not shown. */
function removeIntroduction(text: string): string {
  const line = text.endsWith('read')
    ? text.replace(READ_INTRODUCTION_PATTERN, /amend/i.test(text) ? '' : ' changed')
    : text;
  return line.includes('ollowing') ? line.replace(LIST_INTRODUCTION_PATTERN, '') : line;
}

/** Returns `lead`, or its longest part before a colon, that reads as a whole without the lines around it. */
export function findSelfContainedPart(lead: string): string | undefined {
  const parts = lead.includes(': ') ? lead.split(': ') : [lead];
  // With many colons the text is a table, which only its heading summarises.
  const maxPartCount =
    parts.length > MAX_PART_COUNT
      ? VAGUE_PATTERN.test(parts[0] ?? '') || parts[0]?.includes('AIP')
        ? 2
        : 1
      : parts.length;
  for (let count = maxPartCount; count > 0; count--) {
    const text = removeIntroduction(count === parts.length ? lead : parts.slice(0, count).join(': '));
    if (isSelfContained(text)) return text;
  }
  const outage = OUTAGE_PHRASE_PATTERN.exec(lead)?.[0];
  return outage && `${outage} (more in the text)`;
}

/** Whether `lead` says what happens, as opposed to only naming a subject. */
export function hasPredicate(lead: string): boolean {
  return PREDICATE_PATTERN.test(lead);
}
