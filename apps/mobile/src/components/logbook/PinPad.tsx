import type { PinPrompt } from '@downroute/client';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Icon, IconTile, Row, Text, Touchable } from '../ui';

const KEY_ROWS = ['123', '456', '789'];
const KEY_WIDTH = 84;
/** Below this window height, as on a phone in landscape, the keys go beside the prompt. */
const MIN_STACKED_HEIGHT = 560;

interface PinPadProps extends PinPrompt {
  /** A button below the keys. */
  children?: ReactNode;
}

export function PinPad({
  title,
  message,
  isError,
  digits,
  minLength,
  maxLength,
  isDisabled,
  onChange,
  children,
}: PinPadProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  const keyStyle = [styles.key, isShortWindow && styles.shortKey];
  const renderKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      haptic="selection"
      disabled={isDisabled}
      onPress={() => digits.length < maxLength && onChange(digits + digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      <Column gap="sm" align="center" style={styles.prompt}>
        {!isShortWindow && (
          <IconTile name="lock-closed" size={52} color={isError ? colors.danger : colors.accent} />
        )}
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text
          variant="small"
          align="center"
          aria-live="polite"
          color={isError ? colors.danger : undefined}
          style={styles.message}
        >
          {message}
        </Text>
        <Row gap="lg" accessible role="img" aria-label={`${digits.length} digits entered`}>
          {Array.from({ length: Math.max(minLength, digits.length) }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
          ))}
        </Row>
        {isShortWindow && children}
      </Column>
      <Column gap="sm">
        {KEY_ROWS.map((row) => (
          <Row key={row}>{[...row].map(renderKey)}</Row>
        ))}
        <Row>
          <View style={keyStyle} />
          {renderKey('0')}
          <Touchable
            aria-label="Delete digit"
            disabled={digits === ''}
            onPress={() => onChange(digits.slice(0, -1))}
            style={keyStyle}
          >
            <Icon name="backspace-outline" size={26} color={colors.textSoft} />
          </Touchable>
        </Row>
        {!isShortWindow && children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.md },
  shortContainer: { flexDirection: 'row', paddingTop: 0 },
  prompt: { width: 3 * KEY_WIDTH + 2 * spacing.sm },
  message: { minHeight: 40 },
  dot: { width: 14, height: 14, borderRadius: radii.round, borderWidth: 1.5, borderColor: colors.accent },
  filledDot: { backgroundColor: colors.accent },
  key: { width: KEY_WIDTH, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
  shortKey: { minHeight: MIN_TOUCH_SIZE },
  digitKey: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
