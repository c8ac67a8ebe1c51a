import { usePinEntry } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { Button, playHaptic, showErrorToast } from '../ui';
import { PinPad } from './PinPad';

export function PinEntry({ title, onVerified }: { title: string; onVerified?: () => void }): ReactElement {
  const navigation = useNavigation();
  const prompt = usePinEntry(useLogbookLock().lock, {
    title,
    onResult(isCorrect) {
      playHaptic(isCorrect ? 'success' : 'error');
      if (isCorrect) onVerified?.();
    },
    onError: showErrorToast,
  });

  return (
    <PinPad {...prompt}>
      <Button label="Forgot PIN" variant="text" onPress={() => navigation.navigate('ResetPin')} />
    </PinPad>
  );
}
