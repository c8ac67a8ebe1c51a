import { closeDialog } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useEffect, useState } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { Outlet } from 'react-router';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { Button, EmptyState, Page, Skeleton } from '../ui';
import styles from './Pin.module.css';
import { PinEntry, PinSetup } from './PinForms';

function LockedContent(): ReactElement {
  const { status, lock } = useLogbookLock();
  // A dialog is drawn above the gate, and may name a flight.
  useEffect(() => closeDialog(false), []);
  if (status === 'loading') return <Skeleton />;
  if (status === 'unset') return <PinSetup title="Choose a logbook PIN" />;
  if (status !== 'unreadable') return <PinEntry title="Enter your PIN" />;
  return (
    <EmptyState
      icon={IoLockClosedOutline}
      color={colors.gold}
      title="Can't check your PIN"
      message="Allow this site to store data in your browser, then try again."
    >
      <Button label="Retry" variant="secondary" onClick={() => lock.load()} />
    </EmptyState>
  );
}

/** The parent of every logbook route. Locking again keeps what the pilot typed in the open page. */
export function LogbookGate(): ReactElement {
  const isUnlocked = useLogbookLock().status === 'unlocked';
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);

  return (
    <>
      {wasUnlocked && (
        <div className={isUnlocked ? undefined : styles.locked}>
          <Outlet />
        </div>
      )}
      {!isUnlocked && (
        <Page title="Logbook">
          <LockedContent />
        </Page>
      )}
    </>
  );
}
