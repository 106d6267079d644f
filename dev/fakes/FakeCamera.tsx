import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';
import type {
  Camera,
  CameraPermission,
  PhotoCameraProps,
  QrScannerProps,
} from '../../src/services/device/interfaces';
import { Emitter } from './Emitter';
import { SAMPLE_PHOTO } from './samplePhoto';

export interface ViewfinderProps {
  imageUri?: string;
  style?: QrScannerProps['style'];
}

export class FakeCamera extends Emitter<string> implements Camera {
  permission: CameraPermission = 'granted';
  /** What the user answers when `permission` is `undetermined` and the app asks. */
  promptAnswer: CameraPermission = 'granted';
  isScannerMounted = false;
  isTorchOn = false;
  readonly QrScanner: ComponentType<QrScannerProps>;
  readonly PhotoCamera: ComponentType<PhotoCameraProps>;

  constructor(Viewfinder: ComponentType<ViewfinderProps> = () => null) {
    super();
    this.QrScanner = createQrScanner(this, Viewfinder);
    this.PhotoCamera = createPhotoCamera(Viewfinder);
  }

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  /** Reports `text` once to the mounted scanner. Without one, it has no effect, as on a phone. */
  scanCode(text: string): void {
    this.emit(text);
  }
}

function createQrScanner(camera: FakeCamera, Viewfinder: ComponentType<ViewfinderProps>) {
  return function FakeQrScanner({ isTorchOn, onScan, style }: QrScannerProps) {
    const handleScan = useEffectEvent(onScan);
    useEffect(() => {
      camera.isScannerMounted = true;
      camera.isTorchOn = isTorchOn;
      const unsubscribe = camera.subscribe((text) => handleScan(text));
      return () => {
        unsubscribe();
        camera.isScannerMounted = false;
        camera.isTorchOn = false;
      };
    }, [isTorchOn]);
    return <Viewfinder style={style} />;
  };
}

function createPhotoCamera(Viewfinder: ComponentType<ViewfinderProps>) {
  return function FakePhotoCamera({ ref, onReady, style }: PhotoCameraProps) {
    const handleReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PHOTO }), []);
    useEffect(() => handleReady(), []);
    return <Viewfinder imageUri={SAMPLE_PHOTO.uri} style={style} />;
  };
}
