import {
  calculateShortfall,
  formatQuantity,
  getActiveThreshold,
  STORAGE_NAMES,
  type ItemStock,
} from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AllergenChips, AppText, Card, ProgressBar, StatusBadge } from '../ui';

function describeItemKind({ item }: ItemStock): string {
  const kind = (item.custom && 'Custom item') || (item.archived && 'Archived') || item.category;
  return [STORAGE_NAMES[item.storage], kind].filter(Boolean).join(' · ');
}

export function ItemStockCard({ stock }: { stock: ItemStock }) {
  const { item, quantity, isLow } = stock;
  const threshold = getActiveThreshold(item);

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.total}>
          <AppText variant="title">{`${formatQuantity(quantity, item.unit)} in stock`}</AppText>
          <AppText color="textSecondary">{describeItemKind(stock)}</AppText>
        </View>
        {isLow && <StatusBadge label="Low" tone="warning" />}
      </View>
      {threshold !== null && (
        <View style={styles.threshold}>
          <ProgressBar
            progress={quantity / threshold}
            tone={isLow ? 'warning' : 'neutral'}
            accessibilityLabel="Stock against the low-stock level"
          />
          <AppText variant="caption" color={isLow ? 'warning' : 'textSecondary'}>
            {isLow
              ? `${formatQuantity(calculateShortfall(stock), item.unit)} short of the ${formatQuantity(threshold, item.unit)} you keep`
              : `Low when under ${formatQuantity(threshold, item.unit)}`}
          </AppText>
        </View>
      )}
      <AllergenChips allergens={item.allergens} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  total: { flex: 1 },
  threshold: { gap: spacing.xs },
});
