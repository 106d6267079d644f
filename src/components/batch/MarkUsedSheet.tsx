import type { Batch } from '@lidmark/domain';
import { Button, FormSheet } from '../ui';
import { TypedAmountField, useAmountForm } from './amountForm';
import { describeRemaining } from './batchText';

interface MarkUsedSheetProps {
  batch: Batch;
  onConfirm: (quantity: number) => Promise<void>;
  onClose: () => void;
}

/** A preset acts on the first tap, so a tub is closed in two. */
export function MarkUsedSheet({ batch, onConfirm, onClose }: MarkUsedSheetProps) {
  const form = useAmountForm(batch, 'all');
  const isTyping = form.choice === 'other';

  const presetButtons = (
    <>
      {form.presets.map(({ value, label, quantity }, index) => (
        <Button
          key={value}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => onConfirm(quantity)}
        />
      ))}
      <Button label="Other amount" variant="dashed" onPress={() => form.setChoice('other')} />
    </>
  );
  const saveButton = <Button label="Save amount" onPress={() => form.submitAmount(onConfirm)} />;

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={form.isDirty}
      title="How much was used?"
      subtitle={describeRemaining(batch)}
      footer={isTyping ? saveButton : presetButtons}
    >
      {isTyping && <TypedAmountField form={form} />}
    </FormSheet>
  );
}
