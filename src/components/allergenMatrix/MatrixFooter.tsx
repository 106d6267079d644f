import { formatAllergens, type Allergen } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Button, Icon, IconButton } from '../ui';

interface MatrixFooterProps {
  avoided: readonly Allergen[];
  onChoose: () => void;
  onClear: () => void;
}

/** Keeps the filter and its limit in view, however far the list is scrolled. */
export function MatrixFooter({ avoided, onChoose, onClear }: MatrixFooterProps) {
  if (avoided.length === 0) {
    return <Button label="Check for a guest" icon="funnel-outline" onPress={onChoose} />;
  }
  return (
    <>
      <View role="alert" style={styles.row}>
        <Icon name="warning" color="warning" size={18} />
        <AppText variant="caption" color="warning" style={styles.fill}>
          Cross-contact is not covered. Ask the chef.
        </AppText>
      </View>
      <View style={styles.row}>
        <Button
          label={`Avoiding ${avoided.length > 1 ? `${avoided.length} allergens` : formatAllergens(avoided)}`}
          onPress={onChoose}
          style={styles.fill}
        />
        <IconButton
          icon="close"
          variant="outlined"
          accessibilityLabel="Clear allergens"
          onPress={onClear}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
