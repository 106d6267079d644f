import { getUsualAmount } from '../catalog/lastBatches';
import type { CatalogItem } from '../catalog/schema';
import { generateId, LIMITS } from '../common';
import type { MutationIntent } from '../mutations/definitions';
import type { LowStockItem } from '../stock/lowStock';
import { getCatalogLineId } from './lines';
import {
  lineFieldsSchema,
  type LineFields,
  type NewShoppingLine,
  type ShoppingLine,
  type ShoppingList,
} from './schema';

export function createCatalogLine(
  listId: string,
  item: CatalogItem,
  qty = getUsualAmount(item, undefined).quantity,
): NewShoppingLine {
  const { id: itemId, name, category, unit } = item;
  return { id: getCatalogLineId(listId, itemId), itemId, name, category, qty, unit };
}

export function createFreeTextLine(name: string): NewShoppingLine {
  return { id: generateId(), itemId: null, name, category: '', qty: 1, unit: 'each' };
}

/** Proposes the shortfall of each low item that `list` does not have yet. */
export function createLowStockLines(
  list: ShoppingList,
  lowStockItems: readonly LowStockItem[],
): NewShoppingLine[] {
  const listedItemIds = new Set(list.lines.map(({ itemId }) => itemId));
  return lowStockItems
    .filter(({ item }) => !listedItemIds.has(item.id))
    .map(({ item, shortfall }) => createCatalogLine(list.id, item, shortfall));
}

/** Splits `lines` into as many mutations as `LIMITS.linesPerMutation` requires. */
export function buildLineAdditions(
  listId: string,
  lines: readonly NewShoppingLine[],
): MutationIntent[] {
  const intents: MutationIntent[] = [];
  for (let offset = 0; offset < lines.length; offset += LIMITS.linesPerMutation) {
    intents.push({
      type: 'shoppingLine.add',
      payload: { listId, lines: lines.slice(offset, offset + LIMITS.linesPerMutation) },
    });
  }
  return intents;
}

export function buildLineTick(listId: string, lineId: string, checked: boolean): MutationIntent {
  return { type: 'shoppingLine.setChecked', payload: { listId, lineId, checked } };
}

/** Sends only the fields that differ from `original`, so that a colleague's edit survives. */
export function buildLineUpdate(
  listId: string,
  original: ShoppingLine,
  fields: LineFields,
): MutationIntent {
  const changedKeys = lineFieldsSchema
    .keyof()
    .options.filter((key) => fields[key] !== original[key]);
  const changes = Object.fromEntries(changedKeys.map((key) => [key, fields[key]]));
  return { type: 'shoppingLine.update', payload: { listId, lineId: original.id, changes } };
}
