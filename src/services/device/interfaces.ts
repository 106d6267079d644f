import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** Only a hint: kitchen Wi-Fi often reaches the printer but not the server. */
export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/pdf';
  bytes: Uint8Array;
}

export interface FileSharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface CapturedPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Photos that are kept on the device until their upload succeeds. */
export interface PhotoFiles {
  /** Stores `photo` as a JPEG whose longer side is at most `LIMITS.photoPixels`. */
  saveCompressedPhoto(photoId: string, photo: CapturedPhoto): Promise<void>;
  /** Returns a URI for an Image component, or `null` when the device has no such photo. */
  getPhotoUri(photoId: string): string | null;
  readPhoto(photoId: string): Promise<Uint8Array>;
  deletePhoto(photoId: string): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error' | 'alarm';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface ScreenWakeLock {
  setEnabled(isEnabled: boolean): Promise<void>;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called many times a second while a code is in view. */
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<CapturedPhoto>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  onReady(): void;
  style?: StyleProp<ViewStyle>;
}

/** The camera runs while one of the two components is mounted. */
export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  QrScanner: ComponentType<QrScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
}

/** A wall-clock value without a time zone: `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export interface WallClock {
  date: string;
  time: string;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: WallClock;
  minDate?: string;
  maxDate?: string;
  onConfirm(value: WallClock): void;
  onCancel(): void;
}

/** Presents the system picker while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
