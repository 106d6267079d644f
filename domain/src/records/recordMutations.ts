import { z } from 'zod';
import {
  DomainError,
  idSchema,
  nameSchema,
  noteSchema,
  temperatureSchema,
  timestampSchema,
} from '../common';
import {
  assertNewRow,
  defineMutation,
  requireRow,
  type HandlerContext,
} from '../mutations/defineMutation';
import { assertFailHasNote, findScheduleRevision, judgeTemperature } from './limits';
import { CHECK_RESULTS, CHECK_TYPES, type SafetyRecord } from './schema';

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
  if (subject.type === 'temperature' && value === null) {
    throw new DomainError('invalid_request', 'A record of type temperature needs a value');
  }
  const result = (value === null ? null : judgeTemperature(value, subject)) ?? chosenResult;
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

export const recordMutations = {
  'record.create': defineMutation({
    payload: observationSchema.extend({
      type: z.enum(CHECK_TYPES),
      target: nameSchema,
      scheduleId: idSchema.nullable(),
      scheduledAt: timestampSchema.nullable(),
      batchId: idSchema.nullable(),
    }),
    listWrittenRows: ({ recordId }) => [{ table: 'records', id: recordId }],
    listReadRows: ({ scheduleId, batchId }, siteId) => [
      { table: 'siteSettings', id: siteId },
      ...(scheduleId ? [{ table: 'schedules' as const, id: scheduleId }] : []),
      ...(batchId ? [{ table: 'batches' as const, id: batchId }] : []),
    ],
    apply(context, payload) {
      const { type, target, scheduleId, batchId } = payload;
      if (batchId !== null) requireRow(context, 'batches', batchId);
      const schedule = scheduleId === null ? null : requireRow(context, 'schedules', scheduleId);
      const revision =
        schedule && (findScheduleRevision(schedule, context.occurredAt) ?? schedule.revisions[0]);
      const subject: RecordSubject = {
        type: schedule?.type ?? type,
        target,
        minC: revision?.minC ?? null,
        maxC: revision?.maxC ?? null,
        scheduleId,
        scheduledAt: schedule && payload.scheduledAt,
        batchId,
        correctsId: null,
        correctionReason: null,
      };
      return { records: [createRecord(context, subject, payload)] };
    },
  }),

  'record.correct': defineMutation({
    payload: observationSchema.extend({
      correctsId: idSchema,
      correctionReason: noteSchema.min(1, 'Say why you are correcting it'),
    }),
    listWrittenRows: ({ recordId }) => [{ table: 'records', id: recordId }],
    listReadRows: ({ correctsId }) => [{ table: 'records', id: correctsId }],
    apply(context, payload) {
      const { correctsId, correctionReason } = payload;
      const original = requireRow(context, 'records', correctsId);
      const subject = { ...original, correctsId, correctionReason };
      return { records: [createRecord(context, subject, payload)] };
    },
  }),
};
