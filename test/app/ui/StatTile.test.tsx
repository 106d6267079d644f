import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { StatTile } from '../../../src/components/ui';

const WINDOW_WIDTH = 390;

function getTileMinWidth(value: string, fontScale: number) {
  Dimensions.set({ window: { width: WINDOW_WIDTH, height: 844, scale: 3, fontScale } });
  render(<StatTile value={value} label="Spent" />);
  return StyleSheet.flatten(screen.getByLabelText(`${value} Spent`).props.style).minWidth;
}

test('leaves room for a second tile at font scale 1', () => {
  expect(getTileMinWidth('£1,234.56', 1)).toBeLessThan(WINDOW_WIDTH / 2);
});

test('takes more than half of the row at font scale 1.5', () => {
  expect(getTileMinWidth('£1,234.56', 1.5)).toBeGreaterThan(WINDOW_WIDTH / 2);
});

test('is never wider than the window', () => {
  expect(getTileMinWidth('£123,456,789.00', 2)).toBeLessThan(WINDOW_WIDTH);
});
