import { colors, radii, spacing } from '@downroute/theme';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { closeDialog, useDialogStore } from '../../store/dialog';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Overlay } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

/**
 * Renders the dialog of `confirmAction`. Each sheet mounts its own host, because iOS presents a modal
 * only from the topmost one.
 */
export function DialogHost(): ReactElement | null {
  const hostId = useId();
  const request = useDialogStore((state) => (state.hostIds.at(-1) === hostId ? state.request : null));

  useEffect(() => {
    useDialogStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useDialogStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!request) return null;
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
            <IconTile name={icon} size={64} color={isDestructive ? colors.danger : colors.accent} />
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
