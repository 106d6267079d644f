import { z } from 'zod';
import { DomainError, idSchema, LIMITS, nameSchema } from '../common';
import {
  assertNewRow,
  defineMutation,
  requireRow,
  type HandlerContext,
} from '../mutations/defineMutation';
import type { RowReference } from '../sync/tables';
import { replaceLine, requireLine } from './lines';
import { lineFieldsSchema, newLineSchema, type ShoppingLine, type ShoppingList } from './schema';

const UNTICKED_LINE_FIELDS = {
  checked: false,
  purchasedQty: null,
  price: null,
  checkedBy: null,
  checkedAt: null,
  batchId: null,
};

function listShoppingListRow({ listId }: { listId: string }): RowReference[] {
  return [{ table: 'shoppingLists', id: listId }];
}

function completeList(context: HandlerContext, list: ShoppingList): ShoppingList {
  const completedAt = list.completedAt ?? context.occurredAt;
  return { ...list, status: 'completed', deleted: false, completedAt, updatedAt: context.now };
}

function reopenList(context: HandlerContext, list: ShoppingList): ShoppingList {
  return { ...list, status: 'open', deleted: false, completedAt: null, updatedAt: context.now };
}

function isEveryLineChecked({ lines }: ShoppingList): boolean {
  return lines.length > 0 && lines.every((line) => line.checked);
}

function isSameLine(left: Pick<ShoppingLine, 'id' | 'itemId'>, right: ShoppingLine): boolean {
  return left.id === right.id || (left.itemId !== null && left.itemId === right.itemId);
}

export const shoppingMutations = {
  'shoppingList.create': defineMutation({
    payload: z.object({ listId: idSchema, title: nameSchema }),
    listWrittenRows: listShoppingListRow,
    apply(context, { listId, title }) {
      assertNewRow(context, 'shoppingLists', listId);
      const list: ShoppingList = {
        id: listId,
        siteId: context.siteId,
        title,
        status: 'open',
        deleted: false,
        createdBy: context.actor.id,
        createdAt: context.occurredAt,
        completedAt: null,
        lines: [],
        updatedAt: context.now,
      };
      return { shoppingLists: [list] };
    },
  }),

  'shoppingList.rename': defineMutation({
    payload: z.object({ listId: idSchema, title: nameSchema }),
    listWrittenRows: listShoppingListRow,
    apply(context, { listId, title }) {
      const list = requireRow(context, 'shoppingLists', listId);
      return { shoppingLists: [{ ...list, title, updatedAt: context.now }] };
    },
  }),

  'shoppingList.setCompleted': defineMutation({
    payload: z.object({ listId: idSchema, isCompleted: z.boolean() }),
    listWrittenRows: listShoppingListRow,
    apply(context, { listId, isCompleted }) {
      const list = requireRow(context, 'shoppingLists', listId);
      return {
        shoppingLists: [isCompleted ? completeList(context, list) : reopenList(context, list)],
      };
    },
  }),

  'shoppingList.delete': defineMutation({
    payload: z.object({ listId: idSchema }),
    listWrittenRows: listShoppingListRow,
    apply(context, { listId }) {
      const list = requireRow(context, 'shoppingLists', listId);
      if (list.lines.some((line) => line.checked)) {
        throw new DomainError('forbidden', `List ${listId} has ticked lines, which history keeps`);
      }
      return { shoppingLists: [{ ...list, deleted: true, updatedAt: context.now }] };
    },
  }),

  'shoppingLine.add': defineMutation({
    payload: z.object({
      listId: idSchema,
      lines: z.array(newLineSchema).min(1).max(LIMITS.linesPerMutation),
    }),
    listWrittenRows: listShoppingListRow,
    listReadRows: ({ lines }) =>
      lines.flatMap(({ itemId }) => (itemId ? [{ table: 'items' as const, id: itemId }] : [])),
    apply(context, payload) {
      const list = requireRow(context, 'shoppingLists', payload.listId);
      const lines = [...list.lines];
      for (const line of payload.lines) {
        if (line.itemId !== null) requireRow(context, 'items', line.itemId);
        if (!lines.some((current) => isSameLine(line, current))) {
          lines.push({ ...line, ...UNTICKED_LINE_FIELDS });
        }
      }
      if (lines.length === list.lines.length) return {};
      if (lines.length > LIMITS.linesPerShoppingList) {
        throw new DomainError(
          'list_full',
          `A list holds at most ${LIMITS.linesPerShoppingList} lines, not ${lines.length}`,
        );
      }
      // A line added offline must not vanish into a list that someone else completed meanwhile.
      return { shoppingLists: [reopenList(context, { ...list, lines })] };
    },
  }),

  'shoppingLine.update': defineMutation({
    payload: z.object({
      listId: idSchema,
      lineId: idSchema,
      changes: lineFieldsSchema.partial(),
    }),
    listWrittenRows: listShoppingListRow,
    apply(context, { listId, lineId, changes }) {
      const list = requireRow(context, 'shoppingLists', listId);
      const line = { ...requireLine(list, lineId), ...changes };
      return { shoppingLists: [replaceLine(list, line, context.now)] };
    },
  }),

  'shoppingLine.setChecked': defineMutation({
    payload: z.object({ listId: idSchema, lineId: idSchema, checked: z.boolean() }),
    listWrittenRows: listShoppingListRow,
    apply(context, { listId, lineId, checked }) {
      const { actor, occurredAt, now } = context;
      const list = requireRow(context, 'shoppingLists', listId);
      const line = requireLine(list, lineId);
      if (line.checkedAt !== null && line.checkedAt >= occurredAt) return {};

      const checkedLine = { ...line, checked, checkedBy: actor.id, checkedAt: occurredAt };
      const updatedList = { ...replaceLine(list, checkedLine, now), deleted: false };
      if (!checked) return { shoppingLists: [reopenList(context, updatedList)] };
      return {
        shoppingLists: [
          isEveryLineChecked(updatedList) ? completeList(context, updatedList) : updatedList,
        ],
      };
    },
  }),

  'shoppingLine.remove': defineMutation({
    payload: z.object({ listId: idSchema, lineId: idSchema }),
    listWrittenRows: listShoppingListRow,
    apply(context, { listId, lineId }) {
      const list = requireRow(context, 'shoppingLists', listId);
      const lines = list.lines.filter((line) => line.id !== lineId);
      const updatedList = { ...list, lines, updatedAt: context.now };
      const removesLastUncheckedLine = !isEveryLineChecked(list) && isEveryLineChecked(updatedList);
      return {
        shoppingLists: [
          removesLastUncheckedLine ? completeList(context, updatedList) : updatedList,
        ],
      };
    },
  }),
};
