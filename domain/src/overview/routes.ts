import { z } from 'zod';
import { defineRoute } from '../api/defineRoute';
import { idSchema, timestampSchema } from '../common';

const siteStatusSchema = z.object({
  siteId: idSchema,
  /** Items with an expired batch that is still open, as on Home. */
  expiredItemCount: z.int(),
  overdueCheckCount: z.int(),
  /** The remaining fields cover the working days since Monday. */
  doneCheckCount: z.int(),
  missedCheckCount: z.int(),
  /** From 0 to 1; null when no check has been due. */
  completionRate: z.number().nullable(),
  /** Failed records of every type, scheduled or not, with corrections applied. */
  failCount: z.int(),
});
export type SiteStatus = z.infer<typeof siteStatusSchema>;

const siteOverviewSchema = z.object({
  generatedAt: timestampSchema,
  /** Worst first. */
  sites: z.array(siteStatusSchema),
});
export type SiteOverview = z.infer<typeof siteOverviewSchema>;

export const overviewRoutes = {
  getSiteOverview: defineRoute({
    method: 'GET',
    path: '/overview',
    summary: 'Get the expired stock and this week’s checks of every site of the user, worst first',
    access: 'user',
    response: siteOverviewSchema,
  }),
};
