import { isScheduleLine } from '../schedule/findSchedule';
import { parseValidity } from '../validity';
import { extractLimits } from './limits';
import type { LayoutFields } from './types';

const VALIDITY = /VALID: ?(.{1,30}?) - (.*)/;

/** Parses a number line, optionally with a validity, above an indented body that may start with item D. */
export function parseLidoLayout(notice: string): LayoutFields {
  const [numberLine = '', ...lines] = notice.split('\n').map((line) => line.trim());
  const validity = VALIDITY.exec(numberLine);
  const firstBodyIndex = lines.findIndex((line) => !isScheduleLine(line));
  const scheduleText = lines.slice(0, Math.max(firstBodyIndex, 0)).join('\n');
  const hasSchedule = /\d{4}|S[RS]\b|H(?:24|[JN])/.test(scheduleText);
  return {
    ...extractLimits(
      lines
        .slice(hasSchedule ? firstBodyIndex : 0)
        .join('\n')
        .trim(),
    ),
    ...parseValidity(validity?.[1] ?? '', validity?.[2] ?? ''),
    id: numberLine.split(' ', 1)[0],
    // The layout appends " ," to a schedule line that it wraps.
    scheduleText: hasSchedule ? scheduleText.replace(/\s,\s/g, ' ') : undefined,
  };
}
