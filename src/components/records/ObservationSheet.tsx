import { zodResolver } from '@hookform/resolvers/zod';
import {
  isReadingRequired,
  judgeReading,
  parseTemperature,
  toTemperatureText,
  type RecordType,
  type SafetyRecord,
  type TemperatureLimits,
} from '@lidmark/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useAppRuntime';
import { useSite } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Button, FormSheet, IconButton } from '../ui';
import { ObservationDetails } from './ObservationDetails';
import { createObservationSchema, type ObservationOutput } from './observationForm';
import { getReadingBadge, type Badge } from './recordText';
import { TemperatureGauge } from './TemperatureGauge';
import { TemperatureKeypad } from './TemperatureKeypad';
import { TemperatureReadout } from './TemperatureReadout';

interface ObservationSheetProps {
  title: string;
  /** Says which check this is, such as `Due 08:00 · 0 to 5 °C`. */
  hint: string;
  type: RecordType;
  limits: TemperatureLimits;
  /** Makes the form a correction that starts from this record's values. */
  correctedRecord?: SafetyRecord;
  /** The caller closes the sheet once it has stored the record. */
  onSave: (observation: ObservationOutput) => Promise<boolean>;
  onClose: () => void;
}

/** The keypad first and the note and photo second, because both do not fit on a small phone. */
export function ObservationSheet(props: ObservationSheetProps) {
  const { title, hint, type, limits, correctedRecord, onSave, onClose } = props;
  const { haptics } = useServices();
  const unit = useSite().temperatureUnit;
  const rules = { type, limits, unit, isCorrection: correctedRecord !== undefined };
  const hasReading = isReadingRequired(type);
  const [isKeypadOpen, setIsKeypadOpen] = useState(hasReading && !correctedRecord);
  const { control, handleSubmit, trigger, clearErrors, formState } = useForm({
    resolver: zodResolver(createObservationSchema(rules)),
    defaultValues: {
      valueText: toTemperatureText(correctedRecord?.value ?? null, unit),
      chosenResult: correctedRecord?.result ?? null,
      note: correctedRecord?.note ?? '',
      photo: null,
      correctionReason: '',
    },
  });
  const { field: valueField, fieldState } = useController({ control, name: 'valueText' });
  const valueC = parseTemperature(valueField.value, unit);
  const computedResult = judgeReading(type, valueC, limits);
  const needsDetails = valueC !== null && (computedResult !== 'pass' || rules.isCorrection);

  function getVerdict(): Badge {
    if (valueC === null && fieldState.error?.message) {
      return { label: fieldState.error.message, tone: 'danger' };
    }
    if (valueC === null || computedResult === null) return { label: hint, tone: 'neutral' };
    return getReadingBadge({ ...limits, type, result: computedResult }, valueC, unit);
  }

  async function saveObservation(observation: ObservationOutput) {
    const isSaved = await onSave(observation);
    if (isSaved) haptics.playFeedback(observation.result === 'pass' ? 'success' : 'warning');
  }

  async function handleShowDetails() {
    if (valueC === null) {
      await trigger('valueText');
      return;
    }
    if (computedResult === 'fail') haptics.playFeedback('error');
    clearErrors();
    setIsKeypadOpen(false);
  }

  const handleSave = handleSubmit(saveObservation, (errors) => {
    setIsKeypadOpen(errors.valueText !== undefined);
  });
  const saveLabel = correctedRecord ? 'Save correction' : 'Save record';
  const nextLabel = computedResult === 'fail' ? 'Next: add a note' : 'Next';
  const isNextStepNeeded = isKeypadOpen && needsDetails;

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={formState.isDirty}
      title={title}
      subtitle={hasReading ? undefined : hint}
      footer={
        <View style={styles.footer}>
          {isKeypadOpen && !needsDetails && (
            <IconButton
              icon="create-outline"
              variant="outlined"
              accessibilityLabel="Add a note or photo"
              onPress={handleShowDetails}
            />
          )}
          <Button
            label={isNextStepNeeded ? nextLabel : saveLabel}
            onPress={isNextStepNeeded ? handleShowDetails : handleSave}
            style={styles.primaryButton}
          />
        </View>
      }
    >
      {hasReading && (
        <View style={styles.reading}>
          <TemperatureReadout
            text={valueField.value}
            verdict={getVerdict()}
            onEdit={isKeypadOpen ? undefined : () => setIsKeypadOpen(true)}
          />
          <TemperatureGauge valueC={valueC} limits={limits} />
        </View>
      )}
      {isKeypadOpen ? (
        <TemperatureKeypad text={valueField.value} onChange={valueField.onChange} />
      ) : (
        <ObservationDetails
          control={control}
          rules={rules}
          computedResult={computedResult}
          photoLabel={correctedRecord?.photoId ? 'Take a new photo' : 'Add photo'}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  reading: { gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  primaryButton: { flex: 1 },
});
