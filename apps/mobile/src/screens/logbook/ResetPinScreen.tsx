import { useClient, useIdentityProofForm, useSession } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IdentityProofFields } from '../../components/auth/IdentityProofFields';
import { PinSetup } from '../../components/logbook/PinSetup';
import { Screen, showToast, SubmitButton, Text } from '../../components/ui';

export function ResetPinScreen(): ReactElement {
  const navigation = useNavigation();
  const { api } = useClient();
  const { user } = useSession();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const form = useIdentityProofForm((body) =>
    api.post('/auth/confirm', { body }).then(() => setIsConfirmed(true)),
  );

  function finishReset(): void {
    showToast('PIN saved');
    navigation.goBack();
  }

  if (isConfirmed)
    return (
      <Screen title="Reset PIN">
        <PinSetup title="Choose a new PIN" onSet={finishReset} />
      </Screen>
    );
  return (
    <Screen title="Reset PIN" footer={<SubmitButton label="Continue" form={form} />}>
      <Text variant="small">
        Sign in again as {user?.email} to choose a new PIN. Your logbook stays as it is.
      </Text>
      <IdentityProofFields form={form} />
    </Screen>
  );
}
