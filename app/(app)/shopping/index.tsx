import { ShoppingScreen } from '../../../src/components/shopping/ShoppingScreen';

export default function ShoppingListsRoute() {
  return <ShoppingScreen initialTab="lists" />;
}
