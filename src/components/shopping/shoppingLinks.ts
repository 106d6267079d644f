import { router } from 'expo-router';

export function openShoppingList(listId: string): void {
  router.push(`/shopping/${listId}`);
}

/** Receive stock starts at `lineId` and continues with the list's other bought lines. */
export function openAddToStock(listId: string, lineId: string): void {
  router.push({ pathname: '/receive', params: { listId, lineId } });
}
