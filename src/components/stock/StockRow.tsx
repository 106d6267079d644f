import { formatQuantity, getSiteDate, type ItemStock } from '@lidmark/domain';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { useToday } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { AppText, DayDot, ListItem, StatusBadge } from '../ui';
import { describeStockExpiry, formatBatchCount } from './stockText';

interface StockRowProps {
  stock: ItemStock;
  isSelected: boolean;
  onOpen: (itemId: string) => void;
}

/** The minute tick and the filters make new `ItemStock` objects, so they are compared by their fields. */
function arePropsEqual(previous: StockRowProps, next: StockRowProps): boolean {
  return (
    previous.isSelected === next.isSelected &&
    previous.onOpen === next.onOpen &&
    shallow(previous.stock, next.stock)
  );
}

export const StockRow = memo(function StockRow({ stock, isSelected, onOpen }: StockRowProps) {
  const site = useSite();
  const today = useToday();
  const { item, activeCount, expiredCount, unconvertibleCount, mislabelledCount } = stock;
  const expiry = describeStockExpiry(stock, today, site);
  const hasBatches = activeCount + expiredCount > 0;

  return (
    <ListItem
      icon={hasBatches ? undefined : 'trending-down-outline'}
      leading={
        hasBatches && <DayDot date={getSiteDate(stock.firstExpiresAt, site)} today={today} />
      }
      title={item.name}
      subtitleColor={expiry.color}
      subtitle={
        <>
          {expiry.text}
          {unconvertibleCount > 0 && (
            <AppText variant="caption" color="warning">
              {`\n${formatBatchCount(unconvertibleCount)} not in the total`}
            </AppText>
          )}
          {mislabelledCount > 0 && (
            <AppText variant="captionStrong" color="danger">
              {'\nAllergen not on label'}
            </AppText>
          )}
        </>
      }
      trailing={
        <>
          {expiredCount > 0 && activeCount === 0 && <StatusBadge label="Expired" tone="danger" />}
          {stock.isLow && <StatusBadge label="Low" tone="warning" />}
          {activeCount > 0 && (
            <AppText variant="subheading">{formatQuantity(stock.quantity, item.unit)}</AppText>
          )}
        </>
      }
      isSelected={isSelected}
      onPress={() => onOpen(item.id)}
    />
  );
}, arePropsEqual);
