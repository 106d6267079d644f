import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { outlinedSurface } from './Card';

/** An outlined group with a divider between its direct children. Long lists use `GroupedList`. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...outlinedSurface, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
