import { z } from 'zod';
import { emailSchema, PERMISSIONS, ROLES, USER_STATUSES, userSchema } from '../accounts/schema';
import { idSchema, nameSchema, timestampSchema } from '../common';

const MAX_SITES_PER_MEMBER = 500;

export const memberFieldsSchema = z.object({
  displayName: nameSchema,
  // Anonymisation needs its own address in that top-level domain to be free.
  email: emailSchema.refine((email) => !email.endsWith('.invalid'), 'Enter a real e-mail address'),
  role: z.enum(ROLES),
  siteIds: z.array(idSchema).max(MAX_SITES_PER_MEMBER),
  permissions: z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length),
});
export type MemberFields = z.infer<typeof memberFieldsSchema>;

export function hasRequiredSites({ role, siteIds }: Pick<MemberFields, 'role' | 'siteIds'>) {
  return role === 'admin' || siteIds.length > 0;
}

export const memberFormSchema = memberFieldsSchema.refine(hasRequiredSites, {
  path: ['siteIds'],
  message: 'Choose at least one site',
});

export const memberChangesSchema = memberFieldsSchema
  .extend({ status: z.enum(USER_STATUSES) })
  .partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

/** A user as their team sees them, without their own preferences and requests. */
export const teamMemberSchema = userSchema.omit({
  receivesCheckAlerts: true,
  deletionRequestedAt: true,
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const issuedPasswordSchema = z.object({
  member: teamMemberSchema,
  /** The server keeps only its hash. */
  temporaryPassword: z.string(),
});
export type IssuedPassword = z.infer<typeof issuedPasswordSchema>;

export const profileSchema = z.object({
  displayName: nameSchema,
  receivesCheckAlerts: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const deletionRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  requestedAt: timestampSchema,
  status: z.enum(['pending', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
