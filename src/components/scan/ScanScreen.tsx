import { zodResolver } from '@hookform/resolvers/zod';
import { typedLabelCodeSchema } from '@lidmark/domain';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useLabelLookup } from '../../hooks/useLabelLookup';
import { Button, EmptyView, FormSheet, FormTextField, ScreenLayout } from '../ui';
import { CameraDeniedView } from './CameraDeniedView';
import { LookupBanner } from './LookupBanner';
import { Viewfinder } from './Viewfinder';

const TITLE = 'Scan a label';
const codeFormSchema = z.object({ labelCode: typedLabelCodeSchema });

export function ScanScreen() {
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  // The form outlives its sheet, so closing the sheet keeps a half-typed code.
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { labelCode: '' },
  });
  const { lookup, lookUpLabel, handleScan, resetLookup } = useLabelLookup(() => {
    setIsEnteringCode(false);
    reset();
  });
  const submitCode = handleSubmit(({ labelCode }) => lookUpLabel(labelCode));

  function setCodeSheetOpen(isOpen: boolean) {
    resetLookup();
    setIsEnteringCode(isOpen);
  }

  const findButton = <Button label="Find batch" icon="search-outline" onPress={submitCode} />;
  const codeForm = (
    <>
      <LookupBanner lookup={lookup} />
      <FormTextField
        control={control}
        name="labelCode"
        label="Label code"
        hint="Under the QR code, like 7K2MQ-9XD4R"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void submitCode()}
      />
    </>
  );

  if (permission === 'denied') {
    return (
      <ScreenLayout variant="tab" title={TITLE} footer={findButton}>
        {codeForm}
        <CameraDeniedView message="Lidmark needs the camera to read QR codes. Allow it in settings, or type the code above." />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      variant="tab"
      title={TITLE}
      isScrollable={permission === 'undetermined'}
      footer={
        <>
          {permission === 'undetermined' && (
            <Button label="Turn on camera" icon="camera-outline" onPress={requestPermission} />
          )}
          <Button
            label="Enter code by hand"
            variant="secondary"
            icon="keypad-outline"
            onPress={() => setCodeSheetOpen(true)}
          />
        </>
      }
    >
      {permission === 'undetermined' && (
        <EmptyView
          illustration="camera"
          title="Check any tub in a second"
          message="Point the camera at a label to see its use-by and allergens, then mark it used. Scanning takes no pictures."
        />
      )}
      {permission === 'granted' && isFocused && (
        <Viewfinder
          isChecking={lookup.status === 'checking'}
          onScan={(text) => !isEnteringCode && handleScan(text)}
        >
          {!isEnteringCode && <LookupBanner lookup={lookup} onRetry={lookUpLabel} />}
        </Viewfinder>
      )}
      <FormSheet
        isOpen={isEnteringCode}
        onClose={() => setCodeSheetOpen(false)}
        title="Enter code by hand"
        footer={findButton}
      >
        {codeForm}
      </FormSheet>
    </ScreenLayout>
  );
}
