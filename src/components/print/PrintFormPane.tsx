import type { PrintSubject } from '@lidmark/domain';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../theme';
import { AppText } from '../ui';
import { PrintButton, PrintFormFields } from './PrintFormFields';
import { usePrintForm } from './usePrintForm';

interface PrintFormPaneProps {
  subject: PrintSubject;
  headerAction?: ReactNode;
  onSaved: () => void;
  /** Reports whether replacing the pane would drop the user's input. */
  onDirtyChange: (isDirty: boolean) => void;
}

/** The print form beside the list, on a tablet. */
export function PrintFormPane({
  subject,
  headerAction,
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
      <View style={styles.header}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
          {printForm.fields.name}
        </AppText>
        {headerAction}
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={spacing.xxl}
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        <PrintFormFields printForm={printForm} />
      </KeyboardAwareScrollView>
      <View style={styles.footer}>
        <PrintButton printForm={printForm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: { gap: spacing.md },
  footer: { paddingBottom: spacing.md },
});
