import { canConvertUnit, unitSchema, type CatalogItem } from '@lidmark/domain';
import type { ReceiveFormValues } from './receiveSchema';

/** A quantity in a unit that does not convert to the item's is dropped, for the user to enter. */
export function buildItemValues(
  item: CatalogItem,
  quantity = '1',
  unitName: string = item.unit,
): Partial<ReceiveFormValues> {
  const unit = unitSchema.safeParse(unitName).data;
  return unit && canConvertUnit(unit, item.unit)
    ? { item, quantity, unit }
    : { item, quantity: '', unit: item.unit };
}
