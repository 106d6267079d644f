import { addCalendarDays, DAY_MS, getWeekdayIndex } from '../common';
import { listChecks, summarizeChecks } from '../records/checklist';
import { resolveCorrections } from '../records/corrections';
import type { CheckSchedule, SafetyRecord } from '../records/schema';
import { getWorkingDate, getWorkingDayBounds, getWorkingDayRules } from '../records/workingDay';
import { createDefaultSiteSettings, type Site, type SiteSettings } from '../sites/schema';
import type { SiteOverview, SiteStatus } from './routes';

/** Covers a whole week, a check that was logged early for it, and a clock change. */
export const OVERVIEW_WINDOW_MS = 8 * DAY_MS;

export interface OverviewSource {
  /** Ordered by name, which breaks ties. */
  sites: readonly Site[];
  siteSettings: readonly SiteSettings[];
  schedules: readonly CheckSchedule[];
  /** Must hold every record whose `at` is within `OVERVIEW_WINDOW_MS` of now. */
  records: readonly SafetyRecord[];
  expiredItemCounts: ReadonlyMap<string, number>;
}

/** A correction whose original is older than the window is left out with it. */
function countFails(records: readonly SafetyRecord[], since: number): number {
  return resolveCorrections(records).filter(
    ({ original, latest }) =>
      latest.result === 'fail' &&
      original.correctsId === null &&
      (original.scheduledAt ?? original.at) >= since,
  ).length;
}

function buildSiteStatus(source: OverviewSource, site: Site, now: number): SiteStatus {
  const isOfSite = ({ siteId }: { siteId: string }) => siteId === site.id;
  const settings = source.siteSettings.find(isOfSite) ?? createDefaultSiteSettings(site.id);
  const schedules = source.schedules.filter(isOfSite);
  const records = source.records.filter(isOfSite);
  const rules = getWorkingDayRules(settings, site);
  const toDate = getWorkingDate(now, rules);
  const fromDate = addCalendarDays(toDate, -getWeekdayIndex(toDate));
  const checks = summarizeChecks(
    listChecks({ schedules, records, settings, zone: site, fromDate, toDate, now }),
  );
  return {
    siteId: site.id,
    expiredItemCount: source.expiredItemCounts.get(site.id) ?? 0,
    overdueCheckCount: checks.overdue,
    doneCheckCount: checks.done,
    missedCheckCount: checks.missed,
    completionRate: checks.completionRate,
    failCount: countFails(records, getWorkingDayBounds(fromDate, rules).startsAt),
  };
}

/** What someone must act on now. */
export function countOpenProblems(status: SiteStatus): number {
  return status.expiredItemCount + status.overdueCheckCount;
}

/** What went wrong earlier this week. */
export function countPastProblems(status: SiteStatus): number {
  return status.failCount + status.missedCheckCount;
}

function compareWorstFirst(left: SiteStatus, right: SiteStatus): number {
  return (
    countOpenProblems(right) - countOpenProblems(left) ||
    countPastProblems(right) - countPastProblems(left) ||
    (left.completionRate ?? 1) - (right.completionRate ?? 1)
  );
}

export function buildSiteOverview(source: OverviewSource, now: number): SiteOverview {
  const sites = source.sites.map((site) => buildSiteStatus(source, site, now));
  return { generatedAt: now, sites: sites.sort(compareWorstFirst) };
}
