import {
  buildLineTick,
  buildLineUpdate,
  UNIT_NAMES,
  type LineFields,
  type ShoppingLine,
} from '@lidmark/domain';
import { useState } from 'react';
import { useDispatch } from '../../hooks/useDispatch';
import { useSite } from '../../hooks/useSession';
import { Button, ConfirmSheet, FormDecimalField, FormSheet, NEXT_FIELD_PROPS } from '../ui';
import { LineFormFields, useLineForm } from './lineForm';

interface EditLineSheetProps {
  listId: string;
  /** The line as it was when the sheet opened. */
  line: ShoppingLine;
  onClose: () => void;
}

export function EditLineSheet({ listId, line, onClose }: EditLineSheetProps) {
  const dispatch = useDispatch();
  const { currency } = useSite();
  const [isRemoving, setIsRemoving] = useState(false);
  const { control, handleSubmit, formState, setFocus, watch } = useLineForm(line);
  const [qty, unit, purchasedQty, price] = watch(['qty', 'unit', 'purchasedQty', 'price']);
  const { dirtyFields } = formState;
  // An unticked line can hold an earlier price, which says nothing about buying it now.
  const hasEnteredPurchase =
    (dirtyFields.purchasedQty && purchasedQty.trim() !== '') ||
    (dirtyFields.price && price.trim() !== '');
  const shouldTick = !line.checked && hasEnteredPurchase;

  async function saveLine(fields: LineFields) {
    const tickIntents = shouldTick ? [buildLineTick(listId, line.id, true)] : [];
    if (await dispatch(buildLineUpdate(listId, line, fields), ...tickIntents)) onClose();
  }

  async function removeLine() {
    const payload = { listId, lineId: line.id };
    if (await dispatch({ type: 'shoppingLine.remove', payload })) onClose();
  }

  return (
    <>
      <FormSheet
        isOpen={!isRemoving}
        onClose={onClose}
        isDirty={formState.isDirty}
        title={line.name}
        footer={
          <Button label={shouldTick ? 'Save and tick' : 'Save'} onPress={handleSubmit(saveLine)} />
        }
      >
        <LineFormFields control={control} isFreeText={line.itemId === null} />
        <FormDecimalField
          control={control}
          name="purchasedQty"
          label="Quantity bought"
          hint="Only if it differs"
          placeholder={qty}
          suffix={UNIT_NAMES[unit]}
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => setFocus('price')}
        />
        <FormDecimalField
          control={control}
          name="price"
          label="Price"
          hint="Optional, for the whole quantity"
          suffix={currency}
        />
        <Button label="Remove from list" variant="text" onPress={() => setIsRemoving(true)} />
      </FormSheet>
      <ConfirmSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={`Remove ${line.name}?`}
        message={line.checked ? 'It was bought, and won’t appear in History.' : undefined}
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeLine}
      />
    </>
  );
}
