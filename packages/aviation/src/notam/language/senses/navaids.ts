import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { isDistance } from './context';
import type { ReadingTable } from './readings';

/** The numbers of the CH-47 and other transport helicopters. */
const HELICOPTER_MODEL_PATTERN = /^(?:46|47|53|14[6-9])$/;

function isLocalizer({ previous, next }: Token): boolean {
  if (isOneOf(next, 'AT IN WI FLW FOLLOWING') || isDistance(next)) return false;
  const following = next.lexeme.form === 'unlisted' ? next.next : next;
  return (
    previous.role === 'identifier' ||
    isOneOf(previous, 'ILS NAV THE OF FOR IN') ||
    hasClass(following, WordClass.RunwayLabel | WordClass.Outage | WordClass.Negation) ||
    isOneOf(next, "' BC ONLY FREQ IDENT ANTENNA APCH APPROACH COURSE") ||
    /^(?:\d\d[LRC]?$|1[01]\d\.)/.test(following.raw)
  );
}

/** The spellings that can name a radio aid, its channel or its identifier. */
export const NAVAID_READINGS: ReadingTable = {
  BC: [{ text: 'back course', after: 'LOC DME' }],
  CH: [
    { text: 'CH', when: ({ next }) => next.isAttached && HELICOPTER_MODEL_PATTERN.test(next.raw) },
    { text: 'channel', after: 'VIA SRY PRI SINGLE DUAL ALTN STBY STANDBY MAIN KHZ' },
    {
      text: 'CH',
      when: ({ next }) => next.shape !== 'number' && !/^\d+[XY]$/.test(next.raw) && !isOneOf(next, ': /'),
    },
  ],
  DRG: [{ text: 'DRG', when: ({ previous }) => hasClass(previous, WordClass.Navaid) }],
  // `ILS OR LOC Z` names a procedure, and some offices write LOC for "located" or "location".
  LOC: [
    { text: 'LOC', after: 'OR O - /' },
    { text: 'LOC', before: '- / S T U V W X Y Z' },
    { text: 'located', after: '. , OBST CRANE', before: 'AT IN' },
    { text: 'located at', after: 'LGTD ELIMINATED', before: 'FLW FOLLOWING' },
    { text: 'located', after: 'LGT CTN', before: 'A AT IN ON WI' },
    {
      text: 'located at',
      after: 'CRANE MAST HEIGHT HGT LGTD UNSERVICEABLE',
      when: ({ next }) => /^[NS]?\d{4}/.test(next.raw),
    },
    { text: 'localiser', when: isLocalizer },
  ],
  MM: [
    { text: 'middle marker', after: 'ILS' },
    { text: 'middle marker', when: ({ next }) => next.raw === 'FREQ' || /^D\d+\.\d/.test(next.raw) },
    { text: 'middle marker', when: ({ next }) => hasClass(next, WordClass.Outage | WordClass.RunwayLabel) },
  ],
  WO: [{ text: 'WO', when: ({ previous }) => hasClass(previous, WordClass.Navaid) }],
};
