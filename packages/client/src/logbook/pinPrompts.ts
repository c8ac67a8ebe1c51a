import { formatDuration } from '@downroute/aviation';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../session/hooks';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinLock } from './pinLock';

const SECOND_MS = 1000;
const MAX_WAIT_SECONDS = 60;

export interface PinPrompt {
  title: string;
  message: string;
  isError?: boolean;
  digits: string;
  /** The number of dots shown before any digit is typed. */
  minLength: number;
  maxLength: number;
  isDisabled?: boolean;
  onChange: (digits: string) => void;
}

interface PinEntryOptions {
  title: string;
  onResult: (isCorrect: boolean) => void;
  onError: (error: unknown) => void;
}

/** Verifies the PIN as soon as its last digit is typed. */
export function usePinEntry(lock: PinLock, { title, onResult, onError }: PinEntryOptions): PinPrompt {
  const { pinLength, remainingAttempts, waitUntil } = useStore(lock.state);
  const [digits, setDigits] = useState('');
  const [isWrong, setIsWrong] = useState(false);
  const waitSeconds = Math.min(
    MAX_WAIT_SECONDS,
    Math.ceil((waitUntil - useNow(SECOND_MS).getTime()) / SECOND_MS),
  );
  const isWaiting = waitSeconds > 0;

  async function verifyDigits(enteredDigits: string): Promise<void> {
    const isCorrect = await lock.verifyPin(enteredDigits).finally(() => setDigits(''));
    setIsWrong(!isCorrect && lock.state.getState().waitUntil === 0);
    onResult(isCorrect);
  }

  function changeDigits(enteredDigits: string): void {
    if (enteredDigits === digits) return;
    setDigits(enteredDigits);
    if (enteredDigits.length === pinLength) verifyDigits(enteredDigits).catch(onError);
  }

  function getMessage(): string {
    // Seconds as m:ss have the same form as minutes as h:mm.
    if (isWaiting) return `Too many wrong tries. Try again in ${formatDuration(waitSeconds)}.`;
    if (isWrong) return `Wrong PIN. ${remainingAttempts} ${remainingAttempts === 1 ? 'try' : 'tries'} left.`;
    return 'Your logbook is locked with a PIN.';
  }

  return {
    title,
    message: getMessage(),
    isError: isWaiting || isWrong,
    digits,
    minLength: pinLength,
    maxLength: pinLength,
    isDisabled: isWaiting,
    onChange: changeDigits,
  };
}

interface PinSetupOptions {
  title: string;
  onSet?: () => void;
  onMismatch?: () => void;
  onError: (error: unknown) => void;
}

interface PinSetupState {
  prompt: PinPrompt;
  isRepeating: boolean;
  canContinue: boolean;
  continueSetup: () => void;
  restartSetup: () => void;
}

/** Takes a new PIN twice, stores it and unlocks the logbook. */
export function usePinSetup(
  lock: PinLock,
  { title, onSet, onMismatch, onError }: PinSetupOptions,
): PinSetupState {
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
      lock.setPin(chosenPin).then(onSet, onError);
      return;
    }
    onMismatch?.();
    setHasMismatch(true);
    startStep(null);
  }

  const prompt: PinPrompt =
    chosenPin === null
      ? {
          title,
          message: hasMismatch
            ? 'The two PINs did not match. Choose one again.'
            : `${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits keep your logbook private on this device.`,
          isError: hasMismatch,
          digits,
          minLength: MIN_PIN_LENGTH,
          maxLength: MAX_PIN_LENGTH,
          onChange: setDigits,
        }
      : {
          title: 'Repeat the PIN',
          message: 'Enter the same digits once more.',
          digits,
          minLength: chosenPin.length,
          maxLength: chosenPin.length,
          onChange: changeRepeatedDigits,
        };
  return {
    prompt,
    isRepeating: chosenPin !== null,
    canContinue: digits.length >= MIN_PIN_LENGTH,
    continueSetup: () => startStep(digits),
    restartSetup: () => startStep(null),
  };
}
