import {
  countCalendarDays,
  formatAllergens,
  formatLabelCode,
  formatSiteTime,
  getSiteDate,
  mergeAllergens,
  type StorageType,
} from '../common';
import { toPrintableText } from './labelFont';
import type { LabelContent } from './types';

const MAX_DAYS_FOR_WEEKDAY = 6;
const MAX_INITIALS_LENGTH = 4;

const STORAGE_INSTRUCTIONS: Record<StorageType, string> = {
  ambient: 'Store ambient',
  chilled: 'Keep chilled',
  frozen: 'Keep frozen',
};

/** What happened at `preparedAt`. For a batch with a stage, that is when the stage began. */
const EVENT_NAMES = {
  prep: 'Prep',
  delivery: 'Received',
  opened: 'Opened',
  frozen: 'Frozen',
  thawed: 'Thawed',
};

/** The strings of a label, ready to print. */
export interface LabelText {
  name: string;
  useByHeading: string;
  useByDate: string;
  stage: string | null;
  preparation: string;
  storage: string;
  allergens: string;
  labelCode: string;
}

export function buildLabelText(content: LabelContent): LabelText {
  const { preparedAt, expiresAt, zone } = content;
  const dayCount = countCalendarDays(getSiteDate(preparedAt, zone), getSiteDate(expiresAt, zone));
  // A weekday alone reads as "this week", so the heading of a later date gives the day and month.
  const isFarDate = dayCount > MAX_DAYS_FOR_WEEKDAY;
  const heading = formatSiteTime(expiresAt, zone, isFarDate ? 'd MMM' : 'EEE');
  const verb = EVENT_NAMES[content.stage ?? content.source];
  const prepTime = formatSiteTime(preparedAt, zone, isFarDate ? 'd MMM yyyy HH:mm' : 'd MMM HH:mm');
  const initials = toPrintableText(content.initials).slice(0, MAX_INITIALS_LENGTH).trim();
  return {
    name: toPrintableText(content.itemName),
    useByHeading: `USE BY ${heading.toUpperCase()}`,
    useByDate: formatSiteTime(expiresAt, zone, `${isFarDate ? 'EEE ' : ''}d MMM yyyy HH:mm`),
    stage: content.stage?.toUpperCase() ?? null,
    preparation: initials ? `${verb} ${prepTime} · ${initials}` : `${verb} ${prepTime}`,
    storage: STORAGE_INSTRUCTIONS[content.storage],
    allergens: formatAllergens(mergeAllergens(content.allergens)),
    labelCode: content.labelCode,
  };
}

/** Returns the label as sentences, for a screen reader. */
export function describeLabel(content: LabelContent): string {
  const text = buildLabelText(content);
  return [
    content.itemName,
    ...(text.stage ? [text.stage] : []),
    `Use by ${formatSiteTime(content.expiresAt, content.zone, 'EEEE d MMMM yyyy HH:mm')}`,
    text.preparation.replace(' · ', ' by '),
    text.storage,
    `Allergens: ${text.allergens}`,
    `Code ${formatLabelCode(text.labelCode)}`,
  ].join('. ');
}
