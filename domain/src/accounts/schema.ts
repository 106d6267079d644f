import { z } from 'zod';
import { idSchema, LIMITS, timestampSchema } from '../common';
import { organizationSchema, siteSchema } from '../sites/schema';

export const ROLES = ['admin', 'manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const PERMISSIONS = [
  'editCatalog',
  'overrideExpiry',
  'exportReports',
  'manageTeam',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const USER_STATUSES = ['active', 'disabled'] as const;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use 254 characters or fewer')
  .check(z.email('Enter an e-mail address, like name@example.com'));

export const newPasswordSchema = z
  .string()
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters`)
  .max(LIMITS.maxPasswordLength, `Use ${LIMITS.maxPasswordLength} characters or fewer`);

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Assigned sites. An administrator has access to every site, whatever this holds. */
  siteIds: z.array(idSchema),
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  /** Granted permissions. Managers and administrators have all, whatever this holds. */
  permissions: z.array(z.enum(PERMISSIONS)),
  status: z.enum(USER_STATUSES),
  mustChangePassword: z.boolean(),
  /** Whether the user opted in to an e-mail for each failed or missed check. */
  receivesCheckAlerts: z.boolean(),
  /** When the user's pending deletion request was made. */
  deletionRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const personSchema = userSchema.pick({ id: true, displayName: true });

/** Everything a device caches about one signed-in user. */
export const accountSchema = z.object({
  /** Changes whenever the organization, one of its sites or one of its users changes. */
  version: z.string(),
  user: userSchema,
  organization: organizationSchema,
  /** The sites that the user can access, ordered by name. */
  sites: z.array(siteSchema),
  /** Everyone who has or had access to one of those sites. */
  people: z.array(personSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;
