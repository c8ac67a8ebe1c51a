/** A line made only of words that any notice could start with. */
export const VAGUE_PATTERN =
  /^(?:(?:hand|by|AIP will be amended|amendments?|amend|changes?|to|read|na[vw](?:igation(?:al)?)? warning|all concerned|publications?|notes|the|following|covid[ -]19|caution|advised|attention|airmen|notice|note|new|add|correction|(?:page|item) \S+(?!\S)|where it says)[ :-]*)+$/i;

export const MAX_LEAD_LENGTH = 160;
/** The room for a remark such as "(with exceptions)". */
const MAX_SUFFIX_LENGTH = 20;
/** A citation, a list marker or a subordinate phrase in place of the subject. */
const FRAGMENT_PATTERN =
  /^(?:(?:page|section|table|item|referring|designation:|shall|as|and|or|read|with reference|hereby|insert|instead|below plan) |conditions of use|(?:length|width|height|type|location|position):|AD \d[^:]*$|\(?\w[.)] |Airspace \(|\d{4}-\d{4})/i;
const OPEN_ENDING_PATTERN =
  / (?:says?|thence|adhere|follows?|following|contact|instead|through|than|are|is|be|namely|including|see)$/;
const MAX_ENDING_LENGTH = 12;
const TABLE_PATTERN = /(?:column|(?<!cent(?:re|er) )line) \d|: -|where it says|(?:: .*){3}/i;

function hasUnbalancedParenthesis(text: string): boolean {
  const openingIndex = text.indexOf('(');
  if (openingIndex < 0) return text.includes(')');
  return text.indexOf(')') < openingIndex || text.lastIndexOf(')') < text.lastIndexOf('(');
}

function hasOpenQuotation(text: string): boolean {
  return text.includes(" '") && !text.includes("'", text.lastIndexOf(" '") + 2);
}

/** Whether `text` reads as a whole without the lines around it. */
export function isSelfContained(text: string, maxLength = MAX_LEAD_LENGTH): boolean {
  if (text.length > maxLength + MAX_SUFFIX_LENGTH || FRAGMENT_PATTERN.test(text)) return false;
  return (
    !OPEN_ENDING_PATTERN.test(text.slice(-MAX_ENDING_LENGTH)) &&
    !hasUnbalancedParenthesis(text) &&
    !hasOpenQuotation(text) &&
    !TABLE_PATTERN.test(text)
  );
}
