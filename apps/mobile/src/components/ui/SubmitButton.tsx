import type { ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import type { PressHandler } from './Touchable';

interface SubmitButtonProps {
  label: string;
  variant?: 'primary' | 'danger';
  /** Usually the result of `useActionForm`. */
  form: { submit: PressHandler; isSubmitting: boolean; formError: string | undefined };
}

/** A form's main button, below the error that belongs to no field. */
export function SubmitButton({ label, variant, form }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.formError !== undefined && <Notice tone="error" title={form.formError} />}
      <Button label={label} variant={variant} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
