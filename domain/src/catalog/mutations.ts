import { z } from 'zod';
import { assertPermission } from '../accounts/permissions';
import {
  allergenListSchema,
  canConvertUnit,
  convertQuantity,
  DomainError,
  idSchema,
  LIMITS,
  mergeAllergens,
  roundQuantity,
  subtractAllergens,
  unitSchema,
  type Unit,
} from '../common';
import {
  assertNewRow,
  defineMutation,
  requireRow,
  type HandlerContext,
} from '../mutations/defineMutation';
import { itemFieldsSchema, type CatalogItem, type ItemFields } from './schema';

const MIN_QUANTITY = 0.001;

const itemUpdateSchema = z.object({
  itemId: idSchema,
  changes: itemFieldsSchema.omit({ allergens: true }).partial(),
  /** The unit that `changes.lowStockThreshold` is in; someone else may have changed the item's. */
  thresholdUnit: unitSchema,
  addedAllergens: allergenListSchema,
  removedAllergens: allergenListSchema,
});

/** Builds an `item.update` payload from the item that a form opened with and its saved fields. */
export function buildItemUpdate(
  original: CatalogItem,
  fields: ItemFields,
): z.infer<typeof itemUpdateSchema> {
  const changedEntries = itemUpdateSchema.shape.changes
    .keyof()
    .options.filter(
      (key) =>
        fields[key] !== original[key] ||
        (key === 'lowStockThreshold' && fields.unit !== original.unit),
    )
    .map((key) => [key, fields[key]]);
  return {
    itemId: original.id,
    changes: Object.fromEntries(changedEntries),
    thresholdUnit: fields.unit,
    addedAllergens: subtractAllergens(fields.allergens, original.allergens),
    removedAllergens: subtractAllergens(original.allergens, fields.allergens),
  };
}

export function convertThreshold(threshold: number | null, from: Unit, to: Unit): number | null {
  if (threshold === null || !canConvertUnit(from, to)) return null;
  const converted = roundQuantity(convertQuantity(threshold, from, to));
  return Math.min(Math.max(converted, MIN_QUANTITY), LIMITS.quantity);
}

export function createItem(
  context: HandlerContext,
  itemId: string,
  fields: ItemFields,
  custom: boolean,
): CatalogItem {
  assertNewRow(context, 'items', itemId);
  return {
    ...fields,
    id: itemId,
    siteId: context.siteId,
    allergens: mergeAllergens(fields.allergens),
    archived: false,
    custom,
    updatedAt: context.now,
  };
}

function assertUnitChangeAllowed(context: HandlerContext, item: CatalogItem, unit: Unit): void {
  if (canConvertUnit(item.unit, unit)) return;
  for (const batch of context.rows.batches.values()) {
    if (batch.itemId === item.id && batch.closedAt === null) {
      throw new DomainError(
        'unit_in_use',
        `Unit ${item.unit} does not convert to ${unit}, and batch ${batch.id} is open`,
      );
    }
  }
}

export const catalogMutations = {
  'item.create': defineMutation({
    payload: z.object({ itemId: idSchema, fields: itemFieldsSchema }),
    listWrittenRows: ({ itemId }) => [{ table: 'items', id: itemId }],
    apply(context, { itemId, fields }) {
      assertPermission(context.actor, 'editCatalog');
      return { items: [createItem(context, itemId, fields, false)] };
    },
  }),

  /** With `changes.unit`, the context must also hold the item's open batches. */
  'item.update': defineMutation({
    payload: itemUpdateSchema,
    listWrittenRows: ({ itemId }) => [{ table: 'items', id: itemId }],
    apply(context, { itemId, changes, thresholdUnit, addedAllergens, removedAllergens }) {
      assertPermission(context.actor, 'editCatalog');
      const item = requireRow(context, 'items', itemId);
      const unit = changes.unit ?? item.unit;
      assertUnitChangeAllowed(context, item, unit);
      const lowStockThreshold =
        changes.lowStockThreshold === undefined
          ? convertThreshold(item.lowStockThreshold, item.unit, unit)
          : convertThreshold(changes.lowStockThreshold, thresholdUnit, unit);
      const allergens = mergeAllergens(
        subtractAllergens(item.allergens, removedAllergens),
        addedAllergens,
      );
      return {
        items: [{ ...item, ...changes, lowStockThreshold, allergens, updatedAt: context.now }],
      };
    },
  }),

  'item.setArchived': defineMutation({
    payload: z.object({ itemId: idSchema, archived: z.boolean() }),
    listWrittenRows: ({ itemId }) => [{ table: 'items', id: itemId }],
    apply(context, { itemId, archived }) {
      assertPermission(context.actor, 'editCatalog');
      const item = requireRow(context, 'items', itemId);
      return { items: [{ ...item, archived, updatedAt: context.now }] };
    },
  }),
};
