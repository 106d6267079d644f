import {
  findCoolingLog,
  generateId,
  getLatestRevision,
  type CheckResult,
  type CheckType,
  type MutationIntent,
  type ResolvedRecord,
} from '@lidmark/domain';
import type { CapturedPhoto } from '../services/device/interfaces';
import { runAction } from '../utils/runAction';
import { useAppRuntime } from './useAppRuntime';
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
  const coolingLogs = useRows('coolingLogs');

  function saveWithPhoto(
    photo: CapturedPhoto | null,
    buildIntent: (photoId: string | null) => MutationIntent,
  ): Promise<boolean> {
    return runAction(async () => {
      const photoId =
        photo && (await runtime.photoUploads.enqueuePhoto(photo, { siteId, userId: actor.id }));
      await runtime.dispatcher.dispatchMutations({ actor, siteId }, [buildIntent(photoId)]);
    });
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
        scheduledAt,
        batchId: null,
        knownRevisionId: schedule && getLatestRevision(schedule).id,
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
        correctsId: latest.id,
        correctionReason,
        photoId: photoId ?? latest.photoId,
        coolingLogId: findCoolingLog(coolingLogs.values(), original)?.id,
      },
    }));
  }

  return { createRecord, correctRecord };
}
