import { describeQCode } from './qCodes';
import type { AbbreviationEntry } from './types';

/** Presents a NOTAM Q code as a glossary entry. Both halves of `code` must be assigned. */
export function createQCodeEntry(code: string): AbbreviationEntry | undefined {
  const { subject, condition, text } = describeQCode(code) ?? {};
  if (!subject || !condition || !text) return undefined;
  const explanation = `A NOTAM Q code. ${code.slice(1, 3)} is the subject (${subject}) and ${code.slice(3)} is its condition (${condition}).`;
  return {
    abbreviation: code,
    senses: [{ meaning: text, category: 'notam', explanation }],
    tier: 3,
    related: ['NOTAM'],
  };
}
