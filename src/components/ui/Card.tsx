import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';

export const outlinedSurface = {
  backgroundColor: colors.surface,
  borderColor: colors.outline,
  borderWidth: sizes.outline,
  borderRadius: radius.card,
} as const;

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { ...outlinedSurface, padding: spacing.lg, gap: spacing.md },
});
