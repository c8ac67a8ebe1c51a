import { useRegisterForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from '../../components/auth/fieldProps';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { Button, Form, FormField } from '../../components/ui';

export function RegisterPage(): ReactElement {
  const form = useRegisterForm();
  return (
    <WelcomeLayout
      title="Create your account"
      message="Other pilots never see your email, roster or logbook."
    >
      <Form form={form} submitLabel="Create account">
        <FormField control={form.control} {...EMAIL_FIELD} autoFocus />
        <FormField control={form.control} {...NEW_PASSWORD_FIELD} />
      </Form>
      <Button label="Back to sign in" variant="text" to="/sign-in" />
    </WelcomeLayout>
  );
}
