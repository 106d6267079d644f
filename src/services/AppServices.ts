import type { RandomByteSource } from '@lidmark/domain';
import type { Api } from './api/Api';
import type {
  AppLifecycle,
  Camera,
  DateTimePickerComponent,
  FilePicker,
  FileSharing,
  Haptics,
  NetworkMonitor,
  PhotoFiles,
  ScreenWakeLock,
  SystemSettings,
} from './device/interfaces';
import type { LabelPrinter } from './printer/LabelPrinter';
import type { KeyValueStorage, SecureStorage } from './storage/interfaces';

/** Everything outside the JavaScript runtime. An entry point builds one and passes it to AppRoot. */
export interface AppServices {
  api: Api;
  printer: LabelPrinter;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  photoFiles: PhotoFiles;
  haptics: Haptics;
  systemSettings: SystemSettings;
  screenWakeLock: ScreenWakeLock;
  camera: Camera;
  DateTimePicker: DateTimePickerComponent;
  getRandomBytes: RandomByteSource;
  /** The device's clock, in milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  appVersion: string;
}
