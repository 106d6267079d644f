import { z } from 'zod';
import {
  compareKeys,
  DomainError,
  idSchema,
  nameSchema,
  noteSchema,
  temperatureSchema,
  timestampSchema,
} from '../common';
import { applyCoolingCorrection, getCoolingRecordId } from '../cooling/coolingRecord';
import {
  assertNewRow,
  defineMutation,
  getSiteSettings,
  requireRow,
  type HandlerContext,
} from '../mutations/defineMutation';
import { getOriginalRecordId } from './corrections';
import { restoreFollowedRevision } from './lateRevisions';
import {
  assertFailHasNote,
  findScheduleRevision,
  getScheduleSubject,
  isReadingRequired,
  judgeReading,
  judgeTemperature,
  NO_LIMITS,
  type TemperatureLimits,
} from './limits';
import { isInsideCheckWindow } from './occurrences';
import {
  CHECK_RESULTS,
  CHECK_TYPES,
  correctionReasonSchema,
  type CheckSchedule,
  type SafetyRecord,
} from './schema';
import { listTargetSchedules } from './targets';
import { getWorkingDayRules } from './workingDay';

const LIMITS_CHANGED_NOTE = 'The limits were changed while this phone was offline.';

const observationSchema = z.object({
  recordId: idSchema,
  value: temperatureSchema.nullable(),
  /** Ignored when the record has a value and limits, which decide the result. */
  result: z.enum(CHECK_RESULTS),
  note: noteSchema,
  photoId: idSchema.nullable(),
});

type RecordSubject = Omit<
  SafetyRecord,
  'id' | 'siteId' | 'value' | 'result' | 'note' | 'photoId' | 'userId' | 'at' | 'updatedAt'
>;

function createRecord(
  context: HandlerContext,
  subject: RecordSubject,
  { recordId, value, result: chosenResult, note, photoId }: z.infer<typeof observationSchema>,
): SafetyRecord {
  assertNewRow(context, 'records', recordId);
  if (isReadingRequired(subject.type) && value === null) {
    throw new DomainError('invalid_request', `A record of type ${subject.type} needs a value`);
  }
  const result = judgeReading(subject.type, value, subject) ?? chosenResult;
  assertFailHasNote(result, note);
  return {
    ...subject,
    id: recordId,
    siteId: context.siteId,
    value,
    result,
    note,
    photoId,
    userId: context.actor.id,
    at: context.occurredAt,
    updatedAt: context.now,
  };
}

/** A reading of a scheduled target is judged by its limits even when the payload names no schedule. */
function findTargetSchedule(context: HandlerContext, target: string): CheckSchedule | undefined {
  const { rows, siteId, occurredAt } = context;
  return listTargetSchedules(rows.schedules.values(), 'temperature', target)
    .filter((schedule) => schedule.siteId === siteId && findScheduleRevision(schedule, occurredAt))
    .sort((left, right) => compareKeys(left.id, right.id))[0];
}

/** Returns `schedule` without the revisions that came after the author's. */
function getKnownSchedule(schedule: CheckSchedule, knownRevisionId?: string): CheckSchedule {
  const index = schedule.revisions.findIndex(({ id }) => id === knownRevisionId);
  return index === -1
    ? schedule
    : { ...schedule, revisions: schedule.revisions.slice(0, index + 1) };
}

/**
 * Returns `null` unless the check is open. A closed window, an edit on another phone or a wrong
 * clock then gives an unscheduled record: the reading is kept, and the check stays not done.
 */
function resolveScheduledAt(
  { rows, siteId, zone, occurredAt }: HandlerContext,
  schedule: CheckSchedule | undefined,
  scheduledAt: number | null,
): number | null {
  if (!schedule || scheduledAt === null) return null;
  const rules = getWorkingDayRules(getSiteSettings(rows, siteId), zone);
  return isInsideCheckWindow(schedule, scheduledAt, occurredAt, rules) ? scheduledAt : null;
}

/** True when `value` fails the limits in force but not those that the author saw. */
function isUnforeseenFail(
  value: number | null,
  limits: TemperatureLimits,
  knownLimits: TemperatureLimits,
): boolean {
  return (
    value !== null &&
    judgeTemperature(value, limits) === 'fail' &&
    judgeTemperature(value, knownLimits) !== 'fail'
  );
}

export const recordMutations = {
  'record.create': defineMutation({
    payload: observationSchema.extend({
      type: z.enum(CHECK_TYPES),
      target: nameSchema,
      scheduleId: idSchema.nullable(),
      scheduledAt: timestampSchema.nullable(),
      batchId: idSchema.nullable(),
      /** The newest revision that the author's phone showed. */
      knownRevisionId: idSchema.optional(),
    }),
    // The schedule is left out, or one waiting record would hold up everyone's checks of it.
    listWrittenRows: ({ recordId }) => [{ table: 'records', id: recordId }],
    listReadRows: ({ scheduleId, batchId }, siteId) => [
      { table: 'siteSettings', id: siteId },
      ...(scheduleId ? [{ table: 'schedules' as const, id: scheduleId }] : []),
      ...(batchId ? [{ table: 'batches' as const, id: batchId }] : []),
    ],
    apply(context, payload) {
      const { type, target, value, scheduleId, scheduledAt, batchId, knownRevisionId } = payload;
      const { occurredAt } = context;
      if (batchId !== null) requireRow(context, 'batches', batchId);
      const storedSchedule =
        scheduleId === null ? undefined : requireRow(context, 'schedules', scheduleId);
      const namedSchedule =
        storedSchedule && restoreFollowedRevision(storedSchedule, knownRevisionId, occurredAt);
      const schedule =
        namedSchedule ?? (type === 'temperature' ? findTargetSchedule(context, target) : undefined);
      const subject: RecordSubject = {
        ...(schedule ? getScheduleSubject(schedule, occurredAt) : { type, target, ...NO_LIMITS }),
        scheduleId: schedule?.id ?? null,
        scheduledAt: resolveScheduledAt(context, namedSchedule, scheduledAt),
        batchId,
        correctsId: null,
        correctionReason: null,
      };
      const knownLimits = namedSchedule
        ? getScheduleSubject(getKnownSchedule(namedSchedule, knownRevisionId), occurredAt)
        : NO_LIMITS;
      // The author was never asked for a note, and refusing the record would lose the reading.
      const needsDefaultNote = payload.note === '' && isUnforeseenFail(value, subject, knownLimits);
      const note = needsDefaultNote ? LIMITS_CHANGED_NOTE : payload.note;
      const records = [createRecord(context, subject, { ...payload, note })];
      if (!namedSchedule || namedSchedule === storedSchedule) return { records };
      return { records, schedules: [{ ...namedSchedule, updatedAt: context.now }] };
    },
  }),

  'record.correct': defineMutation({
    payload: observationSchema.extend({
      correctsId: idSchema,
      correctionReason: correctionReasonSchema,
      /** Required for a cooling record, whose log takes the corrected result. */
      coolingLogId: idSchema.optional(),
    }),
    listWrittenRows: ({ recordId, coolingLogId }) => [
      { table: 'records', id: recordId },
      ...(coolingLogId ? [{ table: 'coolingLogs' as const, id: coolingLogId }] : []),
    ],
    listReadRows: ({ correctsId }) => [{ table: 'records', id: correctsId }],
    apply(context, payload) {
      const { correctsId, correctionReason, coolingLogId } = payload;
      const corrected = requireRow(context, 'records', correctsId);
      // Every correction points to the original, so that no reader has to follow a chain.
      const originalId = getOriginalRecordId(corrected);
      const subject = { ...corrected, correctsId: originalId, correctionReason };
      // A slow clock must not order a correction before the version that it replaces.
      const occurredAt = Math.max(context.occurredAt, corrected.at + 1);
      const correction = createRecord({ ...context, occurredAt }, subject, payload);
      if (corrected.type !== 'cooling') return { records: [correction] };

      if (!coolingLogId || getCoolingRecordId(coolingLogId) !== originalId) {
        throw new DomainError(
          'invalid_request',
          `coolingLogId ${coolingLogId} is not the log of record ${originalId}`,
        );
      }
      const log = requireRow(context, 'coolingLogs', coolingLogId);
      return { records: [correction], coolingLogs: [applyCoolingCorrection(log, correction)] };
    },
  }),
};
