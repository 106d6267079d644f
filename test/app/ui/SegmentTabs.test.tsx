import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SegmentTabs } from '../../../src/components/ui';
import { typography } from '../../../src/theme';

const OPTIONS = ['Temperature', 'Cleaning', 'Deliveries', 'Cooling'].map((label) => ({
  value: label,
  label,
}));

function renderTabs(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  render(<SegmentTabs options={OPTIONS} value="Cooling" onChange={jest.fn()} />);
}

test.each([
  [390, 'body'],
  [320, 'caption'],
] as const)('at window width %i, uses the %s size', (width, variant) => {
  renderTabs(width, 1);

  expect(screen.getByText('Cooling')).toHaveStyle({ fontSize: typography[variant].fontSize });
});

test('forms two columns at font scale 1.5', () => {
  renderTabs(390, 1.5);

  expect(screen.getByRole('tab', { name: 'Cooling' })).toHaveStyle({ minWidth: '50%' });
});
