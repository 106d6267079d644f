import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../../../src/services/device/AndroidDateTimePicker';
import type { DateTimePickerProps } from '../../../src/services/device/interfaces';

// The library looks up its native modules on import, so its published spies cannot load on Android.
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(mode: DateTimePickerProps['mode']) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const value = { date: '2027-03-27', time: '09:15' };
  render(<AndroidDateTimePicker title="Use by" mode={mode} value={value} {...callbacks} />);
  return callbacks;
}

function chooseInDialog(date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  act(() => openDialog.mock.lastCall?.[0].onValueChange?.(event, date));
}

test('keeps the time when only the date is chosen', () => {
  const { onConfirm } = renderPicker('date');

  chooseInDialog(new Date(2027, 2, 28, 12));

  expect(onConfirm).toHaveBeenCalledWith({ date: '2027-03-28', time: '09:15' });
});

test('combines the date dialog with the time dialog', () => {
  const { onConfirm } = renderPicker('datetime');

  chooseInDialog(new Date(2027, 2, 28, 12));
  chooseInDialog(new Date('2027-03-28T01:30:00Z'));

  expect(onConfirm.mock.calls).toEqual([[{ date: '2027-03-28', time: '01:30' }]]);
});

test("opens the time dialog in UTC, whatever the phone's time zone", () => {
  renderPicker('time');

  expect(openDialog).toHaveBeenLastCalledWith(
    expect.objectContaining({ timeZoneName: 'UTC', value: new Date('2027-03-27T09:15:00Z') }),
  );
});

test('cancels when the time dialog is dismissed', () => {
  const { onCancel } = renderPicker('datetime');
  chooseInDialog(new Date(2027, 2, 28, 12));

  act(() => openDialog.mock.lastCall?.[0].onDismiss?.());

  expect(onCancel).toHaveBeenCalledTimes(1);
});
