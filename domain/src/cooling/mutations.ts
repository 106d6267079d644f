import { z } from 'zod';
import { compareByTimeAndId } from '../batches/foldEvents';
import {
  DAY_MS,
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
import { COOLING_RULES, TEMPERATURE_UNITS, type CoolingRule } from '../sites/schema';
import { createCoolingRecord, getCoolingRecordId } from './coolingRecord';
import { getFinalCoolingLimit, judgeCooling } from './rules';
import type { CoolingLog, CoolingReading } from './schema';

/** How long after a change of rule an offline phone may still start a log under the old one. */
const PREVIOUS_RULE_GRACE_MS = DAY_MS;

/** `knownRule` applies only when it was the site's rule, so a phone cannot choose an easier one. */
function resolveCoolingRule(context: HandlerContext, knownRule?: CoolingRule): CoolingRule {
  const { coolingRule, previousCoolingRule } = getSiteSettings(context.rows, context.siteId);
  const isKnownRuleRecent =
    previousCoolingRule !== null &&
    previousCoolingRule.rule === knownRule &&
    context.occurredAt < previousCoolingRule.replacedAt + PREVIOUS_RULE_GRACE_MS;
  return isKnownRuleRecent ? previousCoolingRule.rule : coolingRule;
}

function createReading(context: HandlerContext, valueC: number, note: string): CoolingReading {
  return { id: context.mutationId, valueC, note, userId: context.actor.id, at: context.occurredAt };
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
      /** The unit in which the author's phone showed that rule. */
      temperatureUnit: z.enum(TEMPERATURE_UNITS).optional(),
    }),
    listWrittenRows: ({ logId }) => [{ table: 'coolingLogs', id: logId }],
    listReadRows: ({ batchId }, siteId) => [
      { table: 'siteSettings', id: siteId },
      ...(batchId ? [{ table: 'batches' as const, id: batchId }] : []),
    ],
    apply(context, { logId, batchId, name, valueC, knownRule, temperatureUnit = 'C' }) {
      assertNewRow(context, 'coolingLogs', logId);
      if (batchId !== null) requireRow(context, 'batches', batchId);
      const rule = resolveCoolingRule(context, knownRule);
      if (valueC <= getFinalCoolingLimit(rule)) {
        throw new DomainError('invalid_request', `valueC ${valueC} already meets rule ${rule}`);
      }
      const log: CoolingLog = {
        id: logId,
        siteId: context.siteId,
        batchId,
        name,
        rule,
        temperatureUnit,
        startedAt: context.occurredAt,
        readings: [createReading(context, valueC, '')],
        result: null,
        finishedAt: null,
        latestCorrection: null,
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
