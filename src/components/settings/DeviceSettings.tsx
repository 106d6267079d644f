import { formatLabelSize, type PrinterConfig } from '@lidmark/domain';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useTestPrint } from '../../hooks/useTestPrint';
import { runAction } from '../../utils/runAction';
import { TestPrintBanner } from '../printer/TestPrintBanner';
import { Button, ListGroup, ListItem } from '../ui';

export function DeviceSettings() {
  const { printerConfig } = useAppRuntime();
  const config = useStore(printerConfig, (state) => state.value);
  const { result, printTestLabel } = useTestPrint();

  async function runTestPrint(testedConfig: PrinterConfig) {
    const { correctedDpi: dpi } = await printTestLabel(testedConfig);
    if (dpi) await printerConfig.getState().updateValue(() => ({ ...testedConfig, dpi }));
  }

  return (
    <>
      <ListGroup>
        <ListItem
          icon="print-outline"
          title="Printer"
          subtitle={
            config
              ? `${config.host}:${config.port}\n${formatLabelSize(config)} labels`
              : 'Not set up'
          }
          onPress={() => router.navigate('/printer')}
          action={
            config && (
              <Button
                label="Test"
                accessibilityLabel="Test print"
                variant="secondary"
                isCompact
                onPress={() => runAction(() => runTestPrint(config))}
              />
            )
          }
        />
        <ListItem
          icon="tablet-portrait-outline"
          title="Shared device"
          subtitle="Switch between people with a PIN"
          onPress={() => router.navigate('/shared-device')}
        />
      </ListGroup>
      {result && <TestPrintBanner result={result} />}
    </>
  );
}
