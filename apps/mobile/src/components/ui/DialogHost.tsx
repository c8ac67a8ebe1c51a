import { closeDialog, useDialogRequest } from '@downroute/client';
import { colors, radii, spacing } from '@downroute/theme';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Overlay } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

/** Mounted hosts, oldest first. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders the dialog of `confirmAction`. Each sheet mounts its own host, because iOS presents a modal
 * only from the topmost one.
 */
export function DialogHost(): ReactElement | null {
  const hostId = useId();
  const isTopmost = useHostStore((state) => state.hostIds.at(-1) === hostId);
  const request = useDialogRequest();

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!request || !isTopmost) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    icon = 'alert-circle-outline',
    isDestructive,
  } = request;
  return (
    <Overlay isVisible onClose={() => closeDialog(false)}>
      <View style={styles.container}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Column gap="md" align="center">
            <IconTile
              name={icon as IconName}
              size={64}
              color={isDestructive ? colors.danger : colors.accent}
            />
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            <Text color={colors.textSoft} align="center">
              {message}
            </Text>
          </Column>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button label={cancelLabel} variant="text" onPress={() => closeDialog(false)} />
          </Column>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.xl,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.dialog,
  },
});
