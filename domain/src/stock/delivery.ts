import { z } from 'zod';
import type { Batch } from '../batches/schema';
import type { CatalogItem } from '../catalog/schema';
import {
  createTextSchema,
  generateId,
  LIMITS,
  matchesSearchTerms,
  splitSearchTerms,
  toSearchKey,
  type Unit,
} from '../common';
import type { MutationIntent } from '../mutations';
import { getLineBatchId } from '../shopping/lines';
import { groupLinesByCategory, listLinesToStock } from '../shopping/lists';
import type { ShoppingLine, ShoppingList } from '../shopping/schema';
import type { StockRows } from './itemStock';

/** Leaves room in the record's note for the supplier's name and batch code. */
export const deliveryNoteSchema = createTextSchema(LIMITS.noteLength - 200);
export const rejectionNoteSchema = deliveryNoteSchema.min(1, 'Say why you rejected it');

export function createUseByDateSchema(today: string) {
  return z.iso
    .date('Choose the use-by date')
    .refine((date) => date >= today, 'That date has already passed');
}

export interface DeliveryCheck {
  temperatureC: number | null;
  note: string;
}

interface DeliverySource {
  item: CatalogItem;
  supplierName: string;
  supplierCode: string;
}

export interface AcceptedDelivery extends DeliverySource {
  quantity: number;
  unit: Unit;
  useByDate: string;
  labelCode: string;
  containerCount: number;
  check: DeliveryCheck | null;
  shoppingLine?: { listId: string; lineId: string };
}

/** `batchId` is null for a rejected delivery, whose record is then the only trace of it. */
function buildCheckIntent(
  { item, supplierName, supplierCode }: DeliverySource,
  { temperatureC, note }: DeliveryCheck,
  batchId: string | null,
): MutationIntent {
  const fullTarget = supplierName ? `${item.name}, ${supplierName}` : item.name;
  const isTargetTooLong = fullTarget.length > LIMITS.nameLength;
  const noteLines = [
    note,
    isTargetTooLong && `Supplier: ${supplierName}`,
    batchId === null && supplierCode && `Supplier batch code: ${supplierCode}`,
  ];
  return {
    type: 'record.create',
    payload: {
      recordId: generateId(),
      type: 'delivery',
      target: isTargetTooLong ? item.name : fullTarget,
      value: temperatureC,
      result: batchId === null ? 'fail' : 'pass',
      note: noteLines.filter(Boolean).join('\n'),
      photoId: null,
      scheduleId: null,
      scheduledAt: null,
      batchId,
    },
  };
}

export function buildRejectionIntent(source: DeliverySource, check: DeliveryCheck): MutationIntent {
  return buildCheckIntent(source, check, null);
}

/** Builds the intent that creates the batch, followed by that of its delivery check, if any. */
export function buildDeliveryIntents(delivery: AcceptedDelivery) {
  const { item, check, ...fields } = delivery;
  const batchId = fields.shoppingLine ? getLineBatchId(fields.shoppingLine.lineId) : generateId();
  const intents: MutationIntent[] = [
    {
      type: 'batch.receive',
      payload: {
        ...fields,
        batchId,
        itemId: item.id,
        itemName: item.name,
        allergens: item.allergens,
      },
    },
  ];
  if (check) intents.push(buildCheckIntent(delivery, check, batchId));
  return { batchId, intents };
}

/** Lists deliveries as they were received, newest first, without their successors. */
export function listDeliveries(batches: StockRows['batches']): Batch[] {
  return [...batches.values()]
    .filter(({ source, parentId }) => source === 'delivery' && parentId === null)
    .sort((left, right) => right.createdAt - left.createdAt);
}

/** Lists each supplier once: those of the item first, then the others, in the order given. */
export function listSuppliers(deliveries: readonly Batch[], itemId: string | undefined): string[] {
  const itemDeliveries = deliveries.filter((batch) => batch.itemId === itemId);
  const names = new Set([...itemDeliveries, ...deliveries].map((batch) => batch.supplierName));
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    if (name && !namesByKey.has(toSearchKey(name))) namesByKey.set(toSearchKey(name), name);
  }
  return [...namesByKey.values()];
}

/** Keeps the suppliers that match the typed `text`, or all of them when it names one exactly. */
export function suggestSuppliers(suppliers: readonly string[], text: string): readonly string[] {
  if (suppliers.includes(text)) return suppliers;
  const terms = splitSearchTerms(text);
  return suppliers.filter((name) => matchesSearchTerms(toSearchKey(name), terms));
}

export interface ReceivableLine {
  line: ShoppingLine;
  item: CatalogItem;
}

/** Lists the bought catalog lines that are not in stock yet, in the order that the list shows. */
export function listReceivableLines(
  list: ShoppingList,
  items: StockRows['items'],
): ReceivableLine[] {
  const lines = groupLinesByCategory(listLinesToStock(list)).flatMap((group) => group.lines);
  return lines.flatMap((line) => {
    const item = line.itemId === null ? undefined : items.get(line.itemId);
    return item ? { line, item } : [];
  });
}
