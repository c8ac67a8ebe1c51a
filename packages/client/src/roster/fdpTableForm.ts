import { createFdpBands, type FdpBand, getFdpTable, parseClockTime } from '@downroute/aviation';
import { z } from 'zod';

import { type ActionForm, useActionForm } from '../account/actionForm';
import { useSettings } from '../session/settings';
import { formatMinuteOfDay } from './fdpCalculator';

/** The server's limit for a custom table. */
export const MAX_FDP_BAND_COUNT = 48;

const minutesSchema = z.string().transform(parseClockTime).pipe(z.number('Enter four digits.'));
const limitSchema = minutesSchema.refine((minutes) => minutes > 0, 'Enter more than 00:00.');

const fdpTableSchema = z
  .object({
    bands: z.array(z.object({ startMinute: minutesSchema, limitMin: limitSchema })),
    sectorReductionMin: minutesSchema,
    floorMin: limitSchema,
  })
  .superRefine(({ bands, floorMin }, context) => {
    bands.forEach(({ startMinute, limitMin }, index) => {
      if (bands.findIndex((band) => band.startMinute === startMinute) < index) {
        context.addIssue({
          code: 'custom',
          path: ['bands', index, 'startMinute'],
          message: 'Another row starts then.',
        });
      }
      if (limitMin < floorMin) {
        context.addIssue({
          code: 'custom',
          path: ['bands', index, 'limitMin'],
          message: 'Below the lowest limit.',
        });
      }
    });
  });

export type FdpTableForm = ActionForm<typeof fdpTableSchema>;

/** Recovers the rule from which `createFdpBands` built `bands`. */
function createTableValues(bands: readonly FdpBand[]): z.input<typeof fdpTableSchema> {
  const reductions = bands.map(
    ({ limitsMin: [, secondLimit = 0, thirdLimit = secondLimit] }) => secondLimit - thirdLimit,
  );
  return {
    bands: bands.map(({ startMinute, limitsMin }) => ({
      startMinute: formatMinuteOfDay(startMinute),
      limitMin: formatMinuteOfDay(limitsMin[0] ?? 0),
    })),
    sectorReductionMin: formatMinuteOfDay(Math.max(...reductions)),
    floorMin: formatMinuteOfDay(Math.min(...bands.flatMap(({ limitsMin }) => limitsMin))),
  };
}

/** Edits the pilot's own FDP table, which starts as a copy of the EASA table, and selects it on saving. */
export function useFdpTableForm(): FdpTableForm {
  const { settings, updateSettings } = useSettings();
  const { bands } = getFdpTable('custom', settings.customFdpTable?.bands);
  return useActionForm(fdpTableSchema, createTableValues(bands), (rule) =>
    updateSettings({ fdpTable: 'custom', customFdpTable: { bands: createFdpBands(rule) } }),
  );
}
