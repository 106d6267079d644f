import {
  createCatalogLine,
  createFreeTextLine,
  formatLineQuantity,
  type CatalogItem,
  type NewShoppingLine,
  type ShoppingLine,
  type ShoppingList,
} from '@lidmark/domain';
import { useCallback, useMemo } from 'react';
import { useCatalogSearch } from '../../hooks/useCatalogSearch';
import { CatalogFilters } from '../catalog/CatalogFilters';
import { getItemKey } from '../catalog/SearchableItemList';
import { AppText, Button, FormSheet, GroupedList, Icon, ListItem, StatusBadge } from '../ui';

interface AddItemSheetProps {
  list: ShoppingList;
  onSelectNewLine: (line: NewShoppingLine) => void;
  /** Called for an item that the list already has. */
  onSelectListedLine: (line: ShoppingLine) => void;
  onClose: () => void;
}

export function AddItemSheet({
  list,
  onSelectNewLine,
  onSelectListedLine,
  onClose,
}: AddItemSheetProps) {
  const search = useCatalogSearch();
  const sections = useMemo(() => [{ key: 'items', items: search.results }], [search.results]);
  const typedName = search.query.trim();

  const renderItem = useCallback(
    (item: CatalogItem) => {
      const line = list.lines.find(({ itemId }) => itemId === item.id);
      return line ? (
        <ListItem
          title={item.name}
          subtitle={formatLineQuantity(line)}
          trailing={<StatusBadge label="On the list" tone="success" />}
          onPress={() => onSelectListedLine(line)}
        />
      ) : (
        <ListItem
          title={item.name}
          subtitle={item.category}
          trailing={<Icon name="add" />}
          onPress={() => onSelectNewLine(createCatalogLine(list.id, item))}
        />
      );
    },
    [list, onSelectNewLine, onSelectListedLine],
  );

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Add item"
      isScrollable={false}
      footer={
        <Button
          label={typedName === '' ? 'Add something else' : `Add “${typedName}”`}
          icon="add"
          variant="dashed"
          onPress={() => onSelectNewLine(createFreeTextLine(typedName))}
        />
      }
    >
      <CatalogFilters search={search} />
      <GroupedList
        sections={sections}
        getKey={getItemKey}
        renderItem={renderItem}
        empty={
          <AppText color="textSecondary" align="center">
            Nothing in the catalog matches. You can still add it to the list.
          </AppText>
        }
      />
    </FormSheet>
  );
}
