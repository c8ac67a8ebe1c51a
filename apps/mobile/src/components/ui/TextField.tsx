import { colors, fontSizes, spacing } from '@downroute/theme';
import { type ReactElement, type ReactNode, type Ref, useContext, useRef, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/layout';
import { IconButton } from './Button';
import { Field, type FieldProps, fieldStyles } from './Field';
import { FocusedInputContext } from './FormScrollView';

export interface InputBoxProps extends TextInputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bordered text input without a visible label. */
export function InputBox({
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const setFocusedBox = useContext(FocusedInputContext);
  return (
    <View
      ref={boxRef}
      style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, isInvalid && fieldStyles.invalidBox]}
    >
      {leading}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, props.multiline && styles.multilineInput, style]}
        onFocus={(event) => {
          setIsFocused(true);
          setFocusedBox(boxRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedBox(null);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  trailing,
  ...props
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
      color={colors.textSecondary}
      onPress={() => setIsRevealed(!isRevealed)}
      style={inputStyles.trailingButton}
    />
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        isInvalid={!!error}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry ? revealButton : trailing}
        {...props}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export const inputStyles = StyleSheet.create({ trailingButton: { marginRight: -spacing.sm } });

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontSize: fontSizes.large,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 120,
    paddingVertical: spacing.md,
    fontSize: fontSizes.body,
    textAlignVertical: 'top',
  },
});
