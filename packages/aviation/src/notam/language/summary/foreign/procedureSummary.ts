import { describeRunways } from './subject';

/** An outage of SIDs, STARs or approach procedures. */
const OUTAGE_CODE_PATTERN = /^QP([ADI])A([UW])$/;
const PROCEDURE_KINDS: Readonly<Record<string, string>> = { A: 'STARs', D: 'SIDs', I: 'approach procedures' };
const CONDITION_PATTERN = /\b(?:LORSQUE|QUAND|PENDANT|POUR LES|LIMITES?)\b/;

/** Says "some", since a notice can name procedures in too many ways to list them all. */
export function summarizeProcedureOutage(statement: string, text: string, qCode: string): string | undefined {
  const [, subjectLetter = '', conditionLetter] = OUTAGE_CODE_PATTERN.exec(qCode) ?? [];
  const kind = PROCEDURE_KINDS[subjectLetter];
  if (!kind || /\bLV[PO]\b/.test(statement)) return undefined;
  const runways = describeRunways(text.replace(/\bCAUSE\b.*?(?:\bREF\b|$)/, ''));
  const outage = conditionLetter === 'W' ? 'withdrawn' : 'not available';
  const state = CONDITION_PATTERN.test(statement) ? 'restricted' : outage;
  return `Some ${kind}${runways ? ` for ${runways}` : ''} ${state}`;
}
