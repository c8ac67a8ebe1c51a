import {
  type CodePurpose,
  useCodeRequestForm,
  useCodeSignInForm,
  useResetPasswordForm,
} from '@downroute/client';
import type { ComponentType, ReactElement } from 'react';

import { CODE_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD } from '../../components/auth/fieldProps';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { Button, Form, FormField } from '../../components/ui';

interface EmailCodeFlowProps {
  title: string;
  message: string;
  purpose: CodePurpose;
  /** The second step, which takes the code. */
  CodeForm: ComponentType<{ email: string }>;
}

function EmailCodeFlow({ title, message, purpose, CodeForm }: EmailCodeFlowProps): ReactElement {
  const form = useCodeRequestForm(purpose, '');
  if (form.recipient === null) {
    return (
      <WelcomeLayout title={title} message={message}>
        <Form form={form} submitLabel="Send code">
          <FormField control={form.control} {...EMAIL_FIELD} autoFocus />
        </Form>
        <Button label="Back to sign in" variant="text" to="/sign-in" />
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout
      title="Check your email"
      message={`If ${form.recipient} has an account, a code is on its way.`}
    >
      <CodeForm email={form.recipient} />
      <Button label="Request a new code" variant="text" onClick={form.clearRecipient} />
    </WelcomeLayout>
  );
}

function CodeSignInForm({ email }: { email: string }): ReactElement {
  const form = useCodeSignInForm(email);
  return (
    <Form form={form} submitLabel="Sign in">
      <FormField control={form.control} {...CODE_FIELD} autoFocus />
    </Form>
  );
}

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const form = useResetPasswordForm(email);
  return (
    <Form form={form} submitLabel="Set password and sign in">
      <FormField control={form.control} {...CODE_FIELD} autoFocus />
      <FormField control={form.control} {...NEW_PASSWORD_FIELD} label="New password" />
    </Form>
  );
}

export function CodeSignInPage(): ReactElement {
  return (
    <EmailCodeFlow
      title="Sign in with a code"
      message="We will email you a 6-digit code. This also works for an account made with Apple or Google."
      purpose="sign_in"
      CodeForm={CodeSignInForm}
    />
  );
}

export function ResetPasswordPage(): ReactElement {
  return (
    <EmailCodeFlow
      title="Reset your password"
      message="We will email you a 6-digit code."
      purpose="password_reset"
      CodeForm={ResetPasswordForm}
    />
  );
}
