import {
  buildLineAdditions,
  createLowStockLines,
  formatCount,
  listLowStockItems,
  type ShoppingList,
} from '@lidmark/domain';
import { showToast } from '../utils/showToast';
import { useAppRuntime, useServices } from './useAppRuntime';
import { useDispatch } from './useDispatch';

/** Returns a function that adds the shortfall of every low item to `list`, and says what it did. */
export function useAddLowStock(list: ShoppingList): () => Promise<void> {
  const { replica } = useAppRuntime();
  const services = useServices();
  const dispatch = useDispatch();

  return async () => {
    const lowStockItems = listLowStockItems(replica.getState().rows, services.getCurrentTime());
    const lines = createLowStockLines(list, lowStockItems);
    if (lines.length === 0) {
      const message =
        lowStockItems.length === 0 ? 'Nothing is running low' : 'All low stock is on the list';
      showToast({ message, tone: 'neutral' });
    } else if (await dispatch(...buildLineAdditions(list.id, lines))) {
      showToast({ message: `Added ${formatCount(lines.length, 'low-stock item')}` });
    }
  };
}
