import {
  addCalendarDays,
  formatTemperature,
  formatTemperatureLimits,
  getOriginalRecordId,
  getSiteDate,
  HOUR_MS,
  MINUTE_MS,
  readCheckDays,
  resolveCorrections,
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
  /** Identifies the failed record or the missed check. */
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

async function listMissedChecks(context: ReportContext): Promise<CheckAlert[]> {
  const alerts: CheckAlert[] = [];
  for await (const days of readCheckDays(context)) {
    for (const { key, status, closesAt, target, scheduledAt } of days.flatMap(
      (day) => day.checks,
    )) {
      const ageMs = context.now - closesAt;
      if (status !== 'missed' || ageMs < MISSED_CHECK_DELAY_MS || ageMs > ALERT_WINDOW_MS) continue;
      alerts.push({ key: `missed/${key}`, kind: 'missed', target, at: scheduledAt, details: [] });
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
  ];
  return alerts.sort((left, right) => left.at - right.at);
}
