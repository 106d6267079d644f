import { CHECK_TYPES, type CheckType } from '@lidmark/domain';
import { ChipGroup } from '../ui';
import { RECORD_TYPE_TEXT } from './recordText';

const OPTIONS = CHECK_TYPES.map((type) => ({ value: type, label: RECORD_TYPE_TEXT[type].name }));

interface CheckTypeChipsProps {
  value: CheckType;
  onChange: (type: CheckType) => void;
}

export function CheckTypeChips({ value, onChange }: CheckTypeChipsProps) {
  return (
    <ChipGroup accessibilityLabel="Type" options={OPTIONS} value={value} onChange={onChange} />
  );
}
