import { z } from 'zod';
import { assertManager, assertPermission, isManager } from '../accounts/permissions';
import { createItem } from '../catalog/mutations';
import { itemFieldsSchema } from '../catalog/schema';
import {
  dateSchema,
  DomainError,
  getEndOfDay,
  idSchema,
  shortTextSchema,
  timestampSchema,
  unitSchema,
} from '../common';
import { defineMutation, requireRow, type HandlerContext } from '../mutations/defineMutation';
import { getLineBatchId, replaceLine, requireLine } from '../shopping/lines';
import { appendEvent } from './appendEvent';
import { assertExpiryInFuture, createBatch, getDatingRules, newBatchSchema } from './createBatch';
import { calculateExpiry } from './expiry';

const preparedBatchSchema = newBatchSchema.extend({
  itemId: idSchema,
  /** Creates the item `itemId` together with the batch. */
  customItem: z.object({ fields: itemFieldsSchema, saveToCatalog: z.boolean() }).optional(),
  unit: unitSchema,
  preparedAt: timestampSchema,
  /** The expiry on the label. It is an override when it differs from `calculatedExpiresAt`. */
  expiresAt: timestampSchema,
  /** The expiry that the phone calculated from its copy of the item. */
  calculatedExpiresAt: timestampSchema,
});

function assertOverrideAllowed(
  { actor }: HandlerContext,
  { expiresAt, calculatedExpiresAt }: z.infer<typeof preparedBatchSchema>,
): void {
  assertPermission(actor, 'overrideExpiry');
  if (expiresAt > calculatedExpiresAt && !isManager(actor)) {
    throw new DomainError(
      'expiry_too_late',
      `Role staff cannot set expiresAt ${expiresAt} later than ${calculatedExpiresAt}`,
    );
  }
}

export const batchCreationMutations = {
  'batch.create': defineMutation({
    payload: preparedBatchSchema,
    listWrittenRows: ({ batchId, itemId, customItem }) => [
      { table: 'batches', id: batchId },
      ...(customItem ? [{ table: 'items' as const, id: itemId }] : []),
    ],
    listReadRows: ({ itemId }, siteId) => [
      { table: 'items', id: itemId },
      { table: 'siteSettings', id: siteId },
    ],
    apply(context, payload) {
      const { itemId, customItem } = payload;
      const isExpiryOverridden = payload.expiresAt !== payload.calculatedExpiresAt;
      if (isExpiryOverridden) assertOverrideAllowed(context, payload);
      if (customItem?.saveToCatalog) assertManager(context.actor);
      assertExpiryInFuture(context, payload.expiresAt);

      const item = customItem
        ? createItem(context, itemId, customItem.fields, !customItem.saveToCatalog)
        : requireRow(context, 'items', itemId);
      const preparedAt = Math.min(payload.preparedAt, context.occurredAt);
      // The label exists, so a shelf life that changed meanwhile shortens the batch's expiry
      // instead of rejecting it.
      const latestExpiry =
        isExpiryOverridden && isManager(context.actor)
          ? Infinity
          : calculateExpiry(preparedAt, item.shelfLifeMinutes, getDatingRules(context));
      const batch = createBatch(context, payload, {
        itemId,
        storage: item.storage,
        unit: payload.unit,
        preparedAt,
        expiresAt: Math.min(payload.expiresAt, latestExpiry),
        isExpiryOverridden,
      });
      return { items: customItem ? [item] : [], batches: [batch] };
    },
  }),

  'batch.receive': defineMutation({
    payload: newBatchSchema
      .extend({
        itemId: idSchema,
        unit: unitSchema,
        useByDate: dateSchema,
        supplierCode: shortTextSchema,
        supplierName: shortTextSchema,
        /** The bought line that this delivery adds to stock. */
        shoppingLine: z.object({ listId: idSchema, lineId: idSchema }).optional(),
      })
      .refine(
        ({ batchId, shoppingLine }) =>
          !shoppingLine || batchId === getLineBatchId(shoppingLine.lineId),
        'batchId must be derived from shoppingLine.lineId',
      ),
    listWrittenRows: ({ batchId, shoppingLine }) => [
      { table: 'batches', id: batchId },
      ...(shoppingLine ? [{ table: 'shoppingLists' as const, id: shoppingLine.listId }] : []),
    ],
    listReadRows: ({ itemId }) => [{ table: 'items', id: itemId }],
    apply(context, payload) {
      const { batchId, itemId, shoppingLine } = payload;
      const expiresAt = getEndOfDay(payload.useByDate, context.zone);
      assertExpiryInFuture(context, expiresAt);
      const list = shoppingLine && requireRow(context, 'shoppingLists', shoppingLine.listId);
      const shoppingLists = list
        ? [replaceLine(list, { ...requireLine(list, shoppingLine.lineId), batchId }, context.now)]
        : [];

      const batch = createBatch(context, payload, {
        itemId,
        source: 'delivery',
        storage: requireRow(context, 'items', itemId).storage,
        unit: payload.unit,
        preparedAt: context.occurredAt,
        expiresAt,
        latestUseBy: expiresAt,
        supplierCode: payload.supplierCode || null,
        supplierName: payload.supplierName || null,
      });
      const receivedBatch = appendEvent(context, batch, {
        type: 'received',
        quantity: payload.quantity,
      });
      return { batches: [receivedBatch], shoppingLists };
    },
  }),
};
