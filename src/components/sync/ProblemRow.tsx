import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText, Button, IconButton, IconTile, type IconName } from '../ui';

interface ProblemRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  /** What went wrong. */
  message: string;
  actions: readonly { label: string; onPress: () => unknown }[];
  onDismiss?: () => unknown;
}

/** A row of the Sync screen that needs a decision. */
export function ProblemRow(props: ProblemRowProps) {
  const { icon, tone, title, caption, message, actions, onDismiss } = props;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="subheading">{title}</AppText>
          {caption ? (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </View>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton icon="close" accessibilityLabel="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      <AppText color={tone === 'danger' ? 'danger' : 'text'}>{message}</AppText>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              variant="secondary"
              isCompact
              style={styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  dismissButton: { alignSelf: 'flex-start', marginRight: -spacing.md, marginLeft: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
  action: { flexGrow: 1 },
});
