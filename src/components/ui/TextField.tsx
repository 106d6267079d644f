import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput, focusedFrame, type AppTextInputProps } from './AppTextInput';
import { outlinedSurface } from './Card';
import { Field, type FieldTextProps } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps extends AppTextInputProps, FieldTextProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** A unit or currency after the input. */
  suffix?: string;
  action?: ReactNode;
}

/** Moves on with the return key, without closing the keyboard. */
export const NEXT_FIELD_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  suffix,
  action,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles.frame,
          isFocused && focusedFrame,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {action}
      </View>
    </Field>
  );
}

export function PasswordField(props: TextFieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!isVisible}
      action={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

/** Holds text. `decimalText` and `optionalDecimalText` convert it in the form's schema. */
export function DecimalField(props: TextFieldProps) {
  return <TextField inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    ...outlinedSurface,
    borderRadius: radius.field,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  readOnly: { backgroundColor: colors.surfaceMuted, borderColor: colors.divider },
  input: { flex: 1, paddingHorizontal: spacing.lg },
  multiline: {
    minHeight: 80,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.lg },
});
