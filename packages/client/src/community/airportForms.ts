import {
  addCalendarDays,
  type Airport,
  calculateDistanceKm,
  type CalendarDate,
  type Duty,
  formatUtcDayMonth,
  getUtcCalendarDate,
  MAX_SPOT_DISTANCE_KM,
  MINUTE_MS,
  type Position,
} from '@downroute/aviation';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { type ActionForm, useActionForm } from '../account/actionForm';
import { useDuties } from '../roster/hooks';
import { useNow } from '../session/hooks';
import { useSavePost } from './savePost';
import type { CrewNote, CrewSpot, NoiseProcedure } from './types';

const MAX_FLIGHT_AGE_DAYS = 731;
const SUGGESTED_FLIGHT_COUNT = 3;

type NoteContent = Pick<CrewNote, 'noteCategory' | 'flightDate' | 'body'>;
type NoiseContent = Pick<NoiseProcedure, 'body' | 'confirmCount' | 'lastConfirmedAt' | 'isConfirmed'>;
type SpotContent = Pick<CrewSpot, 'title' | 'spotKind' | 'body' | 'lat' | 'lon'>;
type SpotValues = Omit<SpotContent, 'lat' | 'lon'>;

export interface NoteForm extends ActionForm<z.ZodType<NoteContent, NoteContent>> {
  flightDate: { value: CalendarDate; onChange: (date: CalendarDate) => void };
  flightDateError: string | undefined;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  /** The dates of the pilot's last flights at this airport, newest first. */
  suggestedDates: { value: CalendarDate; label: string }[];
}

export type SpotForm = ActionForm<
  z.ZodType<SpotValues & { position: Position }, SpotValues & { position: Position | null }>
>;

export const AIRPORT_TEXT_HINT = '10 to 2,000 characters.';
const textSchema = z
  .string()
  .trim()
  .min(10, 'Use at least 10 characters.')
  .max(2000, 'Use at most 2,000 characters.');
const noiseSchema = z.object({ body: textSchema });

function listFlightDates(duties: readonly Duty[], icao: string, now: Date): NoteForm['suggestedDates'] {
  const labelsByDate = new Map<CalendarDate, string>();
  for (const { flightNo, dep, arr, std, sta } of duties.flatMap((duty) => duty.sectors)) {
    const time = arr === icao ? sta : std;
    if ((arr === icao || dep === icao) && time <= now) {
      labelsByDate.set(
        getUtcCalendarDate(time),
        [formatUtcDayMonth(time), flightNo].filter(Boolean).join(' · '),
      );
    }
  }
  return [...labelsByDate]
    .slice(-SUGGESTED_FLIGHT_COUNT)
    .reverse()
    .map(([value, label]) => ({ value, label }));
}

export function useNoteForm(icao: string, note: CrewNote | undefined): NoteForm {
  const now = useNow(MINUTE_MS);
  const maximumDate = getUtcCalendarDate(now);
  const minimumDate = addCalendarDays(maximumDate, -MAX_FLIGHT_AGE_DAYS);
  const suggestedDates = listFlightDates(useDuties(), icao, now).filter(({ value }) => value >= minimumDate);
  const schema = z.object({
    noteCategory: z.enum(['taxi', 'parking', 'fuel', 'procedures'], 'Choose a category.'),
    body: textSchema,
    flightDate: z.iso
      .date('Enter the date of your flight.')
      .refine((date) => date <= maximumDate, 'The flight date can’t be in the future.')
      .refine(
        (date) => date >= minimumDate || date === note?.flightDate,
        'Choose a flight from the last two years.',
      ),
  });
  const defaultValues = {
    noteCategory: note?.noteCategory,
    body: note?.body ?? '',
    flightDate: note?.flightDate ?? suggestedDates[0]?.value ?? maximumDate,
  };
  const form = useActionForm(
    schema,
    defaultValues,
    useSavePost<CrewNote, NoteContent>(note, { type: 'note', icao }),
  );
  const { field, fieldState } = useController({ control: form.control, name: 'flightDate' });
  return {
    ...form,
    flightDate: { value: field.value, onChange: field.onChange },
    flightDateError: fieldState.error?.message,
    minimumDate,
    maximumDate,
    suggestedDates,
  };
}

export function useNoiseForm(
  icao: string,
  procedure: NoiseProcedure | undefined,
): ActionForm<typeof noiseSchema> {
  const saveProcedure = useSavePost<NoiseProcedure, NoiseContent>(procedure, { type: 'noise', icao });
  return useActionForm(noiseSchema, { body: procedure?.body ?? '' }, async ({ body }) => {
    if (body === procedure?.body && !procedure.write?.error) return;
    await saveProcedure({ body, confirmCount: 0, lastConfirmedAt: null, isConfirmed: false });
  });
}

export function useSpotForm(airport: Airport, spot: CrewSpot | undefined): SpotForm {
  const { icao } = airport;
  const saveSpot = useSavePost<CrewSpot, SpotContent>(spot, { type: 'spot', icao, replyCount: 0 });
  const schema = z.object({
    title: z.string().trim().min(2, 'Enter the name of the place.').max(80, 'Use at most 80 characters.'),
    spotKind: z.enum(['eat', 'walk', 'rest'], 'Choose a kind.'),
    body: textSchema,
    position: z
      .custom<Position | null>()
      .pipe(z.object({ lat: z.number(), lon: z.number() }, 'Place the pin on the map.'))
      .refine(
        (position) => calculateDistanceKm(airport, position) <= MAX_SPOT_DISTANCE_KM,
        `Place the pin within ${MAX_SPOT_DISTANCE_KM} km of ${icao}.`,
      ),
  });
  const defaultValues = {
    title: spot?.title ?? '',
    spotKind: spot?.spotKind ?? 'eat',
    body: spot?.body ?? '',
    position: spot ? { lat: spot.lat, lon: spot.lon } : null,
  };
  return useActionForm(schema, defaultValues, ({ position, ...content }) =>
    saveSpot({ ...content, ...position }),
  );
}
