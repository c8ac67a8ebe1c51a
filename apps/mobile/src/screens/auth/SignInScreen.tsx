import { useSession, useSignInForm, setOfflineAccess } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PlatformSignInButtons } from '../../components/account/PlatformSignInButtons';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../../components/auth/fieldProps';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { Button, FormTextField, Notice, Row, SubmitButton, Wordmark } from '../../components/ui';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const isExpired = useSession().status === 'expired';
  const form = useSignInForm();

  return (
    <WelcomeLayout
      header={<Wordmark />}
      title={`From report\nto on blocks`}
      message="Your roster, weather, NOTAMs and logbook, with or without a connection."
    >
      {isExpired && (
        <Notice
          tone="warning"
          title="Sign in again to sync"
          message="Your changes are kept. Tap to read your saved pages without signing in."
          onPress={() => setOfflineAccess(true)}
        />
      )}
      <FormTextField
        control={form.control}
        {...EMAIL_FIELD}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        {...PASSWORD_FIELD}
        returnKeyType="go"
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton label="Sign in" form={form} />
      <Row wrap justify="space-around" gap="xxs">
        <Button
          label="Email me a code"
          variant="text"
          onPress={() => navigation.navigate('CodeSignIn', { email: form.getValues('email') })}
        />
        <Button
          label="Forgot password"
          variant="text"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </Row>
      <Button label="Create an account" variant="secondary" onPress={() => navigation.navigate('Register')} />
      <PlatformSignInButtons />
    </WelcomeLayout>
  );
}
