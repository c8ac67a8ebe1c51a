import { findProcedureSubject, removeProcedureNames } from '../amendments/procedureNames';
import { joinList, joinSource, listMatches, removeDuplicates } from '../wording';
import type { ForeignNotice } from './foreignNotice';
import { findPhrase, listPhrases } from './phraseTable';
import { TRIGGER_TOPICS } from './statePhrases';
import { RADIO_STATIONS } from './subjectPhrases';
import { describeCodedSubject, describeLocation, describeRunways } from './subject';

const TREE_PATTERN = /\b(?:ARBRE|ARBOL|ALBER|DREVES|DRZEW|AGAC)/;
const NEW_FREQUENCY_PATTERN = /\b(?:LIRE|NUEVA FREQ)\b\D{0,30}(1\d\d\.\d+)/;
const TEMPORARY_AREA_PATTERN = /\bZONES? (?:REGLEMENTEES?|RESERVEES?|INTERDITES?|DANGEREUSES?) TEMPORAIRE/;
/** `FIR BAGHDAD (ORBB)`. */
const REGION_PATTERN = /\bFIR [A-Z' -]{0,24}\([A-Z]{4}\)/g;
const SUPPLEMENT_PATTERN = /\bSUP [A-Z -]{0,24}(\d+\/\d+)/;
/** An outage of SIDs, STARs or approach procedures. */
const OUTAGE_CODE_PATTERN = /^QP([ADI])A([UW])$/;
const PROCEDURE_KINDS: Readonly<Record<string, string>> = { A: 'STARs', D: 'SIDs', I: 'approach procedures' };
const CONDITION_PATTERN = /\b(?:LORSQUE|QUAND|PENDANT|POUR LES|LIMITES?)\b/;

/** Names the flight information regions of a warning about a conflict zone. */
function summarizeFrenchWarning(source: string): string {
  const regions = listMatches(source, REGION_PATTERN).map((region) => region.slice(-5, -1));
  const airspace =
    regions.length > 0 ? `airspace in FIR ${joinList(removeDuplicates(regions))}` : 'foreign airspace';
  return `Warning to French operators about ${airspace}`;
}

function describeNewFrequency(text: string, frequency: string): string {
  const stations = removeDuplicates(
    listPhrases(text.replace(/\bREF\b.*/, ''), RADIO_STATIONS).map(({ wording }) => wording),
  );
  return `${stations.length === 1 ? stations[0] : 'Radio'} frequency changed to ${frequency} MHz`;
}

function describeTriggerSubject(text: string, qCode: string): string {
  const subject =
    describeCodedSubject('', qCode)?.replace(/^[A-Z][a-z]/, (start) => start.toLowerCase()) ?? 'the AIP';
  return findPhrase(text, TRIGGER_TOPICS)?.wording ?? `concerns ${subject}`;
}

/** Summarises the kinds of notice that one phrase or the Q code identifies, whatever the rest says. */
export function summarizeKnownKind({ statement, text, first, qCode }: ForeignNotice): string | undefined {
  if (text.includes('TRANSPORTEURS AERIENS FRANCAIS')) return summarizeFrenchWarning(joinSource(first));
  const supplement = SUPPLEMENT_PATTERN.exec(text)?.[1];
  const hasTemporaryArea = TEMPORARY_AREA_PATTERN.test(text);
  if (qCode.endsWith('TT')) {
    const subject =
      hasTemporaryArea && !text.includes('TAMPON')
        ? 'temporary airspace restrictions'
        : describeTriggerSubject(text, qCode);
    return `Trigger NOTAM${supplement ? ` - AIP supplement ${supplement}` : ''}: ${subject}`;
  }
  if (supplement && hasTemporaryArea)
    return `Temporary airspace restrictions in AIP supplement ${supplement}`;
  if (qCode.endsWith('CF') || text.startsWith('MODIFICATION FREQ')) {
    const [, frequency, ...rest] = text.split(NEW_FREQUENCY_PATTERN);
    const isSingle = frequency && rest.length === 1 && !text.includes('FREQUENCES');
    return isSingle ? describeNewFrequency(text, frequency) : 'Radio frequencies changed';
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
