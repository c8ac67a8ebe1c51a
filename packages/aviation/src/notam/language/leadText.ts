/** A line made only of words that any notice could start with. */
export const VAGUE_PATTERN =
  /^(?:(?:hand|amendment|amend|changes?|to|read|na[vw]igation warning|publications|caution|advised|attention|airmen|notice|note|new|add|correction|page \S+|testo italiano|where it says|item \S+)[ :-]*)+$/i;

const MAX_PART_COUNT = 3;
export const MAX_LEAD_LENGTH = 180;
const MAX_ELIDED_LENGTH = 230;
/** An ending that promises more, an unbalanced parenthesis, or a place in a table. */
const INCOMPLETE_PATTERN =
  /…$|the text\)$|^(?:Page|Section|Table|Item|Reference|For traffic|For VFR|As|Read) |^Runway \S+$|^Airspace \(|to contact$|^\d{4}-\d{4}|^\w+day\b.*\d:\d|\b(?:says?|thence|must route|shall adhere|in|as follows)$|^[^(]*\)|\([^)]*$|\b(?:column|line) \d|: -/;
const LIST_INTRODUCTION_PATTERN =
  / (?:at|in|with|to|under|between|within|according to|on) (?:the )?followings?(?: [\w-]+){0,2}$|^(?:The )?following (?!.*:)/i;
const READ_INTRODUCTION_PATTERN = /(?::| to| shall| should| to be)? read$/;
const PREDICATE_PATTERN =
  /\b(?:[a-z]{3,}ed|[a-z]+able|active|progress|operating|operational|withdrawn|is|are|will|shall|must|may|can|apply|not|out|read|instead|add|insert|delete|change|changes|amend|correct|modification|test)\b/i;

function isSelfContained(text: string): boolean {
  const maxLength = text.includes(' … ') ? MAX_ELIDED_LENGTH : MAX_LEAD_LENGTH;
  return (
    text.length <= maxLength &&
    text.includes(' ') &&
    !VAGUE_PATTERN.test(text) &&
    !INCOMPLETE_PATTERN.test(text)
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
  const parts = lead.split(': ');
  // With many colons the text is a table, which only its heading summarises.
  const maxPartCount =
    parts.length > MAX_PART_COUNT ? (VAGUE_PATTERN.test(parts[0] ?? '') ? 2 : 1) : parts.length;
  for (let count = maxPartCount; count > 0; count--) {
    const text = removeIntroduction(parts.slice(0, count).join(': '));
    if (isSelfContained(text)) return text;
  }
  return undefined;
}

/** Whether `lead` says what happens, as opposed to only naming a subject. */
export function hasPredicate(lead: string): boolean {
  return PREDICATE_PATTERN.test(lead);
}
