import type { Allergen } from '@lidmark/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AllergenPicker } from '../../../src/components/ui';

function toggleOption(value: Allergen[] | null, name: string) {
  const onChange = jest.fn();
  render(<AllergenPicker value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('checkbox', { name }));
  return onChange;
}

test('checks none of its 15 options while unanswered', () => {
  render(<AllergenPicker value={null} onChange={jest.fn()} />);
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(15);
});

test('adds an allergen in label order', () => {
  expect(toggleOption(['milk'], 'Celery')).toHaveBeenCalledWith(['celery', 'milk']);
});

test('replaces the selection with an empty list for "No allergens"', () => {
  expect(toggleOption(['milk'], 'No allergens')).toHaveBeenCalledWith([]);
});

test('returns to unanswered when the last allergen is cleared', () => {
  expect(toggleOption(['milk'], 'Milk')).toHaveBeenCalledWith(null);
});
