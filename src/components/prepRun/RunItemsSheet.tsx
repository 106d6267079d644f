import { formatCount, formatShelfLife, LIMITS, type CatalogItem } from '@lidmark/domain';
import { useCallback } from 'react';
import { SearchableItemList } from '../catalog/SearchableItemList';
import { Button, CheckboxRow, FormSheet } from '../ui';

interface RunItemsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  itemIds: readonly string[];
  /** A tick changes the run at once, so closing the sheet loses nothing. */
  onToggle: (item: CatalogItem) => void;
}

export function RunItemsSheet({ isOpen, onClose, itemIds, onToggle }: RunItemsSheetProps) {
  const isFull = itemIds.length >= LIMITS.linesPerMutation;
  const renderItem = useCallback(
    (item: CatalogItem) => (
      <CheckboxRow
        title={item.name}
        value={formatShelfLife(item.shelfLifeMinutes)}
        hasStrikethrough={false}
        isChecked={itemIds.includes(item.id)}
        isDisabled={isFull && !itemIds.includes(item.id)}
        onChange={() => onToggle(item)}
      />
    ),
    [itemIds, isFull, onToggle],
  );

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Choose items"
      subtitle={
        isFull
          ? `A run holds up to ${LIMITS.linesPerMutation} items`
          : `${formatCount(itemIds.length, 'item')} chosen`
      }
      isScrollable={false}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SearchableItemList renderItem={renderItem} />
    </FormSheet>
  );
}
