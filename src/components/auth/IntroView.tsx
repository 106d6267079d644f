import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Illustration } from '../ui';

interface IntroViewProps {
  illustration: ComponentProps<typeof Illustration>['name'];
  message: string;
}

/** Opens a short form with a picture and what the form is for. */
export function IntroView({ illustration, message }: IntroViewProps) {
  return (
    <View style={styles.intro}>
      <Illustration name={illustration} width={144} />
      <AppText variant="bodyLarge" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
