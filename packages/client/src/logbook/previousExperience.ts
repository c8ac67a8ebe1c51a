import { formatDuration, ZERO_TOTALS, type LogTotals } from '@downroute/aviation';
import { z } from 'zod';
import { createRequest } from '../api/api';
import { useSavedValue, type SavedValue, type SavedValueDefinition } from '../queries/savedValue';

export const PREVIOUS_EXPERIENCE_KEY = 'previousExperience';

const PREVIOUS_EXPERIENCE: SavedValueDefinition<LogTotals> = {
  key: PREVIOUS_EXPERIENCE_KEY,
  label: 'Previous experience',
  defaultValue: ZERO_TOTALS,
  fetchValue: (api, signal) => api.get('/me/previous-experience', { signal }),
  createSaveRequest: (body) => createRequest('put', '/me/previous-experience', { body }),
};

export function usePreviousExperience(): SavedValue<LogTotals> {
  return useSavedValue(PREVIOUS_EXPERIENCE);
}

/** Reads "1250:30", "1,250:30", "1250" and decimal hours such as "1250.5". Returns null for other text. */
function parseHours(text: string): number | null {
  const plainText = text.replace(
    /^(\d{1,2})[ ,.](\d{3})(?=[:.,]\d|$)/,
    (match, thousands: string, rest: string) =>
      // "1.250" alone could be decimal hours.
      match === text && text.includes('.') ? match : thousands + rest,
  );
  const clock = /^(\d{0,5})(?::([0-5]\d))?$/.exec(plainText);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2] ?? 0);
  // Two decimals are refused: "1250.30" may mean 30 minutes or 0.30 hours.
  return /^\d{1,5}[.,]\d$/.test(plainText) ? Math.round(Number(plainText.replace(',', '.')) * 60) : null;
}

const hours = z
  .string()
  .trim()
  .transform(parseHours)
  .pipe(z.number('Enter hours and minutes, such as 1250:30.'));
const count = z
  .string()
  .transform((text) => text.trim().replace(/^(\d{1,3})[ ,.](\d{3})$/, '$1$2'))
  .pipe(z.string().regex(/^\d{0,6}$/, 'Enter a whole number.'))
  .transform(Number);

export const previousExperienceSchema = z
  .object({
    blockMin: hours,
    picMin: hours,
    copilotMin: hours,
    dualMin: hours,
    nightMin: hours,
    landingsDay: count,
    landingsNight: count,
  })
  .superRefine((totals, context) => {
    for (const field of ['picMin', 'copilotMin', 'dualMin', 'nightMin'] as const) {
      if (totals[field] > totals.blockMin)
        context.addIssue({ code: 'custom', path: [field], message: 'This is more than your total time.' });
    }
  });

export type PreviousExperienceValues = z.input<typeof previousExperienceSchema>;

export function createPreviousExperienceValues(totals: LogTotals): PreviousExperienceValues {
  const formatHours = (minutes: number): string => (minutes > 0 ? formatDuration(minutes) : '');
  return {
    blockMin: formatHours(totals.blockMin),
    picMin: formatHours(totals.picMin),
    copilotMin: formatHours(totals.copilotMin),
    dualMin: formatHours(totals.dualMin),
    nightMin: formatHours(totals.nightMin),
    landingsDay: String(totals.landingsDay || ''),
    landingsNight: String(totals.landingsNight || ''),
  };
}
