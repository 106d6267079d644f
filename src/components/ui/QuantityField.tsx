import {
  formatQuantity,
  formatUnit,
  LIMITS,
  parseDecimal,
  roundQuantity,
  type Unit,
} from '@lidmark/domain';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts, sizes, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldTextProps } from './Field';
import { rowLayout } from './ListItem';
import { StepperFrame } from './NumberStepper';

const UNIT_STEPS: Record<Unit, number> = { g: 50, kg: 0.5, ml: 50, l: 0.5, portion: 1, each: 1 };
const DIGIT_WIDTH = 11;

export interface QuantityFieldProps
  extends FieldTextProps, Pick<AppTextInputProps, 'ref' | 'onBlur'> {
  label: string;
  /** Text, as in `DecimalField`; convert it with `decimalText` or `parseDecimal`. */
  value: string;
  onChangeText: (text: string) => void;
  unit: Unit;
  max?: number;
  /** Lets the minus button reach 0, as in a stock count. */
  isZeroAllowed?: boolean;
  /** `row` puts the label beside the stepper, for a `ListGroup`. */
  layout?: 'stacked' | 'row';
}

/** A stepper whose figure can also be typed. */
export function QuantityField({
  label,
  hint,
  error,
  value,
  onChangeText,
  unit,
  max = LIMITS.quantity,
  isZeroAllowed = false,
  layout = 'stacked',
  ...inputProps
}: QuantityFieldProps) {
  const { fontScale } = useWindowDimensions();
  const quantity = parseDecimal(value) ?? 0;
  const step = UNIT_STEPS[unit];
  const decreased = (Math.ceil(quantity / step) - 1) * step;
  const increased = (Math.floor(quantity / step) + 1) * step;
  const inputWidth = Math.min(value.length, 9) * DIGIT_WIDTH * fontScale + spacing.sm;

  function handleStep(direction: -1 | 1) {
    const unbounded = direction === 1 ? increased : decreased;
    const stepped = roundQuantity(Math.min(max, Math.max(0, unbounded)));
    onChangeText(String(stepped));
    AccessibilityInfo.announceForAccessibility(formatQuantity(stepped, unit));
  }

  const stepper = (
    <StepperFrame
      label={label}
      canDecrease={isZeroAllowed ? quantity > 0 : decreased > 0}
      canIncrease={quantity < max}
      isInvalid={Boolean(error)}
      onStep={handleStep}
    >
      <View style={styles.figure}>
        <AppTextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChangeText}
          placeholder="0"
          inputMode="decimal"
          selectTextOnFocus
          style={[styles.input, { width: inputWidth }]}
        />
        <AppText variant="subheading" style={styles.unit}>
          {formatUnit(quantity, unit)}
        </AppText>
      </View>
    </StepperFrame>
  );

  if (layout === 'stacked') {
    return (
      <Field label={label} hint={hint} error={error}>
        {stepper}
      </Field>
    );
  }
  return (
    <View style={styles.rowInset}>
      <Field hint={hint} error={error}>
        <View style={styles.row}>
          <AppText variant="bodyLarge" style={styles.label}>
            {label}
          </AppText>
          {stepper}
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: {
    minWidth: sizes.touchTarget,
    textAlign: 'right',
    fontFamily: fonts.display,
    fontSize: typography.subheading.fontSize,
    textDecorationLine: 'underline',
  },
  // Balances the input's minimum width, so that a short figure looks centred.
  unit: { minWidth: sizes.touchTarget - spacing.md },
  rowInset: {
    paddingLeft: rowLayout.paddingHorizontal,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
