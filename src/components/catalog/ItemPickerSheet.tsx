import type { CatalogItem } from '@lidmark/domain';
import { useCallback } from 'react';
import { FormSheet, ListItem } from '../ui';
import { ItemSummary } from './ItemSummary';
import { SearchableItemList } from './SearchableItemList';

interface ItemPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet stays open until the caller clears `isOpen`. */
  onSelect: (item: CatalogItem) => void;
  title?: string;
}

export function ItemPickerSheet({
  isOpen,
  onClose,
  onSelect,
  title = 'Choose an item',
}: ItemPickerSheetProps) {
  const renderItem = useCallback(
    (item: CatalogItem) => (
      <ListItem
        title={item.name}
        subtitle={<ItemSummary item={item} />}
        onPress={() => onSelect(item)}
      />
    ),
    [onSelect],
  );

  return (
    <FormSheet isOpen={isOpen} onClose={onClose} title={title} isScrollable={false}>
      <SearchableItemList renderItem={renderItem} />
    </FormSheet>
  );
}
