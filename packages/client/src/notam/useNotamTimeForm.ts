import {
  createUtcTime,
  formatUtcClock,
  formatWeekdayTime,
  getUtcCalendarDate,
  HOUR_MS,
  parseClockTime,
} from '@downroute/aviation';
import { useState } from 'react';
import { z } from 'zod';

import type { NotamListState } from './useNotamList';

interface FieldState {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export interface NotamTimeForm {
  shortcuts: { label: string; select: () => void }[];
  dateField: FieldState;
  timeField: FieldState;
  submit: () => void;
}

const SHORTCUT_HOURS = [2, 4, 8, 12];

/** The form for the "in force at" time of `state`. It calls `onClose` after a choice. */
export function useNotamTimeForm(
  { filter, arrivalTime, chooseTime }: NotamListState,
  onClose: () => void,
): NotamTimeForm {
  const [date, setDate] = useState(getUtcCalendarDate(filter.at));
  const [clockTime, setClockTime] = useState(formatUtcClock(filter.at));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDateValid = z.iso.date().safeParse(date).success;
  const minuteOfDay = parseClockTime(clockTime);
  const submitTime = (time: Date | null): void => {
    chooseTime(time);
    onClose();
  };

  return {
    shortcuts: [
      ...(arrivalTime
        ? [
            {
              label: `At my arrival, ${formatWeekdayTime(arrivalTime)}`,
              select: () => submitTime(arrivalTime),
            },
          ]
        : []),
      { label: 'Now', select: () => submitTime(null) },
      ...SHORTCUT_HOURS.map((hours) => ({
        label: `In ${hours} h`,
        select: () => submitTime(new Date(Date.now() + hours * HOUR_MS)),
      })),
    ],
    dateField: {
      label: 'Date (UTC)',
      value: date,
      onChange: setDate,
      error: isSubmitted && !isDateValid ? 'Choose a date.' : undefined,
    },
    timeField: {
      label: 'Time (UTC)',
      value: clockTime,
      onChange: setClockTime,
      error: isSubmitted && minuteOfDay === null ? 'Enter four digits, such as 1430.' : undefined,
    },
    submit() {
      if (isDateValid && minuteOfDay !== null) submitTime(createUtcTime(date, minuteOfDay));
      else setIsSubmitted(true);
    },
  };
}
