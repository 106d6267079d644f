import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FilterChip } from './FilterChip';
import type { IconName } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipRowProps {
  accessibilityLabel: string;
  /** One horizontally scrolling line that extends to the screen edges, instead of wrapping. */
  isScrollable?: boolean;
}

function ChipRow({
  accessibilityLabel,
  isScrollable,
  role,
  children,
}: ChipRowProps & { role: 'radiogroup' | 'group'; children: ReactNode }) {
  const chips = (
    <View
      role={role}
      aria-label={accessibilityLabel}
      style={[styles.row, isScrollable ? styles.inset : styles.wrapping]}
    >
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> extends ChipRowProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Single choice. */
export function ChipGroup<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: ChipGroupProps<Value>) {
  return (
    <ChipRow role="radiogroup" {...rowProps}>
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

interface MultiChipGroupProps<Value> extends ChipRowProps {
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Multiple choice. */
export function MultiChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
  ...rowProps
}: MultiChipGroupProps<Value>) {
  function toggleValue(toggled: Value) {
    onChange(
      values.includes(toggled) ? values.filter((value) => value !== toggled) : [...values, toggled],
    );
  }

  return (
    <ChipRow role="group" {...rowProps}>
      {options.map((option) => (
        <FilterChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', columnGap: spacing.sm, rowGap: 2 },
  inset: { paddingHorizontal: spacing.lg },
  wrapping: { flexWrap: 'wrap' },
});
