import { canAccessSite, DAY_MS, type Site, type User } from '@lidmark/domain';
import { and, eq, inArray, lt, ne } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { readUsers } from '../accounts/users';
import { sentCheckAlerts, sites, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { toSite } from '../sites/siteAccess';
import { buildAlertMail } from './buildAlertMail';
import { listCheckAlerts, type CheckAlert } from './checkAlerts';

/** Outlasts the period in which a correction of a mailed fail is likely to arrive. */
const SENT_ALERT_RETENTION_MS = 90 * DAY_MS;

async function mailUnsentAlerts(
  { database, mailer, clock }: ServerDependencies,
  recipient: User,
  site: Site,
  alerts: CheckAlert[],
): Promise<void> {
  const keys = alerts.map(({ key }) => key);
  const sentRows = await database
    .select({ key: sentCheckAlerts.alertKey })
    .from(sentCheckAlerts)
    .where(and(eq(sentCheckAlerts.userId, recipient.id), inArray(sentCheckAlerts.alertKey, keys)));
  const sentKeys = new Set(sentRows.map(({ key }) => key));
  const unsentAlerts = alerts.filter(({ key }) => !sentKeys.has(key));
  if (unsentAlerts.length === 0) return;

  // The rows are written after the mail is accepted, so the next run repeats a failed attempt.
  await mailer.sendMail(buildAlertMail(recipient.email, site, unsentAlerts));
  const sentAt = clock.getCurrentTime();
  await database
    .insert(sentCheckAlerts)
    .values(unsentAlerts.map(({ key }) => ({ userId: recipient.id, alertKey: key, sentAt })))
    .onConflictDoNothing();
}

/** Sends each opted-in manager at most one mail a site, with the alerts that are new to them. */
export async function sendCheckAlerts(
  dependencies: ServerDependencies,
  log: Pick<FastifyBaseLogger, 'error'>,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getCurrentTime();
  await database
    .delete(sentCheckAlerts)
    .where(lt(sentCheckAlerts.sentAt, now - SENT_ALERT_RETENTION_MS));
  const subscribers = await readUsers(
    database,
    and(eq(users.receivesCheckAlerts, true), eq(users.status, 'active'), ne(users.role, 'staff')),
  );
  const orgIds = [...new Set(subscribers.map(({ orgId }) => orgId))];

  for (const siteRow of await database.select().from(sites).where(inArray(sites.orgId, orgIds))) {
    const site = toSite(siteRow, now);
    const recipients = subscribers.filter(
      (user) => user.orgId === site.orgId && canAccessSite(user, site.id),
    );
    const alerts = recipients.length === 0 ? [] : await listCheckAlerts(database, site, now);
    if (alerts.length === 0) continue;
    for (const recipient of recipients) {
      await mailUnsentAlerts(dependencies, recipient, site, alerts).catch((error: unknown) =>
        log.error({ err: error, userId: recipient.id, siteId: site.id }, 'Check alert failed'),
      );
    }
  }
}
