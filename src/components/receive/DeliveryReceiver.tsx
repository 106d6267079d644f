import { isInCatalog, listDeliveries } from '@lidmark/domain';
import { useState } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRow } from '../../hooks/useRows';
import { buildItemValues } from './prefill';
import { ReceiveForm } from './ReceiveForm';
import type { ReceiveFormValues } from './receiveSchema';

/** Receives one item after another. `itemId` prefills only the first. */
export function DeliveryReceiver({ itemId }: { itemId?: string }) {
  const { replica } = useAppRuntime();
  const item = useRow('items', itemId);
  const [formIndex, setFormIndex] = useState(0);
  const [initialValues, setInitialValues] = useState<Partial<ReceiveFormValues>>(() =>
    item && isInCatalog(item)
      ? buildItemValues(item, listDeliveries(replica.getState().rows.batches))
      : {},
  );

  function handleNext(carriedValues: Partial<ReceiveFormValues> = {}) {
    setInitialValues(carriedValues);
    setFormIndex(formIndex + 1);
  }

  return <ReceiveForm key={formIndex} initialValues={initialValues} onNext={handleNext} />;
}
