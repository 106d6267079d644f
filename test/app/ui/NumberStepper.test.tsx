import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { NumberStepper } from '../../../src/components/ui';

test('announces the stepped value to screen readers', () => {
  render(<NumberStepper label="Copies" value={2} onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase copies' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3');
});
