import { z } from 'zod';
import { accountSchema } from '../accounts/schema';
import { defineRoute } from '../api/defineRoute';
import { idSchema } from '../common';
import {
  newSiteSchema,
  organizationFieldsSchema,
  siteFieldsSchema,
  siteOptionSchema,
} from './administration';

export const siteRoutes = {
  updateOrganization: defineRoute({
    method: 'PATCH',
    path: '/organization',
    summary: "Change the organization's name or licence number",
    access: 'user',
    body: organizationFieldsSchema.partial(),
    response: accountSchema,
  }),
  createSite: defineRoute({
    method: 'POST',
    path: '/sites',
    summary: "Create a site, optionally with a copy of another site's catalog",
    access: 'user',
    body: newSiteSchema,
    response: accountSchema,
  }),
  updateSite: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId',
    summary: "Change a site's name, time zone, currency or temperature unit",
    access: 'user',
    params: z.object({ siteId: idSchema }),
    body: siteFieldsSchema.partial(),
    response: accountSchema,
  }),
  listSiteOptions: defineRoute({
    method: 'GET',
    path: '/site-options',
    summary: 'List the time zones and currencies that a site can have',
    access: 'user',
    response: z.object({
      timezones: z.array(siteOptionSchema),
      currencies: z.array(siteOptionSchema),
    }),
  }),
};
