import type { PrintSubject } from '@lidmark/domain';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { PrintButton, PrintFormFields } from './PrintFormFields';
import { usePrintForm } from './usePrintForm';

interface PrintFormPaneProps {
  subject: PrintSubject;
  secondaryAction?: ReactNode;
  onSaved: () => void;
  /** Reports whether replacing the pane would drop the user's input. */
  onDirtyChange: (isDirty: boolean) => void;
}

/** The print form beside the list, on a tablet. */
export function PrintFormPane({
  subject,
  secondaryAction,
  onSaved,
  onDirtyChange,
}: PrintFormPaneProps) {
  const printForm = usePrintForm(subject, onSaved);
  const { hasUnsavedInput } = printForm;

  useEffect(() => {
    onDirtyChange(hasUnsavedInput);
    return () => onDirtyChange(false);
  }, [hasUnsavedInput, onDirtyChange]);

  return (
    <>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={spacing.xxl}
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        <PrintFormFields printForm={printForm} />
      </KeyboardAwareScrollView>
      <View style={styles.footer}>
        {secondaryAction}
        <View style={styles.fill}>
          <PrintButton printForm={printForm} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md },
  footer: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
});
