import { closeDialog } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useId, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { useServices } from '../../services/context';
import { Button, EmptyState, IconTile, Screen, Skeleton } from '../ui';
import { PinEntry } from './PinEntry';
import { PinSetup } from './PinSetup';

/** Hides the screen from the snapshot that the app switcher shows. */
function AppSwitcherCover(): ReactElement | null {
  const [isCovered, setIsCovered] = useState(false);
  const isFocused = useIsFocused();
  const { screenPrivacy } = useServices();
  const key = useId();
  useEffect(
    () => (isFocused ? screenPrivacy.protectScreen(key) : undefined),
    [isFocused, key, screenPrivacy],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsCovered(state !== 'active');
      // A dialog is drawn above the cover, and may name a flight.
      if (isFocused && state !== 'active') closeDialog(false);
    });
    return () => subscription.remove();
  }, [isFocused]);

  if (!isCovered) return null;
  return (
    <View aria-label="Logbook hidden" style={styles.cover}>
      <IconTile name="lock-closed" size={64} />
    </View>
  );
}

function LockedContent(): ReactElement {
  const { status, lock } = useLogbookLock();
  useEffect(() => Keyboard.dismiss(), []);
  if (status === 'loading') return <Skeleton />;
  if (status === 'unset') return <PinSetup title="Choose a logbook PIN" />;
  if (status !== 'unreadable') return <PinEntry title="Enter your PIN" />;
  return (
    <EmptyState
      icon="lock-closed-outline"
      color={colors.gold}
      title="Can't check your PIN"
      message="Unlock your device and try again."
    >
      <Button label="Retry" variant="secondary" onPress={() => lock.load()} />
    </EmptyState>
  );
}

/** Wraps every screen that shows logbook content. Locking again keeps what the pilot typed in it. */
export function LogbookGate({ children }: { children: ReactNode }): ReactElement {
  const isUnlocked = useLogbookLock().status === 'unlocked';
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);

  return (
    <>
      {wasUnlocked && (
        <View aria-hidden={!isUnlocked} style={isUnlocked ? styles.content : styles.hidden}>
          {children}
        </View>
      )}
      {isUnlocked ? (
        <AppSwitcherCover />
      ) : (
        <Screen title="Logbook">
          <LockedContent />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Under `display: 'none'` a virtualized list measures its rows as 0 high, and mounts all of them.
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});
