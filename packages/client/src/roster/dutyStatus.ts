import {
  assessFdp,
  countWholeDays,
  createUtcTime,
  DAY_MS,
  type Duty,
  DUTY_TYPE_LABELS,
  type FdpAssessment,
  type FdpTable,
  findAirport,
  findLeaveAt,
  formatDuration,
  formatLocalClock,
  formatUtcClock,
  formatUtcTime,
  getDutyState,
  getMinutesBetween,
  getReportReminderTime,
  getRosterCode,
  getRouteCodes,
  getScheduledBlockMinutes,
  getStandbyMinutes,
  getWholeDayRange,
  isStandbyType,
  MINUTE_MS,
  type NoFdpLimitReason,
  padTwoDigits,
} from '@downroute/aviation';
import { useMemo } from 'react';

import { useSettings } from '../session/settings';
import {
  formatLocalTime,
  formatWeekdayDate,
  getDistinctTitle,
  getDutyTimeZones,
  getListedDay,
  isDayBased,
  type Tone,
} from './dutyText';
import { useDuties, useFdpTable, useHomeBase } from './hooks';

/** The ring beside the readouts. */
export interface DutyGauge {
  label: string;
  value: string;
  caption: string;
  /** From 0 to 1; undefined when there is nothing to measure against. */
  fraction: number | undefined;
  tone: Tone;
}

/** The moment that the pilot is waiting for. */
export interface DutyMilestone {
  countdownLabel: string;
  label: string;
  time: Date;
  utcClock: string;
  localClock: string;
}

export interface DutyNote {
  kind: 'fdp' | 'callOut' | 'reminder' | 'mutedReminder' | 'estimate';
  text: string;
  tone: Tone;
}

export interface DutyStatus {
  heading: string;
  date: string;
  /** The roster codes in flying order, and the distinct cities; empty without sectors. */
  route: { codes: string[]; cities: string };
  /** Shown below the type of a duty without sectors; may be empty. */
  subtitle: string;
  gauge: DutyGauge;
  /** Undefined once the duty is done. */
  milestone: DutyMilestone | undefined;
  stats: { label: string; value: string; note?: string }[];
  notes: DutyNote[];
  canBeCalledOut: boolean;
}

interface StatusContext {
  duties: readonly Duty[];
  fdpTable: FdpTable;
  homeBase: string;
  homeTimeZone: string;
  reportLeadMin: number;
  now: Date;
}

const NEAR_LIMIT_MIN = 30;

const NO_LIMIT_TEXTS: Record<NoFdpLimitReason, string> = {
  augmented: 'No FDP limit shown for an augmented crew.',
  not_acclimatized: 'No FDP limit shown: you may not be acclimatized to your home base.',
  long_standby: 'No FDP limit shown: more than 4 hours of standby can shorten it.',
  sector_count: 'No FDP limit shown: the table does not cover this many sectors.',
};

/** "05:04:09" within a day, otherwise "2d 05:04". */
export function formatCountdown(remainingMs: number): string {
  const clampedMs = Math.max(0, Math.ceil(remainingMs / 1000) * 1000);
  const time = new Date(clampedMs);
  if (clampedMs >= DAY_MS) return `${Math.floor(clampedMs / DAY_MS)}d ${formatUtcClock(time)}`;
  return `${formatUtcClock(time)}:${padTwoDigits(time.getUTCSeconds())}`;
}

function createGauge(duty: Duty, fdp: FdpAssessment | null, now: Date): DutyGauge {
  if (fdp && typeof fdp.limit !== 'string') {
    const { limitMin } = fdp.limit;
    const marginMin = limitMin - fdp.plannedMin;
    return {
      label: 'FDP',
      value: formatDuration(fdp.plannedMin),
      caption: `max ${formatDuration(limitMin)}`,
      fraction: Math.min(1, fdp.plannedMin / limitMin),
      tone: marginMin < 0 ? 'danger' : marginMin < NEAR_LIMIT_MIN ? 'warning' : 'good',
    };
  }
  const totalMin = getMinutesBetween(duty.reportAt, duty.endAt);
  if (fdp || getDutyState(duty, now) !== 'active') {
    const value = formatDuration(fdp?.plannedMin ?? totalMin);
    return { label: fdp ? 'FDP' : 'Duty', value, caption: 'planned', fraction: undefined, tone: 'neutral' };
  }
  const elapsedMin = Math.floor((now.getTime() - duty.reportAt.getTime()) / MINUTE_MS);
  const caption = `of ${formatDuration(totalMin)}`;
  return {
    label: 'Elapsed',
    value: formatDuration(elapsedMin),
    caption,
    fraction: elapsedMin / totalMin,
    tone: 'neutral',
  };
}

function hasReportTime({ type }: Duty): boolean {
  return type === 'flight' || type === 'training';
}

function findMilestone(duty: Duty, { homeTimeZone, now }: StatusContext): DutyMilestone | undefined {
  const state = getDutyState(duty, now);
  if (state === 'done') return undefined;
  const { reportZone, endZone } = getDutyTimeZones(duty, homeTimeZone);
  const [countdownLabel, label] =
    state === 'active'
      ? ['Ends in', 'End']
      : hasReportTime(duty)
        ? ['Report in', 'Report']
        : ['Starts in', 'Start'];
  const [time, timeZone] = state === 'active' ? [duty.endAt, endZone] : [duty.reportAt, reportZone];
  return {
    countdownLabel,
    label,
    time,
    utcClock: formatUtcClock(time),
    localClock: formatLocalClock(time, timeZone),
  };
}

function listStats(duty: Duty, homeTimeZone: string): DutyStatus['stats'] {
  const { reportAt, endAt } = duty;
  const { reportZone, endZone } = getDutyTimeZones(duty, homeTimeZone);
  if (isDayBased(duty)) {
    const { firstDate, lastDate } = getWholeDayRange(duty, homeTimeZone);
    return [
      { label: 'First day', value: formatWeekdayDate(createUtcTime(firstDate)) },
      { label: 'Last day', value: formatWeekdayDate(createUtcTime(lastDate)) },
      { label: 'Days', value: String(countWholeDays(duty)) },
    ];
  }
  const blockMin = getScheduledBlockMinutes(duty);
  return [
    {
      label: hasReportTime(duty) ? 'Report' : 'Start',
      value: formatUtcTime(reportAt),
      note: formatLocalTime(reportAt, reportZone),
    },
    { label: 'End', value: formatUtcTime(endAt), note: formatLocalTime(endAt, endZone) },
    { label: 'Duty', value: formatDuration(getMinutesBetween(reportAt, endAt)) },
    ...(blockMin > 0 ? [{ label: 'Block', value: formatDuration(blockMin) }] : []),
  ];
}

function createFdpNote(
  { plannedMin, limit }: FdpAssessment,
  { fdpTable, homeBase }: StatusContext,
): DutyNote {
  if (typeof limit === 'string') return { kind: 'fdp', text: NO_LIMIT_TEXTS[limit], tone: 'neutral' };
  const excessMin = plannedMin - limit.limitMin;
  const excess = excessMin > 0 ? `${formatDuration(excessMin)} over the max FDP. ` : '';
  const basis = `${fdpTable.name}, two pilots acclimatized to ${homeBase}`;
  return {
    kind: 'fdp',
    text: `${excess}Latest on blocks ${formatUtcTime(limit.latestOnBlocksAt)}. Advisory: ${basis}.`,
    tone: excessMin > 0 ? 'danger' : 'neutral',
  };
}

function listNotes(duty: Duty, fdp: FdpAssessment | null, context: StatusContext): DutyNote[] {
  const notes: DutyNote[] = fdp ? [createFdpNote(fdp, context)] : [];
  const { callOut, isReportEstimated, isEndEstimated } = duty;
  if (callOut) {
    const standbyTime = formatDuration(getStandbyMinutes(callOut, duty.reportAt));
    const text = `Called out at ${formatUtcTime(callOut.calledOutAt)}. ${standbyTime} on ${callOut.standbyType} from ${formatUtcTime(callOut.standbyStartAt)}.`;
    notes.unshift({ kind: 'callOut', text, tone: 'warning' });
  }
  if (isReportEstimated || isEndEstimated) {
    const subject =
      isReportEstimated && isEndEstimated
        ? 'Report and end times are'
        : `${isReportEstimated ? 'Report' : 'End'} time is`;
    notes.push({
      kind: 'estimate',
      text: `${subject} estimated.`,
      tone: isReportEstimated ? 'warning' : 'neutral',
    });
  }
  const fireAt = getReportReminderTime(duty, context.reportLeadMin);
  if (fireAt && fireAt > context.now) {
    notes.push(
      findLeaveAt(context.duties, fireAt)
        ? {
            kind: 'mutedReminder',
            text: `The ${formatUtcTime(fireAt)} reminder is silent: you are on leave.`,
            tone: 'warning',
          }
        : { kind: 'reminder', text: `Reminder at ${formatUtcTime(fireAt)}.`, tone: 'neutral' },
    );
  }
  return notes;
}

function describeRoute({ sectors }: Duty): DutyStatus['route'] {
  const icaoCodes = getRouteCodes(sectors);
  const cities = new Set(icaoCodes.map((icao) => findAirport(icao)?.city ?? icao));
  return { codes: icaoCodes.map(getRosterCode), cities: [...cities].join(' · ') };
}

function getHeading(duty: Duty, now: Date): string {
  const state = getDutyState(duty, now);
  if (state !== 'active') return state === 'done' ? 'Done' : 'Planned';
  return duty.type === 'flight' ? 'On duty' : `On ${DUTY_TYPE_LABELS[duty.type].toLowerCase()}`;
}

export function describeDutyStatus(duty: Duty, context: StatusContext): DutyStatus {
  const { duties, fdpTable, homeTimeZone, now } = context;
  const fdp = assessFdp(duty, duties, fdpTable, homeTimeZone);
  return {
    heading: getHeading(duty, now),
    date: formatWeekdayDate(getListedDay(duty, homeTimeZone)),
    route: describeRoute(duty),
    subtitle: [getDistinctTitle(duty), duty.type === 'flight' && 'No sectors yet']
      .filter(Boolean)
      .join(' · '),
    gauge: createGauge(duty, fdp, now),
    milestone: findMilestone(duty, context),
    stats: listStats(duty, homeTimeZone),
    notes: listNotes(duty, fdp, context),
    canBeCalledOut: isStandbyType(duty.type) && getDutyState(duty, now) === 'active',
  };
}

/** Returns everything that the duty card shows at `now`. */
export function useDutyStatus(duty: Duty, now: Date): DutyStatus {
  const duties = useDuties();
  const fdpTable = useFdpTable();
  const { homeBase, homeTimeZone } = useHomeBase();
  const { reportLeadMin } = useSettings().settings;
  return useMemo(
    () => describeDutyStatus(duty, { duties, fdpTable, homeBase, homeTimeZone, reportLeadMin, now }),
    [duty, duties, fdpTable, homeBase, homeTimeZone, reportLeadMin, now],
  );
}
