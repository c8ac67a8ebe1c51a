import type { Clause } from '../../clauses';
import { isOneOf } from '../../tokens';
import { WordClass } from '../../wordClasses';
import { describeSubject } from '../topic';
import type { SummarySource } from '../types';
import { hasForeignText, joinSources, listStatements, quoteHeadline, quoteStatements } from './statements';
import { describeTopics } from './topics';
import { joinSource } from './wording';

const MAX_OPENING_CLAUSE_COUNT = 4;
const CORRECTION_PATTERN =
  /\b(?:(?:TO|SHOULD|SHALL|MUST|NOW) READ|READ\b.*\bINSTEAD|IT SAYS|AMEND PUBLICATIONS?|HAND AMEND)\b|^(?:AMEND|AMD)\b|\bREAD ?:|\bAMD$/m;

/** A section of the AIP that can be about anything. */
const GENERAL_HEADLINE_PATTERN = /regulations|flight procedures|additional information|remarks|facilities/i;

function mayBeCorrection({ first, end, classes }: Clause): boolean {
  return (
    (classes & WordClass.Correction) !== 0 || isOneOf(first, 'AMEND HAND WHERE') || end.previous.raw === 'AMD'
  );
}

/** Summarises a correction to the AIP or to a chart; undefined for any other notice. */
export function summarizeCorrection({ clauses, qCode, runways }: SummarySource): string | undefined {
  if (!clauses.some((clause, index) => index < MAX_OPENING_CLAUSE_COUNT && mayBeCorrection(clause)))
    return undefined;
  const opening = clauses
    .slice(0, MAX_OPENING_CLAUSE_COUNT)
    .map(({ first, end }) => joinSource(first, end))
    .join('\n');
  if (!CORRECTION_PATTERN.test(opening)) return undefined;
  const statements = listStatements(clauses);
  if (hasForeignText(statements.slice(0, 1))) return undefined;
  const quote = quoteStatements(statements);
  if (quote) return quote;
  const headline = quoteHeadline(statements);
  if (headline && !GENERAL_HEADLINE_PATTERN.test(headline)) return headline;
  const topics = describeTopics(joinSources(statements.slice(headline ? 1 : 0)));
  if (headline) return topics ? `${headline}: ${topics}` : headline;
  const subject = topics ?? describeSubject(qCode, runways) ?? describeTopics(opening);
  return `Correction to the published data${subject ? `: ${subject}` : ''}`;
}
