import type { DutyForm, TimeFieldName } from '@downroute/client';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TimeField } from '../../ui';

interface DutyTimeFieldProps {
  form: DutyForm;
  name: TimeFieldName;
  label: string;
  /** Shown until the time is complete. */
  hint?: string;
  'aria-label'?: string;
}

export function DutyTimeField({ form, name, hint, ...props }: DutyTimeFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TimeField
      ref={ref}
      value={value}
      onChange={onChange}
      suffix={form.values.timeMode === 'utc' ? 'Z' : 'L'}
      hint={form.getTimeHint(name) ?? hint}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
