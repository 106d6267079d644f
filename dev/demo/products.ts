import {
  MINUTES_PER_DAY,
  type Allergen,
  type ItemFields,
  type StorageType,
  type Unit,
} from '@lidmark/domain';

/** A catalog item, and how the kitchen makes or buys it. */
export interface DemoProduct {
  fields: ItemFields;
  batchQuantity: number;
  /** Null for food that the kitchen prepares. */
  purchase: { supplierName: string; batchPrice: number } | null;
}

interface ProductOptions {
  storage?: StorageType;
  threshold?: number;
  openedDays?: number;
  frozenDays?: number;
  thawedDays?: number;
  batchPrice?: number;
}

type ProductRow = [
  name: string,
  shelfLifeDays: number,
  batchQuantity: number,
  unit: Unit,
  allergens: Allergen[],
  options?: ProductOptions,
];

const FREEZABLE = { frozenDays: 90, thawedDays: 2 };

function convertDaysToMinutes(dayCount: number | undefined): number | null {
  return dayCount === undefined ? null : dayCount * MINUTES_PER_DAY;
}

function createProducts(category: string, supplierName: string, rows: ProductRow[]): DemoProduct[] {
  return rows.map(([name, shelfLifeDays, batchQuantity, unit, allergens, options = {}]) => ({
    fields: {
      name,
      category,
      shelfLifeMinutes: Math.round(shelfLifeDays * MINUTES_PER_DAY),
      openedShelfLifeMinutes: convertDaysToMinutes(options.openedDays),
      frozenShelfLifeMinutes: convertDaysToMinutes(options.frozenDays),
      thawedShelfLifeMinutes: convertDaysToMinutes(options.thawedDays),
      allergens,
      storage: options.storage ?? 'chilled',
      unit,
      lowStockThreshold: options.threshold ?? null,
    },
    batchQuantity,
    purchase: options.batchPrice ? { supplierName, batchPrice: options.batchPrice } : null,
  }));
}

// prettier-ignore
export const DEMO_PRODUCTS: DemoProduct[] = [
  ...createProducts('Sauces', 'Quayside Wholesale', [
    ['Chicken stock', 3, 4, 'l', ['celery'], { ...FREEZABLE, threshold: 2 }],
    ['Fish stock', 2, 4, 'l', ['celery', 'fish'], FREEZABLE],
    ['Vegetable stock', 3, 6, 'l', ['celery'], FREEZABLE],
    ['Hollandaise', 4 / 24, 1.5, 'l', ['eggs', 'milk', 'sulphites'], { storage: 'ambient' }],
    ['Aioli', 2, 1, 'l', ['eggs', 'mustard']],
    ['Tartare sauce', 3, 1, 'l', ['eggs', 'mustard', 'sulphites']],
    ['Basil pesto', 4, 800, 'g', ['milk'], { threshold: 300 }],
    ['Tomato sauce', 4, 6, 'l', ['celery'], { ...FREEZABLE, threshold: 2 }],
    ['Béchamel', 3, 3, 'l', ['gluten', 'milk']],
    ['Red wine jus', 4, 2, 'l', ['celery', 'sulphites'], FREEZABLE],
    ['Caesar dressing', 3, 1, 'l', ['eggs', 'fish', 'milk', 'mustard']],
    ['House vinaigrette', 7, 1.5, 'l', ['mustard', 'sulphites']],
    ['Satay sauce', 4, 1.5, 'l', ['gluten', 'peanuts', 'soya']],
  ]),
  ...createProducts('Meat', 'Hartley & Sons Butchers', [
    ['Beef ragù', 4, 6, 'kg', ['celery', 'sulphites'], FREEZABLE],
    ['Braised lamb shoulder', 3, 16, 'portion', ['celery', 'sulphites'], FREEZABLE],
    ['Buttermilk chicken', 2, 24, 'portion', ['milk', 'mustard']],
    ['Burger patties', 2, 30, 'each', ['gluten', 'eggs'], { frozenDays: 60, thawedDays: 1 }],
    ['Confit duck legs', 7, 12, 'each', []],
    ['Chicken thighs', 4, 10, 'kg', [], { ...FREEZABLE, threshold: 4, batchPrice: 54.5 }],
    ['Beef mince', 3, 5, 'kg', [], { ...FREEZABLE, batchPrice: 42.25 }],
    ['Smoked bacon', 14, 4, 'kg', [], { openedDays: 3, threshold: 1.5, batchPrice: 33.6 }],
  ]),
  ...createProducts('Fish', 'Newlyn Fish Co.', [
    ['Cooked prawns', 2, 2, 'kg', ['crustaceans']],
    ['Fishcakes', 2, 20, 'each', ['gluten', 'eggs', 'fish', 'milk'], FREEZABLE],
    ['Dressed crab', 2, 10, 'portion', ['crustaceans', 'eggs', 'mustard']],
    ['Cured salmon', 5, 2, 'kg', ['fish']],
    ['Cod fillets', 3, 6, 'kg', ['fish'], { frozenDays: 90, thawedDays: 1, batchPrice: 98.4 }],
    ['Mussels', 2, 5, 'kg', ['molluscs'], { batchPrice: 24.75 }],
    ['Squid tubes', 180, 4, 'kg', ['molluscs'], { storage: 'frozen', thawedDays: 1, batchPrice: 39.8 }],
  ]),
  ...createProducts('Veg', 'Greenacre Produce', [
    ['Cooked rice', 1, 3, 'kg', []],
    ['Pickled shallots', 14, 750, 'g', ['mustard', 'sulphites']],
    ['Coleslaw', 2, 3, 'kg', ['eggs', 'mustard']],
    ['Hummus', 3, 2, 'kg', ['sesame']],
    ['Mashed potato', 2, 5, 'kg', ['milk']],
    ['Blanched chips', 2, 12, 'kg', []],
    ['Roasted peppers', 4, 1.5, 'kg', []],
    ['Caramelised onions', 5, 2, 'kg', ['milk']],
    ['Leek and potato soup', 3, 8, 'l', ['celery', 'milk'], FREEZABLE],
    ['Washed salad leaves', 1, 1.5, 'kg', []],
    ['Marinated tofu', 3, 2, 'kg', ['gluten', 'sesame', 'soya']],
    ['Lemons', 14, 40, 'each', [], { threshold: 15, batchPrice: 11.2 }],
    ['Chestnut mushrooms', 5, 3, 'kg', [], { threshold: 1, batchPrice: 13.5 }],
    ['Garden peas', 270, 5, 'kg', [], { storage: 'frozen', thawedDays: 1, threshold: 2, batchPrice: 9.9 }],
  ]),
  ...createProducts('Pastry', 'Quayside Wholesale', [
    ['Crème anglaise', 2, 2, 'l', ['eggs', 'milk']],
    ['Chocolate brownie', 5, 24, 'portion', ['gluten', 'eggs', 'milk', 'soya', 'treeNuts'], { storage: 'ambient' }],
    ['Sticky toffee pudding', 4, 18, 'portion', ['gluten', 'eggs', 'milk'], FREEZABLE],
    ['Lemon curd', 7, 1, 'kg', ['eggs', 'milk']],
    ['Frangipane', 5, 1.5, 'kg', ['gluten', 'eggs', 'milk', 'treeNuts']],
    ['Sweet pastry', 3, 2, 'kg', ['gluten', 'eggs', 'milk'], FREEZABLE],
    ['Focaccia dough', 2, 4, 'kg', ['gluten']],
    ['Vanilla ice cream', 30, 4, 'l', ['eggs', 'milk'], { storage: 'frozen', threshold: 1 }],
  ]),
  ...createProducts('Dairy', 'Meadow Farm Dairy', [
    ['Double cream', 7, 4, 'l', ['milk'], { openedDays: 3, threshold: 2, batchPrice: 18.8 }],
    ['Whole milk', 7, 12, 'l', ['milk'], { openedDays: 3, threshold: 4, batchPrice: 13.2 }],
    ['Butter', 30, 5, 'kg', ['milk'], { openedDays: 14, threshold: 2, batchPrice: 38.5 }],
    ['Crème fraîche', 14, 2, 'kg', ['milk'], { openedDays: 3, batchPrice: 10.4 }],
    ['Parmesan', 60, 2, 'kg', ['milk'], { openedDays: 21, threshold: 1, batchPrice: 41 }],
    ['Free-range eggs', 21, 180, 'each', ['eggs'], { threshold: 60, batchPrice: 43.2 }],
  ]),
  ...createProducts('Dry goods', 'Quayside Wholesale', [
    ['Plain flour', 180, 16, 'kg', ['gluten'], { storage: 'ambient', threshold: 5, batchPrice: 14.9 }],
    ['Arborio rice', 365, 5, 'kg', [], { storage: 'ambient', threshold: 2, batchPrice: 16.25 }],
    ['Olive oil', 365, 10, 'l', [], { storage: 'ambient', openedDays: 60, threshold: 3, batchPrice: 79 }],
    ['Tahini', 270, 2, 'kg', ['sesame'], { storage: 'ambient', openedDays: 30, batchPrice: 15.6 }],
  ]),
];

export function getProduct(name: string): DemoProduct {
  const product = DEMO_PRODUCTS.find(({ fields }) => fields.name === name);
  if (!product) throw new Error(`No demo product is named ${name}`);
  return product;
}
