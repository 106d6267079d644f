import { useLocalSearchParams } from 'expo-router';
import { DeliveryReceiver } from '../../src/components/receive/DeliveryReceiver';
import { ShoppingListReceiver } from '../../src/components/receive/ShoppingListReceiver';

export default function ReceiveScreen() {
  const { itemId, listId } = useLocalSearchParams<{ itemId?: string; listId?: string }>();
  return listId ? <ShoppingListReceiver listId={listId} /> : <DeliveryReceiver itemId={itemId} />;
}
