import {
  calculateSuccessorExpiry,
  getSiteDate,
  getSiteTimeOfDay,
  type BatchWithItem,
  type SuccessorAction,
} from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useDatingRules } from '../../hooks/useRows';
import { useSite } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { formatDay } from '../../utils/formatTime';
import { AppText, Card, DayDot, Icon } from '../ui';

function UseByColumn({ label, expiresAt }: { label: string; expiresAt: number }) {
  const now = useNow();
  const site = useSite();
  return (
    <View accessible style={styles.column}>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
      <DayDot
        date={getSiteDate(expiresAt, site)}
        today={getSiteDate(now, site)}
        size={sizes.touchTarget}
      />
      <AppText variant="subheading" align="center">
        {`${formatDay(expiresAt, now, site)}\n${getSiteTimeOfDay(expiresAt, site)}`}
      </AppText>
    </View>
  );
}

/** The batch's use-by beside the one that `action` would give it now. */
export function UseByChange({ batch, item, action }: BatchWithItem & { action: SuccessorAction }) {
  const expiresAt = calculateSuccessorExpiry(batch, item, action, useNow(), useDatingRules());
  return (
    <Card>
      <View style={styles.columns}>
        <UseByColumn label="Old use-by" expiresAt={batch.expiresAt} />
        <Icon name="arrow-forward" />
        <UseByColumn label="New use-by" expiresAt={expiresAt} />
      </View>
      {action === 'reprinted' && expiresAt === batch.latestUseBy && (
        <AppText variant="caption" color="warning" align="center">
          This is its final use-by. A reprint can’t go past it.
        </AppText>
      )}
      {action === 'reprinted' && batch.isExpiryOverridden && expiresAt > batch.expiresAt && (
        <AppText variant="caption" color="warning" align="center">
          The old use-by was set by hand. Find out why before you extend it.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: spacing.xs },
});
