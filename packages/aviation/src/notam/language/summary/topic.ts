import { describeQCode } from '../../../abbreviations/qCodes';

/** Subjects that tell no more than the location of the notice does. */
const GENERIC_SUBJECT_PATTERN = /^Q(?:XX|FA|AF|OA)/;

/** Conditions that complete any subject. Offices use the others too loosely to add them to the text. */
const PLAIN_CONDITION_PATTERN = /(?:AH|CH|R[DRT]CA)$/;

/** Whether the Q code says both what the notice is about and what happens to it. */
export function isSpecificQCode(qCode = ''): boolean {
  const description = describeQCode(qCode);
  const isAboutAirspace = qCode.startsWith('QAF') || qCode.startsWith('QRO');
  return !!description?.subject && !!description.condition && !qCode.includes('XX') && !isAboutAirspace;
}

/** Returns the condition of the Q code, when it can follow a subject that the text names. */
export function describeCondition(qCode = ''): string | undefined {
  return PLAIN_CONDITION_PATTERN.test(qCode) ? describeQCode(qCode)?.condition?.toLowerCase() : undefined;
}

function toRunningText(subject: string): string {
  return /^.[A-Z]/.test(subject) ? subject : subject.charAt(0).toLowerCase() + subject.slice(1);
}

/** Returns ` (runway 09)` for one or two runways. */
export function describeRunways(runways: readonly string[]): string {
  if (runways.length === 0 || runways.length > 2) return '';
  return ` (runway${runways.length > 1 ? 's' : ''} ${runways.join(' and ')})`;
}

/** Returns the subject of the Q code with its runways, for use within a sentence, unless it is generic. */
export function describeSubject(qCode: string | undefined, runways: readonly string[]): string | undefined {
  const subject = qCode && !GENERIC_SUBJECT_PATTERN.test(qCode) ? describeQCode(qCode)?.subject : undefined;
  if (subject === 'Runway' && runways.length === 1) return `runway ${runways[0]}`;
  return subject && toRunningText(subject) + describeRunways(runways);
}

/** Returns the Q code in words, for a notice whose text gives no usable summary. */
export function describeTopic(qCode: string | undefined): string | undefined {
  const description = describeQCode(qCode ?? '');
  if (!description?.subject || description.code.startsWith('QXX')) return undefined;
  const { code, subject, condition, text } = description;
  if (code.endsWith('TT')) return `Trigger NOTAM: ${toRunningText(subject)}`;
  if (code.startsWith('QW')) return `Navigation warning: ${toRunningText(subject)}`;
  if (code.endsWith('LW')) return subject;
  return condition && !code.endsWith('XX') ? text : `${subject} notice`;
}
