import { compareKeys, formatQuantity, toSearchKey } from '../common';
import { sumPrices } from './prices';
import type { ShoppingLine, ShoppingList } from './schema';

const UNCATEGORIZED_TITLE = 'Other';

export interface LineGroup {
  /** Empty for the lines without a category. */
  category: string;
  title: string;
  lines: ShoppingLine[];
}

/** Newest first. */
export function listOpenShoppingLists(lists: Iterable<ShoppingList>): ShoppingList[] {
  return Array.from(lists)
    .filter(({ status, deleted }) => status === 'open' && !deleted)
    .sort((left, right) => right.createdAt - left.createdAt);
}

/** An unticked line was not bought, even when it has a price. */
export function listBoughtLines({ lines }: ShoppingList): ShoppingLine[] {
  return lines.filter(({ checked }) => checked);
}

/** Returns `null` when no bought line has a price. */
export function calculateListTotal(list: ShoppingList): number | null {
  return sumPrices(listBoughtLines(list).map(({ price }) => price));
}

/** The bought catalog lines that "Add to stock" has not received yet. */
export function listLinesToStock(list: ShoppingList): ShoppingLine[] {
  return listBoughtLines(list).filter(({ itemId, batchId }) => itemId !== null && batchId === null);
}

/** Groups in category name order, with the uncategorized lines last. Lines keep their order. */
export function groupLinesByCategory(lines: readonly ShoppingLine[]): LineGroup[] {
  const groups = new Map<string, LineGroup>();
  for (const line of lines) {
    const { category } = line;
    const key = toSearchKey(category || UNCATEGORIZED_TITLE);
    const group = groups.get(key) ?? {
      category,
      title: category || UNCATEGORIZED_TITLE,
      lines: [],
    };
    group.lines.push(line);
    groups.set(key, group);
  }
  return [...groups]
    .sort(
      ([leftKey, left], [rightKey, right]) =>
        Number(left.category === '') - Number(right.category === '') ||
        compareKeys(leftKey, rightKey),
    )
    .map(([, group]) => group);
}

/** The quantity bought once it is known, and the quantity on the list until then. */
export function formatLineQuantity({ checked, purchasedQty, qty, unit }: ShoppingLine): string {
  return formatQuantity(checked ? (purchasedQty ?? qty) : qty, unit);
}

/** The plain text that Share sends. */
export function formatShoppingListText({ title, lines }: ShoppingList): string {
  const formatLine = (line: ShoppingLine) =>
    `${line.checked ? '✓' : '•'} ${line.name} – ${formatLineQuantity(line)}`;
  const paragraphs = groupLinesByCategory(lines).map((group) =>
    [group.title, ...group.lines.map(formatLine)].join('\n'),
  );
  return [title, ...paragraphs].join('\n\n');
}
