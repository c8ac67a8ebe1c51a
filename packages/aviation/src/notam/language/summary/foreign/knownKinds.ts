import { findProcedureSubject, removeProcedureNames } from '../amendments/procedureNames';
import type { ForeignNotice } from './foreignNotice';
import { findPhrase } from './phraseTable';
import { OPERATOR_REQUESTS, TRIGGER_TOPICS } from './statePhrases';
import { describeCodedSubject, describeLocation, describeRunways } from './subject';

const TREE_PATTERN = /\b(?:ARBRE|ARBOL|ALBER|DREVES|DRZEW|AGAC)/;
const NEW_FREQUENCY_PATTERN = /\b(?:LIRE|NUEVA FREQ)\b\D{0,30}(1\d\d\.\d+)/;
const TEMPORARY_AREA_PATTERN = /\bZONES? (?:REGLEMENTEES?|RESERVEES?|INTERDITES?|DANGEREUSES?) TEMPORAIRE/;
const NO_ALTERNATE_PATTERN = /\bNE PEUT (?:PAS )?ETRE (?:PRIS|CHOISI|RETENU)\b[^.:]{0,30}DEGAGEMENT/;
const SUPPLEMENT_PATTERN = /\bSUP [A-Z -]{0,24}(\d+\/\d+)/;
/** An outage of SIDs, STARs or approach procedures. */
const OUTAGE_CODE_PATTERN = /^QP([ADI])A([UW])$/;
const PROCEDURE_KINDS: Readonly<Record<string, string>> = { A: 'STARs', D: 'SIDs', I: 'approach procedures' };
const REGION_PATTERN = /\bFIR [A-Z -]+\(([A-Z]{4})\)/;
const CONDITION_PATTERN = /\b(?:LORSQUE|QUAND|PENDANT|POUR LES|LIMITES?)\b/;

function describeTriggerSubject(text: string, qCode: string): string {
  const subject =
    describeCodedSubject('', qCode)?.replace(/^[A-Z][a-z]/, (start) => start.toLowerCase()) ?? 'the AIP';
  return findPhrase(text, TRIGGER_TOPICS)?.wording ?? `concerns ${subject}`;
}

/** Summarises a French warning about foreign airspace by its first request. */
function summarizeOperatorRequest(text: string): string {
  const request = findPhrase(text, OPERATOR_REQUESTS);
  const region = request && REGION_PATTERN.exec(text.slice(request.end))?.[1];
  return region
    ? `French operators asked ${request.wording} FIR ${region}`
    : 'Warning to French operators about foreign airspace';
}

/** Summarises the kinds of notice that one phrase or the Q code identifies, whatever the rest says. */
export function summarizeKnownKind({ statement, text, qCode }: ForeignNotice): string | undefined {
  const supplement = SUPPLEMENT_PATTERN.exec(text)?.[1];
  const hasTemporaryArea = TEMPORARY_AREA_PATTERN.test(text);
  if (qCode.endsWith('TT')) {
    const subject =
      hasTemporaryArea && !text.includes('TAMPON')
        ? 'temporary airspace restrictions'
        : describeTriggerSubject(text, qCode);
    return `Trigger NOTAM${supplement ? ` - AIP supplement ${supplement}` : ''}: ${subject}`;
  }
  if (text.includes('DEMANDE AUX TRANSPORTEURS AERIENS FRANCAIS')) return summarizeOperatorRequest(text);
  if (NO_ALTERNATE_PATTERN.test(text) && qCode.startsWith('QFA'))
    return `Aerodrome not available as an alternate${text.includes('SAUF') ? ', with exceptions' : ''}`;
  if (supplement && hasTemporaryArea)
    return `Temporary airspace restrictions in AIP supplement ${supplement}`;
  if (qCode.endsWith('CF') || text.startsWith('MODIFICATION FREQ')) {
    const [, frequency, ...rest] = text.split(NEW_FREQUENCY_PATTERN);
    const isSingle = frequency && rest.length === 1 && !text.includes('FREQUENCES');
    const station = /\bTWR\b.*\bLIRE\b/.test(statement) ? 'Tower' : 'Radio';
    return isSingle ? `${station} frequency changed to ${frequency} MHz` : 'Radio frequencies changed';
  }
  if (qCode === 'QOBCE') {
    const location = describeLocation(statement);
    return `Obstacle${TREE_PATTERN.test(text) ? ': trees' : ''}${location ? ` near ${location}` : ''}`;
  }
  if (qCode !== 'QMDCH' && qCode !== 'QPMCH') return undefined;
  const minima =
    /TKOF|DECOLLAGE/.test(statement) && !statement.includes('ATTERRISSAGE') ? 'Take-off' : 'Operating';
  const runways = describeRunways(text);
  return `${qCode === 'QMDCH' ? 'Declared distances' : `${minima} minima`}${runways ? ` of ${runways}` : ''} changed`;
}

/** Says "some", unless the text has no number or designator beside the names of its SIDs or STARs. */
export function summarizeProcedureOutage({ statement, text, qCode }: ForeignNotice): string | undefined {
  const [, subjectLetter = '', conditionLetter] = OUTAGE_CODE_PATTERN.exec(qCode) ?? [];
  const kind = PROCEDURE_KINDS[subjectLetter];
  if (!kind || /\bLV[PO]\b/.test(statement)) return undefined;
  const runways = describeRunways(text.replace(/\bCAUSE\b.*?(?:\bREF\b|$)/, ''));
  const outage = conditionLetter === 'W' ? 'withdrawn' : 'not available';
  const state = CONDITION_PATTERN.test(statement) ? 'restricted' : outage;
  const source = `${kind.slice(0, -1)} ${text.replace(/\b(?:REF|GLEJ)\b.*|\b(?:VPS|PISTE) ?\d\d[LRC]?/g, '')}`;
  const subject =
    subjectLetter === 'I' || /\d/.test(removeProcedureNames(source))
      ? undefined
      : findProcedureSubject(source, source);
  return `${subject?.isNamed ? subject.text : `Some ${kind}`}${runways ? ` for ${runways}` : ''} ${state}`;
}
