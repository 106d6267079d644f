import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeCoolingRule,
  describeInvalidTemperature,
  formatTemperatureLimit,
  generateId,
  getFinalCoolingLimit,
  nameSchema,
  parseTemperature,
  type Batch,
  type CoolingRule,
  type TemperatureUnit,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useDispatch } from '../../hooks/useDispatch';
import { useSiteSettings } from '../../hooks/useRows';
import { useSite } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { showToast } from '../../utils/showToast';
import { TemperatureKeypad } from '../records/TemperatureKeypad';
import { TemperatureReadout } from '../records/TemperatureReadout';
import { AppText, Button, FormTextField, ScreenLayout, useUnsavedChangesGuard } from '../ui';

function createFormSchema(rule: CoolingRule, unit: TemperatureUnit) {
  // A start at the final target, usually a slip such as 7.5 for 75, would pass any later reading.
  const finalTargetC = getFinalCoolingLimit(rule);
  return z.object({
    name: nameSchema,
    valueC: z.string().transform((text, context) => {
      const valueC = parseTemperature(text, unit);
      if (valueC !== null && valueC > finalTargetC) return valueC;
      const message =
        valueC === null
          ? describeInvalidTemperature(text, unit)
          : `Already at ${formatTemperatureLimit(finalTargetC, unit)} or colder`;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }),
  });
}

export function StartCoolingForm({ batch }: { batch: Batch | undefined }) {
  const dispatch = useDispatch();
  const unit = useSite().temperatureUnit;
  const { coolingRule } = useSiteSettings();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(coolingRule, unit)),
    defaultValues: { name: batch?.itemNameSnapshot ?? '', valueC: '' },
  });
  const { field, fieldState } = useController({ control, name: 'valueC' });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const error = fieldState.error?.message;

  async function startCooling(values: { name: string; valueC: number }) {
    const logId = generateId();
    const payload = {
      ...values,
      logId,
      batchId: batch?.id ?? null,
      knownRule: coolingRule,
      temperatureUnit: unit,
    };
    if (!(await dispatch({ type: 'cooling.start', payload }))) return;
    // The screen stays mounted during the transition, in which a second tap would save again.
    setIsSaved(true);
    showToast({ message: `${values.name} is cooling` });
    allowLeaving();
    router.replace(`/cooling/${logId}`);
  }

  return (
    <ScreenLayout
      title="Start cooling"
      subtitle={batch?.itemNameSnapshot}
      footer={
        <Button label="Start the clock" isBusy={isSaved} onPress={handleSubmit(startCooling)} />
      }
    >
      {!batch && (
        <FormTextField control={control} name="name" label="Food" placeholder="e.g. Cooked rice" />
      )}
      <View style={styles.entry}>
        <View style={styles.reading}>
          <TemperatureReadout
            text={field.value}
            verdict={{ label: error ?? 'Temperature now', tone: error ? 'danger' : 'neutral' }}
          />
        </View>
        <TemperatureKeypad text={field.value} onChange={field.onChange} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        To pass: {describeCoolingRule(coolingRule, unit)}.
      </AppText>
      {discardSheet}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, gap: spacing.xs, marginTop: -spacing.sm },
  reading: { flexGrow: 1, justifyContent: 'center' },
});
