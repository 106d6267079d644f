import { useLocalSearchParams } from 'expo-router';
import { CatalogGuard } from '../../../src/components/catalog/CatalogGuard';
import { ItemFormScreen } from '../../../src/components/catalog/ItemFormScreen';
import { MissingItemScreen } from '../../../src/components/catalog/MissingItemScreen';
import { useRow } from '../../../src/hooks/useRows';

export default function EditItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useRow('items', id);
  return (
    <CatalogGuard>
      {item && !item.custom ? <ItemFormScreen key={item.id} item={item} /> : <MissingItemScreen />}
    </CatalogGuard>
  );
}
