import {
  STOCK_FILTERS,
  STOCK_STATUS_FILTERS,
  STORAGE_NAMES,
  type StockFilter,
  type StockSummary,
} from '@lidmark/domain';
import type { ChoiceOption } from '../ui';

interface FilterText {
  chipLabel: string;
  listTitle?: string;
  emptyTitle: string;
}

export const FILTER_TEXT: Record<StockFilter, FilterText> = {
  all: { chipLabel: 'All', emptyTitle: 'No stock' },
  expiringToday: {
    chipLabel: 'Today',
    listTitle: 'Expiring today',
    emptyTitle: 'Nothing expires today',
  },
  within24h: {
    chipLabel: 'Within 24 h',
    listTitle: 'Expiring within 24 h',
    emptyTitle: 'Nothing expires within 24 h',
  },
  expired: {
    chipLabel: 'Expired',
    listTitle: 'Past its use-by',
    emptyTitle: 'Nothing has expired',
  },
  low: { chipLabel: 'Low', listTitle: 'Running low', emptyTitle: 'Nothing is running low' },
  ambient: {
    chipLabel: STORAGE_NAMES.ambient,
    listTitle: 'Ambient stock',
    emptyTitle: 'No ambient stock',
  },
  chilled: {
    chipLabel: STORAGE_NAMES.chilled,
    listTitle: 'Chilled stock',
    emptyTitle: 'No chilled stock',
  },
  frozen: {
    chipLabel: STORAGE_NAMES.frozen,
    listTitle: 'Frozen stock',
    emptyTitle: 'No frozen stock',
  },
};

/** "Today" overlaps "Within 24 h", so its chip appears only when Home's tile has selected it. */
export function listFilterOptions(
  itemCounts: StockSummary['itemCounts'],
  selectedFilter: StockFilter,
): ChoiceOption<StockFilter>[] {
  return STOCK_FILTERS.filter(
    (filter) => filter !== 'expiringToday' || filter === selectedFilter,
  ).map((filter) => {
    const statusFilter = STOCK_STATUS_FILTERS.find((candidate) => candidate === filter);
    const { chipLabel } = FILTER_TEXT[filter];
    const count = statusFilter ? itemCounts[statusFilter] : 0;
    return { value: filter, label: count > 0 ? `${chipLabel} · ${count}` : chipLabel };
  });
}
