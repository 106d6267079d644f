import { useCallback, useEffect, useState } from 'react';
import type { CameraPermission } from '../services/device/interfaces';
import { runAction } from '../utils/runAction';
import { useServices } from './useAppRuntime';

interface CameraPermissionState {
  /** Null until the system has answered. */
  permission: CameraPermission | null;
  requestPermission: () => Promise<boolean>;
}

/** Reads the permission again on each return to the app, such as from the system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera, lifecycle } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    // A camera that cannot report its permission cannot be used either.
    const readPermission = () =>
      void camera.getPermission().then(setPermission, () => setPermission('denied'));
    readPermission();
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) readPermission();
    });
  }, [camera, lifecycle]);

  const requestPermission = useCallback(
    () => runAction(async () => setPermission(await camera.requestPermission())),
    [camera],
  );

  return { permission, requestPermission };
}
