import { useServices } from '../../hooks/useAppRuntime';
import { runAction } from '../../utils/runAction';
import { EmptyView } from '../ui';

interface CameraDeniedViewProps {
  /** Says what the camera is for and how to carry on without it. */
  message: string;
}

export function CameraDeniedView({ message }: CameraDeniedViewProps) {
  const { systemSettings } = useServices();
  return (
    <EmptyView
      illustration="camera"
      title="Camera access is off"
      message={message}
      action={{
        label: 'Open settings',
        onPress: () => runAction(() => systemSettings.openAppSettings()),
      }}
    />
  );
}
