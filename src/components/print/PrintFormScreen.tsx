import type { PrintSubject } from '@lidmark/domain';
import type { ReactNode } from 'react';
import { ScreenLayout, useLeaveScreen, useUnsavedChangesGuard } from '../ui';
import { PrintButton, PrintFormFields } from './PrintFormFields';
import { usePrintForm } from './usePrintForm';

interface PrintFormScreenProps {
  subject: PrintSubject;
  headerAction?: ReactNode;
}

export function PrintFormScreen({ subject, headerAction }: PrintFormScreenProps) {
  const leaveScreen = useLeaveScreen();
  const printForm = usePrintForm(subject, handleSaved);
  const { hasUnsavedInput } = printForm;
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(hasUnsavedInput);

  function handleSaved() {
    allowLeaving();
    leaveScreen();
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
