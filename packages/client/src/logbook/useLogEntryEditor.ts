import { findAirport, findNearestDate, formatUtcClock, parseClockTime } from '@downroute/aviation';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useActionForm, type ActionForm } from '../account/actionForm';
import { confirmAction } from '../account/dialog';
import { useClient } from '../ClientProvider';
import { setFormValues } from '../forms/changeValues';
import { useSession } from '../session/hooks';
import {
  countLandings,
  createEditValues,
  createNewValues,
  formatNightTime,
  listEntryWarnings,
  logEntrySchema,
  previewFlight,
  type FlightPreview,
  type LogEntryFields,
  type LogEntryValues,
} from './entryForm';
import { saveLogEntry, useLogbook, type LogEntryRecord } from './hooks';
import type { RosterSector } from './rosterSectors';

interface EditorOptions {
  /** The entry to edit. Only its value at the first render counts. */
  entry?: LogEntryRecord;
  /** The sector that a new entry logs. */
  sector?: RosterSector;
  onSaved: () => void;
}

export interface LogEntryEditor {
  form: ActionForm<typeof logEntrySchema>;
  values: LogEntryValues;
  flight: FlightPreview | null;
  /** The logbook's entries, oldest first, for `suggestAircraft`. */
  entries: readonly LogEntryRecord[];
  /** Which times still hold the roster's schedule. */
  isScheduled: { offTime: boolean; onTime: boolean };
  /** Both times are complete and equal, so the form offers `isFullDay`. */
  hasEqualTimes: boolean;
  /** Set while the arrival differs from the roster's. */
  diversionNotice: string | undefined;
  /** Also updates the fields that depend on the changed ones. */
  changeValues: (changes: Partial<LogEntryValues>) => void;
}

export function useLogEntryEditor({ entry, sector, onSaved }: EditorOptions): LogEntryEditor {
  const client = useClient();
  const { entries } = useLogbook().logbook;
  const defaultRole = useSession().user?.rank === 'captain' ? 'pic' : 'copilot';
  // The id is fixed, so a second submit replaces the first. The version detects a change from another device.
  const [identity] = useState(() => ({
    id: entry?.id ?? client.createId(),
    version: entry?.version ?? null,
    sectorId: entry?.sectorId ?? sector?.id ?? null,
  }));
  const [defaultValues] = useState(() =>
    entry ? createEditValues(entry) : createNewValues({ entries, sector, defaultRole, now: new Date() }),
  );
  const [isDateChosen, setIsDateChosen] = useState(false);
  const form = useActionForm(logEntrySchema, defaultValues, saveFields);
  const values = useWatch({ control: form.control }) as LogEntryValues;
  const { date, dep, arr, offTime, onTime, isFullDay } = values;
  const flight = useMemo(
    () => previewFlight({ date, dep, arr, offTime, onTime, isFullDay }),
    [date, dep, arr, offTime, onTime, isFullDay],
  );

  function listDependentChanges(changes: Partial<LogEntryValues>): Partial<LogEntryValues> {
    const offMinute = parseClockTime(changes.offTime ?? '');
    if (sector && !isDateChosen && offMinute !== null)
      return { date: findNearestDate(sector.std, offMinute) };
    if (changes.isNightOverridden) return { nightTime: formatNightTime(flight?.night?.nightMin ?? 0) };
    if (changes.hasLandingCounts) return countLandings(values, flight);
    // Taking or giving up command makes the name of the PIC wrong.
    const isCommandChanged =
      changes.role !== undefined && (changes.role === 'pic') !== (values.role === 'pic');
    return isCommandChanged ? { picName: '' } : {};
  }

  function changeValues(changes: Partial<LogEntryValues>): void {
    if (changes.date) setIsDateChosen(true);
    // The confirmation of 24 hours applies only to the times for which it was given.
    const isTimeChanged = 'offTime' in changes || 'onTime' in changes;
    setFormValues(form, {
      ...(isTimeChanged && { isFullDay: false }),
      ...listDependentChanges(changes),
      ...changes,
    });
  }

  async function saveFields(fields: LogEntryFields): Promise<void> {
    const record = { ...fields, ...identity };
    for (const warning of listEntryWarnings(record, entries)) {
      if (!(await confirmAction({ ...warning, confirmLabel: 'Save anyway', cancelLabel: 'Keep editing' })))
        return;
    }
    await saveLogEntry(client, record);
    onSaved();
  }

  const isScheduledTime = (time: Date | undefined, clock: string): boolean =>
    time !== undefined && formatUtcClock(time) === clock;
  const arrival = findAirport(arr);
  const isDiverted = sector && arrival && arrival.icao !== sector.arr;
  return {
    form,
    values,
    flight,
    entries,
    isScheduled: {
      offTime: isScheduledTime(sector?.std, offTime),
      onTime: isScheduledTime(sector?.sta, onTime),
    },
    hasEqualTimes: offTime === onTime && parseClockTime(offTime) !== null,
    diversionNotice: isDiverted ? `Diversion: the roster has ${sector.arr}` : undefined,
    changeValues,
  };
}
