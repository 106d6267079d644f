import { z } from 'zod';
import { defineRoute, emptyResponseSchema } from '../api/defineRoute';
import { LIMITS } from '../common';
import { accountSchema, emailSchema, newPasswordSchema, tokenPairSchema } from './schema';

const passwordSchema = z
  .string()
  .min(1, 'Enter your password')
  .max(LIMITS.maxPasswordLength, `Use ${LIMITS.maxPasswordLength} characters or fewer`);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .refine((fields) => fields.newPassword !== fields.currentPassword, {
    path: ['newPassword'],
    message: 'Choose a different password',
  });

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const authRoutes = {
  login: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with e-mail and password',
    access: 'public',
    body: credentialsSchema,
    response: tokenPairSchema.extend({ account: accountSchema }),
  }),
  refreshTokens: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair',
    access: 'public',
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
  }),
  logout: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke the session of the access token',
    access: 'session',
    response: emptyResponseSchema,
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password and revoke every other session',
    access: 'session',
    body: passwordChangeSchema,
    response: accountSchema,
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Send a reset code by e-mail; the response is the same for an unknown address',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a reset code and revoke every session',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{8}$/, 'Enter the 8 digits from the e-mail'),
      newPassword: newPasswordSchema,
    }),
    response: emptyResponseSchema,
  }),
  getAccount: defineRoute({
    method: 'GET',
    path: '/account',
    summary: 'Get the signed-in user with their organization, sites and colleagues',
    access: 'session',
    response: accountSchema,
  }),
};
