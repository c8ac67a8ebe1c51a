import { isLeaveType } from '@downroute/aviation';
import { type DutyForm, FULL_DAY_DUTY_LABEL, isAllDayForm } from '@downroute/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, DateField, ListGroup, Row, SwitchRow, Text } from '../../ui';
import { Checkbox } from '../Checkbox';
import { DutyTimeField } from './DutyTimeField';
import { TimeModeField } from './TimeModeField';

const CHANGE_OPTIONS = { shouldDirty: true };

function DateRangeFields({ form }: { form: DutyForm }): ReactElement {
  const { date, lastDate } = form.values;
  return (
    <>
      <DateField label="First day" value={date} onChange={form.setDate} />
      <DateField
        label="Last day"
        value={lastDate}
        minimumDate={date}
        onChange={(value) => form.setValue('lastDate', value, { ...CHANGE_OPTIONS, shouldValidate: true })}
        hint="Whole days at your home base"
        error={form.formState.errors.lastDate?.message}
      />
    </>
  );
}

function TimeFields({ form }: { form: DutyForm }): ReactElement {
  const { type, date, timeMode, isFullDay } = form.values;
  const isFlight = type === 'flight';
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column style={styles.date}>
          <DateField label="Date" value={date} onChange={form.setDate} />
        </Column>
        <Column fill>
          <TimeModeField value={timeMode} onChange={form.setTimeMode} />
        </Column>
      </Row>
      <Row gap="md" align="flex-start">
        <Column fill>
          <DutyTimeField
            form={form}
            name="reportTime"
            label="Report time"
            hint={isFlight ? 'If empty: STD − 1:00' : undefined}
          />
        </Column>
        <Column fill>
          <DutyTimeField
            form={form}
            name="endTime"
            label="End time"
            hint={isFlight ? 'If empty: STA + 0:30' : undefined}
          />
        </Column>
      </Row>
      {form.hasEqualTimes && (
        <Checkbox
          label={FULL_DAY_DUTY_LABEL}
          isChecked={isFullDay}
          onPress={() => form.setFullDay(!isFullDay)}
        >
          <Text variant="small">{FULL_DAY_DUTY_LABEL}</Text>
        </Checkbox>
      )}
    </>
  );
}

export function ScheduleFields({ form }: { form: DutyForm }): ReactElement {
  const { type, isAllDay } = form.values;
  return (
    <>
      {isAllDayForm(form.values) ? <DateRangeFields form={form} /> : <TimeFields form={form} />}
      {type !== 'flight' && !isLeaveType(type) && (
        <ListGroup>
          <SwitchRow
            title="All day"
            value={isAllDay}
            onChange={(value) => form.setValue('isAllDay', value, CHANGE_OPTIONS)}
          />
        </ListGroup>
      )}
    </>
  );
}

// Wider than its neighbor, so that the date stays on one line on a small phone.
const styles = StyleSheet.create({ date: { flex: 1.3 } });
