import { CHECK_TYPES, type CheckType } from '@lidmark/domain';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { ChipGroup } from '../ui';
import { RECORD_TYPE_TEXT } from './recordText';

const OPTIONS = CHECK_TYPES.map((type) => ({ value: type, label: RECORD_TYPE_TEXT[type].name }));

interface CheckTypeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, CheckType>;
}

export function CheckTypeField<Values extends FieldValues, Output>(
  props: CheckTypeFieldProps<Values, Output>,
) {
  const { value, onChange } = useController(props).field;
  return (
    <ChipGroup accessibilityLabel="Type" options={OPTIONS} value={value} onChange={onChange} />
  );
}
