import type { FdpTableId } from '@downroute/aviation';
import {
  type DutyForm,
  FDP_TABLE_HINTS,
  FDP_TABLE_OPTIONS,
  TIME_MODE_OPTIONS,
  type TimeFieldName,
  type TimeMode,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Choice, Field, FormField, Text, TimeField } from '../ui';

export function TimeSuffix({ timeMode }: { timeMode: TimeMode }): ReactElement {
  return (
    <Text variant="value" color={timeMode === 'utc' ? colors.accent : colors.gold}>
      {timeMode === 'utc' ? 'Z' : 'L'}
    </Text>
  );
}

export function TimeModeField(props: {
  value: TimeMode;
  onChange: (timeMode: TimeMode) => void;
}): ReactElement {
  return (
    <Field label="Times in">
      <Choice label="Times in" appearance="segments" options={TIME_MODE_OPTIONS} {...props} />
    </Field>
  );
}

export function FdpTableField(props: {
  value: FdpTableId;
  onChange: (id: FdpTableId) => void;
}): ReactElement {
  return (
    <Field label="FDP table" hint={FDP_TABLE_HINTS[props.value]}>
      <Choice label="FDP table" appearance="segments" options={FDP_TABLE_OPTIONS} {...props} />
    </Field>
  );
}

interface DutyTimeFieldProps {
  form: DutyForm;
  name: TimeFieldName;
  label: string;
  /** Shown until the time is complete. */
  hint?: string;
  'aria-label'?: string;
}

export function DutyTimeField({ form, hint, ...props }: DutyTimeFieldProps): ReactElement {
  return (
    <FormField
      control={form.control}
      as={TimeField}
      hint={form.getTimeHint(props.name) ?? hint}
      trailing={<TimeSuffix timeMode={form.values.timeMode} />}
      {...props}
    />
  );
}
