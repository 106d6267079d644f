import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { CHECK_RESULTS } from '../records/schema';
import { COOLING_RULES, TEMPERATURE_UNITS } from '../sites/schema';

const coolingReadingSchema = z.object({
  /** The id of the mutation that made the reading. */
  id: idSchema,
  valueC: z.number(),
  note: z.string(),
  userId: idSchema,
  at: timestampSchema,
});
export type CoolingReading = z.infer<typeof coolingReadingSchema>;

export const coolingLogSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  batchId: idSchema.nullable(),
  name: z.string(),
  /** The site's rule when cooling started. */
  rule: z.enum(COOLING_RULES),
  /** The unit in which the rule was shown at the start, which sets its limits. */
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  startedAt: timestampSchema,
  /** Ordered by `(at, id)`. The first is the starting temperature. */
  readings: z.array(coolingReadingSchema),
  /** Null while cooling is unfinished. It follows the corrections of the log's record. */
  result: z.enum(CHECK_RESULTS).nullable(),
  finishedAt: timestampSchema.nullable(),
  /** The correction that `result` is from, if any. */
  latestCorrection: z.object({ id: idSchema, at: timestampSchema }).nullable(),
  updatedAt: timestampSchema,
});
export type CoolingLog = z.infer<typeof coolingLogSchema>;
