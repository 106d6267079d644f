import { DomainError } from '../common';
import type { CheckResult, CheckSchedule, RecordType, ScheduleRevision } from './schema';

export interface TemperatureLimits {
  minC: number | null;
  maxC: number | null;
}

export const NO_LIMITS: TemperatureLimits = { minC: null, maxC: null };

export const TEMPERATURE_PRESETS = {
  fridge: { minC: 0, maxC: 5 },
  freezer: { minC: null, maxC: -18 },
  hotHolding: { minC: 63, maxC: null },
} satisfies Record<string, TemperatureLimits>;

export function areLimitsOrdered({ minC, maxC }: TemperatureLimits): boolean {
  return minC === null || maxC === null || minC <= maxC;
}

/** The limits themselves pass. Returns `null` when there is no limit to judge by. */
export function judgeTemperature(
  valueC: number,
  { minC, maxC }: TemperatureLimits,
): CheckResult | null {
  if (minC === null && maxC === null) return null;
  return valueC >= (minC ?? -Infinity) && valueC <= (maxC ?? Infinity) ? 'pass' : 'fail';
}

/** Returns `null` when the author chooses the result. */
export function judgeReading(
  type: RecordType,
  valueC: number | null,
  limits: TemperatureLimits,
): CheckResult | null {
  if (valueC === null) return null;
  // A cooling record has no limit when its time had run out, and then no temperature passes.
  return judgeTemperature(valueC, limits) ?? (type === 'cooling' ? 'fail' : null);
}

export function isReadingRequired(type: RecordType): boolean {
  return type === 'temperature' || type === 'cooling';
}

/** Returns the revision in force at `instant`, or `undefined` before the schedule existed. */
export function findScheduleRevision(
  schedule: CheckSchedule,
  instant: number,
): ScheduleRevision | undefined {
  return schedule.revisions.filter((revision) => revision.effectiveFrom <= instant).at(-1);
}

/** Before the schedule existed, which a slow clock can claim, its first revision applies. */
export function getScheduleSubject(schedule: CheckSchedule, instant: number) {
  const { target, minC, maxC } =
    findScheduleRevision(schedule, instant) ?? schedule.revisions[0] ?? getLatestRevision(schedule);
  return { type: schedule.type, target, minC, maxC };
}

export function getLatestRevision(schedule: CheckSchedule): ScheduleRevision {
  const revision = schedule.revisions.at(-1);
  if (!revision) throw new Error(`Schedule ${schedule.id} has no revision`);
  return revision;
}

export function assertFailHasNote(result: CheckResult | null, note: string): void {
  if (result === 'fail' && note === '') {
    throw new DomainError('note_required', 'A record with result fail needs a non-empty note');
  }
}
