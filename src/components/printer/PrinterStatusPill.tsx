import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { usePrinterStatus, type PrinterCondition } from '../../hooks/usePrinterStatus';
import { sizes, type Tone } from '../../theme';
import { AppPressable, StatusBadge, type IconName } from '../ui';

const FAULT_STYLE = { tone: 'danger', icon: 'alert-circle' } as const;

const BADGES: Record<PrinterCondition, { label: string; tone: Tone; icon: IconName }> = {
  notSetUp: { label: 'No printer', tone: 'warning', icon: 'warning' },
  checking: { label: 'Checking…', tone: 'neutral', icon: 'print-outline' },
  ready: { label: 'Printer ready', tone: 'success', icon: 'checkmark-circle' },
  unreachable: { label: 'Printer offline', ...FAULT_STYLE },
  timeout: { label: 'Printer offline', ...FAULT_STYLE },
  connectionLost: { label: 'Printer offline', ...FAULT_STYLE },
  mediaOut: { label: 'Out of labels', ...FAULT_STYLE },
  ribbonOut: { label: 'Out of ribbon', ...FAULT_STYLE },
  headOpen: { label: 'Lid open', ...FAULT_STYLE },
  paused: { label: 'Printer paused', ...FAULT_STYLE },
  deviceError: { label: 'Printer fault', ...FAULT_STYLE },
};

/** What the printer itself last reported. It opens Printer Settings. */
export function PrinterStatusPill() {
  const badge = BADGES[usePrinterStatus()];
  return (
    <AppPressable
      aria-label={badge.label}
      accessibilityHint="Opens Printer Settings"
      onPress={() => router.navigate('/printer')}
      style={styles.target}
    >
      <StatusBadge {...badge} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
