import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, sizes, typography } from '../../theme';

export const IsInsideSheetContext = createContext(false);

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The library types its ref as the gesture-handler wrapper, but forwards a TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<AppTextInputProps>;

/** An unframed input. A sheet moves above the keyboard only for `BottomSheetTextInput`. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: typography.bodyLarge.fontSize,
    // The enclosing frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export const focusedFrame = {
  outlineStyle: 'solid',
  outlineWidth: 1,
  outlineColor: colors.outline,
} as const;
