import { prepRunLineSchema, quantitySchema, type PrepRunLine } from '@lidmark/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { decimalText } from '../ui';

export const runFormSchema = z.object({
  lines: z.array(prepRunLineSchema.extend({ quantity: decimalText.pipe(quantitySchema) })),
});

type RunFormValues = z.input<typeof runFormSchema>;
export type RunFormLine = RunFormValues['lines'][number];
export type RunFormControl = Control<RunFormValues, unknown, z.output<typeof runFormSchema>>;

export function toRunFormLine(line: PrepRunLine): RunFormLine {
  return { ...line, quantity: String(line.quantity) };
}
