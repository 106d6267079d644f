import type { StockFilter, StockSummary } from '@lidmark/domain';
import { router } from 'expo-router';
import { Button } from '../ui';

/** The next step for the stock that `filter` lists, or `null` when there is none. */
export function renderStockFooter(filter: StockFilter, { itemCounts }: StockSummary) {
  if (filter === 'expired' && itemCounts.expired > 0) {
    return (
      <Button
        label="Discard expired batches"
        icon="trash-outline"
        variant="danger"
        onPress={() => router.navigate('/stock/expired')}
      />
    );
  }
  if (filter === 'low' && itemCounts.low > 0) {
    return (
      <Button
        label="Go to shopping lists"
        icon="cart-outline"
        variant="secondary"
        onPress={() => router.navigate('/shopping')}
      />
    );
  }
  return null;
}
