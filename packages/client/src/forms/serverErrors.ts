import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../api/errors';

/**
 * Shows each of the server's field errors beside its field. Any other error goes to
 * `formState.errors.root`, which the next submit clears.
 */
export function setServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries((error instanceof ApiError && error.body.fieldErrors) || {});
  const formFieldErrors = fieldErrors.filter(([name]) => get(form.getValues(), name) !== undefined);
  for (const [name, message] of formFieldErrors)
    form.setError(name as Path<Values>, { type: 'server', message });
  if (formFieldErrors.length === 0)
    form.setError('root', { type: 'server', message: getErrorMessage(error) });
}
