import { colors, radii, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above any control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={fieldStyles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" role="alert" color={colors.danger}>
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
});
