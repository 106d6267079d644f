import {
  buildItemUpdate,
  generateId,
  matchCategory,
  type CatalogItem,
  type ItemFields,
} from '@lidmark/domain';
import { useState } from 'react';
import { useCatalogIndex } from './useCatalogSearch';
import { useDispatch } from './useDispatch';

/**
 * Returns a function that creates an item, or stores how the fields differ from `original`: the
 * item as the form opened with it, so that other people's edits since then are kept.
 */
export function useSaveItem(original: CatalogItem | undefined) {
  const dispatch = useDispatch();
  const index = useCatalogIndex();
  // One id per form, so that a second tap cannot create a second item.
  const [itemId] = useState(generateId);

  return (typedFields: ItemFields): Promise<boolean> => {
    const fields = { ...typedFields, category: matchCategory(index, typedFields.category) };
    return dispatch(
      original
        ? { type: 'item.update', payload: buildItemUpdate(original, fields) }
        : { type: 'item.create', payload: { itemId, fields } },
    );
  };
}
