import { router } from 'expo-router';

// Unlike push, navigate ignores the second tap of a double tap.

export function openShoppingList(listId: string): void {
  router.navigate(`/shopping/${listId}`);
}

export function openAddToStock(listId: string): void {
  router.navigate(`/receive?listId=${listId}`);
}
