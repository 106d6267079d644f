import { zodResolver } from '@hookform/resolvers/zod';
import {
  CHECK_TYPES,
  getLatestRevision,
  isCheckOpen,
  listKnownTargets,
  listTargetSchedules,
  nameSchema,
  type CheckType,
} from '@lidmark/domain';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCurrentDayLog } from '../../hooks/useDayLog';
import { useRows } from '../../hooks/useRows';
import type { RecordSubject } from '../../hooks/useSaveRecord';
import { Button, ChipGroup, FormSheet, FormTextField } from '../ui';
import { CheckTypeField } from './CheckTypeField';
import { RecordSheet } from './RecordSheet';
import { RECORD_TYPE_TEXT } from './recordText';

const SUGGESTION_COUNT = 12;

const subjectFormSchema = z.object({ type: z.enum(CHECK_TYPES), target: nameSchema });

interface NewRecordSheetProps {
  initialType: CheckType;
  onSaved: (type: CheckType) => void;
  onClose: () => void;
}

/** Asks what the record is about, then hands over to `RecordSheet`. */
export function NewRecordSheet({ initialType, onSaved, onClose }: NewRecordSheetProps) {
  const schedules = useRows('schedules');
  const records = useRows('records');
  const { checks } = useCurrentDayLog();
  const [subject, setSubject] = useState<RecordSubject | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(subjectFormSchema),
    defaultValues: { type: initialType, target: '' },
  });
  const type = useWatch({ control, name: 'type' });
  const knownTargets = useMemo(
    () => listKnownTargets(schedules.values(), records.values(), type).slice(0, SUGGESTION_COUNT),
    [schedules, records, type],
  );

  /** A known target brings its limits, and the record counts for its open check if it has one. */
  function selectTarget(target: string) {
    const targetSchedules = listTargetSchedules(schedules.values(), type, target);
    const openCheck = checks.find(
      (check) => isCheckOpen(check) && targetSchedules.some(({ id }) => id === check.scheduleId),
    );
    const [schedule] = targetSchedules;
    setSubject(
      openCheck ?? {
        type,
        target: schedule ? getLatestRevision(schedule).target : target,
        scheduleId: schedule?.id ?? null,
        scheduledAt: null,
      },
    );
  }

  if (subject) {
    return <RecordSheet subject={subject} onSaved={() => onSaved(type)} onClose={onClose} />;
  }

  const { targetLabel, targetExample } = RECORD_TYPE_TEXT[type];
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={formState.dirtyFields.target}
      title="New record"
      footer={<Button label="Next" onPress={handleSubmit(({ target }) => selectTarget(target))} />}
    >
      <CheckTypeField control={control} name="type" />
      <FormTextField
        control={control}
        name="target"
        label={targetLabel}
        placeholder={knownTargets.length > 0 ? 'Type a name, or tap one below' : targetExample}
      />
      {knownTargets.length > 0 && (
        <ChipGroup
          accessibilityLabel="Used before"
          options={knownTargets.map((target) => ({ value: target, label: target }))}
          value={null}
          onChange={selectTarget}
        />
      )}
    </FormSheet>
  );
}
