import {
  addCalendarDays,
  describeCoolingLogRule,
  formatTemperature,
  formatTemperatureLimits,
  getOriginalRecordId,
  getSiteDate,
  HOUR_MS,
  listCoolingProgress,
  MINUTE_MS,
  readCheckDays,
  REPORT_RECORD_TYPE_NAMES,
  resolveCorrections,
  toTimeSpan,
  type ReportContext,
  type SafetyRecord,
  type Site,
} from '@lidmark/domain';
import { and, eq, gte } from 'drizzle-orm';
import type { Database } from '../database/database';
import { records } from '../database/schema';
import { loadReportContext } from '../reports/reportContext';
import { readRows } from '../sync/readRows';

/** Older problems are never mailed. This bounds a first mail and the retries of an SMTP outage. */
const ALERT_WINDOW_MS = 48 * HOUR_MS;
/** Lets a phone that logged a check just before its window closed finish syncing. */
const MISSED_CHECK_DELAY_MS = 15 * MINUTE_MS;

export interface CheckAlert {
  /** Identifies the failed record, the missed check or the overdue cooling log. */
  key: string;
  kind: 'failed' | 'missed';
  target: string;
  at: number;
  details: string[];
}

function listFailDetails(record: SafetyRecord, { site, getPersonName }: ReportContext): string[] {
  const unit = site.temperatureUnit;
  const limits = formatTemperatureLimits(record, unit);
  return [
    `Type: ${REPORT_RECORD_TYPE_NAMES[record.type]}`,
    ...(record.value === null ? [] : [`Reading: ${formatTemperature(record.value, unit)}`]),
    ...(limits === '' ? [] : [`Limits: ${limits}`]),
    `Logged by: ${getPersonName(record.userId)}`,
    `What was done: ${record.note}`,
  ];
}

async function listFailedRecords(database: Database, context: ReportContext) {
  // updatedAt is the time of arrival, so a record from a phone that was offline is included.
  const recentRecords = await readRows(database, 'records', {
    where: and(
      eq(records.siteId, context.site.id),
      gte(records.updatedAt, context.now - ALERT_WINDOW_MS),
    ),
  });
  return resolveCorrections(recentRecords)
    .filter(({ latest }) => latest.result === 'fail')
    .map(({ original, latest }): CheckAlert => ({
      // A correction shares the key of the record that it corrects, so a fail is mailed once.
      key: `failed/${getOriginalRecordId(original)}`,
      kind: 'failed',
      target: original.target,
      at: original.at,
      details: listFailDetails(latest, context),
    }));
}

function shouldReportMissed(closedAt: number, now: number): boolean {
  const ageMs = now - closedAt;
  return ageMs >= MISSED_CHECK_DELAY_MS && ageMs <= ALERT_WINDOW_MS;
}

async function listMissedChecks(context: ReportContext): Promise<CheckAlert[]> {
  const alerts: CheckAlert[] = [];
  for await (const days of readCheckDays(context)) {
    const checks = days.flatMap((day) => day.checks);
    for (const { key, status, closesAt, target, scheduledAt } of checks) {
      if (status !== 'missed' || !shouldReportMissed(closesAt, context.now)) continue;
      alerts.push({ key: `missed/${key}`, kind: 'missed', target, at: scheduledAt, details: [] });
    }
  }
  return alerts;
}

/** An abandoned cooling log never makes a record, so it is reported as a missed check. */
async function listOverdueCooling({ source, range, site, now }: ReportContext) {
  const alerts: CheckAlert[] = [];
  for await (const logs of source.readCoolingLogs(toTimeSpan(range, site))) {
    for (const { log, deadline } of listCoolingProgress(logs)) {
      if (!shouldReportMissed(deadline, now)) continue;
      const ruleText = describeCoolingLogRule(log, site.temperatureUnit);
      const details = [`Cooling was not finished in time. The rule is ${ruleText}.`];
      alerts.push({
        key: `missed/${log.id}`,
        kind: 'missed',
        target: log.name,
        at: deadline,
        details,
      });
    }
  }
  return alerts;
}

/** Lists the site's failed records and missed checks of the last `ALERT_WINDOW_MS`, by time. */
export async function listCheckAlerts(
  database: Database,
  site: Site,
  now: number,
): Promise<CheckAlert[]> {
  // A working day can start on the date before, and end on the date after, its own.
  const range = {
    from: addCalendarDays(getSiteDate(now - ALERT_WINDOW_MS, site), -1),
    to: addCalendarDays(getSiteDate(now, site), 1),
  };
  const context = await loadReportContext(database, site, range, now);
  const alerts = [
    ...(await listFailedRecords(database, context)),
    ...(await listMissedChecks(context)),
    ...(await listOverdueCooling(context)),
  ];
  return alerts.sort((left, right) => left.at - right.at);
}
