import { z } from 'zod';
import { itemFieldsSchema, type ItemFields } from '../catalog/schema';
import { idSchema } from '../common';

export type RequiredColumn = 'name' | 'shelfLifeMinutes' | 'allergens' | 'storage' | 'unit';

/** An item as a file describes it. A field is absent when the file lacks its column. */
export type CsvItem = Pick<ItemFields, RequiredColumn> & Partial<ItemFields>;

/** `rowNumber` counts as a spreadsheet does: from 1, with titles and empty rows. */
export const refusedRowSchema = z.object({
  rowNumber: z.int(),
  /** Empty when the row has no name. */
  name: z.string(),
  /** The cause and its fix, in the user's words. */
  message: z.string(),
});
export type RefusedRow = z.infer<typeof refusedRowSchema>;

const addedRowSchema = z.object({ rowNumber: z.int(), fields: itemFieldsSchema });
export type AddedRow = z.infer<typeof addedRowSchema>;

const changedRowSchema = addedRowSchema.extend({
  itemId: idSchema,
  previousFields: itemFieldsSchema,
  /** True when the import takes the item out of the archive. */
  isRestored: z.boolean(),
});
export type ChangedRow = z.infer<typeof changedRowSchema>;

export const importReviewSchema = z.object({
  /** Why the whole file cannot be imported, in the user's words. The row lists are then empty. */
  fileError: z.string().nullable(),
  /** The headings of the columns that are not imported. */
  ignoredColumns: z.array(z.string()),
  added: z.array(addedRowSchema),
  changed: z.array(changedRowSchema),
  unchanged: z.array(refusedRowSchema.omit({ message: true })),
  refused: z.array(refusedRowSchema),
  /** Identifies this outcome, so that an import applies only what was reviewed. */
  digest: idSchema,
});
export type ImportReview = z.infer<typeof importReviewSchema>;
