import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { getIllustrationShapes, type IllustrationName } from './illustrationShapes';

export function Illustration({ name, width = 176 }: { name: IllustrationName; width?: number }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Circle cx={80} cy={60} r={58} fill={colors.warningTint} />
        <G stroke={colors.outline} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          {getIllustrationShapes(name).map(({ path, fill = 'none' }) => (
            <Path key={path} d={path} fill={fill} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
