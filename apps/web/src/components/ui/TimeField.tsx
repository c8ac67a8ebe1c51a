import { maskClockTime } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './Field';
import { Text } from './Text';

/** Takes a time as four digits, in UTC unless `trailing` says otherwise. */
export function TimeField({ value, onChange, ...props }: TextFieldProps): ReactElement {
  return (
    <TextField
      value={value}
      onChange={(text) => onChange(maskClockTime(text) ?? value)}
      font="clock"
      inputMode="numeric"
      placeholder="--:--"
      autoComplete="off"
      trailing={
        <Text variant="value" color={colors.accent}>
          Z
        </Text>
      }
      {...props}
    />
  );
}
