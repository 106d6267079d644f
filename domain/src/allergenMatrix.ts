import type { CatalogItem } from './catalog/schema';
import type { Allergen } from './common';

/** Splits `items` by whether they list any of `allergens`. Both parts keep the order of `items`. */
export function partitionByAllergens(
  items: readonly CatalogItem[],
  allergens: readonly Allergen[],
): { itemsWith: CatalogItem[]; itemsWithout: CatalogItem[] } {
  const itemsWith: CatalogItem[] = [];
  const itemsWithout: CatalogItem[] = [];
  for (const item of items) {
    const hasAllergen = item.allergens.some((allergen) => allergens.includes(allergen));
    (hasAllergen ? itemsWith : itemsWithout).push(item);
  }
  return { itemsWith, itemsWithout };
}
