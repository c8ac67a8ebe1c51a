import { type Clause, containsWord, findToken } from '../clauses/clauses';
import { BOUNDARY, isOneOf, type Token } from '../tokens';
import { isContactDetail, isLimit } from './details';
import { hasVerb, isDenial, isPredicate } from './predicates';
import { isBareCitation } from './references';
import { joinSource } from './wording';

/** Matches the first words of a statement, as written. */
const BOILERPLATE_PATTERN = new RegExp(
  `^(?:${[
    // A request to update a publication.
    String.raw`(?:AMEND|AMD|MODIFY|UPDATE|INSERT|CORRECT) (?:.*ACCORDINGLY|.*AD ?2\.|PUBLICATIONS?\W*$|(?:\S+ )?(?:E?AIP|ERSA|ENR|EN.?ROUTE|DAP|DAH|INTEGRATED))`,
    // A pointer to more information.
    String.raw`(?:FOR )?(?:FURTHER|MORE|ADDITIONAL|ADDN) (?:INFO|DETAIL)|FOR (?:INFO|DETAIL|LATEST)|LATEST PUBLICATIONS|\w+ AIP(?:,| INSERT| MODIF| AMEND)`,
    // How the notice is filed.
    String.raw`THIS NOTAM (?:REPLACES|CANCELS|SUPERSEDES|IS ISSUED|WILL)|THE \w+ (?:VERSION )?OF THIS|(?:MIL )?NOTAM (?:ISSUED|WILL BE INC)|END PART|(?:[A-Z]{2,4}|\d{4}-\d+)-[\d/-]{3,}\w*\.?$`,
    String.raw`.* (?:NOTAM OFFICE|NOF) DISCLAIMS|THIS (?:AERONAUTICAL )?INFO\w* WILL BE|THE EXACT TIME OF NEXT`,
    // A remark that nothing else changes.
    String.raw`(?:ALL |THE )?(?:OTHERS?|REST)(?: \w+)? (?:REMAINS?(?: UNCHANGED)?|UNCHANGED)\W*$`,
    // Where the content is or will be published.
    String.raw`THIS (?:AIP )?SUP\w*(?: AIP)? IS AV|(?:THE )?AIP WILL BE|(?:\w+ ){1,3}WILL BE INC\w+ IN(?:TO)? (?:\w+ ){0,2}AI[PR]|INF\w* INCORP`,
  ].join('|')})`,
);
/** A call for caution that names no hazard. */
const CAUTION_PATTERN =
  /^(?:(?:ALL )?(?:PILOTS?|ACFT|CREWS?) (?:ARE |SHALL |SHOULD )?(?:ADZ |ADVISED |REQ )?(?:TO )?)?(?:EXER(?:CISE)? |USE |TAKE )?(?:CTN|CAUTION)(?: IS)?(?: ADZ| ADVISED| RECOMMENDED)?(?:\W*$| (?:DRG|DURING|WHILE|WHEN|ON|FOR) (?:LDG|LANDING|TKOF|TAKE))/;
/** `THIS NOTAM REPLACES A0001/26`, with nothing after the number. */
const REPLACEMENT_PATTERN = /^THIS NOTAM REPLACES (?:\w+ ){0,3}\w+\/\d+\.?$/;
const MAX_OPENING_TOKEN_COUNT = 9;

function readOpening(start: Token, end: Token): string {
  let tokenCount = 0;
  return joinSource(start, findToken(start, end, () => ++tokenCount > MAX_OPENING_TOKEN_COUNT) ?? end);
}

/** Whether `clause` starts the closing disclaimer of an office that publishes a notice for another. */
export function startsDisclaimer({ first, end }: Clause): boolean {
  return first.raw === 'THIS' && readOpening(first, end).startsWith('THIS NOTAM IS BEING DISSEMINATED');
}

function isStatementMark(token: Token): boolean {
  return isPredicate(token) || isLimit(token) || token.raw === ':';
}

function isContactLine(start: Token, end: Token): boolean {
  const contact = findToken(start, end, isContactDetail);
  return (
    contact !== undefined && (isOneOf(start, 'CTC CONTACT INFO INFORMATION') || !hasVerb(start, contact))
  );
}

/**
 * Whether a summary can omit the tokens from `start` up to `end`: a bare citation, or after the first statement a
 * contact, boilerplate or a call for caution.
 */
export function isOmissible(start: Token, end: Token, isFirst: boolean): boolean {
  if (isBareCitation(start, end)) return true;
  if (isFirst) return start.raw === 'THIS' && REPLACEMENT_PATTERN.test(joinSource(start, end));
  // The title in a closing citation can have any length.
  if (start.raw === 'REF' && end === BOUNDARY && !findToken(start, end, isStatementMark)) return true;
  if (start.raw === 'REF' && containsWord(start, 'INCORPORATED', end)) return !findToken(start, end, isLimit);
  const opening = readOpening(start, end);
  if (CAUTION_PATTERN.test(opening)) return !findToken(start, end, isDenial);
  return (BOILERPLATE_PATTERN.test(opening) || isContactLine(start, end)) && !findToken(start, end, isLimit);
}
