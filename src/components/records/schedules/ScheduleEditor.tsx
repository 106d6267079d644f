import { zodResolver } from '@hookform/resolvers/zod';
import {
  areLimitsOrdered,
  CHECK_TYPES,
  generateId,
  getLatestRevision,
  NO_LIMITS,
  scheduleFieldsSchema,
  TEMPERATURE_PRESETS,
  type CheckSchedule,
  type CheckType,
  type MutationIntent,
} from '@lidmark/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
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
import { CheckTypeChips } from '../CheckTypeChips';
import { RECORD_TYPE_TEXT } from '../recordText';
import { LimitsField } from './LimitsField';
import { WEEKDAY_NAMES } from './scheduleText';
import { TimesOfDayField } from './TimesOfDayField';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: index, label }));

const scheduleFormSchema = scheduleFieldsSchema
  .pick({ target: true, timesOfDay: true, weekdays: true })
  .extend({
    type: z.enum(CHECK_TYPES),
    limits: scheduleFieldsSchema
      .pick({ minC: true, maxC: true })
      .refine(areLimitsOrdered, 'The lowest can’t be above the highest'),
  });
type ScheduleForm = z.infer<typeof scheduleFormSchema>;

function getInitialValues(schedule: CheckSchedule | undefined, type: CheckType): ScheduleForm {
  if (!schedule) {
    const weekdays = WEEKDAY_OPTIONS.map(({ value }) => value);
    return {
      type,
      target: '',
      timesOfDay: ['08:00'],
      weekdays,
      limits: TEMPERATURE_PRESETS.fridge,
    };
  }
  const { target, timesOfDay, weekdays, minC, maxC } = getLatestRevision(schedule);
  return { type: schedule.type, target, timesOfDay, weekdays, limits: { minC, maxC } };
}

function buildCreateIntent({ type, limits, ...fields }: ScheduleForm): MutationIntent {
  const applicableLimits = type === 'temperature' ? limits : NO_LIMITS;
  return {
    type: 'schedule.create',
    payload: {
      scheduleId: generateId(),
      type,
      fields: { ...fields, ...applicableLimits, archived: false },
    },
  };
}

/** Sends only what the user changed, so that a stale form cannot undo a colleague's edit. */
function buildUpdateIntent(
  scheduleId: string,
  { target, timesOfDay, weekdays, limits }: ScheduleForm,
  initialValues: ScheduleForm,
): MutationIntent {
  const hasSameLimits =
    limits.minC === initialValues.limits.minC && limits.maxC === initialValues.limits.maxC;
  const changes = {
    ...(target !== initialValues.target && { target }),
    ...(timesOfDay.join() !== initialValues.timesOfDay.join() && { timesOfDay }),
    ...(weekdays.join() !== initialValues.weekdays.join() && { weekdays }),
    ...(!hasSameLimits && limits),
  };
  return { type: 'schedule.update', payload: { scheduleId, changes } };
}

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
    if (!schedule) await saveAndLeave(buildCreateIntent(values), `${values.target} is scheduled`);
    else if (!formState.isDirty) navigateBack();
    else
      await saveAndLeave(buildUpdateIntent(schedule.id, values, initialValues), 'Schedule saved');
  }

  function buildArchiveIntent(scheduleId: string, archived: boolean): MutationIntent {
    return { type: 'schedule.update', payload: { scheduleId, changes: { archived } } };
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
      {!schedule && (
        <FormField control={control} name="type">
          {({ value, onChange }) => <CheckTypeChips value={value} onChange={onChange} />}
        </FormField>
      )}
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
