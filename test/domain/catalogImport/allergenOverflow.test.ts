import { parseCatalogCsv } from '@lidmark/domain';

/** Parses a file whose last columns are Allergens and `headings`, with `rowEndings` under them. */
function parseRowEndings(headings: string, rowEndings: string[], delimiter = ',') {
  const lines = [
    `Name,Shelf life,Storage,Unit,Allergens,${headings}`,
    ...rowEndings.map((ending, index) => `Item ${index},2 days,chilled,kg,${ending}`),
  ];
  return parseCatalogCsv(lines.join('\n').replaceAll(',', delimiter));
}

const OVERFLOW_ERROR = {
  rowNumber: 2,
  message: expect.stringContaining('looks like part of the allergen list'),
};

describe('an unquoted allergen list', () => {
  test.each([
    ['Notes', ['milk, eggs']],
    ['Notes', ['milk,eggs']],
    ['Notes', ['milk,Eggs']],
    ['Notes', ['milk, eggs,']],
    ['Notes', ['milk, eggs,Serve cold']],
    ['Notes', ['milk,eggs and mustard']],
    ['Notes', ['milk, free-range eggs']],
    ['Notes', ['milk, may contain nuts']],
    ['Notes', ['milk,may contain nuts']],
    ['Notes', ['milk, egss']],
    ['Notes', ['peanuts,nuts']],
    ['Notes', ['fish, seafood']],
    ['Notes', [' milk, eggs']],
    ['Notes', [' "milk, eggs"']],
    ['Notes', ['milk and eggs,mustard']],
    ['Notes', ['milk,eggs', '"milk, eggs",Serve cold']],
    ['Category', ['milk, eggs']],
    ['Category', ['Milk,Eggs']],
    ['Category', ['Eggs,Dairy']],
    ['Category', ['milk,Mustard']],
    ['Category', ['crustaceans,fish']],
    ['Category', ['milk,eggs', 'gluten,eggs']],
    ['Category', ['milk,eggs', 'eggs,Eggs']],
    ['Category', ['Milk, Eggs', 'Eggs,Eggs']],
    ['Category', ['Milk,Eggs', 'Eggs,Eggs', 'Celery']],
    ['Category,Notes', ['milk, eggs,Sauces']],
    ['Category,Notes', ['wheat,barley,milk']],
    ['Category,Notes', ['Wheat, Barley, Milk']],
    ['Par', ['milk, eggs']],
    ['Notes', ['milk,free-range eggs']],
    ['Notes', ['wheat,barley & milk']],
  ])('is refused before %s in %j', (headings, rowEndings) => {
    expect(parseRowEndings(headings, rowEndings).errors[0]).toMatchObject(OVERFLOW_ERROR);
  });

  test('is refused in a file with semicolons', () => {
    expect(parseRowEndings('Notes', ['milk, eggs'], ';').errors).toMatchObject([OVERFLOW_ERROR]);
  });

  test('is named as the cause when it shifts the required columns', () => {
    const text = 'Name,Allergens,Shelf life,Storage,Unit\nQuiche,milk, eggs,2 days,chilled,kg';
    expect(parseCatalogCsv(text).errors).toMatchObject([OVERFLOW_ERROR]);
  });
});

describe('a cell that names a food after the allergens', () => {
  test.each([
    ['Category', ['fish,Fish']],
    ['Category', ['eggs,eggs']],
    ['Category', ['Fish,Seafood']],
    ['Category', ['Almonds,Nuts']],
    ['Category', ['Soya,Soya']],
    ['Category', ['None,Fish']],
    ['Category', ['"Eggs, Mustard",Fish']],
    ['Category', ['Gluten,Fish dishes']],
    ['Category', ['Eggs,Egg']],
    ['Ingredients', ['Crustaceans,Prawns']],
    ['Ingredients', ['Soya,"Mustard, oil"']],
    ['Notes', ['milk,Serve with fish']],
  ])('is accepted under %s in %j', (headings, rowEndings) => {
    expect(parseRowEndings(headings, rowEndings).errors).toEqual([]);
  });

  test.each([
    ['Category', ['Milk,Eggs', 'Eggs,Eggs']],
    ['Category', ['Milk,Dairy & Eggs']],
    ['Category', ['Crustaceans,Fish']],
    ['Category', ['gluten,Fish']],
    ['Category', ['milk, Sauces']],
    ['Station', ['Gluten,Fish', 'None,Fish']],
  ])('is refused under %s in %j, where it could continue the list', (headings, rowEndings) => {
    expect(parseRowEndings(headings, rowEndings).errors[0]).toMatchObject(OVERFLOW_ERROR);
  });

  test('is accepted once its column is to the left of the allergens', () => {
    const text =
      'Name,Shelf life,Storage,Unit,Category,Allergens\nPrawns,1 day,cold,kg,Fish,Prawns';
    expect(parseCatalogCsv(text).items).toMatchObject([
      { category: 'Fish', allergens: ['crustaceans'] },
    ]);
  });

  test('is accepted as a name in a file with a space after each comma', () => {
    const text = 'Allergens, Name, Shelf life, Storage, Unit\ngluten, Fish batter, 1 day, cold, kg';
    expect(parseCatalogCsv(text).errors).toEqual([]);
  });
});
