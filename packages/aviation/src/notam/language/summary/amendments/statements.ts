import { type Clause, findToken, skipListMarker } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { startsFrenchTranslation } from '../../names/foreignText';
import { isCanadianAerodromeLine } from '../../names/headings';
import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import { CHANGE_PATTERN, joinSource, OUTAGE_PATTERN } from '../wording';
import { CITATION_PATTERN, removeInlineCitations, skipCitation } from './citations';

/** What a clause says, without its list marker, its citation and its reason. */
export interface Statement {
  first: Token;
  end: Token;
  source: string;
  isListItem: boolean;
}

const MAX_CLAUSE_COUNT = 60;

/** An instruction to whoever keeps the publication. */
export const FILING_PATTERN =
  /^(?:(?:AMD|AMEND|MODIFY) (?:ENR SUP|EN.ROUTE SUP|INTEGRATED|AUSTRALIAN|DEP\w* AND|DESIGNATED AIRSPACE|AMDT|CANADA AIR)|CENOR FLIP VOL|ASECNA AIP|AIP ASECNA|AIP DEP AND|ENR SUP AUSTRALIA|AUSTRALIAN DEFENCE|US DOD PROCEDURAL NOTAM\W*$|(?:ALL )?OTHER DATA|OTHERS REMAIN|THE REST UNCHANGED|THE \w+ VERSION|(?:RMK\W*)?THIS NOTAM|NOTAM WILL BE INC|INFO\w* (?:IS TO|WILL) BE)|^(?:HAND )?(?:AMEND(?:MENT)?|AMDT)\W*$|^(?:AMEND|HAND AMEND|PLEASE|E?AIP).*ACCORDINGLY\W*$|^.{0,40}REFERS\W*$/;
/** An introduction that names no subject. */
const INTRODUCTION_PATTERN =
  /^(?:(?:CHANGE|AMEND|AMD) (?:THE )?FLW(?: DETAILS)?|(?:FLW|FOLLOWING) AMENDMENTS? (?:IS|ARE) MADE(?: 1)?|AND RELATED CHARTS.*)\W*$/;
const STATE_PATTERN =
  /\b(?=[A-Z])(?:IS|ARE|WILL|SHALL|MUST|AVBL|AVAILABLE|AUTH\w*|ESTABLISHED|LTD|LIMITED|RESTRICTED|ALLOWED|PERMITTED|REQUIRED|NECESSARY|MANDATORY|REDUCED|UPGRADED|DOWNGRADED|INTRODUCED|DELETED|CANCELL?ED|CNL)\b/;

/** Whether `source` says what happens to its subject, as opposed to a heading or a row of values. */
export function hasPredicate(source: string): boolean {
  return CHANGE_PATTERN.test(source) || OUTAGE_PATTERN.test(source) || STATE_PATTERN.test(source);
}

/** Returns the token after an opening such as `AMEND PUBLICATIONS:`, `REF AIP AD 2.24:` or `DUE TO CRANE,`. */
function skipOpening(first: Token, end: Token, isFirstStatement: boolean): Token {
  if (first.raw === 'DUE') {
    const separator = findToken(first, end, (token) => isOneOf(token, ', :'));
    if (
      !separator ||
      /\b(?:CHANGES?|FLW|FOLLOWING|AFFECTED|ALL INSTR\w*)\b/.test(joinSource(first, separator))
    )
      return first;
    // After a statement, the comma may only continue the reason, as in `DUE TO CRANE, ELEV 300FT`.
    return isFirstStatement || hasPredicate(joinSource(separator, end)) ? separator.next : first;
  }
  const source = joinSource(first, end);
  // The line under a heading such as `AIP DEP AND APCH AMD` can belong to the same clause.
  if (FILING_PATTERN.test(source) || INTRODUCTION_PATTERN.test(source))
    return (
      findToken(first.next, end, (token) => token.lineBreakCount > 0 && token.previous.raw === 'AMD') ?? end
    );
  if (!CITATION_PATTERN.test(source)) return first;
  const start = skipCitation(first, end);
  const rest = joinSource(start, end);
  const isIntroduction = /\b(?:FLW|FOLLOWING) (?:AMDT|AMENDMENT|CHANGE)[^:]*:?$/.test(rest);
  if (isIntroduction || INTRODUCTION_PATTERN.test(rest)) return end;
  // An opening citation can end in the title of its section, which names the subject.
  const isTitle = isFirstStatement && /^[A-Z]{3,}(?: [A-Z/][A-Z/-]*| \d\d[LRC]?\b)+\W*$/.test(rest);
  if (isTitle || hasPredicate(rest) || source.startsWith('AMEND PUBLICATIONS:')) return start;
  // A later list item can name the subject of the line under it, which must not pass for part of the item before.
  const headsLine = first.previous.raw === '-' && end.shape === 'word' && end.previous.shape === 'word';
  return headsLine && !isFirstStatement ? first : end;
}

/** Returns where a closing reason or citation starts. A main clause, an exception or text after a colon is no part of it. */
function findClosing(first: Token, end: Token): Token {
  const closing = findToken(
    first.next,
    end,
    ({ raw, next }) => raw === 'DUE' || raw === 'REF' || (raw === 'MODIFIES' && isOneOf(next, 'SUP AIP')),
  );
  if (!closing) return end;
  const head = joinSource(first, closing);
  const tail = joinSource(closing, end);
  const continues =
    /\b(?:EXC|EXCEPT|UNLESS)\b|^DUE.*(?:: ?.|, .*\b(?:WILL|SHALL|MUST)\b)/.test(tail) ||
    (closing.raw === 'DUE' && CHANGE_PATTERN.test(tail));
  return continues || !hasPredicate(head) ? end : closing;
}

function isClosingSymbol(token: Token): boolean {
  // The dash in `READ 220 INSTEAD OF -` is a value, and the plus of `FL100+` means "or above".
  return `)'"%+`.includes(token.raw) || (token.raw === '-' && token.previous.raw === 'OF');
}

function trimEnd(first: Token, end: Token): Token {
  let last = first;
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'symbol' || isClosingSymbol(token)) last = token;
  }
  return last.next;
}

export function toStatement(first: Token, end: Token, isListItem = false): Statement | undefined {
  const start = findToken(first, end, (token) => token.shape !== 'symbol' || isOneOf(token, `( ' "`));
  if (!start) return undefined;
  const trimmedEnd = trimEnd(start, end);
  const source = removeInlineCitations(joinSource(start, trimmedEnd));
  return source ? { first: start, end: trimmedEnd, source, isListItem } : undefined;
}

/** Whether a line after a closing reason or citation only extends it, with a height or more pages. */
function continuesRemark({ first, source, isListItem }: Statement): boolean {
  const startsRunwayRow = first.lineBreakCount > 0 && source.includes('RWY');
  return !(
    isListItem ||
    startsRunwayRow ||
    hasPredicate(source) ||
    /\b(?:EXC|ONLY|FROM)|:|\d{3}\(\d+\)/.test(source)
  );
}

/** Lists the statements of a notice up to its French translation. */
export function listStatements(clauses: readonly Clause[]): Statement[] {
  const statements: Statement[] = [];
  let isInRemark = false;
  for (const clause of clauses.slice(0, MAX_CLAUSE_COUNT)) {
    if (startsFrenchTranslation(clause)) break;
    if (isCanadianAerodromeLine(clause)) continue;
    const start = skipListMarker(clause);
    const first = skipOpening(start, clause.end, statements.length === 0);
    const isEmpty = first === clause.end || first === BOUNDARY;
    const statement = isEmpty
      ? undefined
      : toStatement(first, findClosing(first, clause.end), start !== clause.first);
    if (!statement || (first.raw === 'DUE' && statements.length > 0)) {
      isInRemark =
        statements.length > 0 && (isOneOf(start, 'DUE REF MODIFY NOTAM') || start.next.raw === 'AIP');
    } else if (!(isInRemark && continuesRemark(statement))) {
      statements.push(statement);
      isInRemark = false;
    }
  }
  return statements;
}

export function joinSources(statements: readonly Statement[]): string {
  return statements.map(({ source }) => source).join('\n');
}

/** Also true for a stray foreign word in text that was too short to be marked as foreign. */
function isForeign(token: Token): boolean {
  const { raw, role, classes, next } = token;
  if (!(classes & WordClass.Foreign)) return role === 'foreign';
  if (raw === 'EN' && (next.raw === '-' || next.raw === 'ROUTE')) return false;
  return role === 'text' || role === 'unknown';
}

export function hasForeignText(statements: readonly Statement[]): boolean {
  return statements.some(({ first, end }) => findToken(first, end, isForeign));
}
