import { formatDuration } from '@downroute/aviation';
import { useNow } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { Button, playHaptic, showErrorToast } from '../ui';
import { PinPad } from './PinPad';

const SECOND_MS = 1000;
const MAX_WAIT_SECONDS = 60;

export function PinEntry({ title, onVerified }: { title: string; onVerified?: () => void }): ReactElement {
  const navigation = useNavigation();
  const { lock, pinLength, remainingAttempts, waitUntil } = useLogbookLock();
  const [digits, setDigits] = useState('');
  const [isWrong, setIsWrong] = useState(false);
  const waitSeconds = Math.min(
    MAX_WAIT_SECONDS,
    Math.ceil((waitUntil - useNow(SECOND_MS).getTime()) / SECOND_MS),
  );
  const isWaiting = waitSeconds > 0;

  async function verifyDigits(enteredDigits: string): Promise<void> {
    const isCorrect = await lock.verifyPin(enteredDigits).finally(() => setDigits(''));
    playHaptic(isCorrect ? 'success' : 'error');
    setIsWrong(!isCorrect && lock.state.getState().waitUntil === 0);
    if (isCorrect) onVerified?.();
  }

  function changeDigits(enteredDigits: string): void {
    setDigits(enteredDigits);
    if (enteredDigits.length === pinLength) verifyDigits(enteredDigits).catch(showErrorToast);
  }

  function getMessage(): string {
    // Seconds as m:ss have the same form as minutes as h:mm.
    if (isWaiting) return `Too many wrong tries. Try again in ${formatDuration(waitSeconds)}.`;
    if (isWrong) return `Wrong PIN. ${remainingAttempts} ${remainingAttempts === 1 ? 'try' : 'tries'} left.`;
    return 'Your logbook is locked with a PIN.';
  }

  return (
    <PinPad
      title={title}
      message={getMessage()}
      isError={isWaiting || isWrong}
      digits={digits}
      minLength={pinLength}
      maxLength={pinLength}
      isDisabled={isWaiting}
      onChange={changeDigits}
    >
      <Button label="Forgot PIN" variant="text" onPress={() => navigation.navigate('ResetPin')} />
    </PinPad>
  );
}
