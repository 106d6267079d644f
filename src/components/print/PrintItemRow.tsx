import { formatQuantity, type CatalogItem, type PrintAmount } from '@lidmark/domain';
import { useUsualAmount } from '../../hooks/useRecentItems';
import { ItemSummary } from '../catalog/ItemSummary';
import { IconButton, ListItem } from '../ui';
import { UseByDot } from './UseByDot';

interface PrintItemRowProps {
  item: CatalogItem;
  isSelected: boolean;
  onSelect: (itemId: string) => void;
  /** Given for a recent item, which then has a button that prints it at once. */
  onPrint?: (amount: PrintAmount) => Promise<unknown>;
}

export function PrintItemRow({ item, isSelected, onSelect, onPrint }: PrintItemRowProps) {
  const { quantity, unit } = useUsualAmount(item);
  return (
    <ListItem
      title={item.name}
      subtitle={<ItemSummary item={item} detail={onPrint && formatQuantity(quantity, unit)} />}
      leading={<UseByDot shelfLifeMinutes={item.shelfLifeMinutes} />}
      isSelected={isSelected}
      onPress={() => onSelect(item.id)}
      action={
        onPrint && (
          <IconButton
            // The list recycles rows, and the busy state must not pass to another item.
            key={item.id}
            icon="print-outline"
            variant="outlined"
            accessibilityLabel={`Print ${item.name}`}
            onPress={() => onPrint({ quantity, unit, copies: 1 })}
          />
        )
      }
    />
  );
}
