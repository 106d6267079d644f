import { ALLERGEN_NAMES, ALLERGENS, LIMITS, parseCatalogCsv } from '@lidmark/domain';
import Papa from 'papaparse';

const HEADER = 'Name,Shelf life,Allergens,Storage,Unit';
const ROW = 'Aioli,2 days,eggs,chilled,kg';
const AIOLI = {
  name: 'Aioli',
  shelfLifeMinutes: 2880,
  allergens: ['eggs'],
  storage: 'chilled',
  unit: 'kg',
};

/** Parses a one-row file in which `cells` replace or add to the cells of `ROW`. */
function parseCells(cells: Record<string, string>, delimiter = ',') {
  const row = {
    Name: 'Aioli',
    'Shelf life': '2 days',
    Allergens: 'eggs',
    Storage: 'chilled',
    Unit: 'kg',
    ...cells,
  };
  return parseCatalogCsv(Papa.unparse([row], { delimiter }));
}

function buildRefusal(rowNumber: number, cause: string) {
  const error = expect.objectContaining({ rowNumber, message: expect.stringContaining(cause) });
  return { items: [], errors: [error] };
}

describe('layout', () => {
  test.each([
    ['commas', `${HEADER}\n${ROW}`],
    ['semicolons', `${HEADER}\r\n${ROW}\r\n`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\r${ROW}`.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
    ['a title with commas', `Prep, sauces, 2027\n\n${`${HEADER}\n${ROW}`.replaceAll(',', ';')}`],
    ['empty rows', `${HEADER}\n\n,,,,\n${ROW}\n \n`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['a header repeated in capitals', `${HEADER}\n${ROW}\n${HEADER.toUpperCase()}`],
    ['a dietary column', `${HEADER},Gluten free\n${ROW},Y`],
    ['row numbers without a heading', `,${HEADER}\n1,${ROW}`],
    ['an unknown column', `${HEADER},Notes\n${ROW},Use fresh garlic`],
    [
      'another order and case',
      ' UNIT ,item name,STORAGE,allergen,Shelf_Life\nkg, Aioli ,Fridge,EGG,48h',
    ],
    [
      'a unit in the heading',
      'name,Shelf life (days),allergens,storage,unit\nAioli,2,eggs,chilled,kg',
    ],
    [
      'annotated headings',
      'Prep item (required),Use by day(s),Allergens (14),Storage location,Unit of measurement\n' +
        'Aioli,2,eggs,chilled,kg',
    ],
    ['field names', 'name,shelfLifeMinutes,allergens,storage,unit\nAioli,2880,eggs,chilled,kg'],
  ])('reads a file with %s', (_description, text) => {
    expect(parseCatalogCsv(text)).toEqual({ items: [AIOLI], errors: [] });
  });

  test('numbers rows as a spreadsheet does', () => {
    const text = `sep=,\nTitle\n\n${HEADER}\n"Two\nlines",1 day,none,dry,kg\n\nSoup,1 day,,dry,kg`;
    expect(parseCatalogCsv(text).errors).toMatchObject([{ rowNumber: 6, name: 'Soup' }]);
  });

  test.each([
    ['no text', '', 1, 'empty'],
    ['no header', ROW, 1, 'No row of column headings'],
    ['a missing column', 'Title\nName,Shelf life,Storage,Unit', 2, 'lack “Allergens”'],
    ['two columns for one field', `${HEADER},Product`, 1, '“Name” and “Product”'],
    ['a second allergen column', `${HEADER},May contain\n${ROW},nuts`, 1, '“May contain”'],
    ['a column for one allergen', `${HEADER},Sesame\n${ROW},Y`, 1, '“Sesame” would be left off'],
    ['a tick column for each allergen', 'Name,Unit,Nuts,Milk', 1, 'Keep one allergen column'],
    ['a “Contains” column for one allergen', `${HEADER},Contains nuts?\n${ROW},Y`, 1, 'left off'],
    ['a yes or no column for one allergen', `${HEADER},Gluten (Y/N)\n${ROW},Y`, 1, 'left off'],
    ['the bytes of an .xlsx workbook', 'PK\x03\x04\x14\x00[Content_Types].xml', 1, 'workbook'],
    [
      'a second table whose heading has another unit',
      `${HEADER.replace('life', 'life (days)')}\n${ROW}\n${HEADER.replace('life', 'life (h)')}`,
      3,
      'Rows 1 and 3 have different headings',
    ],
    [
      'a second table with more columns',
      `${HEADER}\n${ROW}\n\n${HEADER},Category`,
      1,
      'Rows 4 and 1 have different headings',
    ],
    ['an unclosed quote', `${HEADER}\n${ROW}\n"Soup,1 day,none,dry,kg\n${ROW}`, 3, 'quotation'],
  ])('refuses a file with %s', (_description, text, rowNumber, cause) => {
    expect(parseCatalogCsv(text)).toEqual(buildRefusal(rowNumber, cause));
  });

  test('refuses a file with too many rows', () => {
    const text = `${HEADER}\n${`${ROW}\n`.repeat(LIMITS.catalogCsvRows + 1)}`;
    expect(parseCatalogCsv(text)).toEqual(buildRefusal(10_002, 'more than 10,000'));
  });

  test('refuses a row whose unquoted comma pushed an allergen out of its cell', () => {
    const text = 'Name,Shelf life,Storage,Unit,Allergens\nAioli,2 days,chilled,kg,eggs, mustard';
    expect(parseCatalogCsv(text)).toEqual(buildRefusal(2, '“mustard” has no column heading'));
  });

  test.each([',,mustard,,', ',,mustard,chilled,kg'])(
    'refuses an item whose allergens continue as %j',
    (nextRow) => {
      const { errors } = parseCatalogCsv(`${HEADER}\n${ROW}\n${nextRow}`);
      expect(errors[0]).toMatchObject({
        name: 'Aioli',
        message: expect.stringContaining('continue on row 3'),
      });
    },
  );

  test('refuses a row whose decimal comma pushed digits into Notes', () => {
    const text = `${HEADER},Par,Notes\n${ROW},1,5`;
    expect(parseCatalogCsv(text)).toEqual(buildRefusal(2, '“1,5” is split'));
  });

  test('reads a threshold that a column of numbers follows', () => {
    const { items } = parseCatalogCsv(`${HEADER},Par,Price\n${ROW},1,5`);
    expect(items).toMatchObject([{ lowStockThreshold: 1 }]);
  });

  test('refuses an item that sorting moved above the header', () => {
    expect(parseCatalogCsv(`${ROW}\n${HEADER}`)).toEqual(buildRefusal(1, 'above the headings'));
  });

  test('gives one cause for a row that has only a name', () => {
    expect(parseCatalogCsv(`${HEADER}\nSAUCES,,,,`)).toEqual(buildRefusal(2, 'section heading'));
  });

  test('refuses every row of a repeated name', () => {
    expect(parseCatalogCsv(`${HEADER}\n${ROW}\n${ROW.toUpperCase()}`)).toMatchObject({
      items: [],
      errors: [
        { message: expect.stringMatching(/^Row 3/) },
        { message: expect.stringMatching(/^Row 2/) },
      ],
    });
  });

  test('lists every fault of a row', () => {
    const [error] = parseCells({ Storage: 'cellar', Unit: 'tub' }).errors;
    expect(error?.message).toMatch(/^Storage: “cellar”.*\nUnit: “tub”/);
  });
});

describe('allergens', () => {
  test.each([
    ['None', []],
    ['dairy; Sulfites', ['milk', 'sulphites']],
    ['Contains: soy and sesame seeds.', ['sesame', 'soya']],
    ['Gluten (wheat, barley)\nTREE-NUTS', ['gluten', 'treeNuts']],
    ['milk / lactose', ['milk']],
    ['Gluten: wheat', ['gluten']],
    ['Nuts - almonds', ['treeNuts']],
    ['peanuts, nuts', ['peanuts', 'treeNuts']],
  ])('reads %j', (text, expected) => {
    expect(parseCells({ Allergens: text }).items[0]?.allergens).toEqual(expected);
  });

  const unambiguousAllergens = ALLERGENS.filter((allergen) => allergen !== 'treeNuts');

  test.each(unambiguousAllergens)('reads the legal name of %s', (allergen) => {
    const { items } = parseCells({ Allergens: ALLERGEN_NAMES[allergen].legalName });
    expect(items[0]?.allergens).toEqual([allergen]);
  });

  test.each([
    ['', 'No allergens are given'],
    ['-', 'No allergens are given'],
    ['N/A', 'No allergens are given'],
    ['milk, garlic', '“garlic” isn’t one of the 14'],
    ['coconut milk', '“coconut milk” isn’t one of the 14'],
    ['constructor', 'isn’t one of the 14'],
    ['shellfish', 'crustaceans or molluscs'],
    ['nuts, sesame', 'tree nuts, peanuts or both'],
    ['eggs, may contain nuts', 'isn’t definite'],
    ['milk?', 'isn’t definite'],
    ['no milk', 'says what is left out'],
    ['gluten-free', 'says what is left out'],
    ['none, milk', 'says what is left out'],
  ])('refuses %j', (text, cause) => {
    expect(parseCells({ Allergens: text })).toEqual(buildRefusal(2, cause));
  });
});

describe('shelf life', () => {
  test.each([
    ['72h', 4320],
    ['1,5 Days', 2160],
    ['90 mins', 90],
    ['3-day', 4320],
    ['3 day(s)', 4320],
    ['2 weeks', 20_160],
    ['6 months', 259_200],
    ['1 day, 12 hours', 2160],
  ])('reads %j', (text, minutes) => {
    expect(parseCells({ 'Shelf life': text }).items[0]?.shelfLifeMinutes).toBe(minutes);
  });

  test.each([
    ['3', 'has no unit'],
    ['3m', 'isn’t clear'],
    ['2-3 days', 'isn’t clear'],
    ['3 days, 5 days', 'isn’t clear'],
    ['0 days', 'at least 1 minute'],
    ['6 years', '5 years or less'],
    ['', 'empty'],
  ])('refuses %j', (text, cause) => {
    expect(parseCells({ 'Shelf life': text })).toEqual(buildRefusal(2, cause));
  });
});

describe('low-stock threshold', () => {
  test.each([
    ['1,5', 1.5],
    ['1.125', 1.125],
    ['1\u202F500', 1500],
    ['500 g', 0.5],
    ['', null],
    ['0', null],
  ])('reads %j', (text, expected) => {
    expect(parseCells({ Par: text }).items[0]?.lowStockThreshold).toBe(expected);
  });

  test('converts a bare number from the unit in the heading', () => {
    expect(parseCells({ Unit: 'g', 'Par (kg)': '2' }).items[0]?.lowStockThreshold).toBe(2000);
  });

  test.each([
    ['1,250', ',', 'Write 1250 or 1,25'],
    ['1.250', ';', 'Write 1250 or 1.25'],
    ['2 litres', ',', 'doesn’t fit the item’s unit'],
    ['-1', ',', 'isn’t a quantity'],
  ])('refuses %j in a file with delimiter %j', (text, delimiter, cause) => {
    expect(parseCells({ Par: text }, delimiter)).toEqual(buildRefusal(2, cause));
  });
});

describe('name', () => {
  test.each([
    ['Cr\uFFFDme', 'can’t be read'],
    ['CrÃ¨me', 'can’t be read'],
    ['PurŽe', 'can’t be read'],
    ['Pur‚e', 'can’t be read'],
    ['#REF!', 'shows the error'],
    ['x'.repeat(61), '60 characters or fewer'],
    ['', 'empty'],
  ])('refuses %j', (text, cause) => {
    expect(parseCells({ Name: text })).toEqual(buildRefusal(2, cause));
  });
});
