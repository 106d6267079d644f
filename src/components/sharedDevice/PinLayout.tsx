import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { PersonAvatar } from '../team/PersonAvatar';
import { AppText } from '../ui';

interface PinLayoutProps {
  displayName: string;
  children: ReactNode;
}

/** The person whose PIN is asked for, above the keypad. */
export function PinLayout({ displayName, children }: PinLayoutProps) {
  return (
    <View style={styles.layout}>
      <View style={styles.person}>
        <PersonAvatar name={displayName} isLarge />
        <AppText role="heading" variant="heading" align="center">
          {displayName}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  person: { alignItems: 'center', gap: spacing.sm },
});
