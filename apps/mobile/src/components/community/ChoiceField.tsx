import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { ChipGroup, Field, type Option } from '../ui';

interface ChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: Option<string>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup<string> wrap label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
