import { getSiteDate, type ItemStock } from '@lidmark/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useToday } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { AppText, DayDot, ListItem, StatusBadge } from '../ui';
import { RowQuantity } from './RowQuantity';
import { describeStockExpiry, formatBatchCount } from './stockText';

interface StockRowProps {
  stock: ItemStock;
  isSelected: boolean;
  onOpen: (itemId: string) => void;
}

/** The minute tick and the filters make new `ItemStock` objects, so their fields are compared. */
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
        <View style={styles.status}>
          {activeCount > 0 && <RowQuantity quantity={stock.quantity} unit={item.unit} />}
          {expiredCount > 0 && activeCount === 0 && <StatusBadge label="Expired" tone="danger" />}
          {stock.isLow && <StatusBadge label="Low" tone="warning" />}
        </View>
      }
      isSelected={isSelected}
      onPress={() => onOpen(item.id)}
    />
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xs },
});
