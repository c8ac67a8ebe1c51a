import { type CodePurpose, useCodeRequestForm } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { Button, FormTextField, Notice, showToast, SubmitButton } from '../ui';
import { EMAIL_FIELD } from './fieldProps';
import { WelcomeLayout } from './WelcomeLayout';

interface EmailCodeFlowProps {
  title: string;
  purpose: CodePurpose;
  initialEmail: string;
  /** The second step, which takes the code. */
  CodeForm: ComponentType<{ email: string }>;
}

export function EmailCodeFlow({ title, purpose, initialEmail, CodeForm }: EmailCodeFlowProps): ReactElement {
  const navigation = useNavigation();
  const form = useCodeRequestForm(purpose, initialEmail);

  async function resendCode(): Promise<void> {
    if (await form.submit()) showToast('New code sent');
  }

  if (form.recipient === null) {
    return (
      <WelcomeLayout
        title={title}
        message="We will email you a 6-digit code."
        onBack={() => navigation.goBack()}
      >
        <FormTextField
          control={form.control}
          {...EMAIL_FIELD}
          returnKeyType="send"
          onSubmitEditing={() => void form.submit()}
        />
        <SubmitButton label="Send code" form={form} />
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout
      title="Check your email"
      message={`If ${form.recipient} has an account, a code is on its way.`}
      onBack={form.clearRecipient}
    >
      <CodeForm email={form.recipient} />
      {form.formError !== undefined && <Notice tone="error" title={form.formError} />}
      <Button label="Send a new code" variant="text" isLoading={form.isSubmitting} onPress={resendCode} />
    </WelcomeLayout>
  );
}
