import { setOfflineAccess, useSession, useSignInForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { EMAIL_FIELD, PASSWORD_FIELD } from '../../components/auth/fieldProps';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { Button, Form, FormField, Notice, Row, Section } from '../../components/ui';

export function SignInPage(): ReactElement {
  const isExpired = useSession().status === 'expired';
  const form = useSignInForm();
  return (
    <WelcomeLayout title="Sign in">
      {isExpired && (
        <Notice
          tone="warning"
          title="Sign in again to sync"
          message="Your changes are kept."
          action={<Button label="Saved pages" variant="text" onClick={() => setOfflineAccess(true)} />}
        />
      )}
      <Form form={form} submitLabel="Sign in">
        <FormField control={form.control} {...EMAIL_FIELD} autoFocus />
        <FormField control={form.control} {...PASSWORD_FIELD} />
      </Form>
      <Row wrap justify="space-around" gap="xxs">
        <Button label="Email me a code" variant="text" to="/sign-in/code" />
        <Button label="Forgot password" variant="text" to="/reset-password" />
      </Row>
      <Section title="New to Downroute">
        <Button label="Create an account" variant="secondary" to="/register" />
      </Section>
    </WelcomeLayout>
  );
}
