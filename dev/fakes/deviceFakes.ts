import type {
  AppLifecycle,
  FilePicker,
  FileSharing,
  HapticFeedback,
  Haptics,
  PickedFile,
  ScreenWakeLock,
  SharedFile,
  SystemSettings,
} from '../../src/services/device/interfaces';
import { Emitter } from './Emitter';

export class FakeLifecycle extends Emitter<boolean> implements AppLifecycle {
  setForeground(isForeground: boolean): void {
    this.emit(isForeground);
  }
}

/** Subscribers receive each shared file; the browser preview downloads it. */
export class FakeFileSharing extends Emitter<SharedFile> implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    this.emit(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

/** Returns each queued file once, then defers to `openDialog`, which cancels by default. */
export class FakeFilePicker implements FilePicker {
  private readonly queuedFiles: PickedFile[] = [];

  constructor(private readonly openDialog: FilePicker['pickFile'] = async () => null) {}

  enqueueFile(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.queuedFiles.push({ name, byteCount: bytes.length, readBytes: async () => bytes });
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.queuedFiles.shift() ?? this.openDialog();
  }
}

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async openAppSettings(): Promise<void> {
    this.openCount += 1;
  }
}

export class FakeScreenWakeLock implements ScreenWakeLock {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
