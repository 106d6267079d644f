import { buildItemUpdate, type Allergen } from '@lidmark/domain';
import type { DemoKitchen } from './DemoKitchen';
import { getProduct, type DemoProduct } from './products';

const CATALOG_AGE_DAYS = 190;

export function addCatalog(kitchen: DemoKitchen, products: DemoProduct[]): void {
  const createdAt = kitchen.getInstant(CATALOG_AGE_DAYS, '15:00');
  for (const { fields } of products) {
    kitchen.applyIntent(kitchen.manager, createdAt, {
      type: 'item.create',
      payload: { itemId: kitchen.random.drawId(), fields },
    });
  }
}

export function addArchivedItem(kitchen: DemoKitchen): void {
  const product = getProduct('Leek and potato soup');
  addCatalog(kitchen, [{ ...product, fields: { ...product.fields, name: 'Pumpkin soup' } }]);
  kitchen.applyIntent(kitchen.manager, kitchen.getInstant(40, '15:00'), {
    type: 'item.setArchived',
    payload: { itemId: kitchen.getItem('Pumpkin soup').id, archived: true },
  });
}

export function addAllergen(kitchen: DemoKitchen, name: string, allergen: Allergen, at: number) {
  const item = kitchen.getItem(name);
  kitchen.applyIntent(kitchen.manager, at, {
    type: 'item.update',
    payload: buildItemUpdate(item, { ...item, allergens: [...item.allergens, allergen] }),
  });
}
