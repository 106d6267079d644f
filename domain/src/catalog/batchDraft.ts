import { isManager, type Actor } from '../accounts/permissions';
import { calculateExpiry, type DatingRules } from '../batches/expiry';
import { generateId, getInitials, LIMITS, MINUTE_MS, type SiteZone } from '../common';
import type { LabelContent } from '../label';
import type { MutationIntent } from '../mutations';
import type { PrintAmount } from './lastBatches';
import type { CatalogItem, CustomItem, ItemFields } from './schema';

/** What a label is printed for: an item of the catalog, or one that is created with its batch. */
export type PrintSubject = { item: CatalogItem } | { customItem: CustomItem };

export interface ChosenDates {
  /** Null means the time of printing. */
  preparedAt: number | null;
  /** Null means the calculated expiry. */
  expiresAt: number | null;
}

export interface BatchDates {
  preparedAt: number;
  expiresAt: number;
  calculatedExpiresAt: number;
}

/** A batch that is about to be printed. */
export interface BatchDraft extends PrintAmount, Partial<ChosenDates> {
  subject: PrintSubject;
  labelCode: string;
}

export function getSubjectFields(subject: PrintSubject): ItemFields {
  return 'item' in subject ? subject.item : subject.customItem.fields;
}

export function resolveBatchDates(
  shelfLifeMinutes: number,
  chosen: Partial<ChosenDates>,
  now: number,
  rules: DatingRules,
): BatchDates {
  const preparedAt = chosen.preparedAt ?? now;
  const calculatedExpiresAt = calculateExpiry(preparedAt, shelfLifeMinutes, rules);
  return { preparedAt, calculatedExpiresAt, expiresAt: chosen.expiresAt ?? calculatedExpiresAt };
}

/** Returns why `actor` cannot print `dates` at `now`, in the user's words, or null. */
export function findDateProblem(
  { preparedAt, expiresAt, calculatedExpiresAt }: BatchDates,
  actor: Actor,
  now: number,
): { field: keyof ChosenDates; message: string } | null {
  if (preparedAt > now) {
    return { field: 'preparedAt', message: 'The prep time can’t be later than now' };
  }
  if (expiresAt <= now) {
    return expiresAt === calculatedExpiresAt
      ? { field: 'preparedAt', message: 'Food prepared then is already past its use-by' }
      : { field: 'expiresAt', message: 'The use-by has already passed' };
  }
  if (expiresAt > calculatedExpiresAt && !isManager(actor)) {
    return { field: 'expiresAt', message: 'Only a manager can set a later use-by' };
  }
  if (expiresAt > Math.max(calculatedExpiresAt, preparedAt + LIMITS.shelfLifeMinutes * MINUTE_MS)) {
    return { field: 'expiresAt', message: 'Choose a use-by within 5 years' };
  }
  return null;
}

/** What the label of a new batch of `fields` says. */
export function getDraftLabelContent(
  { name, allergens, storage }: ItemFields,
  { preparedAt, expiresAt }: Pick<BatchDates, 'preparedAt' | 'expiresAt'>,
  details: { labelCode: string; creatorName: string; zone: SiteZone },
): LabelContent {
  return {
    itemName: name,
    allergens,
    storage,
    preparedAt,
    expiresAt,
    initials: getInitials(details.creatorName),
    labelCode: details.labelCode,
    source: 'prep',
    stage: null,
    zone: details.zone,
  };
}

export function buildDraftIntent(
  draft: BatchDraft,
  now: number,
  rules: DatingRules,
): Extract<MutationIntent, { type: 'batch.create' }> {
  const { subject, labelCode, quantity, unit, copies } = draft;
  const { name, allergens, shelfLifeMinutes } = getSubjectFields(subject);
  return {
    type: 'batch.create',
    payload: {
      ...('item' in subject
        ? { itemId: subject.item.id }
        : { itemId: generateId(), customItem: subject.customItem }),
      ...resolveBatchDates(shelfLifeMinutes, draft, now, rules),
      batchId: generateId(),
      labelCode,
      itemName: name,
      allergens,
      quantity,
      unit,
      containerCount: copies,
    },
  };
}
