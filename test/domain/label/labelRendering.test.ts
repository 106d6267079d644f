import {
  ALLERGENS,
  buildLabelZpl,
  buildTestLabelLayout,
  DAY_MS,
  formatAllergens,
  type LabelContent,
  type LabelFormat,
  type LabelLayout,
} from '@lidmark/domain';
import {
  createLabelLayout,
  LONGEST_ITEM_NAME,
  PREPARED_AT,
} from '../../support/printer/createTestLabel';
import { decodeLabelCode, renderLabelBitmap } from '../../support/printer/decodeLabelCode';
import { extractLabelText } from '../../support/printer/extractLabelText';

const FORMATS = [
  { labelWidthMm: 57, labelHeightMm: 32 },
  { labelWidthMm: 50, labelHeightMm: 30 },
  { labelWidthMm: 102, labelHeightMm: 51 },
].flatMap((size): LabelFormat[] => [
  { ...size, dpi: 203 },
  { ...size, dpi: 300 },
]);

const FULLEST_CONTENT: Partial<LabelContent> = {
  itemName: LONGEST_ITEM_NAME,
  allergens: ALLERGENS,
  stage: 'thawed',
  initials: 'ÉW',
  expiresAt: PREPARED_AT + 70 * DAY_MS,
};

/** Returns the black dots of the rendered label that lie outside every element's box. */
async function findStrayDots(layout: LabelLayout): Promise<string[]> {
  const { data, width, height } = await renderLabelBitmap(buildLabelZpl(layout));
  const strayDots = [];
  for (let index = 0; index < width * height; index += 1) {
    if (data[index * 4] !== 0) continue;
    const x = index % width;
    const y = Math.floor(index / width);
    const isInsideBox = layout.elements.some(
      ({ box }) => x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height,
    );
    if (!isInsideBox) strayDots.push(`${x},${y}`);
  }
  return strayDots;
}

describe.each(FORMATS)('$labelWidthMm × $labelHeightMm mm at $dpi dpi', (format) => {
  test.each([
    ['a typical label', {}],
    ['the fullest label', FULLEST_CONTENT],
  ])('%s decodes to its code', async (_title, content) => {
    const zpl = buildLabelZpl(createLabelLayout(content, format));
    expect(await decodeLabelCode(zpl)).toBe('7K2MQ9XD4R');
  });

  test('the ink of the fullest label stays inside the layout boxes', async () => {
    expect(await findStrayDots(createLabelLayout(FULLEST_CONTENT, format))).toEqual([]);
  });
});

test('prints all 14 allergens beside a 60-character name on 50 × 30 mm', () => {
  const format = { labelWidthMm: 50, labelHeightMm: 30, dpi: 203 } as const;
  const text = extractLabelText(buildLabelZpl(createLabelLayout(FULLEST_CONTENT, format)));
  expect(text.replace(/\n/g, ' ')).toContain(formatAllergens(ALLERGENS));
});

test('the ink of the test label stays inside the layout boxes', async () => {
  const layout = buildTestLabelLayout({ labelWidthMm: 50, labelHeightMm: 30, dpi: 203 });
  expect(await findStrayDots(layout)).toEqual([]);
});
