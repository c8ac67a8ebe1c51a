import { usePinSetup } from '@downroute/client';
import type { ReactElement } from 'react';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { Button, playHaptic, showErrorToast } from '../ui';
import { PinPad } from './PinPad';

export function PinSetup({ title, onSet }: { title: string; onSet?: () => void }): ReactElement {
  const setup = usePinSetup(useLogbookLock().lock, {
    title,
    onSet,
    onMismatch: () => playHaptic('error'),
    onError: showErrorToast,
  });
  return (
    <PinPad {...setup.prompt}>
      {setup.isRepeating ? (
        <Button label="Start again" variant="text" onPress={setup.restartSetup} />
      ) : (
        <Button label="Continue" isCompact disabled={!setup.canContinue} onPress={setup.continueSetup} />
      )}
    </PinPad>
  );
}
