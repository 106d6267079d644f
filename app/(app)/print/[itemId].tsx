import { useLocalSearchParams } from 'expo-router';
import { MissingItemScreen } from '../../../src/components/catalog/MissingItemScreen';
import { PrintFormScreen } from '../../../src/components/print/PrintFormScreen';
import { useRow } from '../../../src/hooks/useRows';

export default function PrintItemScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const item = useRow('items', itemId);
  if (!item || item.archived) return <MissingItemScreen />;
  // A quantity has no meaning in another unit, so a change of unit resets the form.
  return <PrintFormScreen key={`${item.id}/${item.unit}`} subject={{ item }} />;
}
