import {
  type CalendarDate,
  callOutStandby,
  DAY_MS,
  type Duty,
  type DutyType,
  findOverlappingDuties,
  formatLocalClock,
  formatUtcTime,
  formatUtcWeekday,
  getLocalTime,
  HOUR_MS,
  isWorkingType,
  shiftToWallClock,
  undoCallOut,
} from '@downroute/aviation';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { type ActionForm, useActionForm } from '../account/actionForm';
import { confirmAction } from '../account/dialog';
import { useClient } from '../ClientProvider';
import { isDutyDate } from './dates';
import {
  createDutyValues,
  createEmptyDutyValues,
  createSectorValues,
  type DutyFormValues,
  hasEqualDutyTimes,
  isFullDayForm,
  resolveFormTimes,
  type TimeFieldName,
  type TimeMode,
} from './dutyFormValues';
import { convertRecordToDuty, type StoredDuty } from './dutyRecords';
import { createDutySchema, type DutyEntry } from './dutySchema';
import { describeDutyRow, formatLocalTime, formatWeekdayDate } from './dutyText';
import { useDuties, useDutyActions, useHomeBase } from './hooks';

export interface DutyForm extends ActionForm<z.ZodType<DutyEntry, DutyFormValues>> {
  values: DutyFormValues;
  /** A stable React key for each sector row. */
  sectorKeys: string[];
  /** Adds a sector that departs from the last arrival. */
  addSector: () => void;
  removeSector: (index: number) => void;
  setType: (type: DutyType) => void;
  /** Moves the last day along when it would otherwise precede `date`. */
  setDate: (date: CalendarDate) => void;
  /** Rewrites the complete times so that they keep their instants. */
  setTimeMode: (timeMode: TimeMode) => void;
  /** The report and end times are equal, so the form offers `setFullDay`. */
  hasEqualTimes: boolean;
  setFullDay: (isFullDay: boolean) => void;
  /** Returns a field's instant in the other time mode, with its weekday: "Tue 07:30L". */
  getTimeHint: (name: TimeFieldName) => string | undefined;
  getTime: (name: TimeFieldName) => Date | undefined;
}

export interface CallOutForm extends DutyForm {
  /** Set while the report time has just passed, and so may also mean the following day. */
  reportDateChoice?: {
    options: { value: boolean; label: string }[];
    /** True for the following day. */
    value: boolean;
    onChange: (isNextDay: boolean) => void;
  };
}

/** A call-out can be entered this long after its report time. */
const MAX_LATE_ENTRY_MS = 6 * HOUR_MS;
const MAX_NAMED_OVERLAP_COUNT = 3;

const OVERLAP_DIALOG = {
  title: 'This overlaps another duty',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Keep editing',
};

export const FULL_DAY_DUTY_LABEL = 'The duty lasts exactly 24:00';

export const UNDO_CALL_OUT_DIALOG = {
  title: 'Undo the call-out?',
  message: 'The standby comes back, and this duty’s flights are removed.',
  confirmLabel: 'Undo call-out',
  isDestructive: true,
};

/** Returns the airport of the last arrival before `time`, or the home base. */
function findLocation(duties: readonly Duty[], time: Date, homeBase: string): string {
  const sectors = duties.filter(({ reportAt }) => reportAt < time).flatMap((duty) => duty.sectors);
  return sectors[sectors.length - 1]?.arr ?? homeBase;
}

/** Returns a function that resolves to true if a duty overlaps no other, or the pilot accepts that it does. */
function useOverlapCheck(): (duty: Duty) => Promise<boolean> {
  const duties = useDuties();
  const { homeTimeZone } = useHomeBase();
  return async (duty) => {
    const names = findOverlappingDuties(duty, duties).map(
      (other) => describeDutyRow(other, homeTimeZone).accessibilityLabel,
    );
    const remainder =
      names.length > MAX_NAMED_OVERLAP_COUNT ? [`and ${names.length - MAX_NAMED_OVERLAP_COUNT} more`] : [];
    const message = [...names.slice(0, MAX_NAMED_OVERLAP_COUNT), ...remainder].join('\n');
    return names.length === 0 || confirmAction({ ...OVERLAP_DIALOG, message });
  };
}

function useDutyFields(
  createValues: () => DutyFormValues,
  action: (entry: DutyEntry) => Promise<void>,
  earliestReportAt?: Date,
): DutyForm {
  const { createId } = useClient();
  const { homeBase, homeTimeZone } = useHomeBase();
  const [defaultValues] = useState(createValues);
  const form = useActionForm(createDutySchema({ homeTimeZone, earliestReportAt }), defaultValues, action);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'sectors' });
  const values = useWatch({ control: form.control }) as DutyFormValues;
  const times = resolveFormTimes(values, homeTimeZone, earliestReportAt);
  const changeOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  const addSector = (): void =>
    append(createSectorValues(createId(), values.sectors[values.sectors.length - 1]?.arr ?? homeBase), {
      shouldFocus: false,
    });

  function setDate(date: CalendarDate): void {
    form.setValue('date', date, changeOptions);
    if (values.lastDate < date || values.lastDate === values.date)
      form.setValue('lastDate', date, changeOptions);
  }

  return {
    ...form,
    values,
    sectorKeys: fields.map(({ id }) => id),
    addSector,
    removeSector: remove,
    setDate,
    setType(type) {
      form.setValue('type', type, changeOptions);
      if (isWorkingType(type) !== isWorkingType(values.type)) form.setValue('isAllDay', !isWorkingType(type));
      if (type === 'flight' && values.sectors.length === 0) addSector();
      form.clearErrors();
    },
    setTimeMode(timeMode) {
      form.setValue('timeMode', timeMode);
      [...times].forEach(([name, { time, timeZone }], index) => {
        const inputZone = timeMode === 'utc' ? 'UTC' : timeZone;
        form.setValue(name, formatLocalClock(time, inputZone));
        if (index === 0) form.setValue('date', getLocalTime(time, inputZone).date);
      });
      // Across a clock change, 24 hours end at another local time, which would be read as a shorter duty.
      if (isFullDayForm(values)) form.setValue('endTime', form.getValues('reportTime'));
    },
    hasEqualTimes: hasEqualDutyTimes(values),
    setFullDay(isFullDay) {
      form.setValue('isFullDay', isFullDay, { shouldDirty: true });
      if (form.formState.isSubmitted) void form.trigger('endTime');
    },
    getTime: (name) => times.get(name)?.time,
    getTimeHint(name) {
      const resolved = times.get(name);
      if (!resolved) return undefined;
      const { time, timeZone } = resolved;
      return values.timeMode === 'utc'
        ? `${formatUtcWeekday(shiftToWallClock(time, timeZone))} ${formatLocalTime(time, timeZone)}`
        : `${formatUtcWeekday(time)} ${formatUtcTime(time)}`;
    },
  };
}

/** The form of the duty editor. Without `storedDuty` it creates a duty, on `date` if that is valid or else today. */
export function useDutyForm(
  storedDuty: StoredDuty | undefined,
  date: string | undefined,
  onSaved: (duty: Duty) => void,
): DutyForm {
  const { createId } = useClient();
  const { homeBase, homeTimeZone } = useHomeBase();
  const { saveDuty } = useDutyActions();
  const confirmOverlaps = useOverlapCheck();
  // The version at opening is kept, so that a change from another device meanwhile becomes a conflict.
  const [base] = useState(
    () =>
      storedDuty ??
      ({
        id: createId(),
        version: null,
        source: 'manual',
        importUid: null,
        importKey: null,
        callOut: null,
      } as const),
  );
  return useDutyFields(
    () =>
      storedDuty
        ? createDutyValues(storedDuty, homeTimeZone)
        : createEmptyDutyValues(
            date !== undefined && isDutyDate(date) ? date : getLocalTime(new Date(), homeTimeZone).date,
            createSectorValues(createId(), homeBase),
          ),
    async (entry) => {
      const duty: Duty = { ...base, ...entry, callOut: entry.type === 'flight' ? base.callOut : null };
      if (!(await confirmOverlaps(duty))) return;
      await saveDuty(duty, base.version);
      onSaved(duty);
    },
  );
}

/** The form of the Called out sheet, which converts `standby` into a flight duty. */
export function useCallOutForm(standby: StoredDuty, onSaved: (duty: Duty) => void): CallOutForm {
  const { createId } = useClient();
  const duties = useDuties();
  const { homeBase, homeTimeZone } = useHomeBase();
  const { saveDuty } = useDutyActions();
  const confirmOverlaps = useOverlapCheck();
  const [openedAt] = useState(() => new Date());
  const [isNextDay, setIsNextDay] = useState(false);
  const lateEntryStart = new Date(Math.max(+standby.reportAt, +openedAt - MAX_LATE_ENTRY_MS));
  const earliestReportAt = isNextDay ? openedAt : lateEntryStart;
  const form = useDutyFields(
    () => ({
      ...createEmptyDutyValues(
        getLocalTime(earliestReportAt, 'UTC').date,
        createSectorValues(createId(), findLocation(duties, standby.reportAt, homeBase)),
      ),
      title: standby.title,
      isCalledOut: true,
    }),
    async (entry) => {
      const { flight, otherDays } = callOutStandby(standby, entry, {
        now: new Date(),
        homeTimeZone,
        createId,
      });
      if (!(await confirmOverlaps(flight))) return;
      for (const duty of otherDays) await saveDuty(duty, null);
      await saveDuty(flight, standby.version);
      onSaved(flight);
    },
    earliestReportAt,
  );

  const reportAt = form.getTime('reportTime');
  const pastReportAt = reportAt && new Date(+reportAt - (isNextDay ? DAY_MS : 0));
  if (!pastReportAt || pastReportAt < lateEntryStart || pastReportAt >= openedAt) return form;
  const options = [
    { value: false, label: formatWeekdayDate(pastReportAt) },
    { value: true, label: formatWeekdayDate(new Date(+pastReportAt + DAY_MS)) },
  ];
  return { ...form, reportDateChoice: { options, value: isNextDay, onChange: setIsNextDay } };
}

/** Returns the function that turns a called-out duty back into its standby. */
export function useUndoCallOut(): (dutyId: string) => Promise<void> {
  const { listRecords } = useClient();
  const { homeTimeZone } = useHomeBase();
  const { saveDuty } = useDutyActions();
  return async (dutyId) => {
    const record = listRecords('duty').find(({ id }) => id === dutyId);
    if (record) await saveDuty(undoCallOut(convertRecordToDuty(record), homeTimeZone), record.version);
  };
}
