import { formatQuantity, type Batch, type DiscardReason } from '@lidmark/domain';
import { useState } from 'react';
import { Button, Field, FormSheet, ListGroup, OptionTiles, SwitchRow, type IconName } from '../ui';
import { AmountPicker, useAmountForm } from './amountForm';
import { describeRemaining, REASON_NAMES } from './batchText';

const REASON_OPTIONS: { value: DiscardReason; label: string; icon: IconName }[] = [
  { value: 'expired', label: REASON_NAMES.expired, icon: 'time-outline' },
  { value: 'spoiled', label: REASON_NAMES.spoiled, icon: 'sad-outline' },
  { value: 'dropped', label: REASON_NAMES.dropped, icon: 'arrow-down-outline' },
  { value: 'other', label: REASON_NAMES.other, icon: 'ellipsis-horizontal' },
];

interface DiscardSheetProps {
  batch: Batch;
  /** Preselects the whole batch and the reason `expired`. */
  isExpired: boolean;
  onConfirm: (quantity: number, reason: DiscardReason) => Promise<void>;
  onClose: () => void;
}

export function DiscardSheet({ batch, isExpired, onConfirm, onClose }: DiscardSheetProps) {
  const form = useAmountForm(batch, isExpired ? 'all' : 'container');
  const [reason, setReason] = useState<DiscardReason | null>(isExpired ? 'expired' : null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isAlreadyUsed = reason === 'alreadyUsed';
  const amount = form.quantity === null ? 'amount' : formatQuantity(form.quantity, batch.unit);

  async function handleConfirm() {
    setHasSubmitted(true);
    if (reason !== null) await form.submitAmount((quantity) => onConfirm(quantity, reason));
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={form.isDirty}
      title="Discard"
      subtitle={describeRemaining(batch)}
      footer={
        <Button
          label={isAlreadyUsed ? `Mark ${amount} as used up` : `Discard ${amount}`}
          variant={isAlreadyUsed ? 'primary' : 'danger'}
          icon={isAlreadyUsed ? 'checkmark-done-outline' : 'trash-outline'}
          onPress={handleConfirm}
        />
      }
    >
      <AmountPicker form={form} />
      <Field label="Why?" error={hasSubmitted && reason === null ? 'Choose a reason' : undefined}>
        <OptionTiles
          accessibilityLabel="Why?"
          options={REASON_OPTIONS}
          value={isAlreadyUsed ? 'other' : reason}
          onSelect={setReason}
        />
      </Field>
      {(reason === 'other' || isAlreadyUsed) && (
        <ListGroup>
          <SwitchRow
            title={REASON_NAMES.alreadyUsed}
            subtitle="Finished in time but never scanned. Not counted as waste."
            value={isAlreadyUsed}
            onChange={(isOn) => setReason(isOn ? 'alreadyUsed' : 'other')}
          />
        </ListGroup>
      )}
    </FormSheet>
  );
}
