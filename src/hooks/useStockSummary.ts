import { summarizeStock, type StockSummary } from '@lidmark/domain';
import { useMemo } from 'react';
import { useNow } from './useNow';
import { useRows } from './useRows';
import { useSite } from './useSession';

/** Follows the minute tick, so a batch moves to "expired" on an open screen. */
export function useStockSummary(): StockSummary {
  const items = useRows('items');
  const batches = useRows('batches');
  const now = useNow();
  const site = useSite();
  return useMemo(() => summarizeStock({ items, batches }, now, site), [items, batches, now, site]);
}
