import {
  calculateListTotal,
  formatCount,
  formatPrice,
  listBoughtLines,
  type ShoppingList,
} from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { formatRelativeDay } from '../../utils/formatTime';
import { AlertBanner, AppText, Button, Card, ProgressBar, useAnnouncement } from '../ui';

export function ListProgress({
  list,
  onComplete,
}: {
  list: ShoppingList;
  onComplete: () => unknown;
}) {
  const { currency } = useSite();
  const boughtCount = listBoughtLines(list).length;
  const total = calculateListTotal(list);
  const progressText = `${boughtCount} of ${list.lines.length} ticked`;
  useAnnouncement(progressText);
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText variant="heading">{progressText}</AppText>
          <AppText variant="caption" color="textSecondary">
            {total === null ? 'No prices yet' : `${formatPrice(total, currency)} so far`}
          </AppText>
        </View>
        <Button label="Complete" isCompact onPress={onComplete} />
      </View>
      <ProgressBar progress={boughtCount / list.lines.length} accessibilityLabel="Ticked" />
    </Card>
  );
}

export function CompletedSummary({
  list,
  completedAt,
}: {
  list: ShoppingList;
  completedAt: number;
}) {
  const site = useSite();
  const day = formatRelativeDay(completedAt, useNow(), site);
  const boughtLines = listBoughtLines(list);
  const total = calculateListTotal(list);
  const unpricedCount = boughtLines.filter(({ price }) => price === null).length;
  return (
    <>
      <AlertBanner
        tone="success"
        title={`Completed ${day}`}
        message="This list is kept in History."
      />
      <Card style={styles.row}>
        <View style={styles.figures}>
          <AppText variant="bodyLarge">{`${formatCount(boughtLines.length, 'item')} bought`}</AppText>
          {unpricedCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {`${unpricedCount} without a price`}
            </AppText>
          )}
        </View>
        {total !== null && <AppText variant="title">{formatPrice(total, site.currency)}</AppText>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  figures: { flexGrow: 1 },
});
