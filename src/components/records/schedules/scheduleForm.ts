import {
  areLimitsOrdered,
  CHECK_TYPES,
  generateId,
  getLatestRevision,
  NO_LIMITS,
  scheduleFieldsSchema,
  TEMPERATURE_PRESETS,
  type CheckSchedule,
  type CheckType,
  type MutationIntent,
} from '@lidmark/domain';
import { z } from 'zod';
import { WEEKDAY_NAMES } from './scheduleText';

export const scheduleFormSchema = scheduleFieldsSchema
  .pick({ target: true, timesOfDay: true, weekdays: true })
  .extend({
    type: z.enum(CHECK_TYPES),
    limits: scheduleFieldsSchema.pick({ minC: true, maxC: true }),
  })
  // The other types hide the limits, so an error there would block saving unseen.
  .refine(({ type, limits }) => type !== 'temperature' || areLimitsOrdered(limits), {
    path: ['limits'],
    message: 'The lowest can’t be above the highest',
  });
export type ScheduleForm = z.infer<typeof scheduleFormSchema>;

export function getInitialValues(
  schedule: CheckSchedule | undefined,
  type: CheckType,
): ScheduleForm {
  if (!schedule) {
    const weekdays = [...WEEKDAY_NAMES.keys()];
    return {
      type,
      target: '',
      timesOfDay: ['08:00'],
      weekdays,
      limits: TEMPERATURE_PRESETS.fridge,
    };
  }
  const { target, timesOfDay, weekdays, minC, maxC } = getLatestRevision(schedule);
  return { type: schedule.type, target, timesOfDay, weekdays, limits: { minC, maxC } };
}

export function buildCreateIntent({ type, limits, ...fields }: ScheduleForm): MutationIntent {
  const applicableLimits = type === 'temperature' ? limits : NO_LIMITS;
  return {
    type: 'schedule.create',
    payload: {
      scheduleId: generateId(),
      type,
      fields: { ...fields, ...applicableLimits, archived: false },
    },
  };
}

/** Sends only what the user changed, so that a stale form cannot undo a colleague's edit. */
export function buildUpdateIntent(
  scheduleId: string,
  { target, timesOfDay, weekdays, limits }: ScheduleForm,
  initialValues: ScheduleForm,
): MutationIntent {
  const hasSameLimits =
    limits.minC === initialValues.limits.minC && limits.maxC === initialValues.limits.maxC;
  const changes = {
    ...(target !== initialValues.target && { target }),
    ...(timesOfDay.join() !== initialValues.timesOfDay.join() && { timesOfDay }),
    ...(weekdays.join() !== initialValues.weekdays.join() && { weekdays }),
    ...(!hasSameLimits && limits),
  };
  return { type: 'schedule.update', payload: { scheduleId, changes } };
}

export function buildArchiveIntent(scheduleId: string, archived: boolean): MutationIntent {
  return { type: 'schedule.update', payload: { scheduleId, changes: { archived } } };
}
