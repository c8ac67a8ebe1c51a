import { closeDialog, type DialogOptions, useDialogRequest } from '@downroute/client';
import { colors, radii, spacing } from '@downroute/theme';
import { type ReactElement, useEffect, useId } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Overlay, Scrim } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

/** Mounted hosts, oldest first. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

export function cancelDialog(): void {
  closeDialog(false);
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon = 'alert-circle-outline',
  isDestructive,
}: DialogOptions): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile name={icon as IconName} size={64} color={isDestructive ? colors.danger : colors.accent} />
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          <Text color={colors.textSoft} align="center">
            {message}
          </Text>
        </ScrollView>
        <Column gap="xs">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button label={cancelLabel} variant="text" onPress={cancelDialog} />
        </Column>
      </View>
    </View>
  );
}

/**
 * Renders the dialog of `confirmAction`. Each sheet mounts its own host with `isInline`, which draws inside
 * the sheet's modal: iOS presents a modal only from the topmost one, and leaves a modal on screen that is
 * dismissed while its child modal is still closing.
 */
export function DialogHost({ isInline }: { isInline?: boolean }): ReactElement | null {
  const hostId = useId();
  const isTopmost = useHostStore((state) => state.hostIds.at(-1) === hostId);
  const request = useDialogRequest();

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!request || !isTopmost) return null;
  const dialog = <Dialog {...request} />;
  return isInline ? (
    <Scrim onClose={cancelDialog}>{dialog}</Scrim>
  ) : (
    <Overlay isVisible onClose={cancelDialog}>
      {dialog}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.dialog,
  },
  content: { alignItems: 'center', gap: spacing.md },
});
