import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { outlinedSurface } from './Card';
import { Icon } from './Icon';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeyProps {
  /** Omitted for the delete key, which shows an icon. */
  symbol?: string;
  label: string;
  onPress: () => void;
}

function Key({ symbol, label, onPress }: KeyProps) {
  return (
    <AppPressable aria-label={label} feedback="highlight" onPress={onPress} style={styles.key}>
      {symbol ? (
        <AppText variant="title" maxFontSizeMultiplier={1.3}>
          {symbol}
        </AppText>
      ) : (
        <Icon name="backspace-outline" size={26} />
      )}
    </AppPressable>
  );
}

interface KeypadProps {
  /** Digits with an optional leading `-` and one `.`, which `parseDecimal` accepts. */
  value: string;
  onChange: (value: string) => void;
  hasMinus?: boolean;
  /** The decimal key is shown when this is above 0. */
  maxDecimals?: number;
  /** Limit on the digits before the decimal point. */
  maxDigits?: number;
}

export function Keypad({
  value,
  onChange,
  hasMinus = false,
  maxDecimals = 0,
  maxDigits = 6,
}: KeypadProps) {
  const [integerDigits = '', decimalDigits] = value.replace('-', '').split('.');

  function appendDigit(digit: string) {
    const isFull =
      decimalDigits === undefined
        ? integerDigits.length >= maxDigits
        : decimalDigits.length >= maxDecimals;
    if (!isFull) onChange(value + digit);
  }

  function appendDecimalPoint() {
    if (decimalDigits === undefined) onChange(value + (integerDigits === '' ? '0.' : '.'));
  }

  function toggleSign() {
    onChange(value.startsWith('-') ? value.slice(1) : `-${value}`);
  }

  function renderDigit(digit: string) {
    return <Key key={digit} symbol={digit} label={digit} onPress={() => appendDigit(digit)} />;
  }

  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={[styles.row, styles.cell, hasMinus && maxDecimals > 0 && styles.sharedCell]}>
          {hasMinus && <Key symbol="−" label="Minus" onPress={toggleSign} />}
          {maxDecimals > 0 && <Key symbol="." label="Decimal point" onPress={appendDecimalPoint} />}
        </View>
        <View style={[styles.row, styles.cell]}>{renderDigit('0')}</View>
        <View style={[styles.row, styles.cell]}>
          <Key label="Delete" onPress={() => onChange(value.slice(0, -1))} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  // Two 48-point keys share this cell, which exceeds a third of a 320-point screen.
  sharedCell: { minWidth: 2 * sizes.touchTarget + spacing.sm },
  key: {
    ...outlinedSurface,
    borderRadius: radius.field,
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
