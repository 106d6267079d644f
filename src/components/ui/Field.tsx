import { use, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { RevealFieldContext } from './fieldScroll';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export interface FieldTextProps {
  label?: string;
  hint?: string;
  error?: string;
}

interface FieldProps extends FieldTextProps {
  children: ReactNode;
  /** `focus` scrolls the field into view; react-hook-form calls it on an invalid submit. */
  ref?: Ref<{ focus: () => void }>;
}

/** Frames a control with a label above it and a hint or error below it. */
export function Field({ label, hint, error, children, ref }: FieldProps) {
  const revealField = use(RevealFieldContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(error);

  useImperativeHandle(ref, () => ({
    focus() {
      // The control takes no text, and an open keyboard could cover it and its error.
      Keyboard.dismiss();
      if (viewRef.current) revealField?.(viewRef.current);
    },
  }));

  useEffect(() => {
    if (error && viewRef.current) revealField?.(viewRef.current);
  }, [error, revealField]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? <AppText variant="subheading">{label}</AppText> : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText role="alert" variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
