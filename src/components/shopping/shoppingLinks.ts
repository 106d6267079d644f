import { router } from 'expo-router';

// Unlike push, navigate ignores the second tap of a double tap.

export function openShoppingList(listId: string): void {
  router.navigate(`/shopping/${listId}`);
}

/** Receive stock starts at `lineId` and continues with the list's other bought lines. */
export function openAddToStock(listId: string, lineId: string): void {
  router.navigate({ pathname: '/receive', params: { listId, lineId } });
}
