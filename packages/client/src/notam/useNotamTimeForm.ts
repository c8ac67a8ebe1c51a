import {
  createUtcTime,
  formatUtcClock,
  getUtcCalendarDate,
  HOUR_MS,
  parseClockTime,
} from '@downroute/aviation';
import { useState } from 'react';
import { z } from 'zod';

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

/** The form for the "in force at" time. `onChoose` receives null for the present. */
export function useNotamTimeForm(initialTime: Date, onChoose: (time: Date | null) => void): NotamTimeForm {
  const [date, setDate] = useState(getUtcCalendarDate(initialTime));
  const [clockTime, setClockTime] = useState(formatUtcClock(initialTime));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDateValid = z.iso.date().safeParse(date).success;
  const minuteOfDay = parseClockTime(clockTime);

  return {
    shortcuts: [
      { label: 'Now', select: () => onChoose(null) },
      ...SHORTCUT_HOURS.map((hours) => ({
        label: `In ${hours} h`,
        select: () => onChoose(new Date(Date.now() + hours * HOUR_MS)),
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
      if (isDateValid && minuteOfDay !== null) onChoose(createUtcTime(date, minuteOfDay));
      else setIsSubmitted(true);
    },
  };
}
