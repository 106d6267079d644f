import { describeInvalidDecimal } from '@lidmark/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { decimalText, optionalDecimalText, QuantityField } from '../../../src/components/ui';

function renderQuantityField(value: string) {
  const onChangeText = jest.fn();
  render(
    <QuantityField
      label="Quantity"
      unit="kg"
      max={4.2}
      value={value}
      onChangeText={onChangeText}
    />,
  );
  return onChangeText;
}

test.each([
  ['1,5', 'Increase quantity', '2'],
  ['1.2', 'Decrease quantity', '1'],
  ['', 'Increase quantity', '0.5'],
  ['4', 'Increase quantity', '4.2'],
])('steps "%s" with "%s" to %s', (value, name, expected) => {
  const onChangeText = renderQuantityField(value);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(onChangeText).toHaveBeenCalledWith(expected);
});

test('announces the stepped quantity to screen readers', () => {
  renderQuantityField('3');
  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3.5 kg');
});

test('disables the minus button when a step would reach 0', () => {
  renderQuantityField('0.5');
  expect(screen.getByRole('button', { name: 'Decrease quantity' })).toBeDisabled();
});

test('names portions in the plural after a quantity other than 1', () => {
  render(<QuantityField label="Quantity" unit="portion" value="12" onChangeText={jest.fn()} />);
  expect(screen.getByText('portions')).toBeOnTheScreen();
});

test('decimalText reports an ambiguous thousands separator', () => {
  expect(decimalText.safeParse('1,250').error?.issues[0]?.message).toBe(
    describeInvalidDecimal('1,250'),
  );
});

test('optionalDecimalText converts blank text to null', () => {
  expect(optionalDecimalText.parse(' ')).toBeNull();
});
