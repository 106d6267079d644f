import {
  generateId,
  getLatestRevision,
  isInsideCheckWindow,
  type CheckResult,
  type CheckSchedule,
  type CheckType,
  type MutationIntent,
  type ResolvedRecord,
} from '@lidmark/domain';
import type { CapturedPhoto } from '../services/device/interfaces';
import { enqueuePhoto } from '../stores/photoUploads';
import { runAction } from '../utils/runAction';
import { useAppRuntime } from './useAppRuntime';
import { useWorkingDayRules } from './useDayLog';
import { useRows } from './useRows';
import { useSite, useUser } from './useSession';

/** What a new record is about. */
export interface RecordSubject {
  type: CheckType;
  target: string;
  /** Supplies the limits. */
  scheduleId: string | null;
  scheduledAt: number | null;
}

export interface Observation {
  value: number | null;
  result: CheckResult;
  note: string;
  photo: CapturedPhoto | null;
}

/** Each function resolves to true once the record is stored, or shows why it is not. */
export function useSaveRecord() {
  const runtime = useAppRuntime();
  const actor = useUser();
  const siteId = useSite().id;
  const schedules = useRows('schedules');
  const rules = useWorkingDayRules();

  function saveWithPhoto(
    photo: CapturedPhoto | null,
    buildIntent: (photoId: string | null) => MutationIntent,
  ): Promise<boolean> {
    return runAction(async () => {
      const photoId = photo && (await enqueuePhoto(runtime, photo, { siteId, userId: actor.id }));
      await runtime.dispatcher.dispatchMutations({ actor, siteId }, [buildIntent(photoId)]);
    });
  }

  /** A check that closed while its form was open is saved as an unscheduled record. */
  function getOpenScheduledAt(schedule: CheckSchedule | undefined, scheduledAt: number | null) {
    if (!schedule || scheduledAt === null) return null;
    const now = runtime.services.getCurrentTime();
    return isInsideCheckWindow(schedule, scheduledAt, now, rules) ? scheduledAt : null;
  }

  function createRecord(subject: RecordSubject, { photo, ...observation }: Observation) {
    const { type, target, scheduleId, scheduledAt } = subject;
    const schedule = scheduleId === null ? undefined : schedules.get(scheduleId);
    return saveWithPhoto(photo, (photoId) => ({
      type: 'record.create',
      payload: {
        ...observation,
        recordId: generateId(),
        type,
        target,
        photoId,
        scheduleId,
        scheduledAt: getOpenScheduledAt(schedule, scheduledAt),
        batchId: null,
        knownRules: schedule
          ? { revisionId: getLatestRevision(schedule).id, workingDayEnd: rules.workingDayEnd }
          : undefined,
      },
    }));
  }

  function correctRecord(
    { original, latest }: ResolvedRecord,
    { photo, ...observation }: Observation,
    correctionReason: string,
  ) {
    return saveWithPhoto(photo, (photoId) => ({
      type: 'record.correct',
      payload: {
        ...observation,
        recordId: generateId(),
        correctsId: original.id,
        correctionReason,
        photoId: photoId ?? latest.photoId,
      },
    }));
  }

  return { createRecord, correctRecord };
}
