import { formatCount, type ItemStock } from '@lidmark/domain';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { Button, EmptyView, GroupedList } from '../ui';
import { FILTER_TEXT } from './stockFilterText';
import { StockRow } from './StockRow';
import type { StockView } from './useStockView';

interface StockListProps {
  stocks: readonly ItemStock[];
  view: StockView;
  selectedItemId: string | undefined;
  onOpen: (itemId: string) => void;
  onClearView: () => void;
}

function getItemId(stock: ItemStock): string {
  return stock.item.id;
}

function NoStockView({ view, onClearView }: Pick<StockListProps, 'view' | 'onClearView'>) {
  const { filter } = view;
  const query = view.query.trim();
  const { emptyTitle, listTitle } = FILTER_TEXT[filter];

  if (filter === 'all' && query === '') {
    return (
      <EmptyView
        illustration="stock"
        title={emptyTitle}
        message="Everything you label or receive shows up here, with what to use first on top."
        action={{ label: 'Receive stock', onPress: () => router.navigate('/receive') }}
      >
        <Button label="Print a label" variant="text" onPress={() => router.navigate('/print')} />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      illustration={query ? 'search' : 'done'}
      title={query ? `No stock matches “${query}”` : emptyTitle}
      message={
        query && listTitle ? `You’re only looking at: ${listTitle.toLowerCase()}.` : undefined
      }
      action={{ label: 'Show all stock', onPress: onClearView }}
    />
  );
}

export function StockList({ stocks, view, selectedItemId, onOpen, onClearView }: StockListProps) {
  const { syncNow } = useAppRuntime();
  const title = FILTER_TEXT[view.filter].listTitle;
  const sections = useMemo(
    () => [{ key: 'stock', title, detail: formatCount(stocks.length, 'item'), items: stocks }],
    [title, stocks],
  );
  const renderItem = useCallback(
    (stock: ItemStock) => (
      <StockRow stock={stock} isSelected={stock.item.id === selectedItemId} onOpen={onOpen} />
    ),
    [selectedItemId, onOpen],
  );

  return (
    <GroupedList
      // A new filter starts at the top of its list.
      key={view.filter}
      sections={sections}
      getKey={getItemId}
      renderItem={renderItem}
      empty={<NoStockView view={view} onClearView={onClearView} />}
      onRefresh={syncNow}
    />
  );
}
