import { isInCatalog } from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { MissingItemScreen } from '../../../src/components/catalog/MissingItemScreen';
import { ItemActions } from '../../../src/components/stock/ItemActions';
import { ItemBatches } from '../../../src/components/stock/ItemBatches';
import { ScreenLayout } from '../../../src/components/ui';
import { useRow } from '../../../src/hooks/useRows';

export default function ItemStockScreen() {
  const item = useRow('items', useLocalSearchParams<{ itemId: string }>().itemId);
  if (!item) return <MissingItemScreen />;
  return (
    <ScreenLayout
      title={item.name}
      isScrollable={false}
      footer={isInCatalog(item) && <ItemActions itemId={item.id} />}
    >
      <ItemBatches item={item} />
    </ScreenLayout>
  );
}
