import { getInitials } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { AppText } from '../ui';

/** The initials that the person's labels carry. Decorative: the name is always next to it. */
export function PersonAvatar({ name, isLarge = false }: { name: string; isLarge?: boolean }) {
  return (
    <View aria-hidden style={[styles.circle, isLarge && styles.large]}>
      <AppText variant={isLarge ? 'heading' : 'captionStrong'} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.dayDot,
    height: sizes.dayDot,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.warningTint,
  },
  large: { width: sizes.row, height: sizes.row },
});
