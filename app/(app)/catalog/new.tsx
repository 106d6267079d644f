import { CatalogGuard } from '../../../src/components/catalog/CatalogGuard';
import { ItemFormScreen } from '../../../src/components/catalog/ItemFormScreen';

export default function NewItemScreen() {
  return (
    <CatalogGuard>
      <ItemFormScreen />
    </CatalogGuard>
  );
}
