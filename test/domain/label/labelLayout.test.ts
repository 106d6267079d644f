import fc from 'fast-check';
import {
  ALLERGENS,
  BATCH_STAGES,
  buildLabelLayout,
  buildLabelZpl,
  formatAllergens,
  generateLabelCode,
  LABEL_SIZES,
  LIMITS,
  MINUTE_MS,
  STORAGE_TYPES,
  type LabelBox,
  type LabelContent,
  type LabelFormat,
  type LabelLayout,
  type LabelTextElement,
} from '@lidmark/domain';
import {
  createLabelContent,
  createLabelLayout,
  LONGEST_ITEM_NAME,
  PREPARED_AT,
} from '../../support/printer/createTestLabel';

const contentArbitrary = fc
  .record({
    itemName: fc.oneof(
      fc.string({ maxLength: 60, size: 'max' }),
      fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }),
      fc.string({ unit: fc.constantFrom(...'WMÉ-i '), maxLength: 60, size: 'max' }),
    ),
    allergens: fc.subarray([...ALLERGENS]),
    expiresAt: fc
      .oneof(fc.nat(10_000), fc.nat(LIMITS.shelfLifeMinutes))
      .map((minutes) => PREPARED_AT + minutes * MINUTE_MS),
    initials: fc.string({ unit: 'grapheme', maxLength: 2 }),
    labelCode: fc
      .uint8Array({ minLength: 10, maxLength: 10 })
      .map((bytes) => generateLabelCode(() => bytes)),
    storage: fc.constantFrom(...STORAGE_TYPES),
    source: fc.constantFrom('prep', 'delivery'),
    stage: fc.constantFrom(null, ...BATCH_STAGES),
  })
  .map(createLabelContent);

const customSizeArbitrary = fc.record({
  labelWidthMm: fc.integer({ min: 50, max: 104 }),
  labelHeightMm: fc.integer({ min: 25, max: 160 }),
});
const formatArbitrary = fc
  .tuple(fc.oneof(fc.constantFrom(...LABEL_SIZES), customSizeArbitrary), fc.constantFrom(203, 300))
  .map(([size, dpi]): LabelFormat => ({ ...size, dpi }));

/** Also fails on a refusal, unless the label is lower than 30 mm. */
function assertForAllLayouts(assertLayout: (layout: LabelLayout, content: LabelContent) => void) {
  const property = fc.property(contentArbitrary, formatArbitrary, (content, format) => {
    const layout = buildLabelLayout(content, format);
    if (layout.fits) assertLayout(layout, content);
    else expect(format.labelHeightMm).toBeLessThan(30);
  });
  fc.assert(property, { seed: 57032, numRuns: 200 });
}

function hasOverlap(first: LabelBox, second: LabelBox, clearance = 0): boolean {
  return (
    first.x - clearance < second.x + second.width &&
    second.x - clearance < first.x + first.width &&
    first.y - clearance < second.y + second.height &&
    second.y - clearance < first.y + first.height
  );
}

function getTextElements(layout: LabelLayout, role: LabelTextElement['role']) {
  return layout.elements.filter((item) => item.kind === 'text').filter((it) => it.role === role);
}

function joinText(elements: LabelTextElement[]): string {
  return elements.map(({ text }) => text).join(' ');
}

test('no two elements overlap', () => {
  assertForAllLayouts(({ elements }) => {
    const overlapping = elements.filter((element, index) =>
      elements.slice(index + 1).some((other) => hasOverlap(element.box, other.box)),
    );
    expect(overlapping).toEqual([]);
  });
});

test('no element crosses the edge of the label', () => {
  assertForAllLayouts(({ elements, width, height }) => {
    const overflowing = elements.filter(
      ({ box }) =>
        box.x < 0 || box.y < 0 || box.x + box.width > width || box.y + box.height > height,
    );
    expect(overflowing).toEqual([]);
  });
});

test('every allergen is printed', () => {
  assertForAllLayouts((layout, { allergens }) => {
    expect(joinText(getTextElements(layout, 'allergens'))).toBe(formatAllergens(allergens));
  });
});

test('allergens are at least 2.5 mm high and never condensed', () => {
  assertForAllLayouts((layout) => {
    for (const { fontHeight, fontWidth } of getTextElements(layout, 'allergens')) {
      expect(fontHeight / layout.dotsPerMm).toBeGreaterThanOrEqual(2.5);
      expect(fontWidth).toBe(fontHeight);
    }
  });
});

test('the QR code has a quiet zone of 4 modules', () => {
  assertForAllLayouts(({ elements }) => {
    const [qr] = elements.filter((element) => element.kind === 'qr');
    const nearby = elements.filter(({ box }) => qr && hasOverlap(qr.box, box, 4 * qr.moduleSize));
    expect(nearby).toEqual([qr]);
  });
});

test('no content reaches the printer as a command', () => {
  assertForAllLayouts((layout) => {
    const withoutCommands = buildLabelZpl(layout).replace(/\^FH\^FD[^^~\\]*\^FS/g, '');
    expect(withoutCommands).not.toMatch(/\^FH|~|[^\n -~]/);
  });
});

test('keeps a 60-character name whole when smaller type makes room', () => {
  const layout = createLabelLayout({ itemName: LONGEST_ITEM_NAME });
  expect(joinText(getTextElements(layout, 'name'))).toBe(LONGEST_ITEM_NAME);
});

test('shortens the name only at the 2.5 mm font', () => {
  const layout = createLabelLayout({ itemName: 'W'.repeat(60), allergens: ALLERGENS });
  const lastLine = getTextElements(layout, 'name').at(-1);
  expect(lastLine).toMatchObject({ text: expect.stringMatching(/W\.\.\.$/), fontHeight: 20 });
});

test('refuses all 14 allergens on 51 × 25 mm with a message that says so', () => {
  const content = createLabelContent({ allergens: ALLERGENS });
  expect(buildLabelLayout(content, { labelWidthMm: 51, labelHeightMm: 25, dpi: 203 })).toEqual({
    fits: false,
    message: expect.stringContaining('The allergens don’t fit on a 51 × 25 mm label'),
  });
});
