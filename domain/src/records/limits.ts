import { DomainError } from '../common';
import type { CheckResult, CheckSchedule, ScheduleRevision } from './schema';

export interface TemperatureLimits {
  minC: number | null;
  maxC: number | null;
}

/** The limits themselves pass. Returns `null` when there is no limit to judge by. */
export function judgeTemperature(
  valueC: number,
  { minC, maxC }: TemperatureLimits,
): CheckResult | null {
  if (minC === null && maxC === null) return null;
  return valueC >= (minC ?? -Infinity) && valueC <= (maxC ?? Infinity) ? 'pass' : 'fail';
}

/** Returns the revision in force at `instant`, or `undefined` before the schedule existed. */
export function findScheduleRevision(
  schedule: CheckSchedule,
  instant: number,
): ScheduleRevision | undefined {
  return schedule.revisions.filter((revision) => revision.effectiveFrom <= instant).at(-1);
}

export function assertFailHasNote(result: CheckResult | null, note: string): void {
  if (result === 'fail' && note === '') {
    throw new DomainError('note_required', 'A record with result fail needs a non-empty note');
  }
}
