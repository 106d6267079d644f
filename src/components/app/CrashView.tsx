import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { ErrorView } from '../ui';

/** Needs no provider, since it also shows when the providers fail. */
export function CrashView({ onRetry }: { onRetry: () => unknown }) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <ErrorView
        illustration="stock"
        title="Lidmark hit a problem"
        message="Everything you saved is still on this phone. If this keeps happening, close the app and open it again."
        onRetry={onRetry}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
});
