import { describeQCode } from '../../../abbreviations/qCodes';
import type { NotamCategory } from '../types';
import { nameRunways } from './amendments/procedureNames';
import type { SummarySource } from './types';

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

/** Names what a notice is about, from its Q code or its category and its runways. */
export function nameSubject({ qCode = '', category, runways }: SummarySource): string | undefined {
  const subjectCode = qCode.slice(1, 3);
  const codedSubject =
    subjectCode === 'XX' ? undefined : (SUBJECT_NAMES[subjectCode] ?? describeQCode(qCode)?.subject);
  const subject = codedSubject ?? CATEGORY_SUBJECTS[category];
  if (runways.length === 0 || runways.length > 2) return subject;
  const runwayNames = nameRunways(runways);
  if (subject === 'Runway' || subjectCode === 'MR') return runwayNames;
  return RUNWAY_EQUIPMENT_PATTERN.test(qCode) && subject ? `${subject} (${runwayNames})` : subject;
}
