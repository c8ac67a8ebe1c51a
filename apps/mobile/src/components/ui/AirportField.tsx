import { checkAirportInput, maskAirportCode } from '@downroute/client';
import { colors, fontSizes } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '../../constants/fonts';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface AirportFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText'> {
  /** An ICAO or IATA code as typed. Read it with `findAirport`. */
  value: string;
  onChange: (code: string) => void;
}

export function AirportField({ value, onChange, hint, ...props }: AirportFieldProps): ReactElement {
  const { isKnown, message } = checkAirportInput(value);
  return (
    <TextField
      value={value}
      onChangeText={(text) => onChange(maskAirportCode(text))}
      hint={message ?? hint}
      placeholder="ICAO"
      maxLength={4}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      style={styles.input}
      trailing={isKnown && <Icon name="checkmark-circle" size={18} color={colors.success} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.code, fontSize: fontSizes.heading, letterSpacing: 1 },
});
