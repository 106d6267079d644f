import {
  formatCount,
  formatLabelCode,
  formatQuantity,
  getBatchStatus,
  getRequiredAllergens,
  getSiteDate,
  isBatchOpen,
  STORAGE_NAMES,
  subtractAllergens,
  type BatchWithItem,
  type SiteZone,
} from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { usePersonNames } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatTime';
import { AllergenChips, AppText, Card, DayDot, ProgressBar, SectionHeader } from '../ui';
import { STAGE_NAMES, STATUS_BADGES } from './batchText';
import { FactGrid } from './FactGrid';

type BatchCardProps = BatchWithItem & { zone: SiteZone };

/** What the food is, how much is left, its allergens and its dates. */
export function BatchSummary({ batch, item, zone }: BatchCardProps) {
  const now = useNow();
  const { unit, stage } = batch;
  const total = formatQuantity(batch.quantity, unit);
  const amount = isBatchOpen(batch)
    ? `${formatQuantity(batch.remaining, unit)} left of ${total}`
    : total;
  const allergens = getRequiredAllergens(batch, item);
  const startLabel = batch.source === 'delivery' ? 'Received' : 'Prepared';

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {batch.itemNameSnapshot}
          </AppText>
          <AppText color="textSecondary">{`${amount} · ${STORAGE_NAMES[batch.storage]}`}</AppText>
        </View>
        <DayDot
          date={getSiteDate(batch.expiresAt, zone)}
          today={getSiteDate(now, zone)}
          size={sizes.touchTarget}
        />
      </View>
      {isBatchOpen(batch) && (
        <ProgressBar progress={batch.remaining / batch.quantity} accessibilityLabel="Amount left" />
      )}
      <AllergenChips
        allergens={allergens}
        highlighted={subtractAllergens(allergens, batch.allergensSnapshot)}
      />
      <FactGrid
        facts={[
          {
            label: stage ? STAGE_NAMES[stage] : startLabel,
            value: formatDayAndTime(batch.preparedAt, now, zone),
          },
          { label: 'Use by', value: formatDayAndTime(batch.expiresAt, now, zone) },
        ]}
      />
    </Card>
  );
}

/** The facts that a manager or an inspector asks for. */
export function BatchFacts({ batch, zone }: Omit<BatchCardProps, 'item'>) {
  const now = useNow();
  const getPersonName = usePersonNames();
  const { latestUseBy, reprintCount, containerCount } = batch;
  const firstPrint = batch.events.find(({ type }) => type === 'printed');
  const hasLaterCap = latestUseBy !== null && latestUseBy !== batch.expiresAt;

  return (
    <>
      <SectionHeader title="Details" />
      <Card>
        <FactGrid
          facts={[
            { label: 'Status', value: STATUS_BADGES[getBatchStatus(batch, now)].label },
            { label: 'Label code', value: formatLabelCode(batch.labelCode) },
            { label: 'Printed by', value: firstPrint ? getPersonName(firstPrint.userId) : null },
            { label: 'Print count', value: formatCount(batch.printCount, 'label') },
            { label: 'Containers', value: containerCount > 1 ? String(containerCount) : null },
            {
              label: 'First prepared',
              value: batch.parentId && formatDayAndTime(batch.firstPreparedAt, now, zone),
            },
            {
              label: 'Reprinted',
              value: reprintCount > 0 ? formatCount(reprintCount, 'time') : null,
            },
            {
              label: 'Final use-by',
              value: hasLaterCap ? formatDayAndTime(latestUseBy, now, zone) : null,
            },
            { label: 'Use-by set', value: batch.isExpiryOverridden ? 'By hand' : null },
            { label: 'Supplier', value: batch.supplierName },
            { label: 'Supplier batch code', value: batch.supplierCode },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
