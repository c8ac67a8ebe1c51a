import { confirmAction, DISCARD_CHANGES_DIALOG } from '@downroute/client';
import { useEffect, useRef } from 'react';
import { useBeforeUnload, useBlocker, useNavigate } from 'react-router';

/**
 * Asks before any navigation leaves an editor while `hasChanges` is true. Returns a function that
 * navigates without the question, for use after a save or a deletion.
 */
export function useDiscardConfirmation(hasChanges: boolean): (path: string) => void {
  const navigate = useNavigate();
  const isLeavingAllowed = useRef(false);
  const blocker = useBlocker(() => hasChanges && !isLeavingAllowed.current);
  useBeforeUnload((event) => hasChanges && event.preventDefault());

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    void confirmAction(DISCARD_CHANGES_DIALOG).then((isConfirmed) =>
      isConfirmed ? blocker.proceed() : blocker.reset(),
    );
  }, [blocker]);

  return (path) => {
    isLeavingAllowed.current = true;
    void navigate(path);
  };
}
