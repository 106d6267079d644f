import { filterStock, searchStock } from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ItemPane } from '../../../src/components/stock/ItemPane';
import { renderStockFooter } from '../../../src/components/stock/renderStockFooter';
import { listFilterOptions } from '../../../src/components/stock/stockFilterText';
import { StockList } from '../../../src/components/stock/StockList';
import { UNFILTERED_VIEW, useStockView } from '../../../src/components/stock/useStockView';
import {
  Button,
  ChipGroup,
  IconButton,
  ScreenLayout,
  SearchField,
  SplitView,
  useIsWideLayout,
} from '../../../src/components/ui';
import { useStockSummary } from '../../../src/hooks/useStockSummary';

function openItem(itemId: string): void {
  router.navigate(`/stock/${itemId}`);
}

export default function StockScreen() {
  const summary = useStockSummary();
  const isWide = useIsWideLayout();
  const { view, updateView } = useStockView();
  const filteredStocks = useMemo(() => filterStock(summary, view.filter), [summary, view.filter]);
  const stocks = useMemo(
    () => searchStock(filteredStocks, view.query),
    [filteredStocks, view.query],
  );
  const [chosenItemId, setChosenItemId] = useState<string>();
  const selectedItem = isWide
    ? (stocks.find(({ item }) => item.id === chosenItemId) ?? stocks[0])?.item
    : undefined;

  const list = (
    <StockList
      stocks={stocks}
      view={view}
      selectedItemId={selectedItem?.id}
      onOpen={isWide ? setChosenItemId : openItem}
      onClearView={() => updateView(UNFILTERED_VIEW)}
    />
  );

  return (
    <ScreenLayout
      variant="tab"
      title="Stock"
      isWide
      isScrollable={false}
      headerAction={
        <>
          <IconButton
            icon="clipboard-outline"
            variant="outlined"
            accessibilityLabel="Stock count"
            onPress={() => router.navigate('/stock/count')}
          />
          <Button
            label="Receive"
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => router.navigate('/receive')}
          />
        </>
      }
      footer={renderStockFooter(view.filter, summary)}
    >
      <SearchField
        placeholder="Search stock"
        value={view.query}
        onChangeText={(text) => updateView({ query: text })}
      />
      <ChipGroup
        accessibilityLabel="Filter stock"
        isScrollable
        options={listFilterOptions(summary.itemCounts, view.filter)}
        value={view.filter}
        onChange={(filter) => updateView({ filter })}
      />
      {selectedItem ? (
        <SplitView list={list} detail={<ItemPane key={selectedItem.id} item={selectedItem} />} />
      ) : (
        list
      )}
    </ScreenLayout>
  );
}
