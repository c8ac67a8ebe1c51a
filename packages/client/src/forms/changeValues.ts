import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';

/** Sets several fields. After a submit it validates all fields again, since a rule may span several. */
export function setFormValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  changes: Partial<Values>,
): void {
  for (const [field, value] of Object.entries(changes)) {
    form.setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
  }
  if (form.formState.isSubmitted) void form.trigger();
}
