import NetInfo from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Vibration } from 'react-native';
import type {
  AppLifecycle,
  HapticFeedback,
  Haptics,
  NetworkMonitor,
  ScreenWakeLock,
  SystemSettings,
} from './interfaces';

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a Google address, and the app may call no server but its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const phoneLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under a system prompt, while the app is still running and visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

const ALARM_PATTERN_MS = [0, 400, 200, 400, 200, 400];
const { Success, Warning, Error: Failure } = ExpoHaptics.NotificationFeedbackType;

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(Success),
  warning: () => ExpoHaptics.notificationAsync(Warning),
  error: () => ExpoHaptics.notificationAsync(Failure),
  alarm: async () => Vibration.vibrate(ALARM_PATTERN_MS),
};

export const phoneHaptics: Haptics = {
  playFeedback(feedback) {
    // Many tablets have no vibrator, and feedback is never the only signal.
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};

export const phoneSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};

const WAKE_LOCK_TAG = 'lidmark';

export const phoneScreenWakeLock: ScreenWakeLock = {
  setEnabled: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(WAKE_LOCK_TAG) : deactivateKeepAwake(WAKE_LOCK_TAG),
};
