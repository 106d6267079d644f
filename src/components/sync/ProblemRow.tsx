import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, toneColors, type Tone } from '../../theme';
import { AppText, IconTile, type IconName } from '../ui';

interface ProblemRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  /** What went wrong. */
  message: string;
  /** Compact buttons. */
  actions?: ReactNode;
}

/** A row of the Sync screen that needs a decision. */
export function ProblemRow({ icon, tone, title, caption, message, actions }: ProblemRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyLarge">{title}</AppText>
          {caption ? (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
          <AppText color={toneColors[tone].foreground}>{message}</AppText>
        </View>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
