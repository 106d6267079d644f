import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui';

/** The two ways to add stock of a catalog item. */
export function ItemActions({ itemId }: { itemId: string }) {
  return (
    <View style={styles.actions}>
      <Button
        label="Print label"
        icon="print-outline"
        variant="secondary"
        onPress={() => router.navigate(`/print/${itemId}`)}
        style={styles.action}
      />
      <Button
        label="Receive"
        accessibilityLabel="Receive this item"
        icon="add"
        onPress={() => router.navigate(`/receive?itemId=${itemId}`)}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
