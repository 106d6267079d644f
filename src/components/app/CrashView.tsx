import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { ErrorView } from '../ui';

/** Needs no provider, since it also shows when the providers fail. */
export function CrashView({ onRetry }: { onRetry: () => unknown }) {
  return (
    <View style={styles.screen}>
      <ErrorView
        illustration="stock"
        title="Lidmark hit a problem"
        message="Everything you saved is still on this phone. If this keeps happening, close the app and open it again."
        onRetry={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
});
