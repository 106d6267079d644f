import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing, toneColors, typography, type Tone } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { outlinedSurface } from './Card';
import { Icon, type IconName } from './Icon';

const TILE_PADDING = 14;
/** The mean character width of a price in the display font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

interface StatTileProps {
  value: number | string;
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** Its accessible name is its value and label, such as `2 Expired`. Use it in a `StatGrid`. */
export function StatTile({ value, label, icon, tone = 'neutral', onPress }: StatTileProps) {
  const { foreground, background } = toneColors[tone];
  const { width, fontScale } = useWindowDimensions();
  const characterCount = String(value).length;
  const variant = characterCount > 5 ? 'title' : 'figure';
  const valueWidth =
    characterCount * typography[variant].fontSize * CHARACTER_WIDTH_RATIO * fontScale;
  // A tile whose value does not fit in half a row wraps onto a row of its own.
  const minWidth = Math.min(valueWidth + 2 * TILE_PADDING, width - 2 * spacing.lg);
  const style = [
    styles.tile,
    { minWidth },
    tone !== 'neutral' && { backgroundColor: colors[background] },
  ];
  const accessibilityLabel = `${value} ${label}`;
  const content = (
    <>
      <View style={styles.top}>
        <AppText
          variant={variant}
          color={foreground}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </AppText>
        {icon && <Icon name={icon} color={foreground} />}
      </View>
      <AppText>{label}</AppText>
    </>
  );

  return onPress ? (
    <AppPressable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </AppPressable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

/** Lays tiles out two to a row. */
export function StatGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    ...outlinedSurface,
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingHorizontal: TILE_PADDING,
    paddingVertical: spacing.md,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
});
