import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { endsPhrase } from './context';
import type { ReadingTable } from './readings';

const DATE_LEADS = 'EVERY EACH EXC EXCEPT ON AND TO FM FROM TIL UNTIL IN OF UTC LOCAL LAST FIRST';

function isDatePart(token: Token): boolean {
  return hasDigits(token) || hasClass(token, WordClass.Weekday | WordClass.Month | WordClass.Closed);
}

function isOutsideDate({ previous, next }: Token): boolean {
  const before = previous.shape === 'symbol' && previous.raw !== '.' ? previous.previous : previous;
  const after = next.shape === 'symbol' && next.raw !== '.' ? next.next : next;
  return !isDatePart(before) && !isDatePart(after) && next.raw !== ':' && !isOneOf(previous, DATE_LEADS);
}

function isMonthOfMay({ previous, next }: Token): boolean {
  if (isOneOf(next, 'BE NOT ONLY HAVE ALSO')) return false;
  if (next.shape !== 'word' || isOneOf(next, 'TO AND UNTIL TIL') || isOneOf(previous, 'OF IN UNTIL'))
    return true;
  const followsDay =
    previous.shape === 'number' && previous.role !== 'identifier' && previous.raw.length <= 2;
  if (!followsDay) return false;
  return (
    hasClass(next, WordClass.Function | WordClass.Weekday | WordClass.Closed) ||
    next.gap === '\n' ||
    isOneOf(previous.previous, 'FOR ON OF FM FROM UNTIL TIL TO WEF')
  );
}

/** The days, months and units of time whose spelling has another use. */
export const CALENDAR_READINGS: ReadingTable = {
  EST: [
    { text: 'estimated', after: 'UTC WIND INFO' },
    { text: 'estimated', before: 'ASCENT DURATION TIME HGT ALT' },
    { text: 'EST', when: ({ previous }) => !hasDigits(previous) },
  ],
  // MAR is also the Spanish for "sea" and the French for "Tuesday".
  MAR: [{ text: 'MAR', when: isOutsideDate }],
  MAY: [{ text: 'May', when: isMonthOfMay }],
  // After a number, MIN is read as a unit before these readings apply.
  MIN: [
    { text: 'minute', after: 'PER BY / ONE' },
    { text: 'minutes', after: 'TWO THREE FOUR FIVE TEN FIFTEEN TWENTY THIRTY FEW' },
    { text: 'minutes', after: ')', when: ({ previous }) => previous.previous.shape === 'number' },
    { text: 'minimum' },
  ],
  // `(SAT CAT I)` is a misspelling of SA.
  SAT: [
    { text: 'SAT', after: '(', before: 'CAT' },
    { text: 'SAT', when: isOutsideDate },
  ],
  SUN: [{ text: 'sun', after: 'THE', when: (token) => endsPhrase(token) || isOutsideDate(token) }],
};
