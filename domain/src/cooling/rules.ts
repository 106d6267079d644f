import { formatShelfLife, MINUTE_MS } from '../common';
import type { CheckResult } from '../records/schema';
import { convertToCelsius, formatTemperatureLimit } from '../records/temperature';
import type { CoolingRule, TemperatureUnit } from '../sites/schema';
import type { CoolingLog, CoolingReading } from './schema';

export interface CoolingTarget {
  maxC: number;
  /** Counted from the start of cooling. */
  withinMinutes: number;
}

/** The US Food Code's first stage is 70 °F or 21 °C, and the two differ by 0.2 °F. */
const FIRST_STAGE_MAX_C: Record<TemperatureUnit, number> = { C: 21, F: convertToCelsius(70, 'F') };

function listRuleTargets(rule: CoolingRule, unit: TemperatureUnit): CoolingTarget[] {
  if (rule === 'singleStage') return [{ maxC: 8, withinMinutes: 90 }];
  return [
    { maxC: FIRST_STAGE_MAX_C[unit], withinMinutes: 120 },
    { maxC: 5, withinMinutes: 360 },
  ];
}

function listLogTargets({ rule, temperatureUnit }: CoolingLog): CoolingTarget[] {
  return listRuleTargets(rule, temperatureUnit);
}

/**
 * The temperature that ends cooling, which is the same in both units. A log must start above it, or
 * any later reading would pass.
 */
export function getFinalCoolingLimit(rule: CoolingRule): number {
  return Math.min(...listRuleTargets(rule, 'C').map(({ maxC }) => maxC));
}

function describeTargets(targets: CoolingTarget[], unit: TemperatureUnit): string {
  return targets
    .map(
      ({ maxC, withinMinutes }) =>
        `${formatTemperatureLimit(maxC, unit)} within ${formatShelfLife(withinMinutes)}`,
    )
    .join(', then ');
}

/** Formats the rule of a new log as `21 °C within 2 hours, then 5 °C within 6 hours`. */
export function describeCoolingRule(rule: CoolingRule, unit: TemperatureUnit): string {
  return describeTargets(listRuleTargets(rule, unit), unit);
}

/** Formats the limits that `log` is judged by, which a later change of unit does not move. */
export function describeCoolingLogRule(log: CoolingLog, unit: TemperatureUnit): string {
  return describeTargets(listLogTargets(log), unit);
}

/** Agrees with the two clock times, except that a reading seconds too late never shows as in time. */
export function countElapsedMinutes(log: CoolingLog, reading: CoolingReading): number {
  const minuteCount = Math.floor(reading.at / MINUTE_MS) - Math.floor(log.startedAt / MINUTE_MS);
  const isSecondsLate = listLogTargets(log).some(
    (target) =>
      minuteCount === target.withinMinutes && reading.at > getCoolingDeadline(log, target),
  );
  return isSecondsLate ? minuteCount + 1 : minuteCount;
}

function getCoolingDeadline(log: CoolingLog, target: CoolingTarget): number {
  return log.startedAt + target.withinMinutes * MINUTE_MS;
}

/** Returns the first target that no reading met in time, or `undefined` when all are met. */
function findUnmetCoolingTarget(log: CoolingLog): CoolingTarget | undefined {
  return listLogTargets(log).find(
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

/** Returns what `cooling.addReading` would decide for `valueC` at `instant`. */
export function judgeNextReading(
  log: CoolingLog,
  valueC: number,
  instant: number,
): CheckResult | null {
  const reading = { id: '', valueC, note: '', userId: '', at: instant };
  return judgeCooling({ ...log, readings: [...log.readings, reading] }, instant);
}

/** An unfinished log with the target that it must meet next. */
export interface CoolingProgress {
  log: CoolingLog;
  target: CoolingTarget;
  deadline: number;
}

/** Returns `null` for a finished log. */
export function getCoolingProgress(log: CoolingLog): CoolingProgress | null {
  const target = findUnmetCoolingTarget(log);
  if (log.result !== null || !target) return null;
  return { log, target, deadline: getCoolingDeadline(log, target) };
}

/** Lists the unfinished logs, earliest deadline first. */
export function listCoolingProgress(logs: Iterable<CoolingLog>): CoolingProgress[] {
  return [...logs]
    .flatMap((log) => getCoolingProgress(log) ?? [])
    .sort((left, right) => left.deadline - right.deadline);
}

export function isCoolingOverdue({ deadline }: CoolingProgress, now: number): boolean {
  return now > deadline;
}
