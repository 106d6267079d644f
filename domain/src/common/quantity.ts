import { z } from 'zod';
import { hasMaxDecimals } from './fields';
import { LIMITS } from './limits';

export const UNITS = ['g', 'kg', 'ml', 'l', 'portion', 'each'] as const;
export type Unit = (typeof UNITS)[number];
export const unitSchema = z.enum(UNITS);

export const UNIT_NAMES: Record<Unit, string> = {
  g: 'g',
  kg: 'kg',
  ml: 'ml',
  l: 'L',
  portion: 'portion',
  each: 'each',
};

/** A quantity that may be 0, such as a stock count. */
export const countedQuantitySchema = z
  .number('Enter a quantity')
  .min(0, 'Enter 0 or more')
  .max(LIMITS.quantity, 'Enter 1,000,000 or less')
  .refine((value) => hasMaxDecimals(value, 3), 'Use at most 3 decimals');

export const quantitySchema = countedQuantitySchema.positive('Enter more than 0');

// All arithmetic uses integer base amounts: thousandths of a gram, millilitre, portion or piece.
const UNIT_DEFINITIONS: Record<Unit, { dimension: string; baseAmount: number }> = {
  g: { dimension: 'mass', baseAmount: 1000 },
  kg: { dimension: 'mass', baseAmount: 1_000_000 },
  ml: { dimension: 'volume', baseAmount: 1000 },
  l: { dimension: 'volume', baseAmount: 1_000_000 },
  portion: { dimension: 'portion', baseAmount: 1000 },
  each: { dimension: 'piece', baseAmount: 1000 },
};

export function canConvertUnit(from: Unit, to: Unit): boolean {
  return UNIT_DEFINITIONS[from].dimension === UNIT_DEFINITIONS[to].dimension;
}

export function listConvertibleUnits(unit: Unit): Unit[] {
  return UNITS.filter((candidate) => canConvertUnit(unit, candidate));
}

/** Returns an integer that can be added to and compared with those of convertible units. */
export function toBaseAmount(quantity: number, unit: Unit): number {
  return Math.round(quantity * UNIT_DEFINITIONS[unit].baseAmount);
}

export function fromBaseAmount(baseAmount: number, unit: Unit): number {
  return baseAmount / UNIT_DEFINITIONS[unit].baseAmount;
}

export function convertQuantity(quantity: number, from: Unit, to: Unit): number {
  return fromBaseAmount(toBaseAmount(quantity, from), to);
}

function toThousandths(quantity: number): number {
  return Math.round(quantity * 1000);
}

/** Rounds to the 3 decimals that a stored quantity has. */
export function roundQuantity(quantity: number): number {
  return toThousandths(quantity) / 1000;
}

/** Subtracts quantities of one unit. The result is never negative. */
export function subtractQuantity(quantity: number, deduction: number): number {
  return Math.max(0, toThousandths(quantity) - toThousandths(deduction)) / 1000;
}

/** Divides into `partCount` parts, rounding up so that `partCount` deductions always reach 0. */
export function divideQuantity(quantity: number, partCount: number): number {
  return Math.ceil(toThousandths(quantity) / partCount) / 1000;
}

/** Returns the name of `unit` as it follows `quantity`: `L`, `portion` or `portions`. */
export function formatUnit(quantity: number, unit: Unit): string {
  const pluralSuffix = unit === 'portion' && quantity !== 1 ? 's' : '';
  return `${UNIT_NAMES[unit]}${pluralSuffix}`;
}

/** Formats as `1.5 L`, `1 portion` or `12 portions`. */
export function formatQuantity(quantity: number, unit: Unit): string {
  return `${roundQuantity(quantity)} ${formatUnit(quantity, unit)}`;
}
