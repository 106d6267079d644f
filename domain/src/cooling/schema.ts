import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { CHECK_RESULTS } from '../records/schema';
import { COOLING_RULES } from '../sites/schema';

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
  startedAt: timestampSchema,
  /** Ordered by `(at, id)`. The first is the starting temperature. */
  readings: z.array(coolingReadingSchema),
  /** Null while cooling is unfinished. */
  result: z.enum(CHECK_RESULTS).nullable(),
  finishedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type CoolingLog = z.infer<typeof coolingLogSchema>;
