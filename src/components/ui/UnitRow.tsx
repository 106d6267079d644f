import { UNIT_NAMES, type Unit } from '@lidmark/domain';
import { ChipGroup } from './ChipGroup';
import { ListItem } from './ListItem';

interface UnitRowProps {
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** A `ListGroup` row that chooses the unit of a quantity. */
export function UnitRow({ units, value, onChange }: UnitRowProps) {
  const options = units.map((unit) => ({ value: unit, label: UNIT_NAMES[unit] }));
  return (
    <ListItem
      title="Unit"
      action={
        <ChipGroup accessibilityLabel="Unit" options={options} value={value} onChange={onChange} />
      }
    />
  );
}
