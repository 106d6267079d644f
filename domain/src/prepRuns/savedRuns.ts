import { compareKeys, toSearchKey } from '../common';
import type { PrepRun } from './schema';

/** The runs that have not been deleted, in name order. */
export function listSavedRuns(runs: Iterable<PrepRun>): PrepRun[] {
  return Array.from(runs)
    .filter((run) => !run.deleted)
    .sort((left, right) => compareKeys(toSearchKey(left.name), toSearchKey(right.name)));
}

/** Whether a run other than `runId` is called `name`, ignoring accents and case. */
export function isRunNameTaken(runs: Iterable<PrepRun>, name: string, runId: string): boolean {
  const nameKey = toSearchKey(name);
  return listSavedRuns(runs).some((run) => run.id !== runId && toSearchKey(run.name) === nameKey);
}
