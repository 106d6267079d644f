import {
  buildLabelLayout,
  DAY_MS,
  DEFAULT_LABEL_FORMAT,
  type LabelContent,
  type LabelFormat,
  type LabelLayout,
} from '@lidmark/domain';

/** Monday 11 January 2027, 09:30 UTC. */
export const PREPARED_AT = Date.UTC(2027, 0, 11, 9, 30);
export const LONGEST_ITEM_NAME = 'Slow-roasted Mediterranean vegetable lasagne, béchamel sauce';

export function createLabelContent(overrides: Partial<LabelContent> = {}): LabelContent {
  return {
    itemName: 'Chicken stock',
    allergens: ['celery'],
    preparedAt: PREPARED_AT,
    expiresAt: PREPARED_AT + 3 * DAY_MS,
    initials: 'MK',
    labelCode: '7K2MQ9XD4R',
    storage: 'chilled',
    source: 'prep',
    stage: null,
    zone: { utcOffsets: [{ from: 0, offsetMinutes: 0 }] },
    ...overrides,
  };
}

export function createLabelLayout(
  overrides: Partial<LabelContent> = {},
  format: LabelFormat = DEFAULT_LABEL_FORMAT,
): LabelLayout {
  const layout = buildLabelLayout(createLabelContent(overrides), format);
  if (!layout.fits) throw new Error(`Expected the label to fit ${JSON.stringify(format)}`);
  return layout;
}
