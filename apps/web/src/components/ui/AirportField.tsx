import { checkAirportInput, maskAirportCode } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoCheckmarkCircle } from 'react-icons/io5';

import { TextField, type TextFieldProps } from './Field';

/** Takes an ICAO or IATA code. It is not exported from `ui`, since it loads the airport table. */
export function AirportField({ value, onChange, hint, ...props }: TextFieldProps): ReactElement {
  const { isKnown, message } = checkAirportInput(value);
  return (
    <TextField
      value={value}
      onChange={(text) => onChange(maskAirportCode(text))}
      hint={message ?? hint}
      font="code"
      placeholder="ICAO"
      autoComplete="off"
      trailing={isKnown && <IoCheckmarkCircle aria-hidden color={colors.success} />}
      {...props}
    />
  );
}
