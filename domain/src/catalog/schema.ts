import { z } from 'zod';
import {
  allergenListSchema,
  idSchema,
  LIMITS,
  nameSchema,
  quantitySchema,
  shortTextSchema,
  storageTypeSchema,
  timestampSchema,
  unitSchema,
} from '../common';

export const shelfLifeMinutesSchema = z
  .int('Enter the shelf life')
  .min(1, 'Enter at least 1 minute')
  .max(LIMITS.shelfLifeMinutes, 'Enter 5 years or less');

/** The fields that the item form edits. */
export const itemFieldsSchema = z.object({
  name: nameSchema,
  /** Empty when the item has no category. */
  category: shortTextSchema,
  shelfLifeMinutes: shelfLifeMinutesSchema,
  openedShelfLifeMinutes: shelfLifeMinutesSchema.nullable(),
  frozenShelfLifeMinutes: shelfLifeMinutesSchema.nullable(),
  thawedShelfLifeMinutes: shelfLifeMinutesSchema.nullable(),
  allergens: allergenListSchema,
  storage: storageTypeSchema,
  unit: unitSchema,
  lowStockThreshold: quantitySchema.nullable(),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export const catalogItemSchema = itemFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  archived: z.boolean(),
  /** True for a one-off item, which is left out of the catalog, its search and low stock. */
  custom: z.boolean(),
  updatedAt: timestampSchema,
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

/** An item that is created together with its first batch. */
export interface CustomItem {
  fields: ItemFields;
  saveToCatalog: boolean;
}
