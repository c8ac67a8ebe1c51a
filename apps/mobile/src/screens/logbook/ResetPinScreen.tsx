import { useClient, useIdentityProofForms, useSession } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { CODE_FIELD, PASSWORD_FIELD } from '../../components/auth/fieldProps';
import { PinSetup } from '../../components/logbook/PinSetup';
import {
  Button,
  FormTextField,
  Screen,
  showErrorToast,
  showToast,
  SubmitButton,
  Text,
} from '../../components/ui';

export function ResetPinScreen(): ReactElement {
  const navigation = useNavigation();
  const { auth } = useClient();
  const email = useSession().user?.email ?? '';
  const [step, setStep] = useState<'password' | 'code' | 'newPin'>('password');
  const { passwordForm, codeForm } = useIdentityProofForms(() => setStep('newPin'));

  async function sendCode(): Promise<void> {
    await auth.requestCode({ email, purpose: 'sign_in' });
    showToast('Code sent');
    setStep('code');
  }

  function finishReset(): void {
    showToast('PIN saved');
    navigation.goBack();
  }

  if (step === 'newPin')
    return (
      <Screen title="Reset PIN">
        <PinSetup title="Choose a new PIN" onSet={finishReset} />
      </Screen>
    );
  return (
    <Screen title="Reset PIN">
      <Text variant="small">Sign in again as {email} to choose a new PIN. Your logbook stays as it is.</Text>
      {step === 'password' ? (
        <FormTextField key="password" control={passwordForm.control} {...PASSWORD_FIELD} />
      ) : (
        <FormTextField key="code" control={codeForm.control} {...CODE_FIELD} autoFocus />
      )}
      <SubmitButton label="Continue" form={step === 'password' ? passwordForm : codeForm} />
      <Button
        label={step === 'password' ? 'Email me a code instead' : 'Send a new code'}
        variant="text"
        onPress={() => sendCode().catch(showErrorToast)}
      />
    </Screen>
  );
}
