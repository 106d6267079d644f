import { useLocalSearchParams } from 'expo-router';
import {
  MissingListScreen,
  OlderListScreen,
} from '../../../src/components/shopping/OlderListScreen';
import { ShoppingListScreen } from '../../../src/components/shopping/ShoppingListScreen';
import { useRow } from '../../../src/hooks/useRows';

export default function ShoppingListRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useRow('shoppingLists', id);
  if (!list) return <OlderListScreen listId={id} />;
  return list.deleted ? <MissingListScreen /> : <ShoppingListScreen list={list} />;
}
