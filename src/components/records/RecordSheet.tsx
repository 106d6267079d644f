import {
  formatTemperature,
  formatTemperatureLimits,
  getScheduleSubject,
  getSiteTimeOfDay,
  NO_LIMITS,
} from '@lidmark/domain';
import { useServices } from '../../hooks/useAppRuntime';
import { useRow } from '../../hooks/useRows';
import { useSaveRecord, type Observation, type RecordSubject } from '../../hooks/useSaveRecord';
import { useSite } from '../../hooks/useSession';
import { showToast } from '../../utils/showToast';
import { ObservationSheet } from './ObservationSheet';
import type { ObservationOutput } from './observationForm';
import { joinDetails, RECORD_TYPE_TEXT } from './recordText';

interface RecordSheetProps {
  subject: RecordSubject;
  onSaved: () => void;
  onClose: () => void;
}

/** Logs a scheduled check or an unscheduled record. */
export function RecordSheet({ subject, onSaved, onClose }: RecordSheetProps) {
  const { type, target, scheduleId, scheduledAt } = subject;
  const site = useSite();
  const services = useServices();
  const { createRecord } = useSaveRecord();
  const schedule = useRow('schedules', scheduleId);
  const limits = schedule ? getScheduleSubject(schedule, services.getCurrentTime()) : NO_LIMITS;
  const hint = joinDetails(
    scheduledAt === null ? 'Extra check' : `Due ${getSiteTimeOfDay(scheduledAt, site)}`,
    formatTemperatureLimits(limits, site.temperatureUnit),
  );

  // One line, because on a small phone a taller toast covers the title of the next check.
  function describeSaved({ value, result }: Observation): string {
    if (result === 'fail') return `${target}: fail saved`;
    if (value === null) return `${target} saved`;
    return `${target}: ${formatTemperature(value, site.temperatureUnit)}`;
  }

  async function handleSave({ correctionReason, ...observation }: ObservationOutput) {
    if (!(await createRecord(subject, observation))) return false;
    showToast({ message: describeSaved(observation) });
    onSaved();
    return true;
  }

  return (
    <ObservationSheet
      title={target}
      hint={scheduleId === null ? RECORD_TYPE_TEXT[type].name : hint}
      type={type}
      limits={limits}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}
