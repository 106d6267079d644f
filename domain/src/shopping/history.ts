import {
  compareKeys,
  getSiteDate,
  matchesSearchTerms,
  splitSearchTerms,
  toSearchKey,
  type SiteZone,
} from '../common';
import { calculateListTotal, listBoughtLines } from './lists';
import { sumPrices } from './prices';
import type { ShoppingLine, ShoppingList } from './schema';

export const PURCHASE_HISTORY_PAGE_SIZE = 30;

export type CompletedList = ShoppingList & { completedAt: number };

/** A row of Purchase History: a whole list, or one bought `line` that matches a search. */
export interface PurchaseEntry {
  key: string;
  list: CompletedList;
  line: ShoppingLine | null;
  total: number | null;
}

export interface PurchaseMonth {
  /** The month's first day, as `YYYY-MM-DD`. */
  date: string;
  entries: PurchaseEntry[];
  total: number | null;
}

function isCompletedList(list: ShoppingList): list is CompletedList {
  return list.completedAt !== null && !list.deleted;
}

function listMatchingLines(list: ShoppingList, terms: readonly string[]): ShoppingLine[] {
  return listBoughtLines(list).filter(({ name }) => matchesSearchTerms(toSearchKey(name), terms));
}

/** Latest first. With a `search`, only the lists on which a matching item was bought. */
export function listCompletedLists(lists: Iterable<ShoppingList>, search = ''): CompletedList[] {
  const terms = splitSearchTerms(search);
  return Array.from(lists)
    .filter(isCompletedList)
    .filter((list) => terms.length === 0 || listMatchingLines(list, terms).length > 0)
    .sort((left, right) => right.completedAt - left.completedAt || compareKeys(right.id, left.id));
}

/** `lists` is in history order, and holds more than a page when another page follows. */
export function paginateCompletedLists(lists: readonly ShoppingList[]) {
  const page = lists.slice(0, PURCHASE_HISTORY_PAGE_SIZE).filter(isCompletedList);
  const lastList = lists.length > page.length ? page.at(-1) : undefined;
  return {
    lists: page,
    nextPage: lastList ? { before: lastList.completedAt, beforeId: lastList.id } : null,
  };
}

export function toPurchaseEntry(list: CompletedList): PurchaseEntry {
  return { key: list.id, list, line: null, total: calculateListTotal(list) };
}

function listPurchaseEntries(list: CompletedList, terms: readonly string[]): PurchaseEntry[] {
  if (terms.length === 0) return [toPurchaseEntry(list)];
  return listMatchingLines(list, terms).map((line) => ({
    key: `${list.id}/${line.id}`,
    list,
    line,
    total: line.price,
  }));
}

/** Groups the purchases that match `search` by month in the site's time zone, latest first. */
export function groupPurchasesByMonth(
  lists: Iterable<ShoppingList>,
  search: string,
  zone: SiteZone,
): PurchaseMonth[] {
  const terms = splitSearchTerms(search);
  const entriesByDate = new Map<string, PurchaseEntry[]>();
  for (const list of listCompletedLists(lists, search)) {
    const date = `${getSiteDate(list.completedAt, zone).slice(0, 7)}-01`;
    const entries = entriesByDate.get(date) ?? [];
    entries.push(...listPurchaseEntries(list, terms));
    entriesByDate.set(date, entries);
  }
  return Array.from(entriesByDate, ([date, entries]) => ({
    date,
    entries,
    total: sumPrices(entries.map(({ total }) => total)),
  }));
}
