import type { ComponentType } from 'react';
import type { Api } from '../../src/services/api/Api';
import type { AppServices } from '../../src/services/AppServices';
import type { DateTimePickerComponent, FilePicker } from '../../src/services/device/interfaces';
import { FakeLabelPrinter } from '../printer/FakeLabelPrinter';
import {
  FakeFilePicker,
  FakeFileSharing,
  FakeHaptics,
  FakeLifecycle,
  FakeScreenWakeLock,
  FakeSystemSettings,
} from './deviceFakes';
import { FakeCamera, type ViewfinderProps } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeNetwork } from './FakeNetwork';
import { MemoryPhotoFiles } from './MemoryPhotoFiles';
import { MemoryKeyValueStorage, MemorySecureStorage } from './MemoryStorage';

interface FakeServicesOptions {
  api: Api;
  clock?: FakeClock;
  /** The two views are parameters so that plain Node.js can load this module. */
  Viewfinder?: ComponentType<ViewfinderProps>;
  DateTimePicker?: DateTimePickerComponent;
  openFileDialog?: FilePicker['pickFile'];
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates one device. Each member keeps its concrete type, so a test can control and inspect it. */
export function createFakeServices(options: FakeServicesOptions) {
  const { api, clock = new FakeClock(), Viewfinder, DateTimePicker, openFileDialog } = options;
  const network = new FakeNetwork();
  let clockSkewMs = 0;
  const services = {
    api: network.wrapApi(api),
    printer: new FakeLabelPrinter(),
    storage: new MemoryKeyValueStorage(),
    secureStorage: new MemorySecureStorage(),
    network,
    lifecycle: new FakeLifecycle(),
    fileSharing: new FakeFileSharing(),
    filePicker: new FakeFilePicker(openFileDialog),
    photoFiles: new MemoryPhotoFiles(),
    haptics: new FakeHaptics(),
    systemSettings: new FakeSystemSettings(),
    screenWakeLock: new FakeScreenWakeLock(),
    camera: new FakeCamera(Viewfinder),
    DateTimePicker: DateTimePicker ?? (() => null),
    getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
    getCurrentTime: () => clock.getCurrentTime() + clockSkewMs,
    appVersion: '1.0.0',
  } satisfies AppServices;
  /** Makes this device's time differ from `clock`, which the server and other devices share. */
  function setClockSkew(skewMs: number): void {
    clockSkewMs = skewMs;
  }
  return { ...services, clock, setClockSkew };
}
