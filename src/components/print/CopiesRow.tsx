import { LIMITS } from '@lidmark/domain';
import { ListItem, NumberStepper } from '../ui';

interface CopiesRowProps {
  value: number;
  onChange: (copies: number) => void;
  subtitle?: string;
}

export function CopiesRow({ value, onChange, subtitle }: CopiesRowProps) {
  return (
    <ListItem
      title="Copies"
      subtitle={subtitle}
      action={
        <NumberStepper
          label="Copies"
          value={value}
          onChange={onChange}
          min={1}
          max={LIMITS.copies}
        />
      }
    />
  );
}
