import { useResetPasswordForm } from '@downroute/client';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmailCodeFlow } from '../../components/auth/EmailCodeFlow';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from '../../components/auth/fieldProps';
import { FormTextField, SubmitButton } from '../../components/ui';

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const form = useResetPasswordForm(email);
  return (
    <>
      <FormTextField control={form.control} {...CODE_FIELD} autoFocus />
      <FormTextField
        control={form.control}
        {...NEW_PASSWORD_FIELD}
        label="New password"
        returnKeyType="go"
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton label="Set password and sign in" form={form} />
    </>
  );
}

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  return (
    <EmailCodeFlow
      title="Reset your password"
      purpose="password_reset"
      initialEmail={route.params.email}
      CodeForm={ResetPasswordForm}
    />
  );
}
