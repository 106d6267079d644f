import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../theme';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` suits rows and keys, which have no fill of their own to fade. */
  feedback?: 'fade' | 'highlight';
}

/** A `Pressable` with a pressed state and the default role `button`. */
export function AppPressable({ style, feedback = 'fade', ...props }: AppPressableProps) {
  const pressedStyle = feedback === 'fade' ? styles.fade : styles.highlight;
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && pressedStyle]} />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceMuted },
});
