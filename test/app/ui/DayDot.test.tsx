import { render, screen } from '@testing-library/react-native';
import { DayDot } from '../../../src/components/ui';

test.each([
  ['2027-02-09', 'TUE'],
  ['2027-02-15', 'MON'],
  ['2027-02-16', '16 FEB'],
  ['2027-02-04', '4 FEB'],
  ['2028-02-09', 'FEB 2028'],
])('shows %s as %s on Tuesday 2027-02-09', (date, expectedText) => {
  render(<DayDot date={date} today="2027-02-09" />);

  expect(screen.getByRole('img')).toHaveTextContent(expectedText);
});
