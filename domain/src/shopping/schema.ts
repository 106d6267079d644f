import { z } from 'zod';
import {
  hasMaxDecimals,
  idSchema,
  LIMITS,
  nameSchema,
  quantitySchema,
  shortTextSchema,
  timestampSchema,
  unitSchema,
} from '../common';

export const SHOPPING_LIST_STATUSES = ['open', 'completed'] as const;

/** The price of a whole line in the site's currency. */
export const priceSchema = z
  .number('Enter a price')
  .min(0, 'Enter 0 or more')
  .max(LIMITS.price, 'Enter 1,000,000 or less')
  .refine((value) => hasMaxDecimals(value, 3), 'Use at most 3 decimals');

export const shoppingLineSchema = z.object({
  /** For a catalog line, derived from the list and item ids. */
  id: idSchema,
  itemId: idSchema.nullable(),
  name: nameSchema,
  category: shortTextSchema,
  qty: quantitySchema,
  unit: unitSchema,
  checked: z.boolean(),
  purchasedQty: quantitySchema.nullable(),
  price: priceSchema.nullable(),
  /** Who last ticked or unticked the line, and when. The latest change wins. */
  checkedBy: idSchema.nullable(),
  checkedAt: timestampSchema.nullable(),
  /** The batch that "Add to stock" made from the line. */
  batchId: idSchema.nullable(),
});
export type ShoppingLine = z.infer<typeof shoppingLineSchema>;

export const newLineSchema = shoppingLineSchema.pick({
  id: true,
  itemId: true,
  name: true,
  category: true,
  qty: true,
  unit: true,
});
export type NewShoppingLine = z.infer<typeof newLineSchema>;

/** The fields that the line form edits. */
export const lineFieldsSchema = shoppingLineSchema.pick({
  name: true,
  qty: true,
  unit: true,
  purchasedQty: true,
  price: true,
});
export type LineFields = z.infer<typeof lineFieldsSchema>;

export const shoppingListSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  title: nameSchema,
  status: z.enum(SHOPPING_LIST_STATUSES),
  /** A deleted list stays as a hidden row, so that the deletion reaches every replica. */
  deleted: z.boolean(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  /** In the order in which they were added. */
  lines: z.array(shoppingLineSchema),
  updatedAt: timestampSchema,
});
export type ShoppingList = z.infer<typeof shoppingListSchema>;
