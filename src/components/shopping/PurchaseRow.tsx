import {
  formatCount,
  formatLineQuantity,
  formatPrice,
  listBoughtLines,
  type PurchaseEntry,
} from '@lidmark/domain';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { formatDay } from '../../utils/formatTime';
import { AppText, ListItem } from '../ui';
import { openShoppingList } from './shoppingLinks';

/** A completed list, or one bought line of it. */
export function PurchaseRow({ entry: { list, line, total } }: { entry: PurchaseEntry }) {
  const site = useSite();
  const day = formatDay(list.completedAt, useNow(), site);
  const amount = line
    ? formatLineQuantity(line)
    : formatCount(listBoughtLines(list).length, 'item');
  return (
    <ListItem
      title={line?.name ?? list.title}
      subtitle={`${day} · ${amount}`}
      trailing={
        total !== null && (
          <AppText variant="subheading">{formatPrice(total, site.currency)}</AppText>
        )
      }
      hasChevron
      onPress={() => openShoppingList(list.id)}
    />
  );
}
