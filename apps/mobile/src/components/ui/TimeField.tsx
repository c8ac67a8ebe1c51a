import { maskClockTime } from '@downroute/aviation';
import { colors, fontSizes } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '../../constants/fonts';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface TimeFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText'> {
  /** "14:30" when complete; a prefix of that while the pilot types. Read it with `parseClockTime`. */
  value: string;
  onChange: (value: string) => void;
  /** Z for UTC, L for local time, null for a duration. */
  suffix?: 'Z' | 'L' | null;
}

/** Takes four digits, inserts the colon and ignores a digit that makes the time impossible. */
export function TimeField({ value, onChange, suffix = 'Z', ...props }: TimeFieldProps): ReactElement {
  return (
    <TextField
      value={value}
      onChangeText={(text) => onChange(maskClockTime(text) ?? value)}
      inputMode="numeric"
      placeholder="--:--"
      selectTextOnFocus
      style={styles.input}
      trailing={
        suffix && (
          <Text variant="code" color={suffix === 'Z' ? colors.accent : colors.gold} style={styles.suffix}>
            {suffix}
          </Text>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.sevenSegment, fontSize: fontSizes.large },
  suffix: { fontSize: fontSizes.body },
});
