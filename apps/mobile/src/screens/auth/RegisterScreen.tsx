import { useRegisterForm } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from '../../components/auth/fieldProps';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { FormTextField, SubmitButton } from '../../components/ui';

export function RegisterScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useRegisterForm();
  return (
    <WelcomeLayout
      title="Create your account"
      message="One free account for phone, tablet, watch and web. Other pilots never see your email, roster or logbook."
      onBack={() => navigation.navigate('SignIn', undefined, { pop: true })}
    >
      <FormTextField
        control={form.control}
        {...EMAIL_FIELD}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        {...NEW_PASSWORD_FIELD}
        returnKeyType="go"
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton label="Create account" form={form} />
    </WelcomeLayout>
  );
}
