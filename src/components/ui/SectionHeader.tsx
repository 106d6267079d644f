import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the line, such as a count. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {detail ? <AppText color="textSecondary">{detail}</AppText> : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
});
