import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { EditCustomItemButton } from '../../../src/components/print/CustomItemSheet';
import { PrintActions } from '../../../src/components/print/PrintActions';
import { PrintFormPane } from '../../../src/components/print/PrintFormPane';
import { PrintItemList } from '../../../src/components/print/PrintItemList';
import { usePrintSelection } from '../../../src/components/print/usePrintSelection';
import { PrinterStatusPill } from '../../../src/components/printer/PrinterStatusPill';
import {
  DiscardChangesSheet,
  EmptyView,
  ScreenLayout,
  SplitView,
} from '../../../src/components/ui';
import { useCatalogSearch } from '../../../src/hooks/useCatalogSearch';
import { useRecentItems } from '../../../src/hooks/useRecentItems';

export default function PrintScreen() {
  const search = useCatalogSearch();
  const { recentItems, refreshOrder } = useRecentItems(search.results);
  const selection = usePrintSelection();
  const { subject } = selection;
  const { setQuery } = search;

  // The next label starts from the recent items again, not from the last search.
  useFocusEffect(useCallback(() => () => setQuery(''), [setQuery]));

  function handleSaved() {
    setQuery('');
    selection.clearSelection();
    refreshOrder();
  }

  const list = (
    <>
      <PrintItemList
        search={search}
        recentItems={recentItems}
        selectedItemId={selection.itemId}
        onSelect={selection.selectItem}
      />
      <PrintActions
        suggestedName={search.results.length === 0 ? search.query.trim() : ''}
        hasPrepRun={search.index.active.length > 0}
        onCustomItem={selection.selectCustomItem}
      />
    </>
  );

  const detail = subject ? (
    <PrintFormPane
      key={selection.paneKey}
      subject={subject}
      onSaved={handleSaved}
      onDirtyChange={selection.setIsPaneDirty}
      secondaryAction={
        'customItem' in subject && (
          <EditCustomItemButton
            customItem={subject.customItem}
            onChange={selection.editCustomItem}
          />
        )
      }
    />
  ) : (
    <EmptyView
      illustration="printer"
      title="Choose an item"
      message="Its label appears here, ready to print."
    />
  );

  return (
    <ScreenLayout
      variant="tab"
      title="Print label"
      headerAction={<PrinterStatusPill />}
      isWide
      isScrollable={false}
    >
      <SplitView list={list} detail={detail} />
      <DiscardChangesSheet {...selection.discardSheetProps} />
    </ScreenLayout>
  );
}
