import { getErrorMessage } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, color, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="sm">
        <Column align="center">
          <IconTile name={icon} size={64} color={color} />
        </Column>
        <Text variant="heading" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="small" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: PressHandler;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      color={colors.gold}
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.md,
  },
  title: { marginTop: spacing.sm },
});
