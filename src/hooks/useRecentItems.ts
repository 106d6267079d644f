import {
  getLastBatches,
  getUsualAmount,
  listRecentItems,
  type CatalogItem,
  type PrintAmount,
} from '@lidmark/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppRuntime } from './useAppRuntime';
import { useRows } from './useRows';

/**
 * The most recently printed of `items`. Their order changes only when the screen gains focus or
 * on `refreshOrder`: a row that moved under a finger would print the wrong label.
 */
export function useRecentItems(items: readonly CatalogItem[]) {
  const { replica } = useAppRuntime();
  const lastBatches = getLastBatches(useRows('batches'));
  const [earlierBatches, setEarlierBatches] = useState(lastBatches);
  const refreshOrder = useCallback(
    () => setEarlierBatches(getLastBatches(replica.getState().rows.batches)),
    [replica],
  );
  useFocusEffect(refreshOrder);

  const recentItems = useMemo(
    () => listRecentItems(items, lastBatches, earlierBatches),
    [items, lastBatches, earlierBatches],
  );
  return { recentItems, refreshOrder };
}

/** The amount in which the item was last printed. It re-renders only when that changes. */
export function useUsualAmount(item: Pick<CatalogItem, 'unit'> & { id?: string }): PrintAmount {
  return useStore(
    useAppRuntime().replica,
    useShallow(({ rows }) => getUsualAmount(item, getLastBatches(rows.batches).get(item.id ?? ''))),
  );
}
