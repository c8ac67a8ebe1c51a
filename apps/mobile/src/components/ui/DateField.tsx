import { type CalendarDate, createUtcTime, formatCalendarDate, formatUtcWeekday } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '../../services/context';
import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldProps {
  /** An empty string while no date is chosen. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({ label, hint, error, value, onChange, ...limits }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = value
    ? `${formatUtcWeekday(createUtcTime(value))} ${formatCalendarDate(value)}`
    : 'Choose a date';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function closePicker(date: CalendarDate | null): void {
    setIsPickerOpen(false);
    if (date) onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        onPress={openPicker}
        style={[fieldStyles.box, !!error && fieldStyles.invalidBox]}
      >
        <Text color={value ? colors.text : colors.textMuted} style={styles.date}>
          {dateText}
        </Text>
        <Icon name="calendar-outline" size={18} color={colors.accent} />
      </Touchable>
      {isPickerOpen && <DatePicker title={label} value={value} onClose={closePicker} {...limits} />}
    </Field>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
