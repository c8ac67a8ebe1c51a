import { calculateElapsedMinutes, formatDuration, parseClockTime } from '@downroute/aviation';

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
