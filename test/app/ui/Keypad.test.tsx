import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keypad } from '../../../src/components/ui';

function pressKey(value: string, name: string) {
  const onChange = jest.fn();
  render(<Keypad value={value} onChange={onChange} hasMinus maxDigits={3} maxDecimals={1} />);
  fireEvent.press(screen.getByRole('button', { name }));
  return onChange;
}

test.each([
  ['18', 'Minus', '-18'],
  ['-18', 'Minus', '18'],
  ['-', 'Decimal point', '-0.'],
  ['4.', '5', '4.5'],
  ['4.5', 'Delete', '4.'],
])('changes "%s" with key %s to "%s"', (value, name, expected) => {
  expect(pressKey(value, name)).toHaveBeenCalledWith(expected);
});

test.each([
  ['4.5', '1'],
  ['100', '1'],
  ['4.', 'Decimal point'],
])('leaves "%s" unchanged for key %s', (value, name) => {
  expect(pressKey(value, name)).not.toHaveBeenCalled();
});
