import { MINUTES_PER_DAY } from '../common';

export const SHELF_LIFE_UNIT_MINUTES = { minutes: 1, hours: 60, days: MINUTES_PER_DAY } as const;
export type ShelfLifeUnit = keyof typeof SHELF_LIFE_UNIT_MINUTES;

/** Expresses `minutes` in the largest unit that divides it exactly. */
export function splitShelfLife(minutes: number): { amount: number; unit: ShelfLifeUnit } {
  const unit =
    (['days', 'hours'] as const).find((name) => minutes % SHELF_LIFE_UNIT_MINUTES[name] === 0) ??
    'minutes';
  return { amount: minutes / SHELF_LIFE_UNIT_MINUTES[unit], unit };
}

export function toShelfLifeMinutes(amount: number, unit: ShelfLifeUnit): number {
  return Math.round(amount * SHELF_LIFE_UNIT_MINUTES[unit]);
}
