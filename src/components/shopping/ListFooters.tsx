import { formatCount, listLinesToStock, type ShoppingList } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useAddLowStock } from '../../hooks/useAddLowStock';
import { spacing } from '../../theme';
import { Button } from '../ui';
import { openAddToStock } from './shoppingLinks';

export function OpenListFooter({ list, onAddItem }: { list: ShoppingList; onAddItem: () => void }) {
  const addLowStock = useAddLowStock(list);
  const buttonProps = { variant: 'dashed', isCompact: true, style: styles.button } as const;
  return (
    <View style={styles.row}>
      <Button {...buttonProps} label="Add item" icon="add" onPress={onAddItem} />
      <Button {...buttonProps} label="Add low stock" icon="trending-down" onPress={addLowStock} />
    </View>
  );
}

interface CompletedListFooterProps {
  list: ShoppingList;
  onReopen: () => unknown;
}

export function CompletedListFooter({ list, onReopen }: CompletedListFooterProps) {
  const linesToStock = listLinesToStock(list);
  return (
    <View style={styles.row}>
      <Button label="Reopen" variant="secondary" onPress={onReopen} style={styles.button} />
      {linesToStock.length > 0 && (
        <Button
          label="Add to stock"
          accessibilityLabel={`Add to stock, ${formatCount(linesToStock.length, 'item')}`}
          onPress={() => openAddToStock(list.id)}
          style={styles.primaryButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  primaryButton: { flexGrow: 3 },
});
