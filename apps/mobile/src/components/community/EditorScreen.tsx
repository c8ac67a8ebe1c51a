import type { ReactElement, ReactNode } from 'react';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { Screen, SubmitButton } from '../ui';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: {
    submit: () => Promise<boolean>;
    isSubmitting: boolean;
    formError: string | undefined;
    formState: { isDirty: boolean };
  };
  /** Shown above the button. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A form that closes when it is saved, and asks before it discards changes. */
export function EditorScreen({
  submitLabel,
  form,
  accessory,
  ...screenProps
}: EditorScreenProps): ReactElement {
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const submit = async (): Promise<unknown> => (await form.submit()) && closeEditor();
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {accessory}
          <SubmitButton label={submitLabel} form={{ ...form, submit }} />
        </>
      }
    />
  );
}
