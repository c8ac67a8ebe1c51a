import type { ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import type { PressHandler } from './Touchable';

interface SubmitButtonProps {
  label: string;
  /** Usually the result of `useActionForm`. */
  form: { submit: PressHandler; isSubmitting: boolean; formError: string | undefined };
}

/** A form's main button, below the error that belongs to no field. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.formError !== undefined && <Notice tone="error" title={form.formError} />}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
