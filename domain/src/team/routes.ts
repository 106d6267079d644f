import { z } from 'zod';
import { accountSchema } from '../accounts/schema';
import { defineRoute, emptyResponseSchema } from '../api/defineRoute';
import { idSchema } from '../common';
import {
  deletionRequestSchema,
  issuedPasswordSchema,
  memberChangesSchema,
  memberFormSchema,
  profileSchema,
  teamMemberSchema,
} from './schema';

const memberParamsSchema = z.object({ userId: idSchema });

export const teamRoutes = {
  listTeamMembers: defineRoute({
    method: 'GET',
    path: '/team',
    summary: 'List the users who share a site with the caller',
    access: 'user',
    response: z.object({ members: z.array(teamMemberSchema) }),
  }),
  addTeamMember: defineRoute({
    method: 'POST',
    path: '/team',
    summary: 'Create a user with a temporary password',
    access: 'user',
    body: memberFormSchema,
    response: issuedPasswordSchema,
  }),
  updateTeamMember: defineRoute({
    method: 'PATCH',
    path: '/team/:userId',
    summary: 'Edit, disable or enable a user',
    access: 'user',
    params: memberParamsSchema,
    body: memberChangesSchema,
    response: teamMemberSchema,
  }),
  resetMemberPassword: defineRoute({
    method: 'POST',
    path: '/team/:userId/reset-password',
    summary: 'Give a user a temporary password and revoke their sessions',
    access: 'user',
    params: memberParamsSchema,
    response: issuedPasswordSchema,
  }),
  anonymiseTeamMember: defineRoute({
    method: 'POST',
    path: '/team/:userId/anonymise',
    summary: 'Erase the name and e-mail of a user who requested it or is disabled',
    access: 'user',
    params: memberParamsSchema,
    response: emptyResponseSchema,
  }),
  updateProfile: defineRoute({
    method: 'PATCH',
    path: '/account',
    summary: "Change the caller's name or check alert preference",
    access: 'user',
    body: profileSchema.partial(),
    response: accountSchema,
  }),
  requestDataDeletion: defineRoute({
    method: 'POST',
    path: '/deletion-requests',
    summary: "Request deletion of the caller's data; a pending request is left as it is",
    access: 'user',
    response: accountSchema,
  }),
  withdrawDeletionRequest: defineRoute({
    method: 'POST',
    path: '/deletion-requests/withdraw',
    summary: "Withdraw the caller's pending deletion request",
    access: 'user',
    response: accountSchema,
  }),
  listDeletionRequests: defineRoute({
    method: 'GET',
    path: '/deletion-requests',
    summary: "List the organization's deletion requests, oldest first",
    access: 'user',
    response: z.object({ requests: z.array(deletionRequestSchema) }),
  }),
};
