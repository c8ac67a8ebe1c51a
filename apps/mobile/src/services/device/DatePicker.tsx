import type { CalendarDate } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet } from '../../components/ui';
import type { DatePickerProps } from '../datePicker';

// The native pickers work in the device's zone. Both conversions use it, so the date never shifts.
const parseDeviceDate = (date: CalendarDate | undefined): Date | undefined =>
  date ? parseISO(date) : undefined;
const formatDeviceDate = (date: Date): CalendarDate => format(date, 'yyyy-MM-dd');

export function DeviceDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onClose,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(() => parseDeviceDate(value) ?? new Date());
  const pickerProps = {
    value: selectedDate,
    minimumDate: parseDeviceDate(minimumDate),
    maximumDate: parseDeviceDate(maximumDate),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_, date) => onClose(formatDeviceDate(date))}
        onDismiss={() => onClose(null)}
      />
    );
  }
  return (
    <Sheet isVisible title={title} onClose={() => onClose(null)}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
      <Button label="Done" onPress={() => onClose(formatDeviceDate(selectedDate))} />
    </Sheet>
  );
}
