import { isInCatalog, type CatalogItem } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../ui';
import { ItemActions } from './ItemActions';
import { ItemBatches } from './ItemBatches';

/** The detail half of Stock on a tablet. */
export function ItemPane({ item }: { item: CatalogItem }) {
  return (
    <View style={styles.pane}>
      <AppText role="heading" variant="heading">
        {item.name}
      </AppText>
      <ItemBatches item={item} />
      {isInCatalog(item) && <ItemActions itemId={item.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.md, paddingBottom: spacing.md },
});
