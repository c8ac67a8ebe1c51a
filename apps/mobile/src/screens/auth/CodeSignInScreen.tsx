import { useCodeSignInForm } from '@downroute/client';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmailCodeFlow } from '../../components/auth/EmailCodeFlow';
import { CODE_FIELD } from '../../components/auth/fieldProps';
import { FormTextField, SubmitButton } from '../../components/ui';

function CodeSignInForm({ email }: { email: string }): ReactElement {
  const form = useCodeSignInForm(email);
  return (
    <>
      <FormTextField
        control={form.control}
        {...CODE_FIELD}
        autoFocus
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton label="Sign in" form={form} />
    </>
  );
}

export function CodeSignInScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  return (
    <EmailCodeFlow
      title="Sign in with a code"
      purpose="sign_in"
      initialEmail={route.params.email}
      CodeForm={CodeSignInForm}
    />
  );
}
