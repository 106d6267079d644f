import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useAppRuntime';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import type { CapturedPhoto, PhotoCameraHandle } from '../../services/device/interfaces';
import { colors, radius, sizes } from '../../theme';
import { runAction } from '../../utils/runAction';
import { CameraDeniedView } from '../scan/CameraDeniedView';
import { Button, FormSheet, IconButton, ListGroup, ListItem } from '../ui';

interface CameraSheetProps {
  onCapture: (photo: CapturedPhoto) => void;
  onClose: () => void;
}

function CameraSheet({ onCapture, onClose }: CameraSheetProps) {
  const { PhotoCamera } = useServices().camera;
  const { permission, requestPermission } = useCameraPermission();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const height = useWindowDimensions().height / 2;

  useEffect(() => {
    if (permission === 'undetermined') void requestPermission();
  }, [permission, requestPermission]);

  function handleTakePhoto() {
    return runAction(async () => {
      const photo = await cameraRef.current?.takePhoto();
      if (photo) onCapture(photo);
    });
  }

  const isDenied = permission === 'denied';
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Photo"
      footer={
        isDenied ? (
          <Button label="Carry on without a photo" onPress={onClose} />
        ) : (
          <Button
            label="Take photo"
            icon="camera"
            isDisabled={!isReady}
            onPress={handleTakePhoto}
          />
        )
      }
    >
      {isDenied ? (
        <CameraDeniedView message="Lidmark needs the camera to add a photo. You can save the record without one." />
      ) : (
        <View style={[styles.viewfinder, { height }]}>
          {permission === 'granted' && (
            <PhotoCamera ref={cameraRef} onReady={() => setIsReady(true)} style={styles.camera} />
          )}
        </View>
      )}
    </FormSheet>
  );
}

interface PhotoFieldProps {
  label: string;
  photo: CapturedPhoto | null;
  onChange: (photo: CapturedPhoto | null) => void;
}

/** Holds the camera's temporary file, so a discarded form leaves nothing to upload. */
export function PhotoField({ label, photo, onChange }: PhotoFieldProps) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function handleCapture(capturedPhoto: CapturedPhoto) {
    onChange(capturedPhoto);
    setIsCameraOpen(false);
  }

  return (
    <>
      {photo ? (
        <ListGroup>
          <ListItem
            title="Photo added"
            subtitle="Tap to take it again"
            leading={<Image aria-hidden source={{ uri: photo.uri }} style={styles.thumbnail} />}
            onPress={() => setIsCameraOpen(true)}
            action={
              <IconButton
                icon="trash-outline"
                accessibilityLabel="Remove photo"
                onPress={() => onChange(null)}
              />
            }
          />
        </ListGroup>
      ) : (
        <Button
          label={label}
          icon="camera-outline"
          variant="dashed"
          onPress={() => setIsCameraOpen(true)}
        />
      )}
      {isCameraOpen && (
        <CameraSheet onCapture={handleCapture} onClose={() => setIsCameraOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: radius.card, backgroundColor: colors.primary, overflow: 'hidden' },
  camera: { flex: 1 },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.field },
});
