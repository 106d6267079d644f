import {
  DEFAULT_LABEL_FORMAT,
  DEFAULT_PRINTER_PORT,
  type Credentials,
  type PrinterConfig,
} from '@lidmark/domain';
import type { AppServices } from '../../src/services/AppServices';
import { loadAppRuntime } from '../../src/stores/appRuntime';

/** An address reserved for documentation. `FakeLabelPrinter` never dials it. */
export const FAKE_PRINTER_CONFIG: PrinterConfig = {
  ...DEFAULT_LABEL_FORMAT,
  host: '192.0.2.10',
  port: DEFAULT_PRINTER_PORT,
};

interface DeviceSetup {
  credentials?: Credentials;
  hasPrinter: boolean;
}

/** Leaves in the device's storage what a user would: a printer address, a session and a replica. */
export async function provisionDevice(services: AppServices, setup: DeviceSetup): Promise<void> {
  const runtime = await loadAppRuntime(services);
  if (setup.hasPrinter) {
    await runtime.printerConfig.getState().updateValue((config) => config ?? FAKE_PRINTER_CONFIG);
  }
  if (setup.credentials && runtime.session.getState().accounts.length === 0) {
    await runtime.session.getState().signIn(setup.credentials);
    await runtime.syncNow();
  }
}
