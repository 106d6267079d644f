import { MINUTE_MS } from '../common';
import type { CheckResult } from '../records/schema';
import type { CoolingRule } from '../sites/schema';
import type { CoolingLog } from './schema';

export interface CoolingTarget {
  maxC: number;
  /** Counted from the start of cooling. */
  withinMinutes: number;
}

export const COOLING_TARGETS: Record<CoolingRule, readonly CoolingTarget[]> = {
  singleStage: [{ maxC: 8, withinMinutes: 90 }],
  twoStage: [
    { maxC: 21, withinMinutes: 120 },
    { maxC: 5, withinMinutes: 360 },
  ],
};

export function getCoolingDeadline(log: CoolingLog, target: CoolingTarget): number {
  return log.startedAt + target.withinMinutes * MINUTE_MS;
}

/** Returns the first target that no reading met in time, or `undefined` when all are met. */
export function findUnmetCoolingTarget(log: CoolingLog): CoolingTarget | undefined {
  return COOLING_TARGETS[log.rule].find(
    (target) =>
      !log.readings.some(
        (reading) => reading.valueC <= target.maxC && reading.at <= getCoolingDeadline(log, target),
      ),
  );
}

/** Returns `null` while a later reading could still pass. */
export function judgeCooling(log: CoolingLog, instant: number): CheckResult | null {
  const target = findUnmetCoolingTarget(log);
  if (!target) return 'pass';
  return instant > getCoolingDeadline(log, target) ? 'fail' : null;
}
