import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { PinEntry } from '../../components/logbook/PinEntry';
import { PinSetup } from '../../components/logbook/PinSetup';
import { Screen, showToast } from '../../components/ui';
import { useLogbookLock } from '../../hooks/useLogbookLock';

export function ChangePinScreen(): ReactElement {
  const navigation = useNavigation();
  const { status } = useLogbookLock();
  const [isVerified, setIsVerified] = useState(false);

  function finishChange(): void {
    showToast('PIN saved');
    navigation.goBack();
  }

  return (
    <Screen title="Logbook PIN">
      {status === 'unset' || (isVerified && status === 'unlocked') ? (
        <PinSetup title="Choose a new PIN" onSet={finishChange} />
      ) : (
        <PinEntry title="Enter your current PIN" onVerified={() => setIsVerified(true)} />
      )}
    </Screen>
  );
}
