import {
  formatLineQuantity,
  formatPrice,
  formatQuantity,
  groupLinesByCategory,
  type ShoppingLine,
} from '@lidmark/domain';
import { useMemo, type ComponentProps } from 'react';
import { usePersonNames, useSite } from '../../hooks/useSession';
import { AppText, CheckboxRow, GroupedList, IconButton, ListItem, StatusBadge } from '../ui';

type LineListProps = { lines: readonly ShoppingLine[] } & Omit<
  ComponentProps<typeof GroupedList<ShoppingLine>>,
  'sections' | 'getKey'
>;

function getLineKey({ id }: ShoppingLine): string {
  return id;
}

/** A list's lines under their category headings. */
export function LineList({ lines, ...listProps }: LineListProps) {
  const sections = useMemo(
    () =>
      groupLinesByCategory(lines).map(({ title, lines: items }) => ({ key: title, title, items })),
    [lines],
  );
  return <GroupedList sections={sections} getKey={getLineKey} {...listProps} />;
}

interface OpenLineRowProps {
  line: ShoppingLine;
  onTick: (isChecked: boolean) => void;
  onEdit: (line: ShoppingLine) => void;
}

export function OpenLineRow({ line, onTick, onEdit }: OpenLineRowProps) {
  const { currency } = useSite();
  const getPersonName = usePersonNames();
  const details = [
    formatLineQuantity(line),
    line.price !== null && formatPrice(line.price, currency),
    line.checked && line.checkedBy !== null && getPersonName(line.checkedBy),
  ];
  return (
    <CheckboxRow
      title={line.name}
      subtitle={details.filter(Boolean).join(' · ')}
      isChecked={line.checked}
      onChange={onTick}
      action={
        <IconButton
          icon="create-outline"
          color="textSecondary"
          accessibilityLabel={`Edit ${line.name}`}
          onPress={() => onEdit(line)}
        />
      }
    />
  );
}

interface CompletedLineRowProps {
  line: ShoppingLine;
  /** Absent for a list that is too old to edit. */
  onEdit?: (line: ShoppingLine) => void;
}

function LineOutcome({ line, onEdit }: CompletedLineRowProps) {
  const { currency } = useSite();
  if (!line.checked) return <StatusBadge label="Not bought" tone="warning" />;
  if (line.price === null) {
    return <AppText color="textSecondary">{onEdit ? 'Add price' : 'No price'}</AppText>;
  }
  return <AppText variant="subheading">{formatPrice(line.price, currency)}</AppText>;
}

/** Has no checkbox: a stray tap would reopen the list and take it out of History. */
export function CompletedLineRow({ line, onEdit }: CompletedLineRowProps) {
  const { checked, purchasedQty, qty, unit, batchId } = line;
  const details = [
    formatLineQuantity(line),
    checked && (purchasedQty ?? qty) !== qty && `${formatQuantity(qty, unit)} on the list`,
    batchId !== null && 'Added to stock',
  ];
  return (
    <ListItem
      title={line.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<LineOutcome line={line} onEdit={onEdit} />}
      hasChevron={onEdit !== undefined}
      onPress={onEdit && (() => onEdit(line))}
    />
  );
}
