import {
  canConvertUnit,
  convertQuantity,
  formatQuantity,
  MINUTES_PER_DAY,
  parseDecimal,
  UNIT_NAMES,
  type Unit,
} from '../common';
import { CellError, createVocabulary, quoteText, toWordKey } from './cellText';

const DURATION_MINUTES = {
  minute: 1,
  hour: 60,
  day: MINUTES_PER_DAY,
  week: 7 * MINUTES_PER_DAY,
  month: 30 * MINUTES_PER_DAY,
  year: 365 * MINUTES_PER_DAY,
};
export type DurationUnit = keyof typeof DURATION_MINUTES;

// "m" is absent: it could mean minutes or months.
export const DURATION_UNIT_BY_WORD = createVocabulary<DurationUnit>({
  minute: 'minutes, minute, mins, min',
  hour: 'hours, hour, hrs, hr, h',
  day: 'days, day, d',
  week: 'weeks, week, wks, wk, w',
  month: 'months, month, mths, mth, mos, mo',
  year: 'years, year, yrs, yr, y',
});

export const UNIT_BY_WORD = createVocabulary<Unit>({
  g: 'g, gr, gm, gms, gram, grams, gramme, grammes',
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes',
  ml: 'ml, mls, millilitre, millilitres, milliliter, milliliters',
  l: 'l, lt, ltr, ltrs, litre, litres, liter, liters',
  portion: 'portion, portions, ptn, serving, servings',
  each: 'each, ea, piece, pieces, pc, pcs, unit, units, item, items',
});

const EMPTY_VALUE_KEYS = ['', 'none', 'n/a', 'na'];
const AMOUNT = /^([\d.,]+)[ -]?([a-z]*)(?:\.|\(s\))?$/i;
const BOUNDARY_BETWEEN_AMOUNTS = /([a-z])[ ,]*(?:and )?(?=\d)/gi;
const THOUSANDS_SPACE = /^([1-9]\d{0,2}) (?=\d{3}\b)/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

export interface NumberFormat {
  /** False in a file that may use decimal commas, where `1.250` could mean 1250. */
  isPointDecimal: boolean;
}

/** True for a blank optional cell, and for the dash or word that people put in one. */
export function isEmptyValue(text: string): boolean {
  return EMPTY_VALUE_KEYS.includes(toWordKey(text));
}

/** Splits text such as `1,5 kg` into its number and its word. Returns `null` for other text. */
function parseAmount(text: string, { isPointDecimal }: NumberFormat) {
  const [, digits = '', word = ''] = AMOUNT.exec(text.replace(THOUSANDS_SPACE, '$1')) ?? [];
  const separator = GROUPED_NUMBER.exec(digits)?.[1];
  if (separator === ',' || (separator === '.' && !isPointDecimal)) {
    const asThousands = digits.replace(separator, '');
    const asFraction = digits.endsWith('0') ? digits.replace(/[.,]?0{1,3}$/, '') : `${digits}0`;
    throw new CellError(
      `${quoteText(digits)} can be read in two ways. Write ${asThousands} or ${asFraction}.`,
    );
  }
  const value = parseDecimal(digits);
  return value === null ? null : { value, wordKey: toWordKey(word) };
}

/** Reads `3 days`, `72h` or `1 day 12 hours` as minutes. A bare number needs `headerUnit`. */
export function parseDurationCell(
  text: string,
  headerUnit: DurationUnit | undefined,
  format: NumberFormat,
): number {
  const parts = text.replace(BOUNDARY_BETWEEN_AMOUNTS, '$1\n').split('\n');
  let minutes = 0;
  let previousUnitMinutes = Infinity;
  for (const part of parts) {
    const amount = parseAmount(part, format);
    const isBareNumber = amount?.wordKey === '' && parts.length === 1;
    const unit = isBareNumber ? headerUnit : DURATION_UNIT_BY_WORD.get(amount?.wordKey ?? '');
    if (isBareNumber && !unit) {
      throw new CellError(`${quoteText(text)} has no unit. Write ${text} days or ${text} hours.`);
    }
    // Units must descend, so that two alternatives such as "3 days, 5 days" are not added up.
    if (!amount || !unit || DURATION_MINUTES[unit] >= previousUnitMinutes) {
      throw new CellError(`${quoteText(text)} isn’t clear. Write it like 3 days or 12 hours.`);
    }
    previousUnitMinutes = DURATION_MINUTES[unit];
    minutes += amount.value * previousUnitMinutes;
  }
  return Math.round(minutes);
}

/**
 * Converts `2` or `500 g` to `itemUnit`. A bare number is in `headerUnit` when there is one.
 * Stock is never below 0, so 0 means no threshold.
 */
export function parseThresholdCell(
  text: string,
  { itemUnit, headerUnit }: { itemUnit: Unit; headerUnit: Unit | undefined },
  format: NumberFormat,
): number | null {
  const amount = parseAmount(text, format);
  if (!amount) throw new CellError(`${quoteText(text)} isn’t a quantity. Write it like 2 or 1.5.`);
  if (amount.value === 0) return null;
  const unit = amount.wordKey === '' ? (headerUnit ?? itemUnit) : UNIT_BY_WORD.get(amount.wordKey);
  if (!unit || !canConvertUnit(unit, itemUnit)) {
    const amountText = unit ? formatQuantity(amount.value, unit) : text;
    throw new CellError(
      `${quoteText(amountText)} doesn’t fit the item’s unit, ${UNIT_NAMES[itemUnit]}.`,
    );
  }
  return unit === itemUnit ? amount.value : convertQuantity(amount.value, unit, itemUnit);
}
