import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@downroute/client';
import { type ReactElement, useState } from 'react';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { Button, playHaptic, showErrorToast } from '../ui';
import { PinPad } from './PinPad';

/** Takes a new PIN twice, stores it and unlocks the logbook. */
export function PinSetup({ title, onSet }: { title: string; onSet?: () => void }): ReactElement {
  const { lock } = useLogbookLock();
  const [digits, setDigits] = useState('');
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function startStep(pin: string | null): void {
    setChosenPin(pin);
    setDigits('');
  }

  function changeRepeatedDigits(repeatedDigits: string): void {
    setDigits(repeatedDigits);
    if (repeatedDigits.length !== chosenPin?.length) return;
    if (repeatedDigits === chosenPin) {
      lock.setPin(chosenPin).then(onSet, showErrorToast);
      return;
    }
    playHaptic('error');
    setHasMismatch(true);
    startStep(null);
  }

  if (chosenPin !== null) {
    return (
      <PinPad
        title="Repeat the PIN"
        message="Enter the same digits once more."
        digits={digits}
        minLength={chosenPin.length}
        maxLength={chosenPin.length}
        onChange={changeRepeatedDigits}
      >
        <Button label="Start again" variant="text" onPress={() => startStep(null)} />
      </PinPad>
    );
  }
  return (
    <PinPad
      title={title}
      message={
        hasMismatch
          ? 'The two PINs did not match. Choose one again.'
          : `${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits keep your logbook private on this device.`
      }
      isError={hasMismatch}
      digits={digits}
      minLength={MIN_PIN_LENGTH}
      maxLength={MAX_PIN_LENGTH}
      onChange={setDigits}
    >
      <Button
        label="Continue"
        isCompact
        disabled={digits.length < MIN_PIN_LENGTH}
        onPress={() => startStep(digits)}
      />
    </PinPad>
  );
}
