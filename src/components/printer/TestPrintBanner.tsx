import { useServices } from '../../hooks/useAppRuntime';
import type { TestPrintResult } from '../../hooks/useTestPrint';
import { describePrinterFault } from '../../services/printer/describePrinterFault';
import { runAction } from '../../utils/runAction';
import { AlertBanner } from '../ui';

const UNREACHABLE_ADVICE =
  'Check the address, the printer’s power and that this phone is on the same Wi-Fi. If the phone asked about the local network, allow it and try again. If that was refused, turn on Local Network for Lidmark in the phone’s settings.';

export function TestPrintBanner({ result: { fault, correctedDpi } }: { result: TestPrintResult }) {
  const { systemSettings } = useServices();

  if (fault === 'unreachable' || fault === 'timeout') {
    return (
      <AlertBanner
        title={describePrinterFault(fault)}
        message={UNREACHABLE_ADVICE}
        action={{
          label: 'Open phone settings',
          onPress: () => runAction(() => systemSettings.openAppSettings()),
        }}
      />
    );
  }
  if (fault) return <AlertBanner title={describePrinterFault(fault)} />;

  const correction = correctedDpi
    ? ` The printer says it is ${correctedDpi} dpi, so that is now chosen.`
    : '';
  return (
    <AlertBanner
      tone="success"
      title="Test label sent"
      message={`Its whole frame should show. If not, check the label size and resolution.${correction}`}
    />
  );
}
