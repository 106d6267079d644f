import { z } from 'zod';
import {
  idSchema,
  LIMITS,
  nameSchema,
  quantitySchema,
  timestampSchema,
  unitSchema,
} from '../common';

export const prepRunLineSchema = z.object({
  itemId: idSchema,
  quantity: quantitySchema,
  unit: unitSchema,
  copies: z.int().min(1).max(LIMITS.copies),
});
export type PrepRunLine = z.infer<typeof prepRunLineSchema>;

export const prepRunSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  name: nameSchema,
  lines: z.array(prepRunLineSchema).min(1).max(LIMITS.linesPerMutation),
  /** A deleted run stays as a hidden row, so that the deletion reaches every replica. */
  deleted: z.boolean(),
  updatedAt: timestampSchema,
});
export type PrepRun = z.infer<typeof prepRunSchema>;
