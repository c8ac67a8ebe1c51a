import type { CalendarDate } from '@downroute/aviation';

/** The picker opens when it is mounted. */
export interface DatePickerProps {
  title: string;
  /** An empty string starts the picker at today. */
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Receives null when the pilot cancels. */
  onClose: (date: CalendarDate | null) => void;
}
