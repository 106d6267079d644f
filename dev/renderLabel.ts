import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  ALLERGENS,
  buildLabelLayout,
  buildLabelZpl,
  DAY_MS,
  labelFormatSchema,
  LIMITS,
  nameSchema,
  parseLabelCode,
  type Allergen,
  type LabelContent,
  type LabelFormat,
} from '@lidmark/domain';

const USAGE = `Usage: npm run --silent render-label -- --item-name NAME [--allergens celery,milk|none]
  [--label-size 57x32] [--dpi 203] [--label-code CODE] [--png FILE]`;

const OPTIONS = {
  'item-name': { type: 'string', default: '' },
  // Without `multiple`, a repeated option would drop the allergens of the first.
  allergens: { type: 'string', multiple: true },
  'label-size': { type: 'string', default: '57x32' },
  dpi: { type: 'string', default: '203' },
  'label-code': { type: 'string', default: '7K2MQ9XD4R' },
  png: { type: 'string' },
} as const;

function parseAllergens(text: string): Allergen[] {
  if (text.trim().toLowerCase() === 'none') return [];
  const identifiers = text.split(',').map((identifier) => identifier.trim());
  return identifiers.filter(Boolean).map((identifier) => {
    const allergen = ALLERGENS.find((known) => known.toLowerCase() === identifier.toLowerCase());
    if (allergen) return allergen;
    throw new Error(`--allergens has unknown value "${identifier}"; use ${ALLERGENS.join(',')}`);
  });
}

function parseFormat(labelSize: string, dpi: string): LabelFormat {
  const [, width, height] = /^(\d+)[x×](\d+)$/i.exec(labelSize) ?? [];
  const result = labelFormatSchema.safeParse({
    labelWidthMm: Number(width),
    labelHeightMm: Number(height),
    dpi: Number(dpi),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    path[0] === 'dpi'
      ? `--dpi must be 203 or 300, received "${dpi}"`
      : `--label-size must be WIDTHxHEIGHT, received "${labelSize}": ${message}`,
  );
  throw new Error(problems.join('\n'));
}

/** The label is dated now, in this computer's UTC offset, with a shelf life of 3 days. */
function parseContent(itemName: string, allergens: string, code: string): LabelContent {
  if (!nameSchema.safeParse(itemName).success) {
    throw new Error(
      `--item-name must have 1 to ${LIMITS.nameLength} characters, at least one of them visible`,
    );
  }
  const labelCode = parseLabelCode(code);
  if (!labelCode) {
    throw new Error(`--label-code must be 10 Crockford base32 characters, received "${code}"`);
  }
  const now = new Date();
  return {
    itemName,
    allergens: parseAllergens(allergens),
    preparedAt: now.getTime(),
    expiresAt: now.getTime() + 3 * DAY_MS,
    initials: 'LM',
    labelCode,
    storage: 'chilled',
    source: 'prep',
    stage: null,
    zone: { utcOffsets: [{ from: 0, offsetMinutes: -now.getTimezoneOffset() }] },
  };
}

async function renderLabel(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const allergens = values.allergens?.join() ?? '';
  const content = parseContent(values['item-name'], allergens, values['label-code']);
  const layout = buildLabelLayout(content, parseFormat(values['label-size'], values.dpi));
  if (!layout.fits) {
    throw new Error(`--allergens do not fit --label-size ${values['label-size']}`);
  }
  const zpl = buildLabelZpl(layout);
  if (values.png !== undefined) {
    // The renderer compiles several megabytes of WebAssembly on import.
    const { renderLabelPng } = await import('./printer/renderLabelPng');
    // npm runs scripts in the package root; INIT_CWD is where the command was typed.
    const filePath = resolve(process.env.INIT_CWD ?? '.', values.png);
    await writeFile(filePath, (await renderLabelPng(zpl)).pngBase64, 'base64');
  }
  process.stdout.write(zpl);
}

renderLabel().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 1;
});
