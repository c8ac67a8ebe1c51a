import { describeQCode } from '../../../abbreviations/qCodes';
import { findToken } from '../clauses/clauses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import type { NotamCategory } from '../types';
import { WordClass } from '../lexicon/wordClasses';
import type { SummarySource } from './types';

const MAX_DESIGNATOR_TOKEN_COUNT = 9;
const MAX_DESIGNATOR_LENGTH = 5;
/** A facility that the text names later is seldom its whole subject. */
const MAX_SUBJECT_OFFSET = 60;
const STAND_LABELS = { labels: 'STAND STANDS SPOT SPOTS BAY BAYS', noun: 'Stand' };
/** The labels that name the subject of a Q code in the text, by its second and third letters. */
const LABELLED_SUBJECTS: Readonly<Record<string, { labels: string; noun: string }>> = {
  MK: STAND_LABELS,
  MP: STAND_LABELS,
  MN: { labels: 'APN APRON', noun: 'Apron' },
  MR: { labels: 'RWY PISTE PISTA', noun: 'Runway' },
  MX: { labels: 'TWY TWYS TAXIWAY TAXIWAYS', noun: 'Taxiway' },
};
/** Shorter or plainer names than those of the Q code table. */
const SUBJECT_NAMES: Readonly<Record<string, string>> = {
  CA: 'Radio communication',
  GA: 'GNSS',
  GW: 'GNSS',

  LR: 'Aerodrome lighting',

  MW: 'Runway strip or shoulder',
};
const CATEGORY_SUBJECTS: Partial<Record<NotamCategory, string>> = {
  aerodrome: 'Aerodrome',
  airspace: 'Airspace',
  apron: 'Apron',
  communication: 'Communications',
  lighting: 'Lighting',
  navigation: 'Navigation aids',
  obstacle: 'Obstacle',
  procedure: 'Flight procedures',
  runway: 'Runway',
  service: 'Services',
  taxiway: 'Taxiway',
};
/** The Q code subjects that belong to one runway. */
const RUNWAY_EQUIPMENT_PATTERN = /^Q(?:I|L[AC-FH-MPS-TVZ]|M[CDHSTUW]|FT|CP|P[ADIOU])/;

function isDesignator(token: Token): boolean {
  const isCode = token.role === 'identifier' || (hasDigits(token) && token.text === token.raw);
  return isCode && token.raw.length <= MAX_DESIGNATOR_LENGTH;
}

/** Returns the "4 and 5" after `label`, or an empty string when there is no list or a long one. */
function readDesignators(label: Token): string {
  let token = isOneOf(label.next, 'NR NO NUMBER') ? label.next.next : label.next;
  if (!isDesignator(token)) return '';
  let text = token.text;
  for (let count = 1; isOneOf(token.next, ', - / AND TO THRU') && isDesignator(token.next.next); count += 2) {
    if (count >= MAX_DESIGNATOR_TOKEN_COUNT) return '';
    const separator = token.next;
    token = separator.next;
    text += `${separator.gap && ' '}${separator.text}${token.gap && ' '}${token.text}`;
  }
  return isDesignator(token.next) || isOneOf(token.next, '- /') ? '' : text;
}

/** Returns "Stands 4 and 5" when every label of the Q code's subject has the same designators. */
function findLabelledSubject(first: Token, subjectCode: string): string | undefined {
  const subject = LABELLED_SUBJECTS[subjectCode];
  const label = subject && findToken(first, BOUNDARY, (token) => isOneOf(token, subject.labels));
  if (!subject || !label || label.offset > MAX_SUBJECT_OFFSET) return undefined;
  const lists = new Set<string>();
  findToken(label, BOUNDARY, (token) => {
    const designators = isOneOf(token, subject.labels) && readDesignators(token);
    return !!designators && lists.add(designators).size > 1;
  });
  const [list] = lists;
  return list && lists.size === 1 ? `${subject.noun}${/[ ,-]/.test(list) ? 's' : ''} ${list}` : undefined;
}

/** Returns "VOR/DME ABC" for the first navigation aid that the text names with its identifier. */
function findNavaid(first: Token): string | undefined {
  const label = findToken(
    first,
    BOUNDARY,
    (token) => hasClass(token, WordClass.Navaid) && token.next.role === 'identifier',
  );
  if (!label || label.offset > MAX_SUBJECT_OFFSET) return undefined;
  const prefix = label.previous.raw === '/' ? `${label.previous.previous.text}/` : '';
  return `${prefix}${label.text} ${label.next.text}`;
}

function nameRunways(runways: readonly string[]): string | undefined {
  if (runways.length === 0 || runways.length > 2) return undefined;
  return `${runways.length > 1 ? 'runways' : 'runway'} ${runways.join(' and ')}`;
}

/** Names what a notice is about, from its Q code or its category and the designators in its text. */
export function nameSubject({ first, qCode = '', category, runways }: SummarySource): string | undefined {
  const subjectCode = qCode.slice(1, 3);
  const codedSubject =
    subjectCode === 'XX' ? undefined : (SUBJECT_NAMES[subjectCode] ?? describeQCode(qCode)?.subject);
  const namedSubject = qCode.startsWith('QN') ? findNavaid(first) : findLabelledSubject(first, subjectCode);
  const subject = namedSubject ?? codedSubject ?? CATEGORY_SUBJECTS[category];
  const runwayNames = nameRunways(runways);
  if (!runwayNames) return subject;
  if (subject === 'Runway' || subjectCode === 'MR') return runwayNames;
  return RUNWAY_EQUIPMENT_PATTERN.test(qCode) && subject ? `${subject} (${runwayNames})` : subject;
}
