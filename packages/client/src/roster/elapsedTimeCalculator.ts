import { calculateElapsedMinutes, formatDuration, parseClockTime } from '@downroute/aviation';
import { useState } from 'react';

export interface TimeSpanInput {
  start: string;
  end: string;
}

export interface ElapsedTimeResult {
  /** One entry for each input; both fields are undefined while it is incomplete. */
  spans: { hint?: string; error?: string }[];
  /** Undefined until one span is complete. */
  total: { duration: string; decimalHours: string; minutes: string; spanCount: string } | undefined;
}

/** Adds up spans between two times of day, such as off-blocks and on-blocks. */
export function sumTimeSpans(inputs: readonly TimeSpanInput[]): ElapsedTimeResult {
  const durations: number[] = [];
  const spans = inputs.map(({ start, end }) => {
    const [startMinute, endMinute] = [parseClockTime(start), parseClockTime(end)];
    if (startMinute === null || endMinute === null) return {};
    const minutes = calculateElapsedMinutes(startMinute, endMinute);
    if (minutes === null) return { error: 'The two times must differ.' };
    durations.push(minutes);
    return { hint: `${formatDuration(minutes)}${endMinute < startMinute ? ', next day' : ''}` };
  });
  const totalMin = durations.reduce((sum, minutes) => sum + minutes, 0);
  const total = {
    duration: formatDuration(totalMin),
    decimalHours: (totalMin / 60).toFixed(2),
    minutes: String(totalMin),
    spanCount: String(durations.length),
  };
  return { spans, total: totalMin > 0 ? total : undefined };
}

export interface ElapsedTimeCalculator {
  rows: (TimeSpanInput & ElapsedTimeResult['spans'][number])[];
  /** Undefined until one row is complete. */
  duration: string | undefined;
  stats: { label: string; value: string }[];
  updateRow: (index: number, changes: Partial<TimeSpanInput>) => void;
  /** Undefined at the maximum number of rows. */
  addRow: (() => void) | undefined;
  clearRows: () => void;
}

const EMPTY_SPAN: TimeSpanInput = { start: '', end: '' };
const MAX_SPAN_COUNT = 12;

export function useElapsedTimeCalculator(): ElapsedTimeCalculator {
  const [inputs, setInputs] = useState([EMPTY_SPAN]);
  const { spans, total } = sumTimeSpans(inputs);
  return {
    rows: inputs.map((input, index) => ({ ...input, ...spans[index] })),
    duration: total?.duration,
    stats: [
      { label: 'Decimal', value: total?.decimalHours ?? '–' },
      { label: 'Minutes', value: total?.minutes ?? '–' },
      { label: 'Sectors', value: total?.spanCount ?? '–' },
    ],
    updateRow: (changedIndex, changes) =>
      setInputs(inputs.map((input, index) => (index === changedIndex ? { ...input, ...changes } : input))),
    addRow: inputs.length < MAX_SPAN_COUNT ? () => setInputs([...inputs, EMPTY_SPAN]) : undefined,
    clearRows: () => setInputs([EMPTY_SPAN]),
  };
}
