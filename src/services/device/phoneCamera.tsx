import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import type { Camera, CameraPermission, PhotoCameraProps, QrScannerProps } from './interfaces';

function convertPermission({ granted, status }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

function QrScanner({ isTorchOn, onScan, style }: QrScannerProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}

function PhotoCamera({ ref, onReady, style }: PhotoCameraProps) {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraViewRef.current)
        throw new Error('takePhoto was called after CameraView unmounted');
      const { uri, width, height } = await cameraViewRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));
  return <CameraView ref={cameraViewRef} facing="back" onCameraReady={onReady} style={style} />;
}

export const phoneCamera: Camera = {
  getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  QrScanner,
  PhotoCamera,
};
