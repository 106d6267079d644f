import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../ui';

interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null;
}

/** Labelled values in two columns. */
export function FactGrid({ facts }: { facts: readonly Fact[] }) {
  return (
    <View style={styles.grid}>
      {facts
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText>{value}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexBasis: '40%', flexGrow: 1 },
});
