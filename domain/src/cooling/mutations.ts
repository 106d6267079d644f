import { z } from 'zod';
import { compareByTimeAndId } from '../batches/foldEvents';
import {
  deriveId,
  DomainError,
  idSchema,
  nameSchema,
  noteSchema,
  temperatureSchema,
} from '../common';
import {
  assertNewRow,
  defineMutation,
  getSiteSettings,
  requireRow,
  type HandlerContext,
} from '../mutations/defineMutation';
import { assertFailHasNote } from '../records/limits';
import type { CheckResult, SafetyRecord } from '../records/schema';
import { COOLING_RULES } from '../sites/schema';
import { judgeCooling } from './rules';
import type { CoolingLog, CoolingReading } from './schema';

export function getCoolingRecordId(logId: string): string {
  return deriveId(logId, 'record');
}

function createReading(context: HandlerContext, valueC: number, note: string): CoolingReading {
  return { id: context.mutationId, valueC, note, userId: context.actor.id, at: context.occurredAt };
}

function createCoolingRecord(
  log: CoolingLog,
  reading: CoolingReading,
  result: CheckResult,
): SafetyRecord {
  return {
    id: getCoolingRecordId(log.id),
    siteId: log.siteId,
    type: 'cooling',
    target: log.name,
    value: reading.valueC,
    // The result depends on time too, so it cannot be expressed as temperature limits.
    minC: null,
    maxC: null,
    result,
    note: reading.note,
    photoId: null,
    scheduleId: null,
    scheduledAt: null,
    batchId: log.batchId,
    correctsId: null,
    correctionReason: null,
    userId: reading.userId,
    at: reading.at,
    updatedAt: log.updatedAt,
  };
}

export const coolingMutations = {
  'cooling.start': defineMutation({
    payload: z.object({
      logId: idSchema,
      batchId: idSchema.nullable(),
      name: nameSchema,
      valueC: temperatureSchema,
      /** The rule that the author's phone showed, so that a later change cannot refuse a reading. */
      knownRule: z.enum(COOLING_RULES).optional(),
    }),
    listWrittenRows: ({ logId }) => [{ table: 'coolingLogs', id: logId }],
    listReadRows: ({ batchId }, siteId) => [
      { table: 'siteSettings', id: siteId },
      ...(batchId ? [{ table: 'batches' as const, id: batchId }] : []),
    ],
    apply(context, { logId, batchId, name, valueC, knownRule }) {
      assertNewRow(context, 'coolingLogs', logId);
      if (batchId !== null) requireRow(context, 'batches', batchId);
      const log: CoolingLog = {
        id: logId,
        siteId: context.siteId,
        batchId,
        name,
        rule: knownRule ?? getSiteSettings(context.rows, context.siteId).coolingRule,
        startedAt: context.occurredAt,
        readings: [createReading(context, valueC, '')],
        result: null,
        finishedAt: null,
        updatedAt: context.now,
      };
      return { coolingLogs: [log] };
    },
  }),

  'cooling.addReading': defineMutation({
    payload: z.object({
      logId: idSchema,
      valueC: temperatureSchema,
      note: noteSchema,
      /** Ends the log now, as a fail unless the reading meets the rule. */
      isFinal: z.boolean(),
    }),
    listWrittenRows: ({ logId }) => [
      { table: 'coolingLogs', id: logId },
      { table: 'records', id: getCoolingRecordId(logId) },
    ],
    apply(context, { logId, valueC, note, isFinal }) {
      const previousLog = requireRow(context, 'coolingLogs', logId);
      if (previousLog.readings.some(({ id }) => id === context.mutationId)) {
        throw new DomainError('already_exists', `Reading ${context.mutationId} already exists`);
      }
      const reading = createReading(context, valueC, note);
      const readings = [...previousLog.readings, reading].sort(compareByTimeAndId);
      const log = { ...previousLog, readings, updatedAt: context.now };
      // Records are append-only, so a reading that arrives after the result does not change it.
      if (log.result !== null) return { coolingLogs: [log] };

      const result = judgeCooling(log, reading.at) ?? (isFinal ? 'fail' : null);
      if (result === null) return { coolingLogs: [log] };
      assertFailHasNote(result, note);
      assertNewRow(context, 'records', getCoolingRecordId(logId));
      return {
        coolingLogs: [{ ...log, result, finishedAt: reading.at }],
        records: [createCoolingRecord(log, reading, result)],
      };
    },
  }),
};
