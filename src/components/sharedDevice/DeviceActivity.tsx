import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useKeepAwakeSetting } from '../../hooks/useKeepAwakeSetting';
import { runAction } from '../../utils/runAction';

/** Reports every touch to the idle lock, and applies the keep-awake setting. */
export function DeviceActivity({ children }: { children: ReactNode }) {
  const { idleLock, services } = useAppRuntime();
  const keepsScreenAwake = useKeepAwakeSetting().value;

  useEffect(() => {
    if (!keepsScreenAwake) return;
    void runAction(() => services.screenWakeLock.setEnabled(true));
    return () => void runAction(() => services.screenWakeLock.setEnabled(false));
  }, [services, keepsScreenAwake]);

  function handleTouchCapture(): boolean {
    idleLock.recordActivity();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={handleTouchCapture}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
