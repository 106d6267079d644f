import { idSchema, userSchema, type User } from '@lidmark/domain';
import { z } from 'zod';
import type { PublicContext } from '../http/routeTypes';

const accessSchema = userSchema.pick({
  status: true,
  role: true,
  permissions: true,
  siteIds: true,
});

/**
 * The account changes that a restore must not undo. They go to the log, which outlives the
 * database, and hold no name or e-mail address, so that data deletion need not reach the log.
 */
export const auditEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('accessChanged'), userId: idSchema, access: accessSchema }),
  z.object({ type: z.enum(['passwordChanged', 'emailChanged', 'anonymised']), userId: idSchema }),
]);
export type AuditEvent = z.infer<typeof auditEventSchema>;

type AuditContext = Pick<PublicContext, 'config' | 'log'>;

/** Call it after the commit, so that a rolled back change is never reapplied. */
export function logAuditEvent({ config, log }: AuditContext, audit: AuditEvent): void {
  log.child({}, { level: config.auditLogLevel }).info({ audit }, 'Account changed');
}

export function logUserUpdate(context: AuditContext, update: { before: User; after: User }): void {
  const { id: userId, email } = update.after;
  const access = accessSchema.parse(update.after);
  logAuditEvent(context, { type: 'accessChanged', userId, access });
  if (email !== update.before.email) logAuditEvent(context, { type: 'emailChanged', userId });
}
