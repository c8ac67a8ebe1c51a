import { colors } from '@downroute/theme';
import { type InputHTMLAttributes, type ReactElement, type ReactNode, type Ref, useId } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import styles from './Field.module.css';
import { Column } from './Layout';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. `inputId` ties both to an input. */
export function Field({
  label,
  hint,
  error,
  inputId,
  children,
}: FieldProps & { inputId?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <label htmlFor={inputId}>
        <Text variant="label">{label}</Text>
      </label>
      {children}
      {(error ?? hint) && (
        <Text
          id={inputId && `${inputId}-note`}
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? colors.danger : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

export interface TextFieldProps
  extends FieldProps, Omit<InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement>, 'onChange'> {
  value: string;
  onChange: (text: string) => void;
  /** Makes the field a text area of this height. */
  rows?: number;
  font?: 'mono' | 'code' | 'clock';
  trailing?: ReactNode;
  ref?: Ref<HTMLInputElement & HTMLTextAreaElement>;
}

/** Also serves `type="date"`, whose value is a calendar date, and `type="search"`. */
export function TextField({
  label,
  hint,
  error,
  onChange,
  font,
  trailing,
  ...props
}: TextFieldProps): ReactElement {
  const id = useId();
  const Element = props.rows ? 'textarea' : 'input';
  return (
    <Field label={label} hint={hint} error={error} inputId={id}>
      <div className={styles.box}>
        <Element
          id={id}
          className={styles.input}
          style={{ fontFamily: font && `var(--font-${font})` }}
          aria-invalid={!!error}
          aria-describedby={(error ?? hint) && `${id}-note`}
          onChange={(event) => onChange(event.target.value)}
          {...props}
        />
        {trailing}
      </div>
    </Field>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** `TextField` by default; or `TimeField` or `AirportField`. */
  as?: (props: TextFieldProps) => ReactElement;
}

/** A field bound to a react-hook-form value. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  as: Input = TextField,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <Input {...field} value={field.value ?? ''} error={fieldState.error?.message} {...props} />;
}

export function Checkbox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
