import { formatQuantity, type Unit } from '@lidmark/domain';
import { AppText } from '../ui';

const MAX_SINGLE_LINE_LENGTH = 8;

/** A long quantity puts its unit on a second line, which leaves the row's width to the name. */
export function RowQuantity({ quantity, unit }: { quantity: number; unit: Unit }) {
  const text = formatQuantity(quantity, unit);
  return (
    <AppText variant="subheading" align="right">
      {text.length > MAX_SINGLE_LINE_LENGTH ? text.replace(' ', '\n') : text}
    </AppText>
  );
}
