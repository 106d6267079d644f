import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '../theme';

const VISIBLE_MS = 3000;
const EXTENDED_VISIBLE_MS = 7000;

export interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

export function showToast({ message, tone = 'success', action }: ToastOptions): void {
  const needsAttention = action !== undefined || tone === 'danger' || tone === 'warning';
  Toast.show({
    type: 'message',
    props: { message, tone, action },
    visibilityTime: needsAttention ? EXTENDED_VISIBLE_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
