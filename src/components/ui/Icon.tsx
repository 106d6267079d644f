import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, toneColors, type ColorName, type Tone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text supplies the accessible name. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a tinted square, for the start of a row. */
export function IconTile({ name, tone = 'neutral' }: { name: IconName; tone?: Tone }) {
  const { foreground, background } = toneColors[tone];
  const backgroundColor = tone === 'neutral' ? colors.background : colors[background];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.dayDot,
    height: sizes.dayDot,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
