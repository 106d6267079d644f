import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, weekdayColors } from '../../theme';
import { AppText } from './AppText';

/** The mark of `assets/branding/icon.svg` beside the name. `size` is the height of the mark. */
export function Wordmark({ size = 56 }: { size?: number }) {
  return (
    <View accessible role="img" aria-label="Lidmark" style={[styles.wordmark, { gap: size / 5 }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G stroke={colors.outline} strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M27 5h59q9 0 9 9v59q0 22-22 22H27Q5 95 5 73V27Q5 5 27 5z"
            fill={colors.surface}
          />
          <Rect
            x={17}
            y={17}
            width={66}
            height={66}
            rx={15}
            fill={colors.warningTint}
            strokeWidth={3}
          />
          <Circle cx={50} cy={50} r={22} fill={weekdayColors[1].fill} />
          <Path d="M40 51l7 7 13-15" fill="none" strokeWidth={5.5} />
        </G>
      </Svg>
      <AppText
        variant="figure"
        allowFontScaling={false}
        style={{ fontSize: size * 0.8, lineHeight: size }}
      >
        Lidmark
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center' },
});
