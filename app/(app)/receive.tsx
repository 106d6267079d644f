import { useLocalSearchParams } from 'expo-router';
import { DeliveryReceiver } from '../../src/components/receive/DeliveryReceiver';
import { ShoppingListReceiver } from '../../src/components/receive/ShoppingListReceiver';

type ReceiveParams = Partial<Record<'itemId' | 'quantity' | 'unit' | 'listId' | 'lineId', string>>;

export default function ReceiveScreen() {
  const { itemId, quantity, unit, listId, lineId } = useLocalSearchParams<ReceiveParams>();
  return listId ? (
    <ShoppingListReceiver listId={listId} lineId={lineId} />
  ) : (
    <DeliveryReceiver itemId={itemId} quantity={quantity} unit={unit} />
  );
}
