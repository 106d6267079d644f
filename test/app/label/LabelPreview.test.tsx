import { render, screen } from '@testing-library/react-native';
import { ALLERGENS, DEFAULT_LABEL_FORMAT } from '@lidmark/domain';
import { LabelPreview } from '../../../src/components/label/LabelPreview';
import { createLabelContent } from '../../support/printer/createTestLabel';

test('reads the whole label out as one image', () => {
  render(<LabelPreview content={createLabelContent()} format={DEFAULT_LABEL_FORMAT} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Label preview. Chicken stock. Use by Thursday 14 January 2027 09:30. ' +
      'Prep 11 Jan 09:30 by MK. Keep chilled. Allergens: CELERY. Code 7K2MQ-9XD4R',
  );
});

test('shows the refusal instead of a label when the allergens do not fit', () => {
  const format = { labelWidthMm: 51, labelHeightMm: 25, dpi: 203 } as const;
  render(<LabelPreview content={createLabelContent({ allergens: ALLERGENS })} format={format} />);
  expect(screen.getByRole('alert')).toHaveTextContent(/allergens don’t fit on a 51 × 25 mm label/);
  expect(screen.queryByRole('img')).toBeNull();
});
