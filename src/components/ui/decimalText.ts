import { describeInvalidDecimal, parseDecimal } from '@lidmark/domain';
import { z } from 'zod';

function convertDecimalText(text: string, context: z.RefinementCtx): number {
  const value = parseDecimal(text);
  if (value !== null) return value;
  context.addIssue({ code: 'custom', message: describeInvalidDecimal(text) });
  return z.NEVER;
}

/** Converts typed text to a number. Pipe it into the domain rule: `decimalText.pipe(quantitySchema)`. */
export const decimalText = z.string().transform(convertDecimalText);

/** As `decimalText`, but blank text becomes `null`. */
export const optionalDecimalText = z
  .string()
  .transform((text, context) => (text.trim() === '' ? null : convertDecimalText(text, context)));
