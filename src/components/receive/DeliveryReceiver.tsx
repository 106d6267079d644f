import { isInCatalog } from '@lidmark/domain';
import { useState } from 'react';
import { useRow } from '../../hooks/useRows';
import { buildItemValues } from './prefill';
import { ReceiveForm } from './ReceiveForm';

interface DeliveryReceiverProps {
  itemId?: string;
  quantity?: string;
  unit?: string;
}

/** Receives one item after another. The props prefill only the first. */
export function DeliveryReceiver({ itemId, quantity, unit }: DeliveryReceiverProps) {
  const item = useRow('items', itemId);
  const [entry, setEntry] = useState({
    index: 0,
    values: item && isInCatalog(item) ? buildItemValues(item, quantity, unit) : {},
  });
  return (
    <ReceiveForm
      key={entry.index}
      initialValues={entry.values}
      onNext={(values = {}) => setEntry({ index: entry.index + 1, values })}
    />
  );
}
