import { createContext, use, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, sizes, typography } from '../../theme';

export const IsInsideSheetContext = createContext(false);

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/**
 * A sheet's portal delivers props one render late. A native input reverts to its stale `value` in
 * between, which moves the cursor and drops keystrokes, so the typed text is also held here.
 */
function SheetTextInput({ value, onChangeText, ...props }: AppTextInputProps) {
  const [text, setText] = useState(value);
  const [receivedValue, setReceivedValue] = useState(value);
  if (value !== receivedValue) {
    setReceivedValue(value);
    setText(value);
  }

  function handleChangeText(typedText: string) {
    setText(typedText);
    onChangeText?.(typedText);
  }

  return <TextInput {...props} value={text} onChangeText={handleChangeText} />;
}

/** An unframed input, without autofill unless `autoComplete` names its content. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      maxFontSizeMultiplier={2}
      autoComplete="off"
      // On iOS this also adds a Done button to the number pads, which have no return key.
      enterKeyHint={props.multiline ? undefined : 'done'}
      disableFullscreenUI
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
