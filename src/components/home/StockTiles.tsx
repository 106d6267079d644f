import { listOpenShoppingLists, type StockStatusFilter, type StockSummary } from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useRows } from '../../hooks/useRows';
import { StatGrid, StatTile } from '../ui';

function openStock(filter: StockStatusFilter): void {
  router.navigate(`/stock?filter=${filter}`);
}

export function StockTiles({ itemCounts }: Pick<StockSummary, 'itemCounts'>) {
  const lists = useRows('shoppingLists');
  const openListCount = useMemo(() => listOpenShoppingLists(lists.values()).length, [lists]);

  return (
    <StatGrid>
      <StatTile
        value={itemCounts.expired}
        label="Expired"
        icon="alert-circle-outline"
        tone={itemCounts.expired > 0 ? 'danger' : 'neutral'}
        onPress={() => openStock('expired')}
      />
      <StatTile
        value={itemCounts.expiringToday}
        label="Expiring today"
        icon="time-outline"
        tone={itemCounts.expiringToday > 0 ? 'warning' : 'neutral'}
        onPress={() => openStock('expiringToday')}
      />
      <StatTile
        value={itemCounts.low}
        label="Low stock"
        icon="trending-down-outline"
        onPress={() => openStock('low')}
      />
      <StatTile
        value={openListCount}
        label={openListCount === 1 ? 'Open shopping list' : 'Open shopping lists'}
        icon="cart-outline"
        onPress={() => router.navigate('/shopping')}
      />
    </StatGrid>
  );
}
