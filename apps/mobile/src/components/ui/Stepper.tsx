import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  minimum: number;
  maximum: number;
}

export function Stepper({ value, onChange, minimum, maximum, ...fieldProps }: StepperProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row>
        <IconButton
          icon="remove"
          label={`Decrease ${fieldProps.label}`}
          isTinted
          haptic="selection"
          disabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="code" align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          label={`Increase ${fieldProps.label}`}
          isTinted
          haptic="selection"
          disabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
