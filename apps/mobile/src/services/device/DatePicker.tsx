import type { CalendarDate } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet } from '../../components/ui';
import type { DatePickerProps } from '../datePicker';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

// The native pickers work in the device's zone. Both conversions use it, so the date never shifts.
const parseDeviceDate = (date: CalendarDate | undefined): Date | undefined =>
  date ? parseISO(date) : undefined;
const formatDeviceDate = (date: Date): CalendarDate => format(date, 'yyyy-MM-dd');

/** The initial value lies within the limits, since iOS reports no change when it clamps one. */
function getPickerDates({ value, minimumDate, maximumDate }: DatePickerProps): PickerDates {
  let date = value || formatDeviceDate(new Date());
  if (minimumDate && date < minimumDate) date = minimumDate;
  if (maximumDate && date > maximumDate) date = maximumDate;
  return {
    value: parseISO(date),
    minimumDate: parseDeviceDate(minimumDate),
    maximumDate: parseDeviceDate(maximumDate),
  };
}

/** The library's component reopens the dialog on each render, which resets the pilot's selection. */
function AndroidDatePicker(props: DatePickerProps): null {
  const closePicker = useEffectEvent(props.onClose);
  const [dates] = useState(() => getPickerDates(props));
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates,
      onValueChange: (_, date) => closePicker(formatDeviceDate(date)),
      onDismiss: () => closePicker(null),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [dates]);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, onClose } = props;
  const dates = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(dates.value);
  return (
    <Sheet isVisible title={title} onClose={() => onClose(null)}>
      <DateTimePicker
        {...dates}
        value={selectedDate}
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
      <Button label="Done" onPress={() => onClose(formatDeviceDate(selectedDate))} />
    </Sheet>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
