import { z } from 'zod';
import {
  compareKeys,
  DomainError,
  idSchema,
  nameSchema,
  noteSchema,
  temperatureSchema,
  timeOfDaySchema,
  timestampSchema,
} from '../common';
import {
  assertNewRow,
  defineMutation,
  getSiteSettings,
  requireRow,
  type HandlerContext,
} from '../mutations/defineMutation';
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

/**
 * The rules that the author's phone showed. A manager may have changed them before the push.
 * They can save a record from rejection, but never decide its limits, result or check.
 */
const knownRulesSchema = z.object({ revisionId: idSchema, workingDayEnd: timeOfDaySchema });
type KnownRules = z.infer<typeof knownRulesSchema>;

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
function getKnownSchedule(schedule: CheckSchedule, knownRules?: KnownRules): CheckSchedule {
  const index = schedule.revisions.findIndex(({ id }) => id === knownRules?.revisionId);
  return index === -1
    ? schedule
    : { ...schedule, revisions: schedule.revisions.slice(0, index + 1) };
}

/** Returns `null`, for an unscheduled record, when the check was open only by `knownRules`. */
function resolveScheduledAt(
  context: HandlerContext,
  schedule: CheckSchedule,
  scheduledAt: number,
  knownRules?: KnownRules,
): number | null {
  const { zone, occurredAt } = context;
  const rules = getWorkingDayRules(getSiteSettings(context.rows, context.siteId), zone);
  if (isInsideCheckWindow(schedule, scheduledAt, occurredAt, rules)) return scheduledAt;
  const wasOpenForAuthor =
    knownRules &&
    isInsideCheckWindow(getKnownSchedule(schedule, knownRules), scheduledAt, occurredAt, {
      ...rules,
      workingDayEnd: knownRules.workingDayEnd,
    });
  if (wasOpenForAuthor) return null;
  throw new DomainError(
    'outside_check_window',
    `Schedule ${schedule.id} has no check with scheduledAt ${scheduledAt} open at ${occurredAt}`,
  );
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
      knownRules: knownRulesSchema.optional(),
    }),
    listWrittenRows: ({ recordId }) => [{ table: 'records', id: recordId }],
    listReadRows: ({ scheduleId, batchId }, siteId) => [
      { table: 'siteSettings', id: siteId },
      ...(scheduleId ? [{ table: 'schedules' as const, id: scheduleId }] : []),
      ...(batchId ? [{ table: 'batches' as const, id: batchId }] : []),
    ],
    apply(context, payload) {
      const { type, target, value, scheduleId, scheduledAt, batchId, knownRules } = payload;
      const { occurredAt } = context;
      if (batchId !== null) requireRow(context, 'batches', batchId);
      const namedSchedule =
        scheduleId === null ? undefined : requireRow(context, 'schedules', scheduleId);
      const schedule =
        namedSchedule ?? (type === 'temperature' ? findTargetSchedule(context, target) : undefined);
      const subject: RecordSubject = {
        ...(schedule ? getScheduleSubject(schedule, occurredAt) : { type, target, ...NO_LIMITS }),
        scheduleId: schedule?.id ?? null,
        scheduledAt:
          namedSchedule && scheduledAt !== null
            ? resolveScheduledAt(context, namedSchedule, scheduledAt, knownRules)
            : null,
        batchId,
        correctsId: null,
        correctionReason: null,
      };
      const knownLimits = namedSchedule
        ? getScheduleSubject(getKnownSchedule(namedSchedule, knownRules), occurredAt)
        : NO_LIMITS;
      // The author was never asked for a note, and refusing the record would lose the reading.
      const needsDefaultNote = payload.note === '' && isUnforeseenFail(value, subject, knownLimits);
      const note = needsDefaultNote ? LIMITS_CHANGED_NOTE : payload.note;
      return { records: [createRecord(context, subject, { ...payload, note })] };
    },
  }),

  'record.correct': defineMutation({
    payload: observationSchema.extend({
      correctsId: idSchema,
      correctionReason: correctionReasonSchema,
    }),
    listWrittenRows: ({ recordId }) => [{ table: 'records', id: recordId }],
    listReadRows: ({ correctsId }) => [{ table: 'records', id: correctsId }],
    apply(context, payload) {
      const { correctsId, correctionReason } = payload;
      const corrected = requireRow(context, 'records', correctsId);
      // Every correction points to the original, so that no reader has to follow a chain.
      const originalId = corrected.correctsId ?? corrected.id;
      const subject = { ...corrected, correctsId: originalId, correctionReason };
      return { records: [createRecord(context, subject, payload)] };
    },
  }),
};
