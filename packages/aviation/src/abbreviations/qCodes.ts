import { Q_CODE_CONDITIONS } from './qCodeConditions';
import { Q_CODE_SUBJECTS } from './qCodeSubjects';

export interface QCodeDescription {
  /** The upper-case code, such as `QMRLC`. */
  code: string;
  /** Absent when the second and third letters are not in the table. */
  subject?: string;
  /** Absent when the fourth and fifth letters are not in the table. */
  condition?: string;
  /** Both parts as one phrase, such as "Runway: closed". */
  text: string;
}

/** Returns undefined unless `input` is Q and four letters of which at least one pair is assigned. */
export function describeQCode(input: string): QCodeDescription | undefined {
  const code = input.trim().toUpperCase();
  if (!/^Q[A-Z]{4}$/.test(code)) return undefined;
  const subject = Q_CODE_SUBJECTS[code.slice(1, 3)];
  const condition = Q_CODE_CONDITIONS[code.slice(3)];
  if (!subject && !condition) return undefined;
  if (subject && subject === condition) return { code, subject, condition, text: subject };
  const text = `${subject ?? 'Unknown subject'}: ${lowerCaseInitial(condition ?? 'Unknown condition')}`;
  return { code, subject, condition, text };
}

function lowerCaseInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
