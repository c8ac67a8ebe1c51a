import { type PinPrompt, usePinEntry, usePinSetup } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { IoLockClosed } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { useReturnState } from '../../hooks/useReturnPath';
import { Button, IconTile, showErrorToast, Text } from '../ui';
import styles from './Pin.module.css';

interface PinFormProps {
  prompt: PinPrompt;
  onSubmit?: () => void;
  children: ReactNode;
}

function PinForm({ prompt, onSubmit, children }: PinFormProps): ReactElement {
  const { title, message, isError, digits, minLength, maxLength, isDisabled, onChange } = prompt;
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => inputRef.current?.focus(), [title]);

  return (
    <form
      className={styles.form}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit?.();
      }}
    >
      <IconTile icon={IoLockClosed} size={56} color={isError ? colors.danger : colors.accent} />
      <Text as="h2" variant="heading">
        {title}
      </Text>
      <Text
        as="p"
        variant="small"
        align="center"
        aria-live="polite"
        color={isError ? colors.danger : undefined}
      >
        {message}
      </Text>
      <input
        ref={inputRef}
        aria-label="PIN"
        className={styles.input}
        inputMode="numeric"
        autoComplete="off"
        placeholder={'–'.repeat(minLength)}
        readOnly={isDisabled}
        value={digits}
        onChange={({ target }) => onChange(target.value.replace(/\D/g, '').slice(0, maxLength))}
      />
      {children}
    </form>
  );
}

export function PinEntry({ title, onVerified }: { title: string; onVerified?: () => void }): ReactElement {
  const navigate = useNavigate();
  const state = useReturnState();
  const prompt = usePinEntry(useLogbookLock().lock, {
    title,
    onResult: (isCorrect) => isCorrect && onVerified?.(),
    onError: showErrorToast,
  });
  return (
    <PinForm prompt={prompt}>
      <Button label="Forgot PIN" variant="text" onClick={() => navigate('/settings/pin/reset', { state })} />
    </PinForm>
  );
}

export function PinSetup({ title, onSet }: { title: string; onSet?: () => void }): ReactElement {
  const setup = usePinSetup(useLogbookLock().lock, { title, onSet, onError: showErrorToast });
  return (
    <PinForm prompt={setup.prompt} onSubmit={setup.isRepeating ? undefined : setup.continueSetup}>
      {setup.isRepeating ? (
        <Button key="restart" label="Start again" variant="text" onClick={setup.restartSetup} />
      ) : (
        <Button key="continue" type="submit" label="Continue" disabled={!setup.canContinue} />
      )}
    </PinForm>
  );
}
