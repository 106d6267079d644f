import { hasLatestUseByPassed, type Batch, type BatchAction } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { describeErrorCode } from '../../utils/describeError';
import { AppText, Button } from '../ui';

const REPRINT_LABEL = 'Reprint with fresh expiry';

interface BatchFooterProps {
  batch: Batch;
  actions: readonly BatchAction[];
  onSelect: (action: BatchAction | 'more') => void;
}

function ExpiredFooter({ batch, actions, onSelect }: BatchFooterProps) {
  const isCapPassed = hasLatestUseByPassed(batch, useNow());
  const canReprint = actions.includes('reprint');
  return (
    <>
      {canReprint && isCapPassed && (
        <AppText variant="caption" color="textSecondary" align="center">
          {describeErrorCode('use_by_passed')}
        </AppText>
      )}
      {canReprint && (
        <Button
          label={REPRINT_LABEL}
          variant="secondary"
          isCompact
          isDisabled={isCapPassed}
          onPress={() => onSelect('reprint')}
        />
      )}
      <Button
        label="Discard"
        variant="danger"
        icon="trash-outline"
        onPress={() => onSelect('discard')}
      />
    </>
  );
}

export function BatchFooter(props: BatchFooterProps) {
  const { actions, onSelect } = props;
  if (!actions.includes('use')) return <ExpiredFooter {...props} />;
  const rowButton = { variant: 'secondary', isCompact: true, style: styles.rowButton } as const;
  return (
    <>
      <View style={styles.row}>
        <Button {...rowButton} label="Discard" onPress={() => onSelect('discard')} />
        <Button
          {...rowButton}
          label="Reprint"
          accessibilityLabel={REPRINT_LABEL}
          onPress={() => onSelect('reprint')}
        />
        <Button
          {...rowButton}
          label="More…"
          accessibilityLabel="More actions"
          onPress={() => onSelect('more')}
        />
      </View>
      <Button label="Mark used" icon="restaurant-outline" onPress={() => onSelect('use')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
