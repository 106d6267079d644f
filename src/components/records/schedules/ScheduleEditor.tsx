import { zodResolver } from '@hookform/resolvers/zod';
import {
  getLatestRevision,
  type CheckSchedule,
  type CheckType,
  type MutationIntent,
} from '@lidmark/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from '../../../hooks/useDispatch';
import { showToast } from '../../../utils/showToast';
import {
  AlertBanner,
  Button,
  ConfirmSheet,
  FormField,
  FormTextField,
  MultiChipGroup,
  navigateBack,
  ScreenLayout,
  useUnsavedChangesGuard,
} from '../../ui';
import { CheckTypeField } from '../CheckTypeField';
import { RECORD_TYPE_TEXT } from '../recordText';
import { LimitsField } from './LimitsField';
import {
  buildArchiveIntent,
  buildCreateIntent,
  buildUpdateIntent,
  getInitialValues,
  scheduleFormSchema,
  type ScheduleForm,
} from './scheduleForm';
import { WEEKDAY_NAMES } from './scheduleText';
import { TimesOfDayField } from './TimesOfDayField';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: index, label }));

interface ScheduleEditorProps {
  /** Omitted for a new schedule. */
  schedule?: CheckSchedule;
  initialType?: CheckType;
}

export function ScheduleEditor({ schedule, initialType = 'temperature' }: ScheduleEditorProps) {
  const dispatch = useDispatch();
  const [initialValues] = useState(() => getInitialValues(schedule, initialType));
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: initialValues,
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const type = useWatch({ control, name: 'type' });
  const { name: typeName, targetLabel, targetExample } = RECORD_TYPE_TEXT[type];
  const isStopped = schedule !== undefined && getLatestRevision(schedule).archived;

  async function saveAndLeave(intent: MutationIntent, message: string) {
    if (!(await dispatch(intent))) return;
    // The screen stays mounted during the transition, in which a second tap would save again.
    setIsSaved(true);
    setIsConfirmingStop(false);
    showToast({ message });
    allowLeaving();
    navigateBack();
  }

  async function saveSchedule(values: ScheduleForm) {
    if (!schedule) return saveAndLeave(buildCreateIntent(values), `${values.target} is scheduled`);
    if (!formState.isDirty) return navigateBack();
    return saveAndLeave(buildUpdateIntent(schedule.id, values, initialValues), 'Schedule saved');
  }

  return (
    <ScreenLayout
      title={schedule ? 'Edit check' : 'New check'}
      subtitle={schedule && typeName}
      footer={<Button label="Save check" isBusy={isSaved} onPress={handleSubmit(saveSchedule)} />}
    >
      {isStopped && (
        <AlertBanner
          tone="neutral"
          title="This check is stopped"
          message="It is not on the checklist."
          action={{
            label: 'Start it again',
            onPress: () => dispatch(buildArchiveIntent(schedule.id, false)),
          }}
        />
      )}
      {!schedule && <CheckTypeField control={control} name="type" />}
      <FormTextField
        control={control}
        name="target"
        label={targetLabel}
        placeholder={targetExample}
      />
      {type === 'temperature' && (
        <FormField control={control} name="limits" label="Limits">
          {({ value, onChange }) => <LimitsField limits={value} onChange={onChange} />}
        </FormField>
      )}
      <FormField
        control={control}
        name="timesOfDay"
        label="Times"
        hint="A check opens an hour before its time and is overdue 30 minutes after it. Times that have already passed today start tomorrow."
      >
        {({ value, onChange }) => <TimesOfDayField times={value} onChange={onChange} />}
      </FormField>
      <FormField control={control} name="weekdays" label="Days">
        {({ value, onChange }) => (
          <MultiChipGroup
            accessibilityLabel="Days"
            options={WEEKDAY_OPTIONS}
            values={value}
            onChange={(weekdays) => onChange(weekdays.sort())}
          />
        )}
      </FormField>
      {schedule && !isStopped && (
        <Button
          label="Stop this check"
          variant="danger"
          onPress={() => setIsConfirmingStop(true)}
        />
      )}
      {schedule && (
        <ConfirmSheet
          isOpen={isConfirmingStop}
          onClose={() => setIsConfirmingStop(false)}
          title="Stop this check?"
          message="Its later times leave the checklist. Times that have passed and its records stay as they are."
          confirmLabel="Stop check"
          isDestructive
          onConfirm={() => saveAndLeave(buildArchiveIntent(schedule.id, true), 'Check stopped')}
        />
      )}
      {discardSheet}
    </ScreenLayout>
  );
}
