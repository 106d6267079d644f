import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  noteSchema,
  temperatureSchema,
  timeOfDaySchema,
  timestampSchema,
} from '../common';

export const CHECK_TYPES = ['temperature', 'cleaning', 'delivery'] as const;
export type CheckType = (typeof CHECK_TYPES)[number];

/** A `cooling` record is written by the reading that ends a cooling log. */
export const RECORD_TYPES = [...CHECK_TYPES, 'cooling'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const CHECK_RESULTS = ['pass', 'fail'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const correctionReasonSchema = noteSchema.min(1, 'Say why you are correcting it');

export const scheduleFieldsSchema = z.object({
  target: nameSchema,
  timesOfDay: z.array(timeOfDaySchema).min(1, 'Add a time').max(24, 'Use 24 times or fewer'),
  /** 0 is Monday and 6 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7),
  minC: temperatureSchema.nullable(),
  maxC: temperatureSchema.nullable(),
  archived: z.boolean(),
});
export type ScheduleFields = z.infer<typeof scheduleFieldsSchema>;

const scheduleRevisionSchema = scheduleFieldsSchema.extend({
  /** The id of the mutation that made the revision. */
  id: idSchema,
  effectiveFrom: timestampSchema,
  /** Set when the edit arrived on a later working day, whose start is then `effectiveFrom`. */
  editedAt: timestampSchema.optional(),
});
export type ScheduleRevision = z.infer<typeof scheduleRevisionSchema>;

export const checkScheduleSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  type: z.enum(CHECK_TYPES),
  /** Ordered by `effectiveFrom`. An edit appends one, so past days never change. */
  revisions: z.array(scheduleRevisionSchema),
  updatedAt: timestampSchema,
});
export type CheckSchedule = z.infer<typeof checkScheduleSchema>;

/** Append-only: a correction is a new record that points to the original. */
export const safetyRecordSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  type: z.enum(RECORD_TYPES),
  target: z.string(),
  /** In °C. */
  value: z.number().nullable(),
  /** The limits in force when the record was made. */
  minC: z.number().nullable(),
  maxC: z.number().nullable(),
  result: z.enum(CHECK_RESULTS),
  note: z.string(),
  /** Served at `/photos/:id` once the phone has uploaded it. */
  photoId: idSchema.nullable(),
  scheduleId: idSchema.nullable(),
  /** Null for an unscheduled record, which may still have a `scheduleId` for its limits. */
  scheduledAt: timestampSchema.nullable(),
  batchId: idSchema.nullable(),
  correctsId: idSchema.nullable(),
  correctionReason: z.string().nullable(),
  userId: idSchema,
  /** Device time. */
  at: timestampSchema,
  /** Server time of arrival, since a record is never updated. */
  updatedAt: timestampSchema,
});
export type SafetyRecord = z.infer<typeof safetyRecordSchema>;
