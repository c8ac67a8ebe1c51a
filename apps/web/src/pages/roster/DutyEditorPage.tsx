import { type Duty, isLeaveType, MAX_DUTY_TITLE_LENGTH } from '@downroute/aviation';
import {
  DUTY_TYPE_OPTIONS,
  type DutyForm,
  FULL_DAY_DUTY_LABEL,
  isAllDayForm,
  type StoredDuty,
  useDutyForm,
  useHomeBase,
  useOpenedDuty,
} from '@downroute/client';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useSearchParams } from 'react-router';

import { DutyTimeField, TimeModeField } from '../../components/roster/DutyFields';
import { MissingDuty } from '../../components/roster/EmptyRoster';
import { getPeriodRosterPath } from '../../components/roster/paths';
import { SectorList } from '../../components/roster/SectorList';
import { Checkbox, Choice, Form, FormField, Grid, Page, showToast, TextField } from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

const CHANGE_OPTIONS = { shouldDirty: true };

function ScheduleFields({ form }: { form: DutyForm }): ReactElement {
  const { type, date, timeMode } = form.values;
  const isAllDay = isAllDayForm(form.values);
  const isFlight = type === 'flight';
  return (
    <Grid minimumWidth={160}>
      <TextField
        type="date"
        label={isAllDay ? 'First day' : 'Date'}
        value={date}
        onChange={form.setDate}
        error={form.formState.errors.date?.message}
      />
      {isAllDay ? (
        <FormField
          control={form.control}
          name="lastDate"
          type="date"
          label="Last day"
          hint="Whole days at your home base"
        />
      ) : (
        <>
          <TimeModeField value={timeMode} onChange={form.setTimeMode} />
          <DutyTimeField
            form={form}
            name="reportTime"
            label="Report time"
            hint={isFlight ? 'If empty: STD − 1:00' : undefined}
          />
          <DutyTimeField
            form={form}
            name="endTime"
            label="End time"
            hint={isFlight ? 'If empty: STA + 0:30' : undefined}
          />
        </>
      )}
    </Grid>
  );
}

function DutyEditor({
  duty,
  date,
}: {
  duty: StoredDuty | undefined;
  date: string | undefined;
}): ReactElement {
  const { homeTimeZone } = useHomeBase();
  const [savedDuty, setSavedDuty] = useState<Duty>();
  const form = useDutyForm(duty, date, setSavedDuty);
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const finishEditing = useEffectEvent((result: Duty) => {
    closeEditor(getPeriodRosterPath(result, homeTimeZone));
    showToast('Duty saved');
  });
  useEffect(() => savedDuty && finishEditing(savedDuty), [savedDuty]);
  const { type, isAllDay, isFullDay, isAugmented } = form.values;

  return (
    <Page title={duty ? 'Edit duty' : 'New duty'} backTo={duty ? `/duties/${duty.id}` : '/roster'}>
      <Form form={form} submitLabel="Save duty">
        <Choice label="Duty type" options={DUTY_TYPE_OPTIONS} value={type} onChange={form.setType} />
        <ScheduleFields form={form} />
        {form.hasEqualTimes && (
          <Checkbox label={FULL_DAY_DUTY_LABEL} value={isFullDay} onChange={form.setFullDay} />
        )}
        {type === 'flight' ? (
          <>
            <SectorList form={form} />
            <Checkbox
              label="Augmented crew: show no FDP limit"
              value={isAugmented}
              onChange={(value) => form.setValue('isAugmented', value, CHANGE_OPTIONS)}
            />
          </>
        ) : (
          <>
            {!isLeaveType(type) && (
              <Checkbox
                label="All day"
                value={isAllDay}
                onChange={(value) => form.setValue('isAllDay', value, CHANGE_OPTIONS)}
              />
            )}
            <FormField
              control={form.control}
              name="title"
              label="Note"
              placeholder="Optional"
              maxLength={MAX_DUTY_TITLE_LENGTH}
            />
          </>
        )}
      </Form>
    </Page>
  );
}

export function DutyEditorPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const id = searchParams.get('id') ?? undefined;
  const duty = useOpenedDuty(id);
  if (id !== undefined && !duty) return <MissingDuty />;
  return <DutyEditor key={id} duty={duty} date={searchParams.get('date') ?? undefined} />;
}
