import type { PrintSubject } from '@lidmark/domain';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack, ScreenLayout, useUnsavedChangesGuard } from '../ui';
import { PrintButton, PrintFormFields } from './PrintFormFields';
import { usePrintForm } from './usePrintForm';

interface PrintFormScreenProps {
  subject: PrintSubject;
  headerAction?: ReactNode;
}

export function PrintFormScreen({ subject, headerAction }: PrintFormScreenProps) {
  const navigation = useNavigation();
  const printForm = usePrintForm(subject, handleSaved);
  const { hasUnsavedInput } = printForm;
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(hasUnsavedInput);

  function handleSaved() {
    allowLeaving();
    // The user may have left while the printer was answering.
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <ScreenLayout
      title={printForm.fields.name}
      headerAction={headerAction}
      footer={<PrintButton printForm={printForm} />}
    >
      <PrintFormFields printForm={printForm} />
      {discardSheet}
    </ScreenLayout>
  );
}
