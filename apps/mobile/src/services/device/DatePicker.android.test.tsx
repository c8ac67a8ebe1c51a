import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DeviceDatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
beforeEach(() => openDialog.mockClear());

it('keeps its dialog across renders, and reports to the latest handler', () => {
  const onClose = jest.fn();
  render(<DeviceDatePicker title="Date" value="2027-03-02" onClose={jest.fn()} />);
  screen.rerender(<DeviceDatePicker title="Date" value="2027-03-02" onClose={onClose} />);

  openDialog.mock.lastCall![0].onValueChange!({} as never, new Date(2027, 2, 5));

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledWith('2027-03-05');
});

it('starts at the nearest limit when today is outside the limits', () => {
  render(<DeviceDatePicker title="Date" value="" minimumDate="2199-01-01" onClose={jest.fn()} />);
  expect(openDialog.mock.lastCall![0].value).toEqual(new Date(2199, 0, 1));
});
