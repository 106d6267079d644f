import {
  createUseByDateSchema,
  deliveryNoteSchema,
  quantitySchema,
  rejectionNoteSchema,
  shortTextSchema,
  unitSchema,
  type CatalogItem,
  type Unit,
} from '@lidmark/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { decimalText } from '../ui';

export interface ReceiveFormValues {
  item: CatalogItem | null;
  quantity: string;
  unit: Unit;
  useByDate: string | null;
  supplierName: string;
  supplierCode: string;
  /** `unchecked` logs no delivery check. */
  outcome: 'unchecked' | 'accepted' | 'rejected';
  temperatureC: number | null;
  note: string;
  printsLabels: boolean;
  copies: number;
}

const sharedSchema = z.object({
  item: z
    .custom<CatalogItem | null>()
    .pipe(z.custom<CatalogItem>((item) => item !== null, 'Choose an item')),
  unit: unitSchema,
  supplierName: shortTextSchema,
  supplierCode: shortTextSchema,
  temperatureC: z.number().nullable(),
  printsLabels: z.boolean(),
  copies: z.number(),
});

/** A rejected delivery makes no batch, so it needs a note but no quantity or use-by date. */
export function createReceiveSchema(today: string) {
  const stockedSchema = sharedSchema.extend({
    quantity: decimalText.pipe(quantitySchema),
    useByDate: createUseByDateSchema(today),
  });
  return z.custom<ReceiveFormValues>().pipe(
    z.discriminatedUnion('outcome', [
      stockedSchema.extend({ outcome: z.literal('unchecked'), note: z.string() }),
      stockedSchema.extend({ outcome: z.literal('accepted'), note: deliveryNoteSchema }),
      sharedSchema.extend({
        outcome: z.literal('rejected'),
        quantity: z.string(),
        useByDate: z.string().nullable(),
        note: rejectionNoteSchema,
      }),
    ]),
  );
}

export type ReceiveFormOutput = z.output<ReturnType<typeof createReceiveSchema>>;

export interface ReceiveFieldsProps {
  form: UseFormReturn<ReceiveFormValues, unknown, ReceiveFormOutput>;
}

/** What stays filled in for the next item of the same delivery. */
export function getCarriedValues(values: ReceiveFormOutput): Partial<ReceiveFormValues> {
  const { supplierName, printsLabels, outcome } = values;
  return { supplierName, printsLabels, outcome: outcome === 'rejected' ? 'accepted' : outcome };
}

export const BLANK_VALUES: ReceiveFormValues = {
  item: null,
  quantity: '1',
  unit: 'each',
  useByDate: null,
  supplierName: '',
  supplierCode: '',
  outcome: 'unchecked',
  temperatureC: null,
  note: '',
  printsLabels: false,
  copies: 1,
};
