import { colors } from '../../theme';

/** Screens draw their own header with `ScreenLayout`. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
} as const;
