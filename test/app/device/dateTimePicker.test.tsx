import SystemPicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from '../../../src/services/device/IosDateTimePicker';

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const value = { date: '2027-03-27', time: '09:15' };
  render(<IosDateTimePicker title="Use by" mode="datetime" value={value} {...callbacks} />);
  return callbacks;
}

test('confirms the selected wall-clock value', () => {
  const { onConfirm } = renderPicker();
  const selection = new Date('2027-03-28T01:30:00Z');
  fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, selection);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith({ date: '2027-03-28', time: '01:30' });
});

test('cancels from the Cancel button', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
