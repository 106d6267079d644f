import { MINUTES_PER_DAY, type CatalogItem } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressByRole, renderAppAs, type TestApp } from '../../support/app';
import { createBackendWithRows, createSiteBatch, createSiteItem } from '../../support/app/printing';

const STOCK = createSiteItem({ lowStockThreshold: 2 });
const SOUP = createSiteItem({ name: 'Pumpkin soup', archived: true });

function openCatalog({ isInStock = false } = {}) {
  const batches = isInStock ? [createSiteBatch(STOCK)] : [];
  const backend = createBackendWithRows({ items: [STOCK, SOUP], batches });
  return renderAppAs('manager', { backend, initialUrl: '/catalog' });
}

async function openChickenStock(options?: { isInStock: boolean }) {
  const app = await openCatalog(options);
  await pressButton(/Chicken stock/);
  return app;
}

async function readServerItem(app: TestApp, name: string): Promise<CatalogItem | undefined> {
  await app.syncNow();
  return [...app.server.database.rows.items.values()].find((item) => item.name === name);
}

test.each(['/catalog', '/catalog/new', `/catalog/${STOCK.id}`])(
  'refuses %s without permission editCatalog',
  async (initialUrl) => {
    await renderAppAs('staff', { initialUrl });

    expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
  },
);

describe('new item', () => {
  async function fillNewItem(name: string) {
    const app = await openCatalog();
    await pressButton('Add item');
    await fillField('Name', name);
    await fillField('Shelf life', '5');
    await pressByRole('checkbox', 'Milk');
    return app;
  }

  test('appears in the list after saving', async () => {
    await fillNewItem('Butter');

    await pressButton('Save item');

    expect(screen.getByRole('button', { name: 'Butter' })).toHaveTextContent(/5 days.*MILK/);
  });

  test('stores only the optional shelf lives that were entered', async () => {
    const app = await fillNewItem('Butter');
    await pressButton('Opened, frozen or thawed life');
    await fillField('After opening', '2');

    await pressButton('Save item');

    expect(await readServerItem(app, 'Butter')).toMatchObject({
      openedShelfLifeMinutes: 2 * MINUTES_PER_DAY,
      frozenShelfLifeMinutes: null,
    });
  });

  test('joins an existing category that differs only in case', async () => {
    const app = await fillNewItem('Butter');
    await fillField('Category', 'sauces');

    await pressButton('Save item');

    expect(await readServerItem(app, 'Butter')).toMatchObject({ category: 'Sauces' });
  });

  test('warns about a duplicate name', async () => {
    await fillNewItem('chicken  STOCK');

    expect(screen.getByText('Chicken stock is already in the catalog')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter the shelf life'],
    ['three', 'Enter a number'],
    ['0', 'Enter at least 1 minute'],
    ['2000', 'Enter 5 years or less'],
  ])('rejects a shelf life of "%s" days', async (text, expectedMessage) => {
    await fillNewItem('Butter');
    await fillField('Shelf life', text);

    await pressButton('Save item');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('asks before Back drops the input', async () => {
    await fillNewItem('Butter');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('keeps an allergen that someone else added while the form was open', async () => {
    const app = await openChickenStock();
    app.server.database.writeRows({ items: [{ ...STOCK, allergens: ['celery', 'soya'] }] });
    await app.syncNow();
    await fillField('Shelf life', '4');

    await pressButton('Save item');

    expect(await readServerItem(app, 'Chicken stock')).toMatchObject({
      shelfLifeMinutes: 4 * MINUTES_PER_DAY,
      allergens: ['celery', 'soya'],
    });
  });

  test('opens the allergen warnings when an open batch lacks an added allergen', async () => {
    const app = await openChickenStock({ isInStock: true });
    await pressByRole('checkbox', 'Soya');

    await pressButton('Save item');

    expect(app.getPathname()).toBe('/allergen-warnings');
  });

  test('warns before an allergen is removed', async () => {
    await openChickenStock();

    await pressByRole('checkbox', 'No allergens');

    expect(screen.getByText('New labels will no longer say CELERY')).toBeOnTheScreen();
  });

  test('offers only convertible units while the item is in stock', async () => {
    await openChickenStock({ isInStock: true });

    expect(screen.getByRole('radio', { name: 'ml' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'kg' })).not.toBeOnTheScreen();
  });

  test('converts the threshold with the unit', async () => {
    const app = await openChickenStock();
    await pressByRole('radio', 'ml');

    await pressButton('Save item');

    expect(await readServerItem(app, 'Chicken stock')).toMatchObject({ lowStockThreshold: 2000 });
  });
});

test('archives an item', async () => {
  const app = await openChickenStock();
  await pressButton('Archive item');

  await pressButton('Archive');

  expect(await readServerItem(app, 'Chicken stock')).toMatchObject({ archived: true });
});

test('restores an archived item', async () => {
  const app = await openCatalog();
  await pressByRole('tab', 'Archived');
  await pressButton(/Pumpkin soup/);

  await pressButton('Restore item');

  expect(await readServerItem(app, 'Pumpkin soup')).toMatchObject({ archived: false });
});
