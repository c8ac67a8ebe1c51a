import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps, type FieldPath } from 'react-hook-form';

import { Choice, Field, type Option } from '../ui';

export function ChoiceField<Values extends FieldValues, Output>({
  label,
  options,
  ...controllerProps
}: UseControllerProps<Values, FieldPath<Values>, Output> & {
  label: string;
  options: Option<string>[];
}): ReactElement {
  const { field, fieldState } = useController(controllerProps);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Choice<string> label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
