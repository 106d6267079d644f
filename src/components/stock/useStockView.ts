import { STOCK_FILTERS, type StockFilter } from '@lidmark/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

export interface StockView {
  filter: StockFilter;
  query: string;
}

export const UNFILTERED_VIEW: StockView = { filter: 'all', query: '' };

/**
 * The route's `filter` parameter overrides the user's last filter and search until they change
 * either, so that a Home tile always opens exactly the items that it counted.
 */
export function useStockView() {
  const params = useLocalSearchParams<{ filter?: string }>();
  const requestedFilter = STOCK_FILTERS.find((filter) => filter === params.filter);
  const [chosenView, setChosenView] = useState(UNFILTERED_VIEW);
  const view = requestedFilter ? { filter: requestedFilter, query: '' } : chosenView;

  function updateView(changes: Partial<StockView>) {
    setChosenView({ ...view, ...changes });
    if (requestedFilter) router.setParams({ filter: undefined });
  }

  return { view, updateView };
}
