import {
  buildDeliveryIntents,
  buildRejectionIntent,
  formatQuantity,
  generateLabelCode,
  type AcceptedDelivery,
} from '@lidmark/domain';
import { useServices } from '../../hooks/useAppRuntime';
import { useDispatch } from '../../hooks/useDispatch';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { useRows } from '../../hooks/useRows';
import { showToast } from '../../utils/showToast';
import type { ReceiveFormOutput } from './receiveSchema';

/** Returns a function that resolves to true once the delivery is stored, or shows why it is not. */
export function useSaveDelivery(shoppingLine: AcceptedDelivery['shoppingLine']) {
  const services = useServices();
  const dispatch = useDispatch();
  const printLabels = usePrintLabels();
  const items = useRows('items');

  return async function saveDelivery(values: ReceiveFormOutput): Promise<boolean> {
    const { supplierName, supplierCode, temperatureC, note } = values;
    // The item's allergens may have changed since it was chosen.
    const item = items.get(values.item.id) ?? values.item;
    const source = { item, supplierName, supplierCode };
    const check = { temperatureC, note };

    if (values.outcome === 'rejected') {
      const isSaved = await dispatch(buildRejectionIntent(source, check));
      if (isSaved) showToast({ message: `${item.name} recorded as rejected. No stock added.` });
      return isSaved;
    }

    const { quantity, unit, useByDate, printsLabels, copies } = values;
    const { batchId, intents } = buildDeliveryIntents({
      ...source,
      quantity,
      unit,
      useByDate,
      shoppingLine,
      labelCode: generateLabelCode(services.getRandomBytes),
      containerCount: printsLabels ? copies : 1,
      check: values.outcome === 'accepted' ? check : null,
    });
    const isSaved = printsLabels
      ? (await printLabels({ intents, labels: [{ batchId, copies }] })).isSaved
      : await dispatch(...intents);
    if (isSaved) {
      showToast({ message: `${item.name}, ${formatQuantity(quantity, unit)}, added to stock` });
    }
    return isSaved;
  };
}
