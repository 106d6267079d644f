import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PIN_LENGTH } from '../../services/session/PinVault';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText, Keypad, useAnnouncement } from '../ui';

interface PinEntryProps {
  prompt: string;
  /** Replaces `prompt` until the next digit. */
  error?: string;
  /** Called with the last digit. The keys are ignored until it settles, and the entry then clears. */
  onComplete: (pin: string) => unknown;
}

export function PinEntry({ prompt, error, onComplete }: PinEntryProps) {
  const [pin, setPin] = useState('');
  const isSubmittingRef = useRef(false);
  const visibleError = pin === '' ? error : undefined;
  useAnnouncement(visibleError ?? prompt);

  async function handleChange(nextPin: string) {
    if (isSubmittingRef.current) return;
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) return;
    isSubmittingRef.current = true;
    await onComplete(nextPin);
    isSubmittingRef.current = false;
    setPin('');
  }

  return (
    <View style={styles.entry}>
      <AppText variant="bodyLarge" align="center" color={visibleError ? 'danger' : 'text'}>
        {visibleError ?? prompt}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`${pin.length} of ${PIN_LENGTH} digits entered`}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_value, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <Keypad value={pin} maxDigits={PIN_LENGTH} onChange={(value) => void handleChange(value)} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: spacing.lg },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  filledDot: { backgroundColor: colors.primary },
});
