import { calculateDistanceNm } from '../airports';
import type { NightTimeSolution } from '../calculators/nightInput';
import { formatCrosswind, formatHeadwind, isTailwind, type RunwayWind } from '../calculators/wind';
import { formatDuration } from '../time';
import { formatThousands, formatWind } from '../weather';
import type { ArrivalBriefing } from './arrivalBriefing';
import type { IntoWindRunway } from './runwayAssessment';

/** A labelled figure for a row of cells. */
export interface Fact {
  label: string;
  value: string;
  note?: string;
  tone?: 'warning' | 'danger';
}

/** Returns the headwind and the crosswind, as dashes without `wind`. */
export function listComponentFacts(wind: RunwayWind | undefined): [headwind: Fact, crosswind: Fact] {
  if (!wind)
    return [
      { label: 'Headwind', value: '–' },
      { label: 'Crosswind', value: '–' },
    ];
  const { steady, gust } = wind;
  const hasTailwind = isTailwind(steady);
  const headwindNotes = [
    hasTailwind && 'Tailwind',
    gust?.headwindKt !== undefined && `Gust ${formatHeadwind(gust)}`,
  ];
  return [
    {
      label: 'Headwind',
      value: formatHeadwind(steady),
      note: joinNotes(headwindNotes),
      tone: hasTailwind ? 'warning' : undefined,
    },
    { label: 'Crosswind', value: formatCrosswind(steady), note: gust && `Gust ${gust.crosswindKt} kt` },
  ];
}

function joinNotes(notes: (string | false | undefined)[]): string | undefined {
  return notes.filter(Boolean).join('\n') || undefined;
}

export function listIntoWindFacts({
  idents,
  wind,
}: IntoWindRunway): [runway: Fact, headwind: Fact, crosswind: Fact] {
  return [{ label: 'Into wind', value: idents.join(' ') }, ...listComponentFacts(wind)];
}

function listRunwayFacts({ runway, wind, overlayCrosswind }: ArrivalBriefing): Fact[] {
  if (!runway) return wind ? [{ label: 'Wind', value: formatWind(wind), note: 'No runway into wind' }] : [];
  const [idents, headwind, crosswind] = listIntoWindFacts(runway);
  const overlayNote = overlayCrosswind && `${overlayCrosswind.label} ${overlayCrosswind.crosswindKt} kt`;
  return [
    { ...idents, note: `Head ${headwind.value}`, tone: headwind.tone },
    { ...crosswind, note: joinNotes([crosswind.note, overlayNote]) },
  ];
}

export type NotamDataState = 'loading' | 'current' | 'outdated';

function createNotamFact({ severeNotamCount }: ArrivalBriefing, state: NotamDataState): Fact {
  const label = 'NOTAMs';
  if (severeNotamCount === undefined)
    return { label, value: '–', note: state === 'loading' ? 'Loading…' : 'No NOTAM data' };
  const isOutdated = state === 'outdated';
  return {
    label,
    value: String(severeNotamCount),
    note: joinNotes(['Critical at STA', isOutdated && 'Outdated']),
    tone: severeNotamCount > 0 ? 'danger' : isOutdated ? 'warning' : undefined,
  };
}

/** Names no runway while the NOTAMs load, since one of them may close it. */
export function listBriefingFacts(briefing: ArrivalBriefing, notamState: NotamDataState): Fact[] {
  const runwayFacts = notamState === 'loading' ? [] : listRunwayFacts(briefing);
  return [...runwayFacts, createNotamFact(briefing, notamState)];
}

export function listNightTimeFacts({
  departure,
  arrival,
  blockMinutes,
  nightMinutes,
}: NightTimeSolution): Fact[] {
  return [
    { label: 'Block', value: formatDuration(blockMinutes) },
    { label: 'Day', value: formatDuration(blockMinutes - nightMinutes) },
    { label: 'Distance', value: `${formatThousands(calculateDistanceNm(departure, arrival))} NM` },
  ];
}
