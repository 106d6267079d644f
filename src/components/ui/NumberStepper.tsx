import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { AppText } from './AppText';
import { outlinedSurface } from './Card';
import { IconButton } from './IconButton';

interface StepperFrameProps {
  label: string;
  canDecrease: boolean;
  canIncrease: boolean;
  isInvalid?: boolean;
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
}

/** The buttons are named `Decrease <label>` and `Increase <label>`, with `label` in lower case. */
export function StepperFrame({
  label,
  canDecrease,
  canIncrease,
  isInvalid,
  onStep,
  children,
}: StepperFrameProps) {
  return (
    <View style={[styles.frame, isInvalid && styles.invalid]}>
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${label.toLowerCase()}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="add"
        accessibilityLabel={`Increase ${label.toLowerCase()}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

interface NumberStepperProps {
  /** Accessible name only; the enclosing row or `Field` shows the visible label. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function NumberStepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}: NumberStepperProps) {
  function handleStep(direction: -1 | 1) {
    const stepped = Math.min(max, Math.max(min, value + direction * step));
    onChange(stepped);
    AccessibilityInfo.announceForAccessibility(formatValue(stepped));
  }

  return (
    <StepperFrame
      label={label}
      canDecrease={value > min}
      canIncrease={value < max}
      onStep={handleStep}
    >
      <AppText variant="subheading" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
    </StepperFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...outlinedSurface,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  invalid: { borderColor: colors.danger },
  value: { minWidth: 44 },
});
