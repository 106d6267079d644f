import type { CheckSchedule, ScheduleRevision } from './schema';
import { getWorkingDate, getWorkingDayBounds, type WorkingDayRules } from './workingDay';

// An edit from an offline phone can arrive days late. Until then the other phones followed the old
// revision, and only its author's phone could follow the new one.

/** Keeps `revision` out of the working days that had ended when it arrived at `now`. */
export function deferLateRevision(
  revision: ScheduleRevision,
  now: number,
  rules: WorkingDayRules,
): ScheduleRevision {
  const { startsAt } = getWorkingDayBounds(getWorkingDate(now, rules), rules);
  return revision.effectiveFrom >= startsAt
    ? revision
    : { ...revision, effectiveFrom: startsAt, editedAt: revision.effectiveFrom };
}

/**
 * Undoes the deferral when a record made at `instant` shows that the revision was already being
 * followed. Otherwise returns `schedule` itself.
 */
export function restoreFollowedRevision(
  schedule: CheckSchedule,
  knownRevisionId: string | undefined,
  instant: number,
): CheckSchedule {
  const knownIndex = schedule.revisions.findIndex(({ id }) => id === knownRevisionId);
  const knownRevision = schedule.revisions[knownIndex];
  if (knownRevision?.editedAt === undefined || instant >= knownRevision.effectiveFrom) {
    return schedule;
  }
  const revisions = schedule.revisions.map((revision, index) => {
    const { editedAt, ...fields } = revision;
    return index > knownIndex || editedAt === undefined
      ? revision
      : { ...fields, effectiveFrom: editedAt };
  });
  return { ...schedule, revisions };
}
