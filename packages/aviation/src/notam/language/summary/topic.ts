import { describeQCode } from '../../../abbreviations/qCodes';

/** Subjects that tell no more than the location of the notice does. */
const GENERIC_SUBJECT_PATTERN = /^Q(?:XX|FA|AF|OA)/;

function toRunningText(subject: string): string {
  return /^.[A-Z]/.test(subject) ? subject : subject.charAt(0).toLowerCase() + subject.slice(1);
}

/** Returns ` (runway 09)` for one or two runways. */
function describeRunways(runways: readonly string[]): string {
  if (runways.length === 0 || runways.length > 2) return '';
  return ` (runway${runways.length > 1 ? 's' : ''} ${runways.join(' and ')})`;
}

/** Returns the subject of the Q code with its runways, for use within a sentence, unless it is generic. */
export function describeSubject(qCode: string | undefined, runways: readonly string[]): string | undefined {
  const subject = qCode && !GENERIC_SUBJECT_PATTERN.test(qCode) ? describeQCode(qCode)?.subject : undefined;
  if (subject === 'Runway' && runways.length === 1) return `runway ${runways[0]}`;
  return subject && toRunningText(subject) + describeRunways(runways);
}

/** Returns the topic of a Q code that needs no condition: a trigger NOTAM or a navigation warning. */
export function describeTopic(qCode = ''): string | undefined {
  const subject = qCode.startsWith('QXX') ? undefined : describeQCode(qCode)?.subject;
  if (!subject) return undefined;
  if (qCode.endsWith('TT')) return `Trigger NOTAM: ${toRunningText(subject)}`;
  return qCode.startsWith('QW') ? `Navigation warning: ${toRunningText(subject)}` : undefined;
}
