import { z } from 'zod';

export const ALLERGENS = [
  'celery',
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'peanuts',
  'sesame',
  'soya',
  'sulphites',
  'treeNuts',
] as const;

export type Allergen = (typeof ALLERGENS)[number];

export const allergenListSchema = z.array(z.enum(ALLERGENS)).max(ALLERGENS.length);

export const ALLERGEN_NAMES: Record<Allergen, { name: string; legalName: string }> = {
  celery: { name: 'Celery', legalName: 'Celery and celeriac' },
  gluten: { name: 'Gluten', legalName: 'Cereals containing gluten' },
  crustaceans: { name: 'Crustaceans', legalName: 'Crustaceans' },
  eggs: { name: 'Eggs', legalName: 'Eggs' },
  fish: { name: 'Fish', legalName: 'Fish' },
  lupin: { name: 'Lupin', legalName: 'Lupin' },
  milk: { name: 'Milk', legalName: 'Milk, including lactose' },
  molluscs: { name: 'Molluscs', legalName: 'Molluscs' },
  mustard: { name: 'Mustard', legalName: 'Mustard' },
  peanuts: { name: 'Peanuts', legalName: 'Peanuts' },
  sesame: { name: 'Sesame', legalName: 'Sesame seeds' },
  soya: { name: 'Soya', legalName: 'Soybeans' },
  sulphites: { name: 'Sulphites', legalName: 'Sulphur dioxide and sulphites' },
  treeNuts: { name: 'Tree nuts', legalName: 'Nuts' },
};

/** Returns the union of `lists`, without duplicates and in the order of `ALLERGENS`. */
export function mergeAllergens(...lists: (readonly Allergen[])[]): Allergen[] {
  return ALLERGENS.filter((allergen) => lists.some((list) => list.includes(allergen)));
}

export function subtractAllergens(
  allergens: readonly Allergen[],
  excluded: readonly Allergen[],
): Allergen[] {
  return allergens.filter((allergen) => !excluded.includes(allergen));
}

/** Formats as on a label: `CELERY, TREE NUTS`, or `NONE`. */
export function formatAllergens(allergens: readonly Allergen[]): string {
  if (allergens.length === 0) return 'NONE';
  return allergens.map((allergen) => ALLERGEN_NAMES[allergen].name.toUpperCase()).join(', ');
}
