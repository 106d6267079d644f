import { buildLineAdditions, type LineFields, type NewShoppingLine } from '@lidmark/domain';
import { useDispatch } from '../../hooks/useDispatch';
import { showToast } from '../../utils/showToast';
import { Button, FormSheet } from '../ui';
import { LineFormFields, useLineForm } from './lineForm';

interface NewLineSheetProps {
  listId: string;
  line: NewShoppingLine;
  onClose: () => void;
}

export function NewLineSheet({ listId, line, onClose }: NewLineSheetProps) {
  const dispatch = useDispatch();
  const { control, handleSubmit, formState } = useLineForm(line);
  const isFreeText = line.itemId === null;

  async function addLine({ name, qty, unit }: LineFields) {
    if (!(await dispatch(...buildLineAdditions(listId, [{ ...line, name, qty, unit }])))) return;
    onClose();
    showToast({ message: `Added ${name}` });
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={formState.isDirty}
      title={isFreeText ? 'Add something else' : line.name}
      footer={<Button label="Add to list" onPress={handleSubmit(addLine)} />}
    >
      <LineFormFields control={control} isFreeText={isFreeText} />
    </FormSheet>
  );
}
