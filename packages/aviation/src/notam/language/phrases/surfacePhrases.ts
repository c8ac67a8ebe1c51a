import { WordClass } from '../lexicon/wordClasses';
import { isModifier } from '../senses/context';
import { hasClass, isOneOf, type Token } from '../tokens';
import { omit, type PhraseRule, replaceSpace } from './phraseRule';

const SNOW_OBSTRUCTIONS = 'SNOWBANKS SNOWDRIFTS SNOWPILES BERMS DRIFTS WINDROWS';
const WORK_KINDS = `CONST SN SNOW GRASS MOWING OPN SFC HVY RESURFACING SURVEYING PAINTING STEEL RUBBER LINE CRACK
  TRENCHING EXCAVATION ELECTRICAL SWEEPING PAVEMENT MAINT MEN IRREGULAR WILDLIFE`;
const SURFACE_REMARKS = 'DEICED PLOWED SWEPT SANDED SCARIFIED BA REMAINDER OBS';

/** Separates the parts of a surface report: `5/5/5 100 PCT WET DEICED SOLID 2FT BERMS BA GOOD`. */
const punctuateSurfaceReport: PhraseRule = (keyword) => {
  for (let token = keyword.next.next; token.gap !== '\n' && token.shape !== 'boundary'; token = token.next) {
    const { previous, next } = token;
    if (token.raw === '.' || hasClass(token, WordClass.SurfaceReport)) return;
    if (token.gap !== ' ' || previous.shape === 'symbol' || previous.raw === 'AND') continue;
    const followsCodes = previous.raw.length === 1 && previous.previous.previous.previous.raw === '/';
    const isObstruction =
      token.shape === 'code' && (isOneOf(next, SNOW_OBSTRUCTIONS) || next.next.raw === 'PILES');
    if (followsCodes || isObstruction || isOneOf(token, SURFACE_REMARKS)) token.gap = ', ';
  }
};

/** `TWY A WIP GRASS CUTTING` has a subject, and then the kind of work. */
const punctuateWork: PhraseRule = (work) => {
  const { previous, next } = work;
  introduceReason(work);
  if (next.gap !== ' ' || !isOneOf(next, WORK_KINDS)) return;
  const hasSubject =
    previous.shape !== 'symbol' && previous.shape !== 'boundary' && !hasClass(previous, WordClass.Function);
  if (hasSubject && work.gap === ' ') work.gap = ': ';
  next.gap = ', ';
};

/** `WIP CONST EAST SHOULDER`. */
const rewordConstructionWork: PhraseRule = (construction) => {
  const { previous, next } = construction;
  introduceReason(construction);
  if (previous.raw !== 'WIP' || next.raw === 'OF') return;
  previous.text = `construction ${previous.text}`;
  omit(construction);
  if (next.shape === 'word' && !hasClass(next, WordClass.Function | WordClass.Locator))
    replaceSpace(next, ', ');
};

/** `CLSD LGTD AND BARRICADED`. */
const separateMarkingStatus: PhraseRule = (barricaded) => {
  const { previous } = barricaded;
  const first = previous.raw === 'AND' && previous.previous.raw === 'LGTD' ? previous.previous : barricaded;
  const lead = first.previous;
  if (first.gap !== ' ' || lead.shape === 'symbol' || hasClass(lead, WordClass.Function)) return;
  if (!isModifier(barricaded)) first.gap = ', ';
};

/** `CLSD WIP` and `U/S MAINT` give a reason. */
function introduceReason(reason: Token): void {
  if (reason.gap === ' ' && isOneOf(reason.previous, 'CLSD U/S WITHDRAWN')) reason.gap = ' for ';
}

/** `TWY A SAFETY AREA IRREGULAR SFC EAST SIDE` has a subject, its condition and then the location. */
const introduceSurfaceCondition: PhraseRule = (condition) => {
  const { previous, next } = condition;
  if (next.raw !== 'SFC') return;
  const endsSubject = previous.role === 'identifier' || isOneOf(previous, 'AREA SIDE EDGE END RAMP SHOULDER');
  if (endsSubject) replaceSpace(condition, ': ');
  if (hasClass(next.next, WordClass.Direction)) replaceSpace(next.next, ', ');
};

/** `NR/NR/NR` reports none of the three runway thirds. */
const mergeMissingValues: PhraseRule = (last) => {
  const first = last.previous.previous.previous.previous;
  if (first.raw !== 'NR' || last.previous.previous.raw !== 'NR' || last.previous.raw !== '/') return;
  for (let token = last; token !== first; token = token.previous) omit(token);
};

/** Surface condition reports and work in progress. */
export const SURFACE_RULES: Readonly<Record<string, PhraseRule>> = {
  FICON: punctuateSurfaceReport,
  RSC: (keyword) => {
    const { next } = keyword;
    const lastRunway = next.next.raw === '/' ? next.next.next : next;
    if (lastRunway.role === 'identifier' && lastRunway.next.gap === ' ') lastRunway.next.gap = ': ';
    punctuateSurfaceReport(keyword);
  },
  CONST: rewordConstructionWork,
  WIP: punctuateWork,
  MAINT: (token) => {
    if (!isModifier(token)) introduceReason(token);
  },
  BARRICADED: separateMarkingStatus,
  IRREGULAR: introduceSurfaceCondition,
  NR: mergeMissingValues,
};
