import { compareKeys, toSearchKey } from '../common';
import { resolveCorrections } from './corrections';
import { getLatestRevision, NO_LIMITS, type TemperatureLimits } from './limits';
import type { CheckResult, CheckSchedule, CheckType, SafetyRecord } from './schema';

function compareTargets(left: string, right: string): number {
  return compareKeys(toSearchKey(left), toSearchKey(right));
}

/** Orders by the current target name. */
export function sortSchedules(schedules: Iterable<CheckSchedule>): CheckSchedule[] {
  return [...schedules].sort((left, right) =>
    compareTargets(getLatestRevision(left).target, getLatestRevision(right).target),
  );
}

export function isScheduleActive(schedule: CheckSchedule): boolean {
  return !getLatestRevision(schedule).archived;
}

/** Lists the active schedules of `target`, ignoring case and accents. */
export function listTargetSchedules(
  schedules: Iterable<CheckSchedule>,
  type: CheckType,
  target: string,
): CheckSchedule[] {
  const targetKey = toSearchKey(target.trim());
  return [...schedules].filter(
    (schedule) =>
      schedule.type === type &&
      isScheduleActive(schedule) &&
      toSearchKey(getLatestRevision(schedule).target) === targetKey,
  );
}

/** Lists the scheduled targets of `type` by name, then those of its unscheduled records by recency. */
export function listKnownTargets(
  schedules: Iterable<CheckSchedule>,
  records: Iterable<SafetyRecord>,
  type: CheckType,
): string[] {
  const scheduledTargets = sortSchedules(schedules)
    .filter((schedule) => schedule.type === type && isScheduleActive(schedule))
    .map((schedule) => getLatestRevision(schedule).target);
  const recordedTargets = [...records]
    .filter((record) => record.type === type && record.scheduleId === null)
    .sort((left, right) => right.at - left.at)
    .map(({ target }) => target);
  const targetsByKey = new Map<string, string>();
  for (const target of new Set([...scheduledTargets, ...recordedTargets])) {
    if (!targetsByKey.has(toSearchKey(target))) targetsByKey.set(toSearchKey(target), target);
  }
  return [...targetsByKey.values()];
}

export interface TemperaturePoint {
  /** The id of the original record. */
  recordId: string;
  at: number;
  valueC: number;
  result: CheckResult;
}

export interface TemperatureSeries {
  target: string;
  /** The limits of the newest point. */
  limits: TemperatureLimits;
  /** Oldest first, with corrections applied. */
  points: TemperaturePoint[];
}

/** One series for each target with a reading from `since`. A renamed target keeps its readings. */
export function listTemperatureSeries(
  schedules: ReadonlyMap<string, CheckSchedule>,
  records: Iterable<SafetyRecord>,
  since: number,
): TemperatureSeries[] {
  const observations = resolveCorrections([...records].filter(({ type }) => type === 'temperature'))
    .filter(({ original }) => original.at >= since && original.correctsId === null)
    .sort((left, right) => left.original.at - right.original.at);

  const seriesByKey = new Map<string, TemperatureSeries>();
  for (const { original, latest } of observations) {
    if (latest.value === null) continue;
    const schedule = original.scheduleId === null ? undefined : schedules.get(original.scheduleId);
    const target = schedule ? getLatestRevision(schedule).target : original.target;
    const key = toSearchKey(target);
    const series = seriesByKey.get(key) ?? { target, limits: NO_LIMITS, points: [] };
    series.limits = { minC: latest.minC, maxC: latest.maxC };
    series.points.push({
      recordId: original.id,
      at: original.at,
      valueC: latest.value,
      result: latest.result,
    });
    seriesByKey.set(key, series);
  }
  return [...seriesByKey.values()].sort((left, right) => compareTargets(left.target, right.target));
}
