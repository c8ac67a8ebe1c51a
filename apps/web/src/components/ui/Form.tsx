import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Column } from './Layout';
import { Notice } from './States';

interface FormProps {
  /** Usually the result of `useActionForm`. */
  form: { submit: () => Promise<boolean>; isSubmitting: boolean; formError: string | undefined };
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  onSuccess?: () => unknown;
  children: ReactNode;
}

/** Fields followed by the form's error and its submit button. Enter submits. */
export function Form({ form, submitLabel, submitVariant, onSuccess, children }: FormProps): ReactElement {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        void form.submit().then((isSuccessful) => isSuccessful && onSuccess?.());
      }}
    >
      <Column gap="lg">
        {children}
        {form.formError && <Notice tone="error" title={form.formError} />}
        <Button type="submit" label={submitLabel} variant={submitVariant} isLoading={form.isSubmitting} />
      </Column>
    </form>
  );
}
