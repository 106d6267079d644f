import { countOpenProblems, countPastProblems, type SiteStatus } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type Tone } from '../../theme';
import { AppText, ListGroup, ListItem, ProgressBar, StatusBadge } from '../ui';

function getStatusBadge(status: SiteStatus): { label: string; tone: Tone } {
  if (countOpenProblems(status) > 0) return { label: 'Act now', tone: 'danger' };
  if (countPastProblems(status) > 0) return { label: 'Review', tone: 'warning' };
  return { label: 'All clear', tone: 'success' };
}

function Figure({ count, label, color }: { count: number; label: string; color: ColorName }) {
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.figure}>
      <AppText variant="title" color={count > 0 ? color : 'text'}>
        {count}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function WeekCompletion({ status }: { status: SiteStatus }) {
  const { completionRate, doneCheckCount, missedCheckCount, overdueCheckCount } = status;
  if (completionRate === null) {
    return <AppText color="textSecondary">No checks due yet this week</AppText>;
  }
  const dueCount = doneCheckCount + missedCheckCount + overdueCheckCount;
  return (
    <>
      <View style={styles.completionText}>
        {/* Rounding down keeps 100% for a week with nothing left out. */}
        <AppText>{`${Math.floor((doneCheckCount * 100) / dueCount)}% of checks done this week`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${doneCheckCount} of ${dueCount}`}
        </AppText>
      </View>
      <ProgressBar
        progress={completionRate}
        tone={completionRate === 1 ? 'success' : 'neutral'}
        accessibilityLabel="Checks done this week"
      />
    </>
  );
}

interface SiteStatusCardProps {
  name: string;
  status: SiteStatus;
  isCurrent: boolean;
  onOpen: () => void;
}

export function SiteStatusCard({ name, status, isCurrent, onOpen }: SiteStatusCardProps) {
  return (
    <ListGroup>
      <ListItem
        icon="storefront-outline"
        title={name}
        subtitle={isCurrent ? 'Current site' : undefined}
        trailing={<StatusBadge {...getStatusBadge(status)} />}
        hasChevron
        onPress={onOpen}
      />
      <View style={styles.body}>
        <View style={styles.figures}>
          <Figure count={status.expiredItemCount} label="Expired stock" color="danger" />
          <Figure count={status.overdueCheckCount} label="Overdue checks" color="danger" />
          <Figure count={status.failCount} label="Fails this week" color="warning" />
        </View>
        <WeekCompletion status={status} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  figures: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
  figure: { flex: 1 },
  completionText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
