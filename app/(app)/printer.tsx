import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { LabelFormatFields } from '../../src/components/printer/LabelFormatFields';
import { printerFormSchema, toPrinterFormValues } from '../../src/components/printer/printerForm';
import { TestPrintBanner } from '../../src/components/printer/TestPrintBanner';
import {
  Button,
  FormDecimalField,
  FormTextField,
  NEXT_FIELD_PROPS,
  ScreenLayout,
  useLeaveScreen,
  useUnsavedChangesGuard,
} from '../../src/components/ui';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';
import { useTestPrint } from '../../src/hooks/useTestPrint';
import { runAction } from '../../src/utils/runAction';
import { showToast } from '../../src/utils/showToast';

export default function PrinterSettingsScreen() {
  const { value: savedConfig, updateValue } = useStore(useAppRuntime().printerConfig);
  const { result, printTestLabel } = useTestPrint();
  const leaveScreen = useLeaveScreen();
  const form = useForm({
    resolver: zodResolver(printerFormSchema),
    defaultValues: toPrinterFormValues(savedConfig),
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  const testConfig = form.handleSubmit(async (config) => {
    const { correctedDpi } = await printTestLabel(config);
    if (correctedDpi) form.setValue('dpi', correctedDpi, { shouldDirty: true });
  });

  const saveConfig = form.handleSubmit(async (config) => {
    if (!(await runAction(() => updateValue(() => config)))) return;
    allowLeaving();
    showToast({ message: 'Printer saved on this phone' });
    leaveScreen();
  });

  return (
    <ScreenLayout
      title="Printer Settings"
      footer={<Button label="Save printer" onPress={() => saveConfig()} />}
    >
      <FormTextField
        control={form.control}
        name="host"
        label="Printer address"
        hint="The IP address on the printer’s settings printout."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('port')}
      />
      <FormDecimalField control={form.control} name="port" label="Port" inputMode="numeric" />
      <Button
        label="Test print"
        icon="print-outline"
        variant="secondary"
        onPress={() => testConfig()}
      />
      {result && <TestPrintBanner result={result} />}
      <LabelFormatFields form={form} />
      {discardSheet}
    </ScreenLayout>
  );
}
