import {
  allergenListSchema,
  itemFieldsSchema,
  quantitySchema,
  shelfLifeMinutesSchema,
  splitShelfLife,
  toShelfLifeMinutes,
  type ItemFields,
} from '@lidmark/domain';
import { z } from 'zod';
import { optionalDecimalText } from '../ui';

const shelfLifeInput = z
  .object({ amount: z.string(), unit: z.enum(['minutes', 'hours', 'days']) })
  .transform(({ amount, unit }, context) => {
    const parsed = optionalDecimalText.safeParse(amount);
    if (parsed.success) return parsed.data === null ? null : toShelfLifeMinutes(parsed.data, unit);
    context.addIssue({ code: 'custom', message: parsed.error.issues[0]?.message });
    return z.NEVER;
  });
export type ShelfLifeInput = z.input<typeof shelfLifeInput>;

const optionalShelfLifeInput = shelfLifeInput.pipe(shelfLifeMinutesSchema.nullable());

/** Converts the text of the item form and of the Custom Item sheet to `ItemFields`. */
export const itemFormSchema = itemFieldsSchema.extend({
  shelfLifeMinutes: shelfLifeInput.pipe(shelfLifeMinutesSchema),
  openedShelfLifeMinutes: optionalShelfLifeInput,
  frozenShelfLifeMinutes: optionalShelfLifeInput,
  thawedShelfLifeMinutes: optionalShelfLifeInput,
  allergens: allergenListSchema
    .nullable()
    .pipe(z.array(allergenListSchema.element, 'Choose the allergens, or tap “No allergens”')),
  lowStockThreshold: optionalDecimalText.pipe(quantitySchema.nullable()),
});
export type ItemFormValues = z.input<typeof itemFormSchema>;

function toShelfLifeInput(minutes: number | null = null): ShelfLifeInput {
  if (minutes === null) return { amount: '', unit: 'days' };
  const { amount, unit } = splitShelfLife(minutes);
  return { amount: String(amount), unit };
}

/** Absent `allergens` stay unanswered: "none" is a statement, never a default. */
export function toItemFormValues(fields: Partial<ItemFields>): ItemFormValues {
  return {
    name: fields.name ?? '',
    category: fields.category ?? '',
    shelfLifeMinutes: toShelfLifeInput(fields.shelfLifeMinutes),
    openedShelfLifeMinutes: toShelfLifeInput(fields.openedShelfLifeMinutes),
    frozenShelfLifeMinutes: toShelfLifeInput(fields.frozenShelfLifeMinutes),
    thawedShelfLifeMinutes: toShelfLifeInput(fields.thawedShelfLifeMinutes),
    allergens: fields.allergens ?? null,
    storage: fields.storage ?? 'chilled',
    unit: fields.unit ?? 'kg',
    lowStockThreshold: String(fields.lowStockThreshold ?? ''),
  };
}
