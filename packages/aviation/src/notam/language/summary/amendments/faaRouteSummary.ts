import { findToken } from '../../clauses/clauses';
import { BOUNDARY, type Token } from '../../tokens';
import { describeExceptions, joinList, joinSource, listMatches } from '../wording';
import { quoteAmendment } from './quotations';
import { toStatement } from './statements';

const AIRWAY = '[A-Z]{1,2}\\d{1,4}R?';
const HEADING_PATTERN = /^(?:\w{3} )?(?:[A-Z]{2} ?\.\. ?)*(?:ROUTE|SPECIAL)(?: Z[A-Z]{2})+ ?\. ?/;
const AIRWAYS_PATTERN = new RegExp(`^${AIRWAY}(?:, ?${AIRWAY})* `);
const SENTENCE_START_PATTERN = new RegExp(`\\. (?=${AIRWAY}[, ])`);
/** `SALEM (SLM) VORTAC, OR R-090` or `BAKOL INT, OR`. */
const POINT =
  "(?:[A-Z .'/-]+\\((\\w{2,3})\\) [A-Z/]+|([A-Z]{5})(?: INT| WP| FIX)?)(?:, [A-Z]{2})?(?: R-\\d+)?";
const FIX_PATTERN = new RegExp(`^${AIRWAY} ${POINT} DME REQUIRED`);
const SEGMENT_PATTERN = new RegExp(`^${POINT} TO ${POINT}[,.]? (.*)`);
/** The state after the name of a point, in the plain text. */
const STATE_PATTERN = /, (?:[A-Z]{2}|or|in)(?= |$)/g;
const ALTITUDE_PATTERN = /\b(?:MEA|MOCA|MCA|MRA|MAA)\b(?! (?:NA|GAP)\b)/g;
const WITHDRAWN_ALTITUDE_PATTERN = /\b(?:MEA|MOCA|MCA|MRA)(?= NA\b)/g;
const PLAIN_ALTITUDE_PATTERN = /^(?:(?:GNSS )?(?:MEA|MOCA|MAA) \d+,? ?)+$/;

export const RNAV_EXCEPTION_PATTERN =
  /\bEXC(?:EPT)? FOR (?:ACFT|AIRCRAFT) EQUIPPED WITH (?:SUITABLE )?RNAV(?: SYSTEMS?)? WITH GPS/;
export const RNAV_EXCEPTION = ' except with suitable RNAV and GPS';

/** Returns undefined for a change of another kind. */
function describeEffect(sentences: string): string | undefined {
  const exception = RNAV_EXCEPTION_PATTERN.test(sentences) ? RNAV_EXCEPTION : describeExceptions(sentences);
  const altitudes = joinList(listMatches(sentences, ALTITUDE_PATTERN));
  const withdrawn = joinList(listMatches(sentences, WITHDRAWN_ALTITUDE_PATTERN));
  const effects = [
    /(?<!MEA|MOCA|MCA|MRA) (?:NA|NOT AUTHORIZED)\b/.test(` ${sentences}`) && `not authorised${exception}`,
    /\bUNUSABLE/.test(sentences) && `unusable${exception}`,
    /(?<!OR )\bDME REQUIRED/.test(sentences) && `DME required${exception}`,
    /\bATC ASSIGNED ONLY/.test(sentences) && 'ATC assigned only',
    withdrawn && `${withdrawn} not authorised`,
    altitudes && `${altitudes} changed`,
    sentences.includes('MEA GAP') && 'gap in navigation signal coverage (MEA gap)',
    /\b(?:CHANGE|CHART|ADD) COP|COP MOVED/.test(sentences) && 'changeover point changed',
  ].filter((effect) => effect);
  const text = effects.join('; ');
  if (!text) return undefined;
  return text.includes(exception) ? text : text + exception;
}

/** Removes the reason that follows a change: `ABC VOR R-090 UNUSABLE`. */
function removeReason(change: string): string {
  return change.replace(/[.,] \w{3} (?:VOR|TACAN|NDB|DME|R-\d).*|\. TEMP.*|\.$/, '');
}

/** Quotes the sentence after the heading, provided that only its reason follows. */
function quoteChange(first: Token): string | undefined {
  const start = findToken(first, BOUNDARY, ({ raw }) => AIRWAYS_PATTERN.test(`${raw} `));
  if (!start) return undefined;
  const end = findToken(start, BOUNDARY, ({ raw }) => raw === '.') ?? BOUNDARY;
  const statement = removeReason(joinSource(end)) === '' && toStatement(start, end);
  return statement
    ? quoteAmendment([statement])
        ?.replace(STATE_PATTERN, '')
        .replace(/ except for aircraft equipped with suitable RNAV systems? with GPS/, RNAV_EXCEPTION)
    : undefined;
}

/** Summarises an FAA notice that opens with `ROUTE ZNY.`; undefined for any other. */
export function summarizeFaaRoute(first: Token): string | undefined {
  const source = joinSource(first);
  const body = source.replace(HEADING_PATTERN, '');
  if (body === source || !AIRWAYS_PATTERN.test(body)) return undefined;
  const changes = body.split(SENTENCE_START_PATTERN).map(removeReason);
  const airways = listMatches(changes.map((change) => AIRWAYS_PATTERN.exec(change)?.[0]).join(' '), /\w+/g);
  const label = airways.length > 1 ? 'airways' : 'airway';
  const subject = `${label} ${joinList(airways)}`;
  const text = changes.join('. ');
  const segment = changes.length === 1 ? SEGMENT_PATTERN.exec(text.replace(AIRWAYS_PATTERN, '')) : null;
  const change = segment?.[5] ?? '';
  if (segment && !/\b(?:FROM|BEYOND|BELOW|ABOVE|TO)\b|BOUND/.test(change)) {
    const effect = PLAIN_ALTITUDE_PATTERN.test(change) ? change : describeEffect(change);
    if (effect)
      return `${subject} from ${segment[1] ?? segment[2]} to ${segment[3] ?? segment[4]}: ${effect}`;
  }
  const quote = changes.length === 1 && quoteChange(first);
  if (quote) return `${label} ${quote}`;
  const fix = changes.length === 1 ? FIX_PATTERN.exec(text) : null;
  return `${subject}${fix ? ` at ${fix[1] ?? fix[2]}` : ''}: ${describeEffect(text)?.replace(/^(?:not authorised|unusable)/, 'partly $&') ?? 'published data amended'}`;
}
