import { z } from 'zod';
import { assertManager } from '../accounts/permissions';
import { DomainError, idSchema } from '../common';
import {
  assertNewRow,
  defineMutation,
  getSiteSettings,
  requireRow,
  type HandlerContext,
} from '../mutations/defineMutation';
import { deferLateRevision } from './lateRevisions';
import { areLimitsOrdered, getLatestRevision } from './limits';
import {
  CHECK_TYPES,
  scheduleFieldsSchema,
  type ScheduleFields,
  type ScheduleRevision,
} from './schema';
import { getWorkingDayRules } from './workingDay';

function createRevision(
  id: string,
  effectiveFrom: number,
  fields: ScheduleFields,
): ScheduleRevision {
  const { minC, maxC } = fields;
  if (!areLimitsOrdered(fields)) {
    throw new DomainError('invalid_request', `minC ${minC} is greater than maxC ${maxC}`);
  }
  return {
    ...fields,
    id,
    effectiveFrom,
    timesOfDay: [...new Set(fields.timesOfDay)].sort(),
    weekdays: [...new Set(fields.weekdays)].sort(),
  };
}

function requireLatestRevision(context: HandlerContext, scheduleId: string): ScheduleRevision {
  const schedule = requireRow(context, 'schedules', scheduleId);
  if (schedule.revisions.some((revision) => revision.id === context.mutationId)) {
    throw new DomainError('already_exists', `Revision ${context.mutationId} already exists`);
  }
  return getLatestRevision(schedule);
}

export const scheduleMutations = {
  'schedule.create': defineMutation({
    payload: z.object({
      scheduleId: idSchema,
      type: z.enum(CHECK_TYPES),
      fields: scheduleFieldsSchema,
    }),
    listWrittenRows: ({ scheduleId }) => [{ table: 'schedules', id: scheduleId }],
    apply(context, { scheduleId, type, fields }) {
      const { actor, mutationId, occurredAt, siteId, now } = context;
      assertManager(actor);
      assertNewRow(context, 'schedules', scheduleId);
      const revisions = [createRevision(mutationId, occurredAt, fields)];
      return { schedules: [{ id: scheduleId, siteId, type, revisions, updatedAt: now }] };
    },
  }),

  'schedule.update': defineMutation({
    payload: z.object({ scheduleId: idSchema, changes: scheduleFieldsSchema.partial() }),
    listWrittenRows: ({ scheduleId }) => [{ table: 'schedules', id: scheduleId }],
    listReadRows: (_payload, siteId) => [{ table: 'siteSettings', id: siteId }],
    apply(context, { scheduleId, changes }) {
      const { actor, mutationId, occurredAt, rows, siteId, zone, now } = context;
      assertManager(actor);
      const schedule = requireRow(context, 'schedules', scheduleId);
      const { editedAt: previousEditedAt, ...previous } = requireLatestRevision(
        context,
        scheduleId,
      );
      const editedAt = Math.max(occurredAt, (previousEditedAt ?? previous.effectiveFrom) + 1);
      const revision = deferLateRevision(
        createRevision(mutationId, editedAt, { ...previous, ...changes }),
        now,
        getWorkingDayRules(getSiteSettings(rows, siteId), zone),
      );
      const revisions = [...schedule.revisions, revision];
      return { schedules: [{ ...schedule, revisions, updatedAt: now }] };
    },
  }),
};
