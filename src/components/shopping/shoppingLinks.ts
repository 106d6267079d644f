import { router } from 'expo-router';

export function openShoppingList(listId: string): void {
  router.navigate(`/shopping/${listId}`);
}

export function openAddToStock(listId: string): void {
  router.navigate(`/receive?listId=${listId}`);
}
