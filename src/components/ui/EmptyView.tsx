import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { LabelledAction } from './AlertBanner';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationShapes';
import { useAnnouncement } from './useAnnouncement';

interface EmptyViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabelledAction;
  /** Further controls below `action`. */
  children?: ReactNode;
}

export function EmptyView({ illustration, title, message, action, children }: EmptyViewProps) {
  return (
    <View style={styles.view}>
      <Illustration name={illustration} />
      <AppText variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} variant="secondary" isCompact />}
        {children}
      </View>
    </View>
  );
}

interface ErrorViewProps {
  title?: string;
  message: string;
  illustration?: IllustrationName;
  onRetry: () => unknown;
}

export function ErrorView({
  title = 'That didn’t load',
  message,
  illustration = 'offline',
  onRetry,
}: ErrorViewProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyView
      illustration={illustration}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 340 },
  actions: { minWidth: 180, maxWidth: '100%', gap: spacing.sm, paddingTop: spacing.sm },
});
