import { type CalendarDate, type Duty, isWorkingType, MAX_DUTY_TITLE_LENGTH } from '@downroute/aviation';
import { type StoredDuty, useDutyForm, useOpenedDuty } from '@downroute/client';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { DutyTypeChips } from '../../components/roster/DutyTypeChips';
import { ScheduleFields } from '../../components/roster/editor/ScheduleFields';
import { SectorList } from '../../components/roster/editor/SectorList';
import { MissingDuty } from '../../components/roster/MissingDuty';
import {
  FormTextField,
  ListGroup,
  Screen,
  showToast,
  SplitColumns,
  SubmitButton,
  SwitchRow,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useReminderPermissionRequest } from '../../hooks/useReminderPermissionRequest';

function DutyEditor({ duty, date }: { duty: StoredDuty | undefined; date?: CalendarDate }): ReactElement {
  const requestReminderPermission = useReminderPermissionRequest();
  const [savedDuty, setSavedDuty] = useState<Duty>();
  const form = useDutyForm(duty, date, setSavedDuty);
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const finishEditing = useEffectEvent((result: Duty) => {
    closeEditor();
    showToast('Duty saved');
    if (isWorkingType(result.type) && result.reportAt > new Date()) void requestReminderPermission();
  });
  useEffect(() => savedDuty && finishEditing(savedDuty), [savedDuty]);
  const { type, isAugmented } = form.values;

  return (
    <Screen
      title={duty ? 'Edit duty' : 'New duty'}
      isWide
      footer={<SubmitButton label="Save duty" form={form} />}
    >
      <SplitColumns
        first={
          <>
            <DutyTypeChips value={type} onChange={form.setType} />
            <ScheduleFields form={form} />
          </>
        }
        second={
          type === 'flight' ? (
            <>
              <SectorList form={form} />
              <ListGroup>
                <SwitchRow
                  title="Augmented crew"
                  subtitle="When on, this duty shows no FDP limit"
                  value={isAugmented}
                  onChange={(value) => form.setValue('isAugmented', value, { shouldDirty: true })}
                />
              </ListGroup>
            </>
          ) : (
            <FormTextField
              control={form.control}
              name="title"
              label="Note"
              placeholder="Optional"
              maxLength={MAX_DUTY_TITLE_LENGTH}
            />
          )
        }
      />
    </Screen>
  );
}

export function DutyEditorScreen({
  route,
}: StaticScreenProps<{ id?: string; date?: CalendarDate } | undefined>): ReactElement {
  const { id, date } = route.params ?? {};
  const openedDuty = useOpenedDuty(id);
  if (id !== undefined && !openedDuty) return <MissingDuty />;
  return <DutyEditor duty={openedDuty} date={date} />;
}
