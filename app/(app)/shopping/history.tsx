import { ShoppingScreen } from '../../../src/components/shopping/ShoppingScreen';

export default function PurchaseHistoryRoute() {
  return <ShoppingScreen initialTab="history" />;
}
