import {
  canConvertUnit,
  getUsualAmount,
  type Batch,
  type CatalogItem,
  type ReceivableLine,
} from '@lidmark/domain';
import type { ReceiveFormValues } from './receiveSchema';

type ItemValues = Pick<ReceiveFormValues, 'item' | 'quantity' | 'unit'>;

/** Proposes the amount of the item's last delivery. `deliveries` is ordered newest first. */
export function buildItemValues(item: CatalogItem, deliveries: readonly Batch[]): ItemValues {
  const lastDelivery = deliveries.find(({ itemId }) => itemId === item.id);
  const { quantity, unit } = getUsualAmount(item, lastDelivery);
  return { item, quantity: String(quantity), unit };
}

/** A quantity in a unit that does not convert to the item's is dropped, for the user to enter. */
export function buildLineValues({ line, item }: ReceivableLine): ItemValues {
  return canConvertUnit(line.unit, item.unit)
    ? { item, quantity: String(line.purchasedQty ?? line.qty), unit: line.unit }
    : { item, quantity: '', unit: item.unit };
}
